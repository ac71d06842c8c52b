"""Background jobs.

PostgreSQL holds all pending work, and a queued job only wakes a worker up. Each job that is queued
by a request therefore also has a periodic counterpart, which finds the work if Redis lost the job.
"""

import threading
import time
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from typing import Protocol

import structlog
from celery import Celery
from kombu.exceptions import OperationalError

from dropline.core.settings import Settings

BROKER_TIMEOUT_SECONDS = 2
COALESCE_SECONDS = 0.02

logger = structlog.get_logger()


@dataclass(frozen=True)
class JobRequest:
    name: str
    arguments: tuple[str, ...] = ()


class JobQueue(Protocol):
    def publish(self, request: JobRequest) -> None: ...

    def close(self) -> None: ...


def create_celery(settings: Settings) -> Celery:
    celery = Celery("dropline", broker=settings.redis_url, set_as_current=False)
    celery.conf.update(
        broker_transport_options={
            "global_keyprefix": settings.redis_key_prefix,
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
        },
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        task_ignore_result=True,
        worker_prefetch_multiplier=1,
    )
    return celery


class CeleryJobQueue:
    """Publishes from a thread, so that no request waits for Redis, and merges equal requests."""

    def __init__(self, settings: Settings) -> None:
        self._celery = create_celery(settings)
        # Without socket_timeout, an unresponsive Redis blocks the thread, and so close(), forever.
        self._celery.conf.broker_transport_options.update(
            max_retries=1, socket_timeout=BROKER_TIMEOUT_SECONDS
        )
        self._executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="job-publisher")
        self._lock = threading.Lock()
        self._pending_requests: set[JobRequest] = set()

    def publish(self, request: JobRequest) -> None:
        with self._lock:
            if not self._pending_requests:
                self._executor.submit(self._publish_pending_requests)
            self._pending_requests.add(request)

    def close(self) -> None:
        self._executor.shutdown()
        self._celery.close()

    def _publish_pending_requests(self) -> None:
        with self._lock:
            requests, self._pending_requests = self._pending_requests, set()
        try:
            for request in requests:
                self._celery.send_task(request.name, args=request.arguments, ignore_result=True)
        except OperationalError as error:
            logger.warning("job_publish_failed", error=str(error))
        time.sleep(COALESCE_SECONDS)
