import math
from typing import NamedTuple

EARTH_RADIUS_KM = 6371.0088


class Point(NamedTuple):
    lat: float
    lng: float


def compute_distance_km(origin: Point, destination: Point) -> float:
    """Return the great-circle distance, by the haversine formula."""
    origin_lat, destination_lat = math.radians(origin.lat), math.radians(destination.lat)
    lng_delta = math.radians(destination.lng - origin.lng)
    haversine = (
        math.sin((destination_lat - origin_lat) / 2) ** 2
        + math.cos(origin_lat) * math.cos(destination_lat) * math.sin(lng_delta / 2) ** 2
    )
    return 2 * EARTH_RADIUS_KM * math.asin(math.sqrt(min(haversine, 1)))
