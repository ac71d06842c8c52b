from tests.support.business import PICKUP
from tests.support.problems import get_status_and_code


async def delete_location(business):
    return await business.dispatcher.delete(f"/locations/{business.location.id}")


async def test_new_location_is_listed(business):
    body = {"label": "Annex", "address": "Colonia 1325", "contactPhone": "2400 0001", **PICKUP}
    await business.dispatcher.post("/locations", json=body)

    locations = (await business.viewer.get("/locations")).json()["items"]

    assert [location["label"] for location in locations] == ["Main kitchen", "Annex"]


async def test_edit_keeps_absent_fields(business):
    path = f"/locations/{business.location.id}"

    location = (await business.dispatcher.patch(path, json={"label": "Renamed"})).json()

    assert (location["label"], location["address"]) == ("Renamed", "Jackson 1100")


async def test_location_with_an_active_delivery_cannot_be_deleted(business):
    await business.create_delivery()

    assert get_status_and_code(await delete_location(business)) == (409, "location_in_use")


async def test_past_delivery_keeps_the_address_of_a_deleted_location(business):
    delivery = await business.create_delivery("delivered")

    (await delete_location(business)).raise_for_status()

    assert (await business.get_delivery(delivery))["pickupAddress"] == "Jackson 1100"


async def test_deleted_location_takes_no_new_delivery(business):
    await delete_location(business)

    assert (await business.post_delivery()).status_code == 404
