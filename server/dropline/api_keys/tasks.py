from datetime import timedelta

from dropline.api_keys.request_log import purge_request_logs
from dropline.core.runtime import Job, Runtime


async def purge_expired_rows(runtime: Runtime) -> None:
    async with runtime.begin() as uow:
        await purge_request_logs(uow)


JOBS = [Job("api_keys.purge_request_logs", purge_expired_rows, timedelta(minutes=10))]
