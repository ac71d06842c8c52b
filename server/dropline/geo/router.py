from typing import Annotated

from fastapi import APIRouter, Path, Query, Request, Response

from dropline.auth.dependencies import AnyMember, DeliveryReader
from dropline.core.dependencies import Uow
from dropline.core.geometry import Point
from dropline.geo import search
from dropline.geo.maps import build_map_config
from dropline.geo.schemas import (
    AddressResultList,
    AddressSearchQuery,
    MapConfig,
    ReverseLookupQuery,
    ReverseLookupResponse,
)
from dropline.geo.tiles import MAX_ZOOM, describe_tile_set, read_tile

TILE_HEADERS = {"Cache-Control": "public, max-age=86400"}

router = APIRouter(prefix="/geo", tags=["Addresses"])
TileIndex = Annotated[int, Path(ge=0, lt=2**MAX_ZOOM)]


@router.get("/search")
async def search_addresses(
    uow: Uow, caller: DeliveryReader, query: Annotated[AddressSearchQuery, Query()]
) -> AddressResultList:
    """Search addresses, streets and areas, and the addresses that you have pinned before."""
    items = await search.search_addresses(uow, caller.partner, query.q, query.near)
    return AddressResultList(items=items)


@router.get("/reverse")
async def get_address_at_point(
    uow: Uow, caller: DeliveryReader, query: Annotated[ReverseLookupQuery, Query()]
) -> ReverseLookupResponse:
    """Find the house number nearest to a point."""
    address = await search.find_address_at(uow, caller.partner, Point(query.lat, query.lng))
    return ReverseLookupResponse(address=address)


@router.get("/map")
async def get_map_config(uow: Uow, caller: AnyMember) -> MapConfig:
    """Describe the map tiles, and where to center an empty map."""
    return await build_map_config(uow.settings, caller.partner)


@router.get(
    "/tiles/{z}/{x}/{y}",
    response_class=Response,
    responses={
        200: {"content": {"image/*": {}}},
        204: {"description": "No tile covers this area."},
    },
)
def get_tile(
    request: Request, z: Annotated[int, Path(ge=0, le=MAX_ZOOM)], x: TileIndex, y: TileIndex
) -> Response:
    """Return a raster tile in the XYZ scheme. Tiles are public."""
    path = request.app.state.runtime.settings.tiles_path
    tile_data = read_tile(path, z, x, y) if path else None
    if tile_data is None:
        return Response(status_code=204, headers=TILE_HEADERS)
    return Response(tile_data, media_type=describe_tile_set(path).media_type, headers=TILE_HEADERS)
