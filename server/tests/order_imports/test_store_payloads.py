import json
from decimal import Decimal

import pytest

from dropline.order_imports.stores import shopify, woocommerce
from tests.support.store_orders import build_shopify_order, build_woocommerce_order


def parse_shopify(address=None, **fields):
    return shopify.parse_order(json.dumps(build_shopify_order(address, **fields)).encode())


def parse_woocommerce(address=None, **fields):
    return woocommerce.parse_order(json.dumps(build_woocommerce_order(address, **fields)).encode())


def test_shopify_id_keeps_all_64_bits():
    assert parse_shopify(id=2**63 - 1).external_id == "9223372036854775807"


@pytest.mark.parametrize(
    ("gateway", "expected_amount"),
    [
        ("Cash on Delivery (COD)", Decimal("840.50")),
        ("cash_on_delivery", Decimal("840.50")),
        ("Collect on Delivery", Decimal("840.50")),
        ("Pago contra entrega", Decimal("840.50")),
        ("Bank Deposit", None),
        ("Cashfree Payments", None),
    ],
)
def test_shopify_collects_cash_only_for_a_cash_gateway(gateway, expected_amount):
    assert parse_shopify(payment_gateway_names=[gateway]).parsed.draft.cod_amount == expected_amount


def test_unreadable_cash_amount_is_an_issue():
    order = parse_shopify(payment_gateway_names=["COD"], total_outstanding=None)

    assert [issue.field for issue in order.parsed.issues] == ["codAmount"]


def test_shopify_phone_falls_back_to_the_customer():
    order = parse_shopify({"phone": None}, customer={"phone": "+59899555020"})

    assert order.parsed.draft.customer_phone == "+59899555020"


def test_shopify_coordinates_without_a_street_are_ignored():
    assert parse_shopify({"address1": None}).parsed.draft.drop_lat is None


@pytest.mark.parametrize(
    ("fields", "expected_reason"),
    [
        ({"shipping_address": None}, "no_shipping"),
        ({"cancelled_at": "2027-03-10T11:05:00-03:00"}, "cancelled"),
        ({"fulfillment_status": "fulfilled"}, "finished"),
        ({"shipping_address": "Bulevar España 2431"}, None),
    ],
)
def test_shopify_skip_reason(fields, expected_reason):
    assert parse_shopify(**fields).parsed.skip_reason == expected_reason


def test_field_of_an_unexpected_shape_leaves_the_rest_readable():
    order = parse_shopify({"latitude": "north"}, line_items=7, customer=[], updated_at="soon")

    assert order.parsed.draft.drop_address == "Bulevar España 2431, apto 4, Montevideo"


def test_woocommerce_address_falls_back_to_billing():
    order = parse_woocommerce(shipping={"address_1": ""})

    assert order.parsed.draft.drop_address == "Canelones 2160, Montevideo"


def test_woocommerce_item_names_are_unescaped():
    assert parse_woocommerce().parsed.draft.items_note == "1 × Tea – 500 g"


@pytest.mark.parametrize(("method", "expected_amount"), [("cod", Decimal(1290)), ("bacs", None)])
def test_woocommerce_collects_cash_only_for_cod(method, expected_amount):
    assert parse_woocommerce(payment_method=method).parsed.draft.cod_amount == expected_amount


@pytest.mark.parametrize("method", ["local_pickup", "local_pickup:3", "pickup_location"])
def test_woocommerce_local_pickup_is_skipped(method):
    order = parse_woocommerce(shipping_lines=[{"method_id": method}])

    assert order.parsed.skip_reason == "local_pickup"


def test_woocommerce_order_that_is_ready_for_pickup_is_skipped():
    assert parse_woocommerce(status="ready-for-pickup").parsed.skip_reason == "local_pickup"


def test_woocommerce_status_of_a_plugin_needs_review():
    assert parse_woocommerce(status="packing").parsed.issues[0].reason == "unknown_status"
