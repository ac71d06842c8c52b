"""Puts the demo riders and couriers on shift, with portal links that the simulator can use."""

from dev.seed.business import Demo
from dev.simulator.tokens import derive_portal_token
from dropline.core.crypto import hash_token
from dropline.core.geometry import Point
from dropline.couriers.portal.positions import store_position
from dropline.couriers.portal.schemas import PositionReport
from dropline.couriers.portal.shifts import load_shift, set_on_shift
from dropline.deliveries.models import DeliveryStatus
from dropline.riders.models import Rider

MAX_OFFSET_DEGREES = 0.008


async def seed_shifts(demo: Demo) -> None:
    # The last rider is not simulated, so that a developer can set that rider's statuses by hand.
    for index, demo_rider in enumerate([*demo.riders[:-1], *demo.couriers]):
        async with demo.runtime.begin() as uow:
            rider = await uow.session.get_one(Rider, demo_rider.id)
            await set_on_shift(uow, rider, True)
            rider.portal_token_hash = hash_token(derive_portal_token(uow.settings, rider.id))

            location = demo.locations[index % len(demo.locations)]
            # The river lies south of both locations.
            position = Point(
                location.lat + demo.generator.uniform(0.3, 1) * MAX_OFFSET_DEGREES,
                location.lng + demo.generator.uniform(-1, 1) * MAX_OFFSET_DEGREES,
            )
            for stop in (await load_shift(uow, rider)).stops:
                if stop.status == DeliveryStatus.IN_TRANSIT:
                    position = Point(
                        (stop.pickup.lat + stop.drop_off.lat) / 2,
                        (stop.pickup.lng + stop.drop_off.lng) / 2,
                    )
            report = PositionReport(lat=position.lat, lng=position.lng, recorded_at=uow.now())
            await store_position(uow, rider, report)
