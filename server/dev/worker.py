"""The Celery worker for development, with the scheduler inside it."""

import logging
from pathlib import Path
from tempfile import TemporaryDirectory

from dev.settings import DevSettings, create_dev_runtime
from dropline.core.logging import configure_logging
from dropline.worker import WORKER_ARGUMENTS, create_worker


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
