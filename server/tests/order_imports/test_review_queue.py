import asyncio

import pytest

from tests.support.business import DROP_OFF
from tests.support.store_orders import (
    build_shopify_order,
    build_woocommerce_order,
    list_deliveries,
    list_orders,
    list_review_reasons,
)

UNKNOWN_ADDRESS = {"address_1": "Pasaje Inventado 77"}
FAR_AWAY = {"latitude": -34.5, "longitude": -56.16}


@pytest.fixture
async def waiting_order(business, woocommerce):
    await woocommerce.send_order(build_woocommerce_order(UNKNOWN_ADDRESS))
    [order] = await list_orders(business, state="needs_review")
    return order


async def resolve_order(business, order, **fields):
    body = business.build_delivery_body(reference=order["draft"]["reference"], **fields)
    return await business.dispatcher.post(f"/order-imports/{order['id']}/resolve", json=body)


@pytest.mark.parametrize(
    ("order", "expected_reason"),
    [
        (build_shopify_order({"latitude": None}), "address_not_found"),
        (build_shopify_order({"address1": None}), "address_not_found"),
        (build_shopify_order({"phone": None}), "missing_phone"),
        (build_shopify_order({"phone": "555-SHOP"}), "invalid_phone"),
        (build_shopify_order({"name": None}), "missing_name"),
        (build_shopify_order(FAR_AWAY), "out_of_range"),
        (build_shopify_order(currency="USD", payment_gateway_names=["COD"]), "currency_mismatch"),
    ],
)
async def test_order_waits_with_its_reason(business, shopify, order, expected_reason):
    await shopify.send_order(order)

    assert await list_review_reasons(business) == [expected_reason]


async def test_prepaid_order_in_another_currency_needs_no_review(business, shopify):
    await shopify.send_order(build_shopify_order(currency="USD"))

    assert len(await list_deliveries(business)) == 1


async def test_order_for_a_deleted_location_waits(business, shopify):
    await business.owner.delete(f"/locations/{business.location.id}")

    await shopify.send_order(build_shopify_order())

    assert await list_review_reasons(business) == ["location_deleted"]


async def test_order_over_the_quota_is_converted_by_a_recheck(
    business, shopify, set_delivery_limit
):
    await set_delivery_limit(0)
    await shopify.send_order(build_shopify_order())
    assert await list_review_reasons(business) == ["delivery_limit_reached"]
    await set_delivery_limit(10)

    summary = (await business.dispatcher.post("/order-imports/recheck")).json()

    assert summary == {"needsReviewCount": 0, "pendingCount": 0}
    assert len(await list_deliveries(business)) == 1


async def test_resolved_store_order_has_the_source_api(business, waiting_order):
    delivery = (await resolve_order(business, waiting_order)).json()

    assert (delivery["reference"], delivery["source"]) == ("WC-512", "api")
    assert await list_review_reasons(business) == []


async def test_concurrent_resolutions_return_one_delivery(business, waiting_order):
    responses = await asyncio.gather(*(resolve_order(business, waiting_order) for _ in range(4)))

    assert len({response.json()["id"] for response in responses}) == 1


async def test_refused_resolution_keeps_the_order_waiting(business, waiting_order):
    response = await resolve_order(business, waiting_order, dropLat=FAR_AWAY["latitude"])

    assert response.status_code == 422
    assert await list_review_reasons(business) == ["address_not_found"]


async def test_pin_is_used_for_the_next_order(business, woocommerce, waiting_order):
    await resolve_order(business, waiting_order)

    address = {**UNKNOWN_ADDRESS, "address_2": "fondo"}
    await woocommerce.send_order(build_woocommerce_order(address, id=513, number="513"))

    [delivery] = await list_deliveries(business, reference="WC-513")
    assert delivery["dropLat"] == DROP_OFF["dropLat"]


async def test_pin_replaces_a_stores_wrong_coordinates(business, shopify):
    await shopify.send_order(build_shopify_order(FAR_AWAY))
    [order] = await list_orders(business)
    await resolve_order(business, order)

    await shopify.send_order(build_shopify_order(FAR_AWAY, id=2, name="#1043"))

    assert len(await list_deliveries(business)) == 2


async def test_dismissed_order_stays_dismissed_after_an_update(
    business, woocommerce, waiting_order
):
    await business.dispatcher.post(f"/order-imports/{waiting_order['id']}/dismiss")

    await woocommerce.send_order(build_woocommerce_order())

    assert [order["state"] for order in await list_orders(business)] == ["dismissed"]


async def test_dismissed_order_cannot_be_resolved(business, waiting_order):
    await business.dispatcher.post(f"/order-imports/{waiting_order['id']}/dismiss")

    assert (await resolve_order(business, waiting_order)).json()["code"] == "order_not_waiting"


async def test_dismissed_order_can_be_restored(business, waiting_order):
    await business.dispatcher.post(f"/order-imports/{waiting_order['id']}/dismiss")

    await business.dispatcher.post(f"/order-imports/{waiting_order['id']}/restore")

    assert await list_review_reasons(business) == ["address_not_found"]


async def test_viewer_cannot_read_the_queue(business):
    assert (await business.viewer.get("/order-imports")).status_code == 403


async def test_another_partner_cannot_resolve_an_order(other_business, waiting_order):
    assert (await resolve_order(other_business, waiting_order)).status_code == 404
