"""The Celery worker for development, with the scheduler inside it."""

import logging
from pathlib import Path
from tempfile import TemporaryDirectory

from dev.settings import DevSettings, create_dev_runtime
from dropline.core.logging import configure_logging
from dropline.worker import create_worker


def main() -> None:
    configure_logging(level=logging.WARNING)
    worker = create_worker(DevSettings(), create_dev_runtime)
    with TemporaryDirectory() as schedule_directory:
        worker.worker_main(
            [
                "--quiet",
                "worker",
                "--concurrency=2",
                "--beat",
                f"--schedule={Path(schedule_directory) / 'schedule'}",
                "--without-mingle",
                "--without-gossip",
                "--without-heartbeat",
            ]
        )


if __name__ == "__main__":
    main()
