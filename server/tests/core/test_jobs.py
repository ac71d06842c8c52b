import socket

from structlog.testing import capture_logs

from dropline.core import jobs


def test_publishing_to_an_unresponsive_redis_times_out(runtime, monkeypatch):
    monkeypatch.setattr(jobs, "BROKER_TIMEOUT_SECONDS", 0.05)
    with socket.create_server(("127.0.0.1", 0)) as server, capture_logs() as logs:
        redis_url = f"redis://127.0.0.1:{server.getsockname()[1]}"
        queue = jobs.CeleryJobQueue(runtime.settings.model_copy(update={"redis_url": redis_url}))

        queue.publish(jobs.JobRequest("example"))
        queue.close()

    assert [entry["event"] for entry in logs] == ["job_publish_failed"]
