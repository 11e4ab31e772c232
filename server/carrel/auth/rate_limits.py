"""Fixed-window rate limits, counted in PostgreSQL so that all replicas share them.

A request counts when its transaction commits, so callers commit before work that can fail.
"""

from datetime import timedelta
from ipaddress import IPv6Address, ip_address, ip_network
from math import ceil

from sqlalchemy import case, func
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from carrel.auth.codes import hash_value
from carrel.auth.models import RateLimitCounter
from carrel.errors import CarrelError
from carrel.settings import Settings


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
    is_expired = RateLimitCounter.expires_at <= func.now()
    window_end = func.now() + window
    request_count, expires_at, now = db_session.execute(
        insert(RateLimitCounter)
        .values(key_hash=hash_value(key, settings=settings), request_count=1, expires_at=window_end)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key_hash],
            set_={
                "request_count": case((is_expired, 1), else_=RateLimitCounter.request_count + 1),
                "expires_at": case((is_expired, window_end), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.request_count, RateLimitCounter.expires_at, func.now())
    ).one()
    if request_count > limit:
        raise RateLimitedError(limit=limit, retry_after=expires_at - now)


def get_client_network(host: str) -> str:
    """Return what identifies a client: its IPv4 address, or its /64, since IPv6 hosts own one."""
    try:
        address = ip_address(host)
    except ValueError:
        return host
    if isinstance(address, IPv6Address):
        return str(address.ipv4_mapped or ip_network((address, 64), strict=False))
    return str(address)
