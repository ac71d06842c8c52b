"""Reads candidates from the imported address data."""

import math

from sqlalchemy import ARRAY, BigInteger, Integer, Text, any_, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dropline.core.geometry import Point, compute_distance_km
from dropline.geo.candidates import Candidate
from dropline.geo.matching import AddressQuery
from dropline.geo.models import HouseNumber, Place, PlaceSearchKey, Precision
from dropline.geo.terms import GENERIC_TERMS, get_canonical_term, get_deletions, parse_number

MAX_PLACE_COUNT = 120
KM_PER_DEGREE = 111.2
# Places within this distance of the pickup are read before any that are further away.
NEARBY_DEGREES = 0.6

_query_keys = (
    func.unnest(
        bindparam("keys", type_=ARRAY(Text)),
        bindparam("term_indexes", type_=ARRAY(Integer)),
        bindparam("weights", type_=ARRAY(Integer)),
    )
    .table_valued("key", "term_index", "weight")
    .render_derived()
)
_term_weights = (
    select(PlaceSearchKey.place_id, func.max(_query_keys.c.weight).label("weight"))
    .join(_query_keys, _query_keys.c.key == PlaceSearchKey.key)
    .group_by(PlaceSearchKey.place_id, _query_keys.c.term_index)
    .subquery()
)
_offset_degrees = func.abs(Place.lat - bindparam("lat")) + func.abs(Place.lng - bindparam("lng"))
SELECT_PLACES = (
    select(Place.id, Place.precision, Place.name, Place.locality, Place.lat, Place.lng)
    .join(_term_weights, _term_weights.c.place_id == Place.id)
    .group_by(Place.id)
    .order_by(
        _offset_degrees > NEARBY_DEGREES,
        func.sum(_term_weights.c.weight).desc(),
        func.length(Place.name),
        _offset_degrees,
    )
    .limit(MAX_PLACE_COUNT)
)

_SELECT_HOUSES = select(
    Place.name,
    HouseNumber.number,
    HouseNumber.district,
    HouseNumber.locality,
    HouseNumber.postcode,
    HouseNumber.lat,
    HouseNumber.lng,
).join_from(HouseNumber, Place)
SELECT_HOUSES_BY_NUMBER = _SELECT_HOUSES.where(
    HouseNumber.place_id == any_(bindparam("place_ids", type_=ARRAY(BigInteger))),
    HouseNumber.numeric_part == any_(bindparam("numbers", type_=ARRAY(Integer))),
)
SELECT_HOUSE_WITH_CLOSEST_NUMBER = (
    select(HouseNumber.lat, HouseNumber.lng)
    .where(HouseNumber.place_id == any_(bindparam("place_ids", type_=ARRAY(BigInteger))))
    .order_by(func.abs(HouseNumber.numeric_part - bindparam("number", type_=Integer)))
    .limit(1)
)


def get_key_weights(query: AddressQuery) -> dict[tuple[str, int], int]:
    """Weigh each (search key, term index). Long terms and exact keys say the most."""
    weights: dict[tuple[str, int], int] = {}
    for index, term in enumerate(query.terms):
        weight = 1 if term in GENERIC_TERMS else min(len(term), 6)
        if query.segment_indexes[index] == 0:
            weight *= 3
        if term not in GENERIC_TERMS:
            weights |= {(key, index): weight for key in get_deletions(term)}
        weights |= {(key, index): weight * 2 for key in (term, get_canonical_term(term))}
    return weights


async def find_candidates(
    session: AsyncSession, query: AddressQuery, near: Point
) -> list[Candidate]:
    """Return the places whose names resemble `query`, and their houses with a typed number."""
    weights = get_key_weights(query)
    parameters = {
        "keys": [key for key, _ in weights],
        "term_indexes": [index for _, index in weights],
        "weights": list(weights.values()),
        **near._asdict(),
    }
    places = (await session.execute(SELECT_PLACES, parameters)).all()
    candidates = [
        Candidate(precision, name, Point(lat, lng), locality=locality, place_id=place_id)
        for place_id, precision, name, locality, lat, lng in places
    ]

    numbers = [number for term in query.terms if (number := parse_number(term)) is not None]
    if places and numbers:
        houses = await session.execute(
            SELECT_HOUSES_BY_NUMBER,
            {"place_ids": [place.id for place in places], "numbers": numbers},
        )
        candidates += [_to_house_candidate(*house) for house in houses]
    return candidates


async def locate_closest_number(
    session: AsyncSession, street_parts: list[Candidate], number: int
) -> Point | None:
    """Return the position of the house on `street_parts` whose number is closest to `number`."""
    parameters = {"place_ids": [part.place_id for part in street_parts], "number": number}
    house = (await session.execute(SELECT_HOUSE_WITH_CLOSEST_NUMBER, parameters)).first()
    return Point(*house) if house else None


async def find_nearest_house(
    session: AsyncSession, point: Point, radius_km: float
) -> Candidate | None:
    lat_delta = radius_km / KM_PER_DEGREE
    lng_delta = lat_delta / max(math.cos(math.radians(point.lat)), 0.01)
    houses = await session.execute(
        _SELECT_HOUSES.where(
            HouseNumber.lat.between(point.lat - lat_delta, point.lat + lat_delta),
            HouseNumber.lng.between(point.lng - lng_delta, point.lng + lng_delta),
        )
    )
    return min(
        (_to_house_candidate(*house) for house in houses),
        key=lambda house: (compute_distance_km(house.point, point), house.number),
        default=None,
    )


def _to_house_candidate(
    name: str, number: str, district: str, locality: str, postcode: str, lat: float, lng: float
) -> Candidate:
    return Candidate(Precision.ADDRESS, name, Point(lat, lng), number, district, locality, postcode)
