"""The Celery worker, which runs the jobs of every domain."""

import asyncio
import threading
from collections.abc import Callable
from functools import cache

from celery import Celery
from celery.signals import setup_logging, worker_process_shutdown

from dropline.api_keys.tasks import JOBS as API_KEYS_JOBS
from dropline.auth.tasks import JOBS as AUTH_JOBS
from dropline.billing.tasks import JOBS as BILLING_JOBS
from dropline.core.jobs import create_celery
from dropline.core.runtime import Job, Runtime
from dropline.core.settings import Settings
from dropline.couriers.tasks import JOBS as COURIERS_JOBS
from dropline.deliveries.tasks import JOBS as DELIVERIES_JOBS
from dropline.notifications.tasks import JOBS as NOTIFICATIONS_JOBS
from dropline.order_imports.tasks import JOBS as ORDER_IMPORTS_JOBS
from dropline.webhooks.tasks import JOBS as WEBHOOKS_JOBS

JOBS = [
    *AUTH_JOBS,
    *DELIVERIES_JOBS,
    *COURIERS_JOBS,
    *API_KEYS_JOBS,
    *WEBHOOKS_JOBS,
    *ORDER_IMPORTS_JOBS,
    *BILLING_JOBS,
    *NOTIFICATIONS_JOBS,
]
WORKER_ARGUMENTS = [
    "--quiet",
    "worker",
    "--without-mingle",
    "--without-gossip",
    "--without-heartbeat",
]


def create_worker(settings: Settings, create_runtime: Callable[[Settings], Runtime]) -> Celery:
    celery = create_celery(settings)

    @setup_logging.connect(weak=False)
    def keep_logging_configuration(**_: object) -> None:
        """A receiver of this signal keeps Celery from replacing the JSON log format."""

    # Called by the first job of each process, since neither a loop nor a pool survives a fork.
    @cache
    def start_process() -> tuple[Runtime, asyncio.AbstractEventLoop]:
        loop = asyncio.new_event_loop()
        threading.Thread(target=loop.run_forever, name="event-loop", daemon=True).start()
        return create_runtime(settings), loop

    @worker_process_shutdown.connect(weak=False)
    def stop_process(**_: object) -> None:
        """Let open webhook requests finish, so that a deployment sends no event twice."""
        runtime, loop = start_process()
        asyncio.run_coroutine_threadsafe(runtime.close(), loop).result()

    def register_job(job: Job) -> None:
        @celery.task(name=job.name, shared=False)
        def run_job(*arguments: str) -> None:
            runtime, loop = start_process()
            asyncio.run_coroutine_threadsafe(job.function(runtime, *arguments), loop).result()

        if job.interval:
            # An expired run is dropped, so that runs do not pile up while the workers are down.
            seconds = job.interval.total_seconds()
            celery.add_periodic_task(seconds, run_job.s(), name=job.name, expires=seconds)

    for job in JOBS:
        register_job(job)
    return celery
