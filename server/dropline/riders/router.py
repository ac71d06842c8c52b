from collections.abc import Sequence
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from dropline.auth.dependencies import FleetReader, FleetWriter
from dropline.core.dependencies import Uow
from dropline.core.geometry import Point
from dropline.core.pagination import PageQuery
from dropline.core.runtime import UnitOfWork
from dropline.riders import ranking, service
from dropline.riders.models import Rider
from dropline.riders.schemas import (
    RankedRiderResponse,
    RiderCreate,
    RiderPage,
    RiderRanking,
    RiderRankingQuery,
    RiderResponse,
    RiderUpdate,
)

router = APIRouter(prefix="/riders", tags=["Riders"])


@router.get("")
async def list_riders(
    uow: Uow, caller: FleetReader, query: Annotated[PageQuery, Query()]
) -> RiderPage:
    """List the partner's own riders, oldest first."""
    riders, next_cursor = await service.list_riders(uow, caller, query)
    return RiderPage(items=await _load_responses(uow, riders), next_cursor=next_cursor)


@router.get("/ranking")
async def rank_riders(
    uow: Uow, caller: FleetReader, query: Annotated[RiderRankingQuery, Query()]
) -> RiderRanking:
    """List the active riders, best first for a pickup at `lat`, `lng`."""
    riders = await service.list_active_riders(uow, caller)
    return RiderRanking(
        items=[
            RankedRiderResponse(
                **dict(_to_response(ranked.rider, ranked.active_delivery_count)),
                distance_km=ranked.distance_km,
            )
            for ranked in await ranking.rank_riders(uow, riders, Point(query.lat, query.lng))
        ]
    )


@router.post("", status_code=201)
async def create_rider(uow: Uow, caller: FleetWriter, body: RiderCreate) -> RiderResponse:
    return _to_response(await service.create_rider(uow, caller, body), active_delivery_count=0)


@router.get("/{rider_id}")
async def get_rider(uow: Uow, caller: FleetReader, rider_id: UUID) -> RiderResponse:
    [response] = await _load_responses(uow, [await service.get_rider(uow, caller, rider_id)])
    return response


@router.patch("/{rider_id}")
async def update_rider(
    uow: Uow, caller: FleetWriter, rider_id: UUID, body: RiderUpdate
) -> RiderResponse:
    rider = await service.update_rider(uow, caller, rider_id, body)
    [response] = await _load_responses(uow, [rider])
    return response


@router.delete("/{rider_id}", status_code=204)
async def delete_rider(uow: Uow, caller: FleetWriter, rider_id: UUID) -> None:
    await service.delete_rider(uow, caller, rider_id)


async def _load_responses(uow: UnitOfWork, riders: Sequence[Rider]) -> list[RiderResponse]:
    counts = await ranking.count_active_deliveries(uow, [rider.id for rider in riders])
    return [_to_response(rider, counts[rider.id]) for rider in riders]


def _to_response(rider: Rider, active_delivery_count: int) -> RiderResponse:
    return RiderResponse(
        id=rider.id,
        name=rider.name,
        phone=rider.phone,
        active=rider.active,
        on_shift=rider.on_shift,
        has_portal_link=rider.portal_token_hash is not None,
        active_delivery_count=active_delivery_count,
        last_lat=rider.last_lat,
        last_lng=rider.last_lng,
        last_seen_at=rider.last_seen_at,
    )
