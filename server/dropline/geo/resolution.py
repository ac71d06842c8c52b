"""Finds the position of an address that came without one, or refuses to guess."""

from dropline.core.geometry import Point, compute_distance_km
from dropline.core.runtime import UnitOfWork
from dropline.geo.candidates import Candidate
from dropline.geo.errors import AddressNotFoundError
from dropline.geo.matching import UNKNOWN_NUMBER_COST, Match
from dropline.geo.models import Precision
from dropline.geo.pins import TOWN_RADIUS_KM, build_address_key, find_pin
from dropline.geo.results import to_address_result
from dropline.geo.search import (
    has_same_title,
    is_same_place,
    locate_pasted_position,
    rank_matches,
    select_best,
)
from dropline.geo.terms import split_segments, split_terms
from dropline.geo.towns import get_town_index
from dropline.partners.models import Partner

MAX_CANDIDATES = 5
# Another house whose cost is this close to the best one's makes the text ambiguous.
AMBIGUITY_MARGIN = 35
SAME_AREA_KM = 5


async def resolve_address(uow: UnitOfWork, partner: Partner, address: str, near: Point) -> Point:
    """Return the position of `address`, or raise AddressNotFoundError with candidates."""
    position = await locate_pasted_position(uow, partner, address, near)
    if position and position.is_exact:
        return position.point

    matches = await rank_matches(uow, partner, address, near)
    # One customer's pin under the text "Montevideo" says nothing about the next customer.
    if not _names_only_street_or_area(matches):
        country = (await get_town_index(partner.country)).country
        if point := await find_pin(uow, partner.id, address, near, country):
            return point
    if house := _find_unambiguous_house(address, matches):
        return house.point

    candidates = [
        to_address_result(match.candidate, partner, near).model_dump(mode="json")
        for match in select_best(matches)[:MAX_CANDIDATES]
    ]
    raise AddressNotFoundError(
        "dropAddress does not match exactly one house number; send dropLat and dropLng",
        field="dropAddress",
        extensions={"candidates": candidates},
    )


def _names_only_street_or_area(matches: list[Match]) -> bool:
    return bool(matches) and matches[0].is_complete and not matches[0].candidate.number


def _find_unambiguous_house(address: str, matches: list[Match]) -> Candidate | None:
    if not matches:
        return None
    best, *others = matches
    if best.candidate.precision is not Precision.ADDRESS or not best.is_reliable:
        return None
    if any(_is_competing_match(best, other) for other in others):
        return None
    return None if _names_another_town(address, best.candidate, others) else best.candidate


def _is_competing_match(best: Match, other: Match) -> bool:
    if other.candidate.precision is Precision.ADDRESS:
        is_close = other.cost < best.cost + (1 if best.is_exact else AMBIGUITY_MARGIN)
        return (is_close or _is_duplicate(best.candidate, other.candidate)) and not is_same_place(
            best.candidate, other.candidate
        )
    # The text may mean a street on which this number has not been imported.
    return (
        other.candidate.precision is Precision.STREET
        and other.cost - UNKNOWN_NUMBER_COST <= best.cost
        and build_address_key(other.candidate.name) != build_address_key(best.candidate.name)
    )


def _is_duplicate(house: Candidate, other: Candidate) -> bool:
    """Whether `other` is the same address in the same town, as far as its record says."""
    return (
        has_same_title(house, other)
        and set(other.get_area_names()) <= set(house.get_area_names())
        and compute_distance_km(house.point, other.point) < TOWN_RADIUS_KM
    )


def _names_another_town(address: str, house: Candidate, matches: list[Match]) -> bool:
    tail_segments = {
        tuple(term for term in segment if not term.isdecimal())
        for segment in split_segments(address)[1:]
    }
    if any(split_terms(name) in tail_segments for name in house.get_area_names()):
        return False
    distances_km = [
        compute_distance_km(match.candidate.point, house.point)
        for match in matches
        if match.candidate.precision is Precision.AREA
        and split_terms(match.candidate.name) in tail_segments
    ]
    # Without an imported locality, a large city's own suburbs lie far from its center.
    max_distance_km = SAME_AREA_KM if house.locality else TOWN_RADIUS_KM
    return min(distances_km, default=0) > max_distance_km
