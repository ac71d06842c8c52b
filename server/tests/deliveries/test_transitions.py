from itertools import product

import pytest

from dropline.audit.models import AuditEntry
from dropline.deliveries.models import DeliveryStatus
from tests.support.database import count_rows
from tests.support.problems import get_error_fields, get_status_and_code

ALLOWED_MOVES = {
    ("created", "cancelled"),
    ("assigned", "cancelled"),
    ("assigned", "picked_up"),
    ("picked_up", "in_transit"),
    ("in_transit", "delivered"),
    ("in_transit", "failed"),
}
REFUSED_MOVES = [
    (current.value, new.value)
    for current, new in product(DeliveryStatus, repeat=2)
    if current != new and (current, new) not in ALLOWED_MOVES
]


@pytest.mark.parametrize(("current_status", "new_status"), sorted(ALLOWED_MOVES))
async def test_allowed_move_changes_the_status(business, current_status, new_status):
    delivery = await business.create_delivery(current_status)

    assert (await business.post_status(delivery, new_status)).json()["status"] == new_status


@pytest.mark.parametrize(("current_status", "new_status"), REFUSED_MOVES)
async def test_any_other_move_answers_409(business, current_status, new_status):
    delivery = await business.create_delivery(current_status)

    response = await business.post_status(delivery, new_status)

    assert get_status_and_code(response) == (409, "invalid_transition")


async def test_repeating_the_status_writes_nothing(runtime, business):
    delivery = await business.create_delivery("delivered")
    entry_count = await count_rows(runtime, AuditEntry)

    response = await business.post_status(delivery, "delivered", recipientName="Someone Else")

    assert response.json() == delivery
    assert await count_rows(runtime, AuditEntry) == entry_count


async def test_delivered_needs_a_photo_or_a_recipient(business):
    delivery = await business.create_delivery("in_transit")

    response = await business.post_status(delivery, "delivered", recipientName=" ")

    assert get_status_and_code(response) == (422, "proof_required")


async def test_failed_needs_a_reason(business):
    delivery = await business.create_delivery("in_transit")

    response = await business.post_status(delivery, "failed", failReason=None)

    assert get_error_fields(response) == ["failReason"]


async def test_collected_cash_defaults_to_the_expected_amount(business):
    delivery = await business.create_delivery("delivered", codAmount="19.99")

    assert delivery["codCollected"] == "19.99"


async def test_collected_cash_can_be_zero(business):
    delivery = await business.create_delivery("in_transit", codAmount="19.99")

    response = await business.post_status(delivery, "delivered", codCollected="0")

    assert response.json()["codCollected"] == "0.00"


async def test_timeline_lists_each_status_in_order(business):
    delivery = await business.get_delivery(await business.create_delivery("delivered"))

    assert [event["status"] for event in delivery["statusEvents"]] == [
        "created",
        "assigned",
        "picked_up",
        "in_transit",
        "delivered",
    ]


async def test_viewer_has_no_allowed_actions(business):
    delivery = await business.create_delivery()

    response = await business.viewer.get(f"/deliveries/{delivery['id']}")

    assert (response.json()["allowedActions"], response.json()["nextAction"]) == ([], None)


async def test_delivery_in_transit_cannot_be_edited_or_cancelled(business):
    delivery = await business.create_delivery("in_transit")

    assert set(delivery["allowedActions"]) == {"deliver", "fail", "assign"}


async def test_cancelled_platform_delivery_has_a_final_fee_of_zero(business):
    delivery = await business.create_delivery("cancelled", mode="platform")

    assert delivery["feeFinal"] == "0.00"


async def test_failure_alerts_the_other_dispatchers(business):
    await business.create_delivery("failed")

    owner_inbox = (await business.owner.get("/notifications")).json()
    actor_inbox = (await business.dispatcher.get("/notifications")).json()

    assert [item["kind"] for item in owner_inbox["items"]] == ["delivery_failed"]
    assert actor_inbox["items"] == []


async def test_refused_move_names_the_allowed_actions(business):
    delivery = await business.create_delivery("in_transit")

    response = await business.post_status(delivery, "cancelled")

    assert "allowedActions: deliver, fail" in response.json()["detail"]
