"""The resources of one process, and the unit of work that services receive."""

from collections.abc import AsyncIterator, Callable, Coroutine
from contextlib import AsyncExitStack, asynccontextmanager
from dataclasses import dataclass, field
from datetime import datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from dropline.core.auth_policy import AuthPolicy
from dropline.core.clock import Clock, SystemClock
from dropline.core.database import create_engine
from dropline.core.destinations import DestinationPolicy
from dropline.core.jobs import CeleryJobQueue, JobQueue, JobRequest
from dropline.core.settings import Settings
from dropline.core.storage import FileStorage


class Runtime:
    def __init__(
        self,
        settings: Settings,
        *,
        clock: Clock | None = None,
        auth_policy: AuthPolicy | None = None,
        destination_policy: DestinationPolicy | None = None,
        job_queue: JobQueue | None = None,
    ) -> None:
        self.settings = settings
        self.clock = clock or SystemClock()
        self.auth_policy = auth_policy or AuthPolicy()
        self.destination_policy = destination_policy or DestinationPolicy()
        self.job_queue = job_queue or CeleryJobQueue(settings)
        self.engine = create_engine(settings)
        self.storage = FileStorage(settings.storage_url)
        # Closes what a domain creates on first use, while the engine is still open.
        self.exit_stack = AsyncExitStack()

    @asynccontextmanager
    async def begin(self) -> AsyncIterator["UnitOfWork"]:
        """Commit when the block ends, or roll back if it raises."""
        session = AsyncSession(self.engine, expire_on_commit=False)
        try:
            uow = UnitOfWork(self, session)
            yield uow
            await uow.commit()
        finally:
            await session.close()

    async def close(self) -> None:
        await self.exit_stack.aclose()
        self.job_queue.close()
        await self.engine.dispose()


@dataclass
class UnitOfWork:
    """A database transaction and the jobs to publish once it has committed."""

    runtime: Runtime
    session: AsyncSession
    _job_requests: set[JobRequest] = field(default_factory=set)

    @property
    def settings(self) -> Settings:
        return self.runtime.settings

    def now(self) -> datetime:
        return self.runtime.clock.now()

    def enqueue_job(self, name: str, *arguments: str) -> None:
        self._job_requests.add(JobRequest(name, arguments))

    async def commit(self) -> None:
        if self.session.in_transaction():
            await self.session.commit()
        while self._job_requests:
            self.runtime.job_queue.publish(self._job_requests.pop())


@dataclass(frozen=True)
class Job:
    """A coroutine function that the worker calls with the runtime and the job's arguments."""

    name: str
    function: Callable[..., Coroutine[None, None, None]]
    interval: timedelta | None = None
