from datetime import timedelta

from sqlalchemy import delete

from dropline.core.runtime import Job, Runtime
from dropline.deliveries.models import IdempotencyRecord


async def purge_idempotency_records(runtime: Runtime) -> None:
    async with runtime.begin() as uow:
        await uow.session.execute(
            delete(IdempotencyRecord).where(IdempotencyRecord.expires_at <= uow.now())
        )


JOBS = [
    Job("deliveries.purge_idempotency_records", purge_idempotency_records, timedelta(minutes=10))
]
