from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from dropline.auth.dependencies import FleetReader, FleetWriter
from dropline.core.dependencies import Uow
from dropline.core.pagination import PageQuery
from dropline.locations import service
from dropline.locations.schemas import (
    LocationCreate,
    LocationPage,
    LocationResponse,
    LocationUpdate,
)

router = APIRouter(prefix="/locations", tags=["Locations"])


@router.get("")
async def list_locations(
    uow: Uow, caller: FleetReader, query: Annotated[PageQuery, Query()]
) -> LocationPage:
    """List the pickup locations, oldest first."""
    locations, next_cursor = await service.list_locations(uow, caller, query)
    items = [LocationResponse.model_validate(location) for location in locations]
    return LocationPage(items=items, next_cursor=next_cursor)


@router.post("", status_code=201)
async def create_location(uow: Uow, caller: FleetWriter, body: LocationCreate) -> LocationResponse:
    return LocationResponse.model_validate(await service.create_location(uow, caller, body))


@router.get("/{location_id}")
async def get_location(uow: Uow, caller: FleetReader, location_id: UUID) -> LocationResponse:
    return LocationResponse.model_validate(await service.get_location(uow, caller, location_id))


@router.patch("/{location_id}")
async def update_location(
    uow: Uow, caller: FleetWriter, location_id: UUID, body: LocationUpdate
) -> LocationResponse:
    """Change a location. Existing deliveries keep the pickup that they were created with."""
    location = await service.update_location(uow, caller, location_id, body)
    return LocationResponse.model_validate(location)


@router.delete("/{location_id}", status_code=204)
async def delete_location(uow: Uow, caller: FleetWriter, location_id: UUID) -> None:
    await service.delete_location(uow, caller, location_id)
