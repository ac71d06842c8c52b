import pytest
from sqlalchemy import func, select, text

from dropline.audit.models import AuditEntry
from dropline.webhooks.models import WebhookEndpoint

ENDPOINT_BODY = {"url": "https://pos.test/events", "events": ["delivery.delivered"]}


async def post_endpoint(business, **fields):
    return await business.owner.post("/webhooks", json={**ENDPOINT_BODY, **fields})


@pytest.mark.parametrize("path", ["/webhooks", "/webhooks/{id}"])
async def test_secret_is_not_returned_again(webhook, path):
    response = await webhook.client.get(path.format(id=webhook.id))

    assert webhook.id in response.text
    assert "whsec_" not in response.text


@pytest.mark.parametrize("table_name", ["webhook_endpoints", "audit_entries"])
async def test_secret_is_not_stored_as_plain_text(webhook, runtime, table_name):
    async with runtime.begin() as uow:
        row_text = await uow.session.scalar(text(f"SELECT entry::text FROM {table_name} entry"))

    assert webhook.id in row_text
    assert webhook.secret.removeprefix("whsec_") not in row_text


@pytest.mark.parametrize(
    "url",
    [
        "http://pos.test/events",
        "https://localhost/events",
        "https://127.0.0.1/events",
        "https://2130706433/events",
        "https://[::1]/events",
        "https://user:password@pos.test/events",
    ],
)
async def test_forbidden_url_is_refused(business, url):
    problem = (await post_endpoint(business, url=url)).json()

    assert (problem["status"], problem["code"]) == (422, "webhook_url_not_allowed")
    assert problem["errors"][0]["field"] == "url"


async def test_edit_checks_the_new_url(webhook):
    response = await webhook.client.patch(webhook.path, json={"url": "http://pos.test/events"})

    assert response.json()["code"] == "webhook_url_not_allowed"


@pytest.mark.parametrize("events", [[], ["delivery.lost"]])
async def test_events_must_be_known_and_not_empty(business, events):
    assert (await post_endpoint(business, events=events)).status_code == 422


async def test_free_plan_allows_one_endpoint(business):
    (await post_endpoint(business)).raise_for_status()

    response = await post_endpoint(business)

    assert (response.status_code, response.json()["code"]) == (402, "webhook_limit_reached")


async def test_deleted_endpoint_does_not_count_against_the_limit(business):
    endpoint = (await post_endpoint(business)).json()
    await business.owner.delete(f"/webhooks/{endpoint['id']}")

    assert (await post_endpoint(business)).status_code == 201


async def test_deleted_endpoint_receives_nothing(webhook, business, send_webhooks):
    await business.create_delivery()
    await webhook.client.delete(webhook.path)
    await business.create_delivery()

    await send_webhooks()

    assert webhook.get_received_events() == []


async def test_deleted_endpoint_is_purged(webhook, runtime, clock, run_job):
    await webhook.client.delete(webhook.path)
    clock.advance(hours=2)

    await run_job("webhooks.purge_expired_rows")

    async with runtime.begin() as uow:
        assert await uow.session.scalar(select(func.count(WebhookEndpoint.id))) == 0


async def test_each_change_is_audited(webhook, runtime):
    await webhook.update_endpoint(active=False)
    await webhook.post_action("rotate-secret")
    await webhook.client.delete(webhook.path)

    async with runtime.begin() as uow:
        actions = await uow.session.scalars(select(AuditEntry.action).order_by(AuditEntry.id))
    assert list(actions) == [
        "webhook.created",
        "webhook.updated",
        "webhook.secret_rotated",
        "webhook.deleted",
    ]


@pytest.mark.parametrize(
    ("method", "suffix"),
    [("GET", ""), ("DELETE", ""), ("GET", "/attempts"), ("POST", "/rotate-secret")],
)
async def test_endpoint_of_another_partner_answers_404(webhook, other_business, method, suffix):
    response = await other_business.owner.request(method, webhook.path + suffix)

    assert response.status_code == 404


async def test_dispatcher_cannot_list_endpoints(business):
    assert (await business.dispatcher.get("/webhooks")).status_code == 403
