import os
import re
import subprocess
import sys
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from secrets import token_urlsafe

import pytest
import trustme

from tests.support.smtp import SMTP_PASSWORD, SMTP_USERNAME, run_smtp_server
from tests.support.waiting import wait_until


@dataclass
class ProductionApi:
    url: str
    process: subprocess.Popen
    log_path: Path


@pytest.fixture(scope="module")
def authority():
    return trustme.CA()


@pytest.fixture(scope="module")
def inbox(authority):
    with run_smtp_server(authority) as inbox:
        yield inbox


@pytest.fixture(scope="module")
def run_production_api(database_url, authority, inbox, tmp_path_factory):
    """Return a context manager that runs carrel.main under uvicorn, with variables overridden."""

    @contextmanager
    def run_api(**variables):
        directory = tmp_path_factory.mktemp("production")
        authority.cert_pem.write_to_path(directory / "authority.pem")
        environment = {
            **os.environ,
            "DATABASE_URL": database_url,
            "JWT_SECRET": token_urlsafe(32),
            "PUBLIC_URL": "https://carrel.example.com",
            "APPLE_CLIENT_ID": "",
            "LLM_BASE_URL": "",
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": str(inbox.port),
            "SMTP_SENDER": "carrel@example.com",
            "SMTP_USERNAME": SMTP_USERNAME,
            "SMTP_PASSWORD": SMTP_PASSWORD,
            "SSL_CERT_FILE": str(directory / "authority.pem"),
            **variables,
        }
        log_path = directory / "api.log"
        command = [sys.executable, "-m", "uvicorn", "carrel.main:app", "--port", "0"]
        with (
            log_path.open("w") as log,
            subprocess.Popen(
                command, cwd=directory, env=environment, stdout=log, stderr=log
            ) as process,
        ):

            def find_url():
                match = re.search(r"running on (http://[\d.:]+)", log_path.read_text())
                return match and match[1]

            try:
                wait_until(lambda: find_url() or process.poll() is not None)
                yield ProductionApi(find_url(), process, log_path)
            finally:
                process.kill()

    return run_api
