import pytest

from dropline.billing.models import Subscription
from tests.support.database import read_rows


@pytest.fixture
async def test_delivery(business, test_key_client):
    return (await test_key_client.post("/deliveries", json=business.build_delivery_body())).json()


@pytest.mark.parametrize("mode", ["self", "platform", "hybrid"])
async def test_test_key_steps_through_every_status(business, test_key_client, mode):
    body = business.build_delivery_body(mode=mode)
    delivery = (await test_key_client.post("/deliveries", json=body)).json()

    for status in ("assigned", "picked_up", "in_transit", "delivered"):
        response = await test_key_client.post(
            f"/deliveries/{delivery['id']}/status", json={"status": status, "recipientName": "Test"}
        )
        assert response.json()["status"] == status


async def test_test_delivery_uses_no_quota(runtime, test_delivery):
    [subscription] = await read_rows(runtime, Subscription)

    assert (test_delivery["isTest"], subscription.used_deliveries) == (True, 0)


async def test_test_deliveries_have_their_own_references(business, test_delivery):
    assert (await business.create_delivery())["reference"] == test_delivery["reference"] == "1001"


async def test_live_key_does_not_find_a_test_delivery(live_key_client, test_delivery):
    assert (await live_key_client.get(f"/deliveries/{test_delivery['id']}")).status_code == 404


async def test_test_key_does_not_find_a_live_delivery(business, test_key_client):
    delivery = await business.create_delivery()

    assert (await test_key_client.get(f"/deliveries/{delivery['id']}")).status_code == 404


async def test_live_key_cannot_list_test_deliveries(live_key_client, test_delivery):
    assert (await live_key_client.get("/deliveries?isTest=true")).json()["items"] == []


async def test_member_sees_test_deliveries_only_under_the_filter(business, test_delivery):
    live_page = (await business.viewer.get("/deliveries")).json()
    test_page = (await business.viewer.get("/deliveries?isTest=true")).json()

    assert (len(live_page["items"]), len(test_page["items"])) == (0, 1)
