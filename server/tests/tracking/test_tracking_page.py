import html
import json
import re
from datetime import timedelta

import pytest
from sqlalchemy import update
from sqlalchemy.exc import OperationalError
from sqlalchemy.ext.asyncio import AsyncSession

from dropline.core.regions import REGIONS
from dropline.partners.models import Partner
from tests.support.portal import open_rider_portal


@pytest.fixture
async def rider(runtime, create_client, business):
    return await open_rider_portal(runtime, create_client, business)


@pytest.fixture
def get_page(anonymous_client):
    async def get(delivery):
        return (await anonymous_client.get(delivery["trackingUrl"])).raise_for_status().text

    return get


def parse_markers(page):
    return dict(json.loads(html.unescape(re.search(r'data-markers="(.*?)"', page)[1])))


def parse_headline(page):
    return re.search(r"<h1>(.*?)</h1>", page)[1]


async def test_page_names_the_business_and_the_local_eta(business, get_page):
    page = await get_page(await business.create_delivery())

    assert "Test Kitchen" in page
    assert parse_headline(page) == "Arriving by 12:19"


async def test_delivery_on_another_day_shows_its_date(business, get_page, clock):
    scheduled_at = (clock.now() + timedelta(days=2)).isoformat()

    page = await get_page(await business.create_delivery(scheduledAt=scheduled_at))

    assert parse_headline(page) == "Scheduled for 12:00 on 12 Mar"


async def test_page_shows_no_phone_number_or_items_note(business, get_page):
    delivery = await business.create_delivery("in_transit", itemsNote="Insulin pens")

    page = await get_page(delivery)

    private_texts = ["Insulin", "99555014", "99000001", "24000000"]
    assert [text for text in private_texts if text in page] == []


@pytest.mark.parametrize(
    ("status", "expected_markers"),
    [
        ("assigned", ["pickup", "dropOff"]),
        ("picked_up", ["pickup", "dropOff"]),
        ("in_transit", ["pickup", "courier", "dropOff"]),
        ("delivered", []),
    ],
)
async def test_courier_is_shown_only_in_transit(
    business, rider, get_page, status, expected_markers
):
    await rider.post_position()

    page = await get_page(await business.create_delivery(status))

    assert list(parse_markers(page)) == expected_markers


async def test_eta_follows_the_courier_in_transit(business, rider, get_page):
    delivery = await business.create_delivery("in_transit")

    await rider.post_position()

    assert parse_headline(await get_page(delivery)) == "Arriving in 5 min"


async def test_old_position_is_shown_with_its_age(business, rider, get_page, clock):
    delivery = await business.create_delivery("in_transit")
    await rider.post_position()

    clock.advance(minutes=12)

    assert "last seen 12 min ago" in await get_page(delivery)


async def test_pin_on_the_page_completes_the_delivery(business, rider, get_page):
    await business.owner.patch("/partner", json={"requiresDeliveryPin": True})
    delivery = await business.create_delivery("in_transit")
    pin = re.search(r'aria-label="PIN (\d{4})"', await get_page(delivery))[1]

    await rider.post_status(delivery, "delivered", pin=pin)

    assert parse_headline(await get_page(delivery)) == "Delivered"


async def test_cash_due_is_shown_in_the_local_currency(business, get_page):
    page = await get_page(await business.create_delivery(codAmount="1840.50"))

    assert "Have $1,840.50 ready in cash" in page


@pytest.mark.parametrize(("country", "currency"), REGIONS.countries.items())
async def test_cash_due_is_shown_in_every_country(business, get_page, runtime, country, currency):
    async with runtime.begin() as uow:
        await uow.session.execute(update(Partner).values(country=country, currency=currency))

    page = await get_page(await business.create_delivery(codAmount="5.00"))

    assert re.search(r"Have \S+5\.00 ready in cash", page)


async def test_users_text_stays_text(business, get_page):
    page = await get_page(await business.create_delivery(reference="<b>A&B</b>"))

    assert "&lt;b&gt;A&amp;B&lt;/b&gt;" in page


@pytest.mark.parametrize("status", ["delivered", "failed", "cancelled"])
@pytest.mark.parametrize(("minutes", "expected_status_code"), [(24 * 60 - 1, 200), (24 * 60, 410)])
async def test_link_expires_24_hours_after_completion(
    business, anonymous_client, clock, status, minutes, expected_status_code
):
    delivery = await business.create_delivery(status)

    clock.advance(minutes=minutes)

    response = await anonymous_client.get(delivery["trackingUrl"])
    assert response.status_code == expected_status_code


@pytest.mark.parametrize("token", ["unknown", "%00"])
async def test_unknown_token_gets_the_not_found_page(anonymous_client, token):
    response = await anonymous_client.get(f"/track/{token}")

    assert response.status_code == 404
    assert "We can’t find this delivery" in response.text


async def test_database_outage_gets_the_error_page(anonymous_client, monkeypatch):
    async def refuse_connection(*arguments):
        raise OperationalError("SELECT", None, ConnectionRefusedError())

    monkeypatch.setattr(AsyncSession, "execute", refuse_connection)

    response = await anonymous_client.get("/track/any-token")

    assert response.status_code == 503
    assert "Tracking isn’t available right now" in response.text


async def test_rider_name_of_a_control_character_does_not_break_the_page(
    business, anonymous_client
):
    await business.owner.patch(f"/riders/{business.rider.id}", json={"name": "\x1f"})
    delivery = await business.create_delivery("assigned")

    assert (await anonymous_client.get(delivery["trackingUrl"])).status_code == 200
