"""The production entry points of the API, the workers and the scheduler."""

import gc
import sys
from pathlib import Path
from tempfile import TemporaryDirectory

import uvicorn
from pydantic import ValidationError

from dropline.core.logging import configure_logging
from dropline.core.runtime import Runtime
from dropline.core.settings import Settings
from dropline.main import create_app
from dropline.metrics import start_metrics_server
from dropline.worker import WORKER_ARGUMENTS, create_worker

PLACEHOLDER_MARKERS = ("placeholder", "change-me", "changeme", "example")
MIN_DISTINCT_CHARACTERS = 8
GC_ALLOCATION_THRESHOLD = 50_000
GRACEFUL_SHUTDOWN_SECONDS = 25
# Longer than the idle timeout of common proxies, so that the proxy closes a connection first.
KEEP_ALIVE_SECONDS = 75


def load_production_settings() -> Settings:
    """Exit with the cause if a setting is missing or SECRET_KEY is a placeholder."""
    try:
        settings = Settings()
    except ValidationError as error:
        sys.exit(
            "\n".join(f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())
        )
    secret_key = settings.secret_key.get_secret_value().lower()
    has_marker = any(marker in secret_key for marker in PLACEHOLDER_MARKERS)
    if has_marker or len(set(secret_key)) < MIN_DISTINCT_CHARACTERS:
        sys.exit("SECRET_KEY is a placeholder. Generate one with: openssl rand -hex 32")
    return settings


def serve_api(host: str = "127.0.0.1", port: int = 8000) -> None:
    """Run one API process."""
    settings = load_production_settings()
    configure_logging()
    if settings.metrics_port:
        start_metrics_server(settings, settings.metrics_port)
    app = create_app(Runtime(settings))
    # Requests allocate many short-lived objects, and each full collection would rescan the code.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    uvicorn.run(
        app,
        host=host,
        port=port,
        log_config=None,
        # Uvicorn's access log would record the tokens and phones in paths and queries.
        access_log=False,
        server_header=False,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        timeout_graceful_shutdown=GRACEFUL_SHUTDOWN_SECONDS,
    )


def run_worker(concurrency: int = 2) -> None:
    """Run worker processes for webhooks, e-mail, dispatch, imports and billing."""
    worker = create_worker(load_production_settings(), Runtime)
    configure_logging()
    worker.worker_main([*WORKER_ARGUMENTS, f"--concurrency={concurrency}"])


def run_scheduler() -> None:
    """Queue the periodic jobs. One scheduler is enough, and a second one does no harm."""
    worker = create_worker(load_production_settings(), Runtime)
    configure_logging()
    with TemporaryDirectory() as directory:
        worker.start(["--quiet", "beat", f"--schedule={Path(directory) / 'schedule'}"])
