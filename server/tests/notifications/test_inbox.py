import pytest

from dropline.notifications.models import AlertKind
from dropline.notifications.service import Alert, notify_members
from tests.support.mail import read_queued_mails


@pytest.fixture
def send_alert(runtime, business):
    async def send(kind, **fields):
        async with runtime.begin() as uow:
            await notify_members(
                uow, business.partner, Alert(kind, "Title", "<b>Body</b>", **fields)
            )

    return send


async def count_unread(client):
    return (await client.get("/notifications")).json()["unreadCount"]


@pytest.mark.parametrize(
    ("kind", "expected_counts"),
    [(AlertKind.INVOICE_ISSUED, [1, 0, 0]), (AlertKind.NO_COURIER, [1, 1, 0])],
)
async def test_alert_reaches_the_roles_of_its_kind(business, send_alert, kind, expected_counts):
    await send_alert(kind)

    clients = [business.owner, business.dispatcher, business.viewer]
    assert [await count_unread(client) for client in clients] == expected_counts


async def test_owner_alert_is_also_mailed_with_its_text_escaped(runtime, send_alert):
    await send_alert(AlertKind.WEBHOOK_DISABLED)

    [mail] = await read_queued_mails(runtime)
    assert "<b>Body</b>" in mail.text
    assert "&lt;b&gt;Body&lt;/b&gt;" in mail.html


async def test_alert_with_a_used_dedupe_key_is_dropped(runtime, business, send_alert):
    for _ in range(2):
        await send_alert(AlertKind.DELIVERY_LIMIT_REACHED, dedupe_key="march")

    assert (await count_unread(business.owner), len(await read_queued_mails(runtime))) == (1, 1)


async def test_muted_kind_reaches_neither_inbox_nor_mail(runtime, business, send_alert):
    preference = {"kind": "invoice_issued", "enabled": False}
    await business.owner.patch("/notifications/preferences", json=preference)

    await send_alert(AlertKind.INVOICE_ISSUED)

    assert (await count_unread(business.owner), await read_queued_mails(runtime)) == (0, [])


async def test_reading_one_notification_leaves_the_others_unread(business, send_alert):
    for _ in range(2):
        await send_alert(AlertKind.NO_COURIER)
    notification = (await business.owner.get("/notifications")).json()["items"][0]

    await business.owner.post(f"/notifications/{notification['id']}/read")

    assert await count_unread(business.owner) == 1


async def test_reading_all_affects_only_the_members_own_inbox(business, send_alert):
    await send_alert(AlertKind.NO_COURIER)

    await business.owner.post("/notifications/read-all")

    assert (await count_unread(business.owner), await count_unread(business.dispatcher)) == (0, 1)
