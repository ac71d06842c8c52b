import asyncio

from dropline.core.geometry import Point, compute_distance_km
from dropline.core.settings import Settings
from dropline.geo.pins import TOWN_RADIUS_KM
from dropline.geo.schemas import MapCenter, MapConfig
from dropline.geo.tiles import describe_tile_set, get_tile_source
from dropline.geo.towns import get_town_index
from dropline.partners.models import Partner


async def build_map_config(settings: Settings, partner: Partner) -> MapConfig:
    tile_source = await asyncio.to_thread(get_tile_source, settings)
    center = await _choose_center(settings, partner)
    return MapConfig(**dict(tile_source), center=MapCenter(lat=center.lat, lng=center.lng))


async def _choose_center(settings: Settings, partner: Partner) -> Point:
    """Return the tiles' center if it is in the partner's country, else its likeliest city."""
    country = (await get_town_index(partner.country)).country
    if settings.tiles_path:
        center = (await asyncio.to_thread(describe_tile_set, settings.tiles_path)).center
        if center and any(
            compute_distance_km(town.point, center) < TOWN_RADIUS_KM for town in country.towns
        ):
            return center
    towns_in_time_zone = (town for town in country.towns if town.time_zone == partner.time_zone)
    return next(towns_in_time_zone, country.towns[0]).point
