"""The Celery worker for development, with the scheduler inside it."""

import logging
import signal
from pathlib import Path
from tempfile import TemporaryDirectory

from celery.signals import worker_ready

from dev.settings import DevSettings, create_dev_runtime
from dropline.core.logging import configure_logging
from dropline.worker import WORKER_ARGUMENTS, create_worker


@worker_ready.connect
def stop_on_hangup(**_: object) -> None:
    """Celery restarts on SIGHUP, which would leave a worker behind when the terminal closes."""
    signal.signal(signal.SIGHUP, signal.getsignal(signal.SIGTERM))


def main() -> None:
    configure_logging(level=logging.WARNING)
    worker = create_worker(DevSettings(), create_dev_runtime)
    with TemporaryDirectory() as schedule_directory:
        schedule_path = Path(schedule_directory) / "schedule"
        worker.worker_main(
            [*WORKER_ARGUMENTS, "--concurrency=2", "--beat", f"--schedule={schedule_path}"]
        )


if __name__ == "__main__":
    main()
