from datetime import timedelta

from sqlalchemy import delete

from dropline.auth.login_sessions import IDLE_TIMEOUT
from dropline.auth.models import EmailCode, LoginSession, Signup, ThrottleCounter
from dropline.core.runtime import Job, Runtime


async def purge_expired_rows(runtime: Runtime) -> None:
    now = runtime.clock.now()
    for statement in (
        delete(EmailCode).where(EmailCode.expires_at <= now),
        delete(Signup).where(Signup.expires_at <= now),
        delete(ThrottleCounter).where(ThrottleCounter.expires_at <= now),
        delete(LoginSession).where(LoginSession.rotated_at <= now - IDLE_TIMEOUT),
    ):
        async with runtime.begin() as uow:
            await uow.session.execute(statement)


JOBS = [Job("auth.purge_expired_rows", purge_expired_rows, timedelta(hours=1))]
