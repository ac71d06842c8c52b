from dropline.audit.models import AuditEntry
from tests.support.business import DROP_OFF
from tests.support.database import read_rows
from tests.support.problems import get_error_fields, get_status_and_code

NEARBY_DROP_OFF = {"dropLat": -34.8950, "dropLng": -56.1500}


async def patch_delivery(business, delivery, **fields):
    body = {"version": delivery["version"], **fields}
    return await business.dispatcher.patch(f"/deliveries/{delivery['id']}", json=body)


async def test_audit_entry_holds_only_the_changed_fields(runtime, business):
    await patch_delivery(business, await business.create_delivery(), customerName="New Name")

    [entry] = await read_rows(runtime, AuditEntry, AuditEntry.action == "delivery.updated")
    assert (entry.before, entry.after) == (
        {"customerName": "Test Customer"},
        {"customerName": "New Name"},
    )


async def test_stale_version_overwrites_nothing(business):
    delivery = await business.create_delivery()
    await patch_delivery(business, delivery, customerName="First Edit")

    response = await patch_delivery(business, delivery, customerName="Second Edit")

    assert get_status_and_code(response) == (409, "stale_version")
    assert (await business.get_delivery(delivery))["customerName"] == "First Edit"


async def test_member_must_send_the_version(business):
    response = await patch_delivery(business, await business.create_delivery(), version=None)

    assert get_error_fields(response) == ["version"]


async def test_api_key_may_omit_the_version(business, live_key_client):
    delivery = await business.create_delivery()

    response = await live_key_client.patch(f"/deliveries/{delivery['id']}", json={"size": "L"})

    assert response.json()["size"] == "L"


async def test_edit_without_a_change_keeps_the_version(business):
    delivery = await business.create_delivery()

    response = await patch_delivery(business, delivery, **business.build_delivery_body())

    assert response.json() == delivery


async def test_edit_after_pickup_is_refused(business):
    response = await patch_delivery(business, await business.create_delivery("picked_up"), size="L")

    assert get_status_and_code(response) == (409, "invalid_transition")


async def test_edit_of_the_customer_keeps_the_eta(business, clock):
    delivery = await business.create_delivery()
    clock.advance(minutes=10)

    response = await patch_delivery(business, delivery, customerName="New Name")

    assert response.json()["etaAt"] == delivery["etaAt"]


async def test_edit_of_the_drop_off_changes_the_eta(business):
    delivery = await business.create_delivery()

    response = await patch_delivery(business, delivery, **NEARBY_DROP_OFF)

    assert response.json()["etaAt"] > delivery["etaAt"]


async def test_edit_of_the_size_quotes_the_fee_again(business):
    delivery = await business.create_delivery(mode="platform")

    assert (await patch_delivery(business, delivery, size="L")).json()["feeQuoted"] == "178.80"


async def test_new_address_never_keeps_the_old_coordinates(business):
    delivery = await business.create_delivery()

    response = await patch_delivery(business, delivery, dropAddress="Unknown Street 1")

    assert get_status_and_code(response) == (422, "address_not_found")


async def test_drop_off_out_of_range_is_refused(business):
    delivery = await business.create_delivery()

    response = await patch_delivery(business, delivery, dropLat=-34.4, dropLng=-56.1)

    assert get_status_and_code(response) == (422, "outside_hyperlocal_range")


async def test_null_clears_the_cash_amount(business):
    delivery = await business.create_delivery(codAmount="5.00")

    assert (await patch_delivery(business, delivery, codAmount=None)).json()["codAmount"] is None


async def test_reference_of_another_delivery_is_refused(business):
    await business.create_delivery(reference="A-1")

    response = await patch_delivery(business, await business.create_delivery(), reference="A-1")

    assert get_status_and_code(response) == (409, "duplicate_reference")


async def test_edited_phone_is_searchable(business):
    await patch_delivery(business, await business.create_delivery(), customerPhone="098 123 456")

    response = await business.viewer.get("/deliveries", params={"q": "98123456"})

    assert len(response.json()["items"]) == 1


async def test_changing_the_mode_to_platform_creates_the_job(business):
    response = await patch_delivery(business, await business.create_delivery(), mode="platform")

    assert response.json()["platformJobId"] is not None


async def test_mode_cannot_change_after_a_handoff(business):
    delivery = await business.create_delivery(mode="hybrid")
    delivery = (await business.dispatcher.post(f"/deliveries/{delivery['id']}/handoff")).json()

    response = await patch_delivery(business, delivery, mode="platform")

    assert get_status_and_code(response) == (409, "mode_locked")


async def test_edit_can_assign_a_rider(business):
    delivery = await business.create_delivery()

    response = await patch_delivery(business, delivery, size="L", riderId=str(business.rider.id))

    assert (response.json()["size"], response.json()["status"]) == ("L", "assigned")


async def test_edit_that_repeats_the_drop_off_keeps_a_newer_pin(business):
    delivery = await business.create_delivery()
    await business.create_delivery(dropLat=-34.9)

    (await patch_delivery(business, delivery, size="L", **DROP_OFF)).raise_for_status()

    assert (await business.create_delivery(dropLat=None, dropLng=None))["dropLat"] == -34.9
