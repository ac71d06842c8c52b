from datetime import datetime, timedelta

import pytest

from tests.support.business import DROP_OFF


@pytest.fixture
def post_quote(business):
    def post(client=business.dispatcher, **fields):
        body = {"locationId": str(business.location.id), **DROP_OFF, **fields}
        return client.post("/quotes", json=body)

    return post


async def test_quote_equals_the_fee_and_eta_of_the_delivery(business, post_quote):
    quote = (await post_quote(size="L")).json()

    delivery = await business.create_delivery(mode="platform", size="L")

    assert (quote["fee"], quote["etaAt"]) == (delivery["feeQuoted"], delivery["etaAt"])


async def test_scheduled_quote_arrives_at_the_scheduled_time(post_quote, clock):
    scheduled_at = clock.now() + timedelta(hours=3)

    quote = (await post_quote(scheduledAt=scheduled_at.isoformat())).json()

    assert datetime.fromisoformat(quote["etaAt"]) == scheduled_at


@pytest.mark.parametrize(("distance_km", "expected"), [(14, True), (16, False)])
async def test_quote_says_whether_a_courier_is_nearby(
    post_quote, add_courier, distance_km, expected
):
    await add_courier(distance_km=distance_km)

    assert (await post_quote()).json()["hasCourierNearby"] is expected


async def test_own_rider_on_shift_is_not_a_nearby_courier(post_quote, rider):
    await rider.start_shift()

    assert (await post_quote()).json()["hasCourierNearby"] is False


async def test_api_key_can_request_a_quote(post_quote, live_key_client):
    assert (await post_quote(live_key_client)).status_code == 200


async def test_location_of_another_partner_is_not_found(post_quote, other_business):
    assert (await post_quote(other_business.dispatcher)).status_code == 404


@pytest.mark.parametrize(
    ("fields", "expected_field", "expected_code"),
    [
        ({"dropLat": -34.5}, "dropAddress", "outside_hyperlocal_range"),
        ({"dropLng": None}, "dropLng", "missing"),
        ({"dropLat": None, "dropLng": None}, "dropAddress", "missing"),
        (
            {"dropLat": None, "dropLng": None, "dropAddress": "Unknown Street 1"},
            "dropAddress",
            "address_not_found",
        ),
        ({"scheduledAt": "2020-01-01T00:00:00Z"}, "scheduledAt", "schedule_in_past"),
    ],
)
async def test_invalid_quote_names_the_field(post_quote, fields, expected_field, expected_code):
    [error] = (await post_quote(**fields)).json()["errors"]

    assert (error["field"], error["code"]) == (expected_field, expected_code)
