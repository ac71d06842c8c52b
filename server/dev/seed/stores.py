"""Two demo shops, whose invented orders arrive as signed webhooks."""

from datetime import timedelta
from uuid import UUID

import orjson

from dev.seed.business import Demo
from dev.seed.orders import Customer, list_customers
from dropline.core.database import JsonObject
from dropline.members.models import Role
from dropline.order_imports.models import StorePlatform
from dropline.order_imports.stores import events
from dropline.order_imports.stores.connections import create_connection
from dropline.order_imports.stores.platforms import ADAPTERS
from dropline.order_imports.stores.schemas import StoreConnectionCreate

DEMO_SECRET = "demosecret"
SHOPS = {
    StorePlatform.SHOPIFY: ("Rambla pantry", "pantry.example.com"),
    StorePlatform.WOOCOMMERCE: ("Rambla online", "https://shop.example.com/"),
}


def build_shopify_order(number: int, customer: Customer, **fields: object) -> JsonObject:
    return {
        "id": 5_800_000_000_000 + number,
        "name": f"#{number}",
        "line_items": [{"name": "Dulce de leche, 500 g", "quantity": 2}],
        "shipping_address": {
            "name": customer.name,
            "phone": customer.phone,
            "address1": customer.address.format_title("UY"),
            "city": "Montevideo",
            "latitude": customer.address.point.lat,
            "longitude": customer.address.point.lng,
        },
        **fields,
    }


def build_woocommerce_order(
    number: int, customer: Customer, street: str, **fields: object
) -> JsonObject:
    first_name, last_name = customer.name.split()
    return {
        "id": number,
        "status": "processing",
        "line_items": [{"name": "Chivito al plato", "quantity": 2}],
        "billing": {
            "first_name": first_name,
            "last_name": last_name,
            "phone": customer.phone,
            "address_1": street,
            "city": "Montevideo",
        },
        **fields,
    }


def list_demo_orders() -> list[tuple[int, StorePlatform, JsonObject]]:
    """Return each order after its age in minutes, oldest first."""
    shopify, woocommerce = StorePlatform.SHOPIFY, StorePlatform.WOOCOMMERCE
    customers = iter(list_customers()[::10])
    pickup = {"shipping_lines": [{"method_id": "local_pickup"}]}
    cash_in_dollars = {
        "payment_gateway_names": ["Cash on Delivery (COD)"],
        "total_outstanding": "24.00",
        "currency": "USD",
    }
    return [
        (48, woocommerce, build_woocommerce_order(724, next(customers), "Durazno 1440", **pickup)),
        (21, shopify, build_shopify_order(2207, next(customers), **cash_in_dollars)),
        (14, woocommerce, build_woocommerce_order(725, next(customers), "Kiosco de la rambla")),
        (9, shopify, build_shopify_order(2208, next(customers)._replace(phone=""))),
        (
            6,
            woocommerce,
            build_woocommerce_order(726, next(customers), "Durazno 1792", status="pending"),
        ),
        (4, shopify, build_shopify_order(2209, next(customers))),
        (2, woocommerce, build_woocommerce_order(727, next(customers), "Maldonado 1979")),
    ]


async def seed_stores(demo: Demo) -> None:
    connection_ids: dict[StorePlatform, UUID] = {}
    async with demo.runtime.begin() as uow:
        for platform, (name, _) in SHOPS.items():
            request = StoreConnectionCreate(
                platform=platform, name=name, location_id=demo.locations[0].id, secret=DEMO_SECRET
            )
            connection, _ = await create_connection(uow, demo.callers[Role.OWNER], request)
            connection_ids[platform] = connection.id

    for age_minutes, platform, order in list_demo_orders():
        demo.clock.current_time = demo.now - timedelta(minutes=age_minutes)
        body, adapter = orjson.dumps(order), ADAPTERS[platform]
        headers = {
            adapter.signature_header: events.compute_signature(DEMO_SECRET, body),
            adapter.host_header: SHOPS[platform][1],
        }
        async with demo.runtime.begin() as uow:
            await events.receive_webhook(uow, connection_ids[platform], headers, body)
        await events.apply_due_events(demo.runtime)
    demo.clock.current_time = demo.now
