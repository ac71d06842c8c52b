import pytest
from sqlalchemy import update

from dropline.deliveries.models import Delivery, FulfilledBy
from dropline.riders.models import Rider


class Cash:
    """Shortcuts to the cash routes of a business and its rider."""

    def __init__(self, runtime, business):
        self.runtime = runtime
        self.business = business

    async def deliver(self, expected, *, collected=None, **fields):
        delivery = await self.business.create_delivery("in_transit", codAmount=expected, **fields)
        response = await self.business.post_status(
            delivery, "delivered", codCollected=collected or expected
        )
        return response.raise_for_status().json()

    async def deliver_by_courier(self, expected):
        delivery = await self.deliver(expected)
        async with self.runtime.begin() as uow:
            courier = Rider(name="Test Courier", phone="+59899000002", created_at=uow.now())
            uow.session.add(courier)
            await uow.session.flush()
            await uow.session.execute(
                update(Delivery)
                .where(Delivery.id == delivery["id"])
                .values(fulfilled_by=FulfilledBy.PLATFORM, assignee_id=courier.id)
            )
        return delivery

    async def get(self, path, **params):
        return (await self.business.dispatcher.get(path, params=params)).raise_for_status().json()

    async def get_rider_balance(self):
        [balance] = (await self.get("/cash/balances"))["items"]
        return balance

    async def settle(self, outstanding, *, client=None, **fields):
        body = {"riderId": str(self.business.rider.id), "outstanding": outstanding, **fields}
        return await (client or self.business.dispatcher).post("/cash/settlements", json=body)


@pytest.fixture
def cash(runtime, business):
    return Cash(runtime, business)
