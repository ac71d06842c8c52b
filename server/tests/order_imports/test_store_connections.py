import json

from tests.support.store_orders import build_shopify_order, list_orders


async def get_connection(business, store):
    return (await business.owner.get(f"/store-connections/{store.connection['id']}")).json()


async def test_woocommerce_gets_an_alphanumeric_secret(woocommerce):
    assert woocommerce.connection["secret"].isalnum()


async def test_secret_is_absent_from_the_list_and_the_audit_log(business, woocommerce):
    listing = await business.owner.get("/store-connections")
    audit_log = await business.owner.get("/audit")

    assert "store_connection.created" in audit_log.text
    assert woocommerce.connection["secret"] not in listing.text + audit_log.text


async def test_dispatcher_cannot_list_connections(business):
    assert (await business.dispatcher.get("/store-connections")).status_code == 403


async def test_another_partner_cannot_see_a_connection(other_business, shopify):
    assert (await get_connection(other_business, shopify))["code"] == "not_found"


async def test_unsigned_woocommerce_ping_gets_200(business, woocommerce):
    response = await woocommerce.client.post(woocommerce.connection["url"], content="webhook_id=7")

    assert response.status_code == 200
    assert await list_orders(business) == []


async def test_signature_of_another_body_is_rejected_and_reported(business, shopify):
    body = json.dumps(build_shopify_order()).encode()

    response = await shopify.send_body(body, shopify.sign_body(body + b" "))

    assert response.status_code == 401
    assert await list_orders(business) == []
    assert (await get_connection(business, shopify))["rejectedAt"] is not None


async def test_shopify_secret_can_be_added_after_connecting(business, connect_store):
    store = await connect_store("shopify")
    store.connection["secret"] = "added-later"
    assert (await store.send_body(b"{}")).status_code == 401

    path = f"/store-connections/{store.connection['id']}"
    await business.owner.patch(path, json={"secret": "added-later"})

    assert (await store.send_order(build_shopify_order())).status_code == 200


async def test_rotation_invalidates_the_previous_secret(business, woocommerce):
    await business.owner.post(f"/store-connections/{woocommerce.connection['id']}/rotate-secret")

    assert (await woocommerce.send_body(b"{}")).status_code == 401


async def test_order_sets_the_last_order_time(business, shopify):
    await shopify.send_order(build_shopify_order())

    assert (await get_connection(business, shopify))["lastOrderAt"] == "2027-03-10T15:00:00Z"


async def test_topic_without_an_order_is_acknowledged_and_ignored(business, shopify):
    await shopify.send_order({"id": 1, "title": "Mug"}, {"X-Shopify-Topic": "products/create"})

    assert await list_orders(business) == []


async def test_disconnecting_refuses_webhooks_and_keeps_waiting_orders(business, shopify):
    await shopify.send_order(build_shopify_order({"phone": None}))

    await business.owner.delete(f"/store-connections/{shopify.connection['id']}")

    assert (await shopify.send_body(b"{}")).status_code == 404
    assert len(await list_orders(business, state="needs_review")) == 1
