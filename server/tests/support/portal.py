"""A rider or courier, acting through the portal's routes as a phone would."""

from dataclasses import dataclass
from uuid import UUID

import httpx

from dropline.core.runtime import Runtime
from dropline.couriers.portal.links import issue_portal_link
from dropline.couriers.schemas import CourierCreate
from dropline.couriers.service import create_courier
from tests.support.business import PICKUP, STATUS_FIELDS, STATUS_PATHS, create_bearer_auth

KM_PER_DEGREE_OF_LATITUDE = 111.2


@dataclass
class Portal:
    rider_id: UUID
    client: httpx.AsyncClient
    runtime: Runtime

    async def post_position(self, **fields):
        body = {**PICKUP, "recordedAt": self.runtime.clock.now().isoformat(), **fields}
        return await self.client.post("/portal/position", json=body)

    async def start_shift(self, distance_km=0):
        """Start the shift `distance_km` north of the pickup."""
        (await self.client.put("/portal/shift", json={"onShift": True})).raise_for_status()
        lat = PICKUP["lat"] + distance_km / KM_PER_DEGREE_OF_LATITUDE
        (await self.post_position(lat=lat)).raise_for_status()

    async def end_shift(self):
        (await self.client.put("/portal/shift", json={"onShift": False})).raise_for_status()

    async def list_stops(self):
        return (await self.client.get("/portal/shift")).raise_for_status().json()["stops"]

    async def post_status(self, delivery, status, **fields):
        body = {"status": status, **STATUS_FIELDS.get(status, {}), **fields}
        return await self.client.post(f"/portal/stops/{delivery['id']}/status", json=body)

    async def post_decline(self, delivery):
        return await self.client.post(f"/portal/stops/{delivery['id']}/decline")

    async def advance_stop(self, delivery, status):
        for next_status in STATUS_PATHS[status]:
            (await self.post_status(delivery, next_status)).raise_for_status()


async def open_rider_portal(runtime, create_client, business):
    response = await business.dispatcher.post(f"/riders/{business.rider.id}/portal-link")
    token = response.raise_for_status().json()["token"]
    return Portal(business.rider.id, create_client(create_bearer_auth(lambda: token)), runtime)


async def open_courier_portal(runtime, create_client, **fields):
    async with runtime.begin() as uow:
        courier = await create_courier(uow, CourierCreate(phone="+59899000100", **fields))
        token = issue_portal_link(uow.settings, courier).token
    return Portal(courier.id, create_client(create_bearer_auth(lambda: token)), runtime)
