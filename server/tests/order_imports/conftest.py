import pytest

from dropline.core.geometry import Point
from dropline.geo.pins import remember_pin
from tests.support.business import DROP_OFF
from tests.support.database import update_subscription
from tests.support.store_orders import KNOWN_ADDRESS, Store


@pytest.fixture
async def business(business, runtime):
    """The shared business, for which KNOWN_ADDRESS resolves."""
    async with runtime.begin() as uow:
        point = Point(*DROP_OFF.values())
        await remember_pin(uow, business.partner.id, f"{KNOWN_ADDRESS}, Montevideo", point)
    return business


@pytest.fixture
def connect_store(business, anonymous_client):
    async def connect(platform, **fields):
        body = {"platform": platform, "locationId": str(business.location.id), **fields}
        response = await business.owner.post("/store-connections", json=body)
        return Store(response.raise_for_status().json(), anonymous_client)

    return connect


@pytest.fixture
async def shopify(connect_store):
    return await connect_store("shopify", name="Test Shop", secret="issued-by-shopify")


@pytest.fixture
async def woocommerce(connect_store):
    return await connect_store("woocommerce")


@pytest.fixture
def set_delivery_limit(business, runtime):
    async def set_limit(limit):
        await update_subscription(runtime, business, monthly_delivery_limit=limit)

    return set_limit


@pytest.fixture
def upload_csv(business):
    async def upload(content, *, path="/order-imports/csv", to=business, **fields):
        return await to.dispatcher.post(
            path,
            data={"locationId": str(to.location.id), **fields},
            files={
                "file": ("orders.csv", content if isinstance(content, bytes) else content.encode())
            },
        )

    return upload
