import pytest


def get_link_path(business):
    return f"/riders/{business.rider.id}/portal-link"


async def test_token_is_in_the_fragment_of_the_link(business):
    link = (await business.dispatcher.post(get_link_path(business))).json()

    assert link["url"] == f"https://dropline.test/portal#{link['token']}"


@pytest.mark.parametrize("method", ["POST", "DELETE"])
async def test_replaced_or_revoked_link_stops_working(business, rider, method):
    (await business.dispatcher.request(method, get_link_path(business))).raise_for_status()

    assert (await rider.client.get("/portal/shift")).json()["code"] == "portal_link_invalid"


async def test_revoking_the_link_ends_the_shift(business, rider):
    await rider.start_shift()

    await business.dispatcher.delete(get_link_path(business))

    assert (await business.owner.get("/riders")).json()["items"][0]["onShift"] is False


async def test_link_of_an_inactive_rider_stops_working(business, rider):
    await business.dispatcher.patch(f"/riders/{rider.rider_id}", json={"active": False})

    assert (await rider.client.get("/portal/shift")).status_code == 401


async def test_inactive_rider_with_a_stop_cannot_start_a_shift(business, rider):
    await business.create_delivery("picked_up")
    await business.dispatcher.patch(f"/riders/{rider.rider_id}", json={"active": False})

    response = await rider.client.put("/portal/shift", json={"onShift": True})

    assert response.json()["code"] == "rider_inactive"


async def test_viewer_cannot_create_a_link(business):
    assert (await business.viewer.post(get_link_path(business))).status_code == 403


async def test_partner_cannot_create_a_link_for_another_partners_rider(business, other_business):
    assert (await other_business.owner.post(get_link_path(business))).status_code == 404


async def test_partner_cannot_create_a_link_for_a_courier(business, add_courier):
    courier = await add_courier()

    response = await business.owner.post(f"/riders/{courier.rider_id}/portal-link")

    assert response.status_code == 404


async def test_audit_log_records_the_link_without_its_token(business):
    link = (await business.dispatcher.post(get_link_path(business))).json()

    audit_log = (await business.owner.get("/audit")).text

    assert "portal_link.created" in audit_log
    assert link["token"] not in audit_log


async def test_portal_token_does_not_open_the_partner_api(rider):
    assert (await rider.client.get("/deliveries")).status_code == 401


async def test_access_token_does_not_open_the_portal(business):
    assert (await business.owner.get("/portal/shift")).status_code == 401
