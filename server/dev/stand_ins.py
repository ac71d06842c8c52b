"""Stand-ins that the demo seed, the tests and the benchmarks hand to the runtime."""

from dataclasses import dataclass, field
from datetime import datetime, timedelta

from dropline.core.jobs import JobRequest


@dataclass
class ManualClock:
    current_time: datetime

    def now(self) -> datetime:
        return self.current_time

    def advance(self, **duration: float) -> None:
        self.current_time += timedelta(**duration)


@dataclass
class RecordingJobQueue:
    requests: list[JobRequest] = field(default_factory=list)

    def publish(self, request: JobRequest) -> None:
        self.requests.append(request)

    def close(self) -> None:
        self.requests.clear()
