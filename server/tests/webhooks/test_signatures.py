import hashlib
import hmac
from datetime import UTC, datetime, timedelta

import pytest
from standardwebhooks import Webhook as Verifier
from standardwebhooks import WebhookVerificationError

from dropline.core.templates import templates
from tests.support.docs import read_code_blocks


@pytest.fixture(autouse=True)
def _use_current_time(clock):
    # The library compares the signed timestamp with the system clock.
    clock.current_time = datetime.now(UTC)


def verify_last_request(webhook, secret):
    request = webhook.hook.requests[-1]
    return Verifier(secret).verify(request.body, request.headers)


def compute_body_signature(secret, body):
    return "sha256=" + hmac.new(secret.encode(), body.encode(), hashlib.sha256).hexdigest()


async def test_library_verifies_a_request_with_non_ascii_names(webhook, business, send_webhooks):
    await business.create_delivery(customerName="Nuño 山田 🛵")

    await send_webhooks()

    assert verify_last_request(webhook, webhook.secret)["data"]["customerName"] == "Nuño 山田 🛵"


async def test_library_verifies_a_redelivery_hours_later(webhook, business, clock, send_webhooks):
    clock.current_time -= timedelta(hours=5)
    await business.create_delivery()
    await send_webhooks()
    [attempt] = await webhook.list_attempts()
    clock.advance(hours=5)

    await webhook.post_action(f"attempts/{attempt['id']}/redeliver")
    await send_webhooks()

    assert verify_last_request(webhook, webhook.secret)["id"] == attempt["eventId"]


async def test_library_verifies_both_secrets_during_rotation(webhook, business, send_webhooks):
    new_secret = (await webhook.post_action("rotate-secret"))["secret"]
    await business.create_delivery()

    await send_webhooks()

    assert new_secret != webhook.secret
    assert verify_last_request(webhook, new_secret) == verify_last_request(webhook, webhook.secret)


async def test_previous_secret_stops_signing_after_24_hours(
    webhook, business, clock, send_webhooks
):
    clock.current_time -= timedelta(hours=24)
    new_secret = (await webhook.post_action("rotate-secret"))["secret"]
    clock.advance(hours=24)
    await business.create_delivery()

    await send_webhooks()

    assert verify_last_request(webhook, new_secret)
    with pytest.raises(WebhookVerificationError):
        verify_last_request(webhook, webhook.secret)


async def test_dropline_signature_is_the_hmac_of_the_body(webhook, business, send_webhooks):
    await business.create_delivery(customerName="Nuño")

    await send_webhooks()

    [request] = webhook.hook.requests
    expected = compute_body_signature(webhook.secret, request.body)
    assert request.headers["dropline-signature"] == expected


async def test_dropline_signature_has_both_values_during_rotation(webhook, send_webhooks):
    new_secret = (await webhook.post_action("rotate-secret"))["secret"]
    await webhook.post_action("test")

    await send_webhooks()

    [request] = webhook.hook.requests
    assert request.headers["dropline-signature"].split(" ") == [
        compute_body_signature(secret, request.body) for secret in (new_secret, webhook.secret)
    ]


def load_function(source, name):
    namespace = {}
    exec(source, namespace)
    return namespace[name]


@pytest.fixture(params=read_code_blocks("webhooks.md", "python"), ids=["standard", "dropline"])
def verify_as_documented(request):
    return load_function(request.param, "verify_request")


@pytest.fixture
async def received_request(webhook, business, send_webhooks):
    await webhook.post_action("rotate-secret")
    await business.create_delivery(customerName="Nuño")
    await send_webhooks()
    return webhook.hook.requests[0]


async def test_documented_sample_accepts_a_request(webhook, received_request, verify_as_documented):
    body = received_request.body.encode()

    assert verify_as_documented(webhook.secret, body, received_request.headers) is None


async def test_documented_sample_refuses_a_changed_body(
    webhook, received_request, verify_as_documented
):
    body = received_request.body.replace("Nuño", "Nuno").encode()

    with pytest.raises((ValueError, WebhookVerificationError)):
        verify_as_documented(webhook.secret, body, received_request.headers)


async def test_sample_of_the_reference_returns_the_event(webhook, received_request, monkeypatch):
    monkeypatch.setenv("DROPLINE_WEBHOOK_SECRET", webhook.secret)
    source = templates.get_template("samples/verify_webhook.py.jinja").render()

    event = load_function(source, "read_event")(received_request.body, received_request.headers)

    assert event["type"] == "delivery.created"
