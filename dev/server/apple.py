from datetime import UTC, datetime, timedelta
from functools import cached_property
from typing import Any

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from jwt.algorithms import RSAAlgorithm

from carrel.auth.apple_sign_in import APPLE_ISSUER

APPLE_CLIENT_ID = "dev.carrel.stand-in"
KEY_ID = "stand-in"


class StandInApple:
    """Issues identity tokens in Apple's format, and supplies the key that verifies them."""

    @cached_property
    def _private_key(self) -> rsa.RSAPrivateKey:
        return rsa.generate_private_key(public_exponent=65537, key_size=2048)

    def get_public_jwk(self) -> dict[str, Any]:
        jwk = RSAAlgorithm.to_jwk(self._private_key.public_key(), as_dict=True)
        return {**jwk, "kid": KEY_ID, "alg": "RS256", "use": "sig"}

    def get_signing_key_from_jwt(self, token: str) -> jwt.PyJWK:
        return jwt.PyJWK(self.get_public_jwk())

    def issue_identity_token(self, **claims: object) -> str:
        expires_at = datetime.now(UTC) + timedelta(minutes=10)
        return jwt.encode(
            {"iss": APPLE_ISSUER, "aud": APPLE_CLIENT_ID, "exp": expires_at, **claims},
            jwt.Key.load(self._private_key, "RS256"),
            algorithm="RS256",
            headers={"kid": KEY_ID},
        )
