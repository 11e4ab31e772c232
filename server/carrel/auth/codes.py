"""Short codes that users type: 8 Crockford base32 characters, or 40 bits."""

import hmac
import re
import secrets

from carrel.errors import CarrelError
from carrel.settings import Settings

CODE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
CODE_LENGTH = 8
CONFUSABLE_CHARACTERS = str.maketrans("ILO", "110")


class InvalidCodeError(CarrelError):
    status_code = 400
    code = "invalid_code"


def generate_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


def hash_value(value: str, *, settings: Settings) -> str:
    """Return a keyed hash, which cannot be brute-forced from a copy of the database."""
    # The prefix keeps these hashes distinct from token signatures, which use the same secret.
    key = f"hash:{settings.jwt_secret.get_secret_value()}"
    return hmac.new(key.encode(), value.encode(), "sha256").hexdigest()


def hash_code(code: str, *, settings: Settings) -> str:
    """Hash code, ignoring case, separators and the letters that look like 0 and 1."""
    normalized_code = re.sub(r"\W", "", code).upper().translate(CONFUSABLE_CHARACTERS)
    return hash_value(normalized_code, settings=settings)
