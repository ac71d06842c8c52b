import json
import logging

import pytest
import structlog
from prometheus_client import REGISTRY
from pydantic import ValidationError

from dropline.core import middleware
from dropline.metrics import OutboxCollector
from dropline.production import load_production_settings
from dropline.riders.schemas import RiderCreate

ENVIRONMENT = {
    "DATABASE_URL": "postgresql://localhost/dropline",
    "REDIS_URL": "redis://localhost",
    "SECRET_KEY": "0123456789abcdef" * 4,
    "PUBLIC_URL": "https://dropline.test",
    "STORAGE_URL": "/var/lib/dropline",
    "SMTP_HOST": "localhost",
    "MAIL_FROM": "dropline@example.com",
}


@pytest.fixture
def production_environment(monkeypatch):
    for name, value in ENVIRONMENT.items():
        monkeypatch.setenv(name, value)
    return monkeypatch


def test_complete_settings_load(production_environment):
    assert load_production_settings().public_url == "https://dropline.test"


@pytest.mark.parametrize(
    "secret_key", ["placeholder-secret-key-for-development", "x" * 64, "short"]
)
def test_placeholder_secret_key_stops_the_start(production_environment, secret_key):
    production_environment.setenv("SECRET_KEY", secret_key)

    with pytest.raises(SystemExit, match="SECRET_KEY"):
        load_production_settings()


def test_missing_setting_is_named(production_environment):
    production_environment.delenv("PUBLIC_URL")

    with pytest.raises(SystemExit, match="PUBLIC_URL: Field required"):
        load_production_settings()


async def test_request_log_holds_the_route_but_no_phone_or_token(business, monkeypatch):
    capture = structlog.testing.LogCapture()
    logger = structlog.wrap_logger(
        None,
        processors=[structlog.contextvars.merge_contextvars, capture],
        wrapper_class=structlog.make_filtering_bound_logger(logging.INFO),
    )
    monkeypatch.setattr(middleware, "logger", logger)
    delivery = await business.create_delivery()

    await business.owner.get("/deliveries", params={"q": "99555014"})
    response = await business.owner.get(delivery["trackingUrl"])

    log_text = json.dumps(capture.entries)
    assert capture.entries[-1]["route"] == "/track/{token}"
    assert capture.entries[-1]["request_id"] == response.headers["Request-Id"]
    assert "99555014" not in log_text
    assert delivery["trackingUrl"].rpartition("/")[2] not in log_text


async def test_request_is_counted_by_its_route(anonymous_client):
    labels = {"method": "GET", "route": "/health", "status": "200"}
    previous_count = REGISTRY.get_sample_value("dropline_http_requests_total", labels) or 0

    await anonymous_client.get("/health")

    assert REGISTRY.get_sample_value("dropline_http_requests_total", labels) == previous_count + 1


async def test_outbox_age_is_the_wait_of_the_oldest_due_webhook(settings, business, clock):
    endpoint = {"url": "https://receiver.invalid/events", "events": ["delivery.created"]}
    await business.owner.post("/webhooks", json=endpoint)
    await business.create_delivery()
    clock.advance(seconds=42)

    metrics = {metric.name: metric for metric in OutboxCollector(settings, clock).collect()}

    samples = metrics["dropline_outbox_age_seconds"].samples
    assert {sample.labels["outbox"]: sample.value for sample in samples} == {
        "webhooks": 42,
        "mail": 0,
    }


async def test_metrics_are_not_served_on_the_public_port(anonymous_client):
    assert (await anonymous_client.get("/metrics")).status_code == 404


def test_logged_validation_error_holds_no_input_value():
    with pytest.raises(ValidationError) as error:
        RiderCreate.model_validate({"name": "Ana", "phone": "099555014x"})

    assert "099555014" not in str(error.value)
