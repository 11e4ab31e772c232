"""Serves the dev API on a free port and a temporary database. dev/apiProcess.ts runs this.

It prints one line of JSON with its addresses, and stops when standard input closes, so it also
cleans up after a test runner that was killed.
"""

import json
import os
import signal
import socket
import sys
import threading
from pathlib import Path
from tempfile import TemporaryDirectory

import uvicorn

from dev.server.app import create_dev_app
from dev.server.databases import create_temporary_database
from dev.server.settings import DevSettings


def terminate_when_input_closes() -> None:
    os.read(sys.stdin.fileno(), 1)
    os.kill(os.getpid(), signal.SIGTERM)


def main() -> None:
    # uvicorn raises the signal again after its shutdown; the default action would skip clean-up.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    with (
        create_temporary_database() as database_url,
        TemporaryDirectory() as media_directory,
        socket.create_server(("127.0.0.1", 0), backlog=2048) as listener,
    ):
        # Accepted connections inherit this; without it small responses wait for a delayed ACK.
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        settings = DevSettings(
            database_url=database_url, public_url=url, media_directory=Path(media_directory)
        )
        config = uvicorn.Config(
            create_dev_app(settings, is_interactive=False),
            log_level="warning",
            timeout_graceful_shutdown=2,
            timeout_keep_alive=120,
        )
        threading.Thread(target=terminate_when_input_closes, daemon=True).start()
        print(json.dumps({"url": url, "databaseUrl": database_url}), flush=True)
        uvicorn.Server(config).run(sockets=[listener])


if __name__ == "__main__":
    main()
