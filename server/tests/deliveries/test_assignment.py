import pytest

from dropline.audit.models import AuditEntry
from tests.support.database import count_rows
from tests.support.problems import get_status_and_code


async def create_rider(business, **fields):
    body = {"name": "Second Rider", "phone": "099000002", **fields}
    return (await business.dispatcher.post("/riders", json=body)).json()


async def post_action(business, delivery, action, **body):
    return await business.dispatcher.post(f"/deliveries/{delivery['id']}/{action}", json=body)


async def post_bulk_action(business, action, deliveries, **fields):
    body = {"action": action, "deliveryIds": [item["id"] for item in deliveries], **fields}
    return (await business.dispatcher.post("/deliveries/bulk-actions", json=body)).json()["items"]


@pytest.mark.parametrize("status", ["assigned", "in_transit"])
async def test_reassigning_keeps_the_status(business, status):
    delivery = await business.create_delivery(status)
    rider = await create_rider(business)

    updated = (await post_action(business, delivery, "assign", riderId=rider["id"])).json()

    assert (updated["status"], updated["riderId"]) == (status, rider["id"])


async def test_inactive_rider_cannot_be_assigned(business):
    delivery = await business.create_delivery()
    rider = await create_rider(business, active=False)

    response = await post_action(business, delivery, "assign", riderId=rider["id"])

    assert get_status_and_code(response) == (422, "rider_inactive")


async def test_platform_delivery_cannot_be_assigned_to_a_rider(business):
    delivery = await business.create_delivery(mode="platform")

    response = await post_action(business, delivery, "assign", riderId=str(business.rider.id))

    assert get_status_and_code(response) == (409, "invalid_transition")


async def test_handoff_clears_the_rider_and_creates_a_platform_job(business):
    delivery = await business.create_delivery("assigned", mode="hybrid")

    updated = (await post_action(business, delivery, "handoff")).json()

    assert (updated["status"], updated["mode"], updated["riderId"]) == ("created", "hybrid", None)
    assert updated["platformJobId"].startswith("PJ-")


async def test_handoff_charges_the_fee_shown_before(business):
    delivery = await business.create_delivery(mode="hybrid")

    updated = (await post_action(business, delivery, "handoff")).json()

    assert updated["feeQuoted"] == delivery["handoffFee"] == "118.80"


async def test_handoff_is_audited(runtime, business):
    await post_action(business, await business.create_delivery(mode="hybrid"), "handoff")

    assert await count_rows(runtime, AuditEntry, AuditEntry.action == "delivery.handed_off") == 1


@pytest.mark.parametrize(("status", "mode"), [("picked_up", "hybrid"), ("assigned", "self")])
async def test_only_a_hybrid_delivery_before_pickup_can_be_handed_off(business, status, mode):
    delivery = await business.create_delivery(status, mode=mode)

    assert (await post_action(business, delivery, "handoff")).status_code == 409


async def test_take_back_removes_the_platform_job_and_its_fee(business):
    delivery = await business.create_delivery(mode="hybrid")
    await post_action(business, delivery, "handoff")

    updated = (await post_action(business, delivery, "take-back")).json()

    assert (updated["fulfilledBy"], updated["platformJobId"], updated["feeQuoted"]) == (
        "self",
        None,
        None,
    )


async def test_bulk_action_has_a_result_for_each_delivery(business):
    deliveries = [await business.create_delivery(status) for status in ("created", "cancelled")]
    deliveries.append(await business.create_delivery())

    results = await post_bulk_action(business, "assign", deliveries, riderId=str(business.rider.id))

    assert [result["status"] for result in results] == [200, 409, 200]


async def test_send_out_passes_through_picked_up(business):
    delivery = await business.create_delivery("assigned")

    await post_bulk_action(business, "send_out", [delivery])

    events = (await business.get_delivery(delivery))["statusEvents"]
    assert [event["status"] for event in events[-2:]] == ["picked_up", "in_transit"]


async def test_bulk_action_does_not_find_another_partners_delivery(business, other_business):
    delivery = await other_business.create_delivery("assigned")

    [result] = await post_bulk_action(business, "send_out", [delivery])

    assert result["status"] == 404
