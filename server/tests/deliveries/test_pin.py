import pytest

from dropline.audit.models import AuditEntry
from dropline.deliveries.models import Delivery
from tests.support.database import read_rows, update_partner
from tests.support.problems import get_status_and_code


@pytest.fixture
async def delivery(runtime, business):
    await update_partner(runtime, business, requires_delivery_pin=True)
    return await business.create_delivery("in_transit")


@pytest.fixture
async def pin(runtime, delivery):
    [row] = await read_rows(runtime, Delivery)
    return row.pin


@pytest.fixture
def wrong_pin(pin):
    return "0000" if pin != "0000" else "1111"


async def test_delivered_needs_the_pin(business, delivery):
    response = await business.post_status(delivery, "delivered")

    assert get_status_and_code(response) == (422, "pin_required")


async def test_correct_pin_completes_the_delivery(business, delivery, pin):
    assert (await business.post_status(delivery, "delivered", pin=pin)).status_code == 200


async def test_wrong_pin_reports_the_attempts_left(business, delivery, wrong_pin):
    response = await business.post_status(delivery, "delivered", pin=wrong_pin)

    assert (response.json()["code"], response.json()["attemptsLeft"]) == ("pin_incorrect", 4)


async def test_correct_pin_is_refused_after_five_wrong_ones(business, delivery, pin, wrong_pin):
    for _ in range(5):
        await business.post_status(delivery, "delivered", pin=wrong_pin)

    response = await business.post_status(delivery, "delivered", pin=pin)

    assert get_status_and_code(response) == (409, "pin_locked")


async def test_override_reason_is_audited(runtime, business, delivery):
    await business.post_status(delivery, "delivered", pinOverrideReason="Checked the ID card")

    [entry] = await read_rows(runtime, AuditEntry, AuditEntry.action == "delivery.delivered")
    assert entry.after["pinOverrideReason"] == "Checked the ID card"
