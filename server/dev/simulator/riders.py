from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

import httpx
from sqlalchemy import select

from dev.simulator.tokens import derive_portal_token
from dropline.core.crypto import hash_token
from dropline.core.geometry import Point, compute_distance_km
from dropline.core.runtime import Runtime
from dropline.core.schemas import Schema
from dropline.couriers.portal.schemas import PortalShift, PortalStop, PositionReport
from dropline.deliveries.estimates import compute_travel_time
from dropline.deliveries.models import Delivery, DeliveryStatus
from dropline.deliveries.requests import StatusChange
from dropline.riders.models import Rider

STEP_INTERVAL = timedelta(seconds=5)
# Leaves a developer the time to reassign, edit or hand off a delivery before its pickup.
PICKUP_DURATION = timedelta(minutes=2)
# A rider collects no scheduled order earlier than this before it is due.
MAX_PICKUP_LEAD = timedelta(minutes=45)
# A rider finishes the parcels in hand before collecting another.
STATUS_PRIORITY = [DeliveryStatus.PICKED_UP, DeliveryStatus.IN_TRANSIT, DeliveryStatus.ASSIGNED]


@dataclass
class SimulatedRider:
    runtime: Runtime
    client: httpx.AsyncClient
    token: str
    partner_id: UUID | None
    position: Point
    pickup_started_at: datetime | None = None

    async def run_step(self) -> None:
        shift = PortalShift.model_validate_json(await self._send("GET", "/portal/shift"))
        now = shift.server_time
        stops = [
            stop
            for stop in shift.stops
            if stop.status != DeliveryStatus.ASSIGNED
            or not stop.is_scheduled
            or stop.eta_at <= now + MAX_PICKUP_LEAD
        ]
        if stops:
            next_stop = min(stops, key=lambda stop: STATUS_PRIORITY.index(stop.status))
            await self._serve_stop(next_stop, now)
        report = PositionReport(lat=self.position.lat, lng=self.position.lng, recorded_at=now)
        await self._send("POST", "/portal/position", report)

    async def _serve_stop(self, stop: PortalStop, now: datetime) -> None:
        place = stop.pickup if stop.status == DeliveryStatus.ASSIGNED else stop.drop_off
        destination = Point(place.lat, place.lng)
        if stop.status == DeliveryStatus.PICKED_UP:
            await self._change_status(stop, StatusChange(status=DeliveryStatus.IN_TRANSIT))
        elif self.position != destination:
            self.position = _move_towards(self.position, destination)
            self.pickup_started_at = None
        elif stop.status == DeliveryStatus.IN_TRANSIT:
            pin = await self._read_customer_pin(stop.id)
            change = StatusChange(
                status=DeliveryStatus.DELIVERED, recipient_name=place.name, pin=pin
            )
            await self._change_status(stop, change)
        elif self.pickup_started_at is None:
            self.pickup_started_at = now
        elif now - self.pickup_started_at >= PICKUP_DURATION:
            await self._change_status(stop, StatusChange(status=DeliveryStatus.PICKED_UP))

    async def _read_customer_pin(self, delivery_id: UUID) -> str | None:
        """Stand in for the customer, since the portal never returns the PIN."""
        async with self.runtime.begin() as uow:
            return await uow.session.scalar(select(Delivery.pin).where(Delivery.id == delivery_id))

    async def _change_status(self, stop: PortalStop, change: StatusChange) -> None:
        await self._send("POST", f"/portal/stops/{stop.id}/status", change)

    async def _send(self, method: str, path: str, body: Schema | None = None) -> bytes:
        response = await self.client.request(
            method,
            path,
            json=body.model_dump(mode="json", exclude_none=True) if body else None,
            headers={"Authorization": f"Bearer {self.token}"},
        )
        return response.raise_for_status().content


async def load_simulated_riders(
    runtime: Runtime, client: httpx.AsyncClient
) -> list[SimulatedRider]:
    """Return the riders who still have the seed's link. A new link hands a rider to a person."""
    async with runtime.begin() as uow:
        riders = (await uow.session.scalars(select(Rider))).all()
    simulated_riders = []
    for rider in riders:
        token = derive_portal_token(runtime.settings, rider.id)
        if rider.portal_token_hash == hash_token(token) and rider.position:
            simulated_riders.append(
                SimulatedRider(runtime, client, token, rider.partner_id, rider.position)
            )
    return simulated_riders


def _move_towards(position: Point, destination: Point) -> Point:
    """Move in a straight line, at the speed that the server's estimates assume."""
    travel_time = compute_travel_time(compute_distance_km(position, destination))
    if travel_time <= STEP_INTERVAL:
        return destination
    fraction = STEP_INTERVAL / travel_time
    return Point(
        position.lat + (destination.lat - position.lat) * fraction,
        position.lng + (destination.lng - position.lng) * fraction,
    )
