"""The clients' limits, in common/limits.ts, agree with the server's."""

import math
import re
from pathlib import Path

import pytest

from carrel import limits
from carrel.accounts.credits import MONTHLY_CREDITS

CLIENT_SOURCE = (Path(__file__).parents[2] / "common/limits.ts").read_text()
CLIENT_EXPRESSIONS = dict(re.findall(r"export const (\w+) = (.+);", CLIENT_SOURCE))
# Import files never reach the server.
SHARED_LIMIT_NAMES = sorted(
    CLIENT_EXPRESSIONS.keys() - {"MAX_IMPORT_FILE_BYTES", "MONTHLY_CREDITS"}
)


@pytest.mark.parametrize("name", SHARED_LIMIT_NAMES)
def test_client_limit_equals_the_server_limit(name):
    client_limit = math.prod(int(factor) for factor in CLIENT_EXPRESSIONS[name].split("*"))

    assert client_limit == getattr(limits, name)


def test_client_monthly_credits_equal_the_server_allowances():
    pairs = re.findall(r"(\w+): (\d+)", CLIENT_EXPRESSIONS["MONTHLY_CREDITS"])

    assert {plan: int(credit_count) for plan, credit_count in pairs} == MONTHLY_CREDITS
