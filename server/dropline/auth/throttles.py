"""Fixed-window throttles. They are kept in PostgreSQL, so that they hold while Redis is down."""

import math
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert

from dropline.auth.models import ThrottleCounter
from dropline.core.crypto import hash_token
from dropline.core.errors import RateLimitedError
from dropline.core.runtime import UnitOfWork


@dataclass(frozen=True)
class Throttle:
    name: str
    limit: int
    window_minutes: int

    def get_key(self, subject: str) -> str:
        return hash_token(f"{self.name}:{subject}")


PASSWORD_ATTEMPTS = Throttle("password attempts per e-mail address", 10, 15)
CODE_REQUESTS = Throttle("code requests per e-mail address", 5, 60)
CLIENT_REQUESTS = Throttle("sign-in and code requests per client address", 100, 15)
INVITATIONS = Throttle("invitations per partner", 100, 60)
INVITATIONS_PER_ADDRESS = Throttle("invitations per e-mail address", 5, 60)


async def enforce_throttle(uow: UnitOfWork, throttle: Throttle, subject: str) -> None:
    """Count one request by `subject` and commit, so that a request that then fails still counts."""
    now = uow.now()
    window_end = now + timedelta(minutes=throttle.window_minutes)
    is_expired = ThrottleCounter.expires_at <= now
    result = await uow.session.execute(
        insert(ThrottleCounter)
        .values(key=throttle.get_key(subject), request_count=1, expires_at=window_end)
        .on_conflict_do_update(
            index_elements=[ThrottleCounter.key],
            set_={
                "request_count": case((is_expired, 1), else_=ThrottleCounter.request_count + 1),
                "expires_at": case((is_expired, window_end), else_=ThrottleCounter.expires_at),
            },
        )
        .returning(ThrottleCounter.request_count, ThrottleCounter.expires_at)
    )
    request_count, expires_at = result.one()
    await uow.commit()
    if request_count > throttle.limit:
        retry_after_seconds = math.ceil((expires_at - now).total_seconds())
        raise RateLimitedError(
            f"The limit is {throttle.limit} {throttle.name} in {throttle.window_minutes} minutes",
            headers={"Retry-After": str(retry_after_seconds)},
            extensions={"retryAfterSeconds": retry_after_seconds},
        )


async def reset_throttle(uow: UnitOfWork, throttle: Throttle, subject: str) -> None:
    await uow.session.execute(
        delete(ThrottleCounter).where(ThrottleCounter.key == throttle.get_key(subject))
    )
