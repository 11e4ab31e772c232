"""Fixed-window rate limits, counted in PostgreSQL so that all replicas share them.

A request counts when its transaction commits, so callers commit before work that can fail.
"""

from datetime import timedelta
from ipaddress import IPv6Address, ip_address, ip_network
from math import ceil

from sqlalchemy import text
from sqlalchemy.orm import Session

from carrel.auth.codes import hash_value
from carrel.errors import CarrelError
from carrel.settings import Settings

INCREMENT_COUNTER = text("""
    INSERT INTO rate_limit_counters AS counter (key_hash, request_count, expires_at)
    VALUES (:key_hash, 1, now() + :window)
    ON CONFLICT (key_hash) DO UPDATE SET
        request_count = CASE
            WHEN counter.expires_at > now() THEN counter.request_count + 1 ELSE 1
        END,
        expires_at = CASE
            WHEN counter.expires_at > now() THEN counter.expires_at ELSE excluded.expires_at
        END
    RETURNING request_count, expires_at - now()
""")


class RateLimitedError(CarrelError):
    status_code = 429
    code = "rate_limited"

    def __init__(self, *, limit: int, retry_after: timedelta) -> None:
        super().__init__(f"request count exceeded limit={limit}")
        self.headers = {"Retry-After": str(ceil(retry_after.total_seconds()))}


def count_request(
    db_session: Session, *, settings: Settings, key: str, limit: int, window: timedelta
) -> None:
    """Count one request for key, and raise RateLimitedError if that exceeds limit in window."""
    parameters = {"key_hash": hash_value(key, settings=settings), "window": window}
    request_count, remaining_time = db_session.execute(INCREMENT_COUNTER, parameters).one()
    if request_count > limit:
        raise RateLimitedError(limit=limit, retry_after=remaining_time)


def get_client_network(host: str) -> str:
    """Return what identifies a client: its IPv4 address, or its /64, since IPv6 hosts own one."""
    try:
        address = ip_address(host)
    except ValueError:
        return host
    if isinstance(address, IPv6Address):
        return str(address.ipv4_mapped or ip_network((address, 64), strict=False))
    return str(address)
