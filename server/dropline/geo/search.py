"""Address search over the gazetteer, a partner's pins and pasted positions."""

from dataclasses import replace
from typing import NamedTuple

from dropline.core.geometry import Point, compute_distance_km
from dropline.core.runtime import UnitOfWork
from dropline.geo import coordinates
from dropline.geo.candidates import Candidate
from dropline.geo.gazetteer import (
    find_candidates,
    find_nearest_house,
    get_key_weights,
    locate_closest_number,
)
from dropline.geo.matching import EXTRA_TERM_COST, AddressQuery, Match, match_candidate
from dropline.geo.models import Precision
from dropline.geo.pins import build_address_key, search_pins
from dropline.geo.results import add_units, create_result, merge_pins, to_address_result
from dropline.geo.schemas import AddressResult, AddressSource
from dropline.geo.terms import find_units, parse_number, split_terms
from dropline.geo.towns import get_town_index
from dropline.partners.models import Partner

MAX_RESULTS = 8
REVERSE_LOOKUP_RADIUS_KM = 0.06
DISTANT_KM = 60
DISTANT_COST = 50
# Candidates of one name that are closer than this are the same place.
SAME_PLACE_KM = {Precision.ADDRESS: 0.1, Precision.STREET: 10, Precision.AREA: 10}


class PastedPosition(NamedTuple):
    point: Point
    is_exact: bool


async def search_addresses(
    uow: UnitOfWork, partner: Partner, text: str, near: Point | None
) -> list[AddressResult]:
    if position := await locate_pasted_position(uow, partner, text, near):
        return [await _describe_position(uow, partner, position, near)]
    if coordinates.is_link(text):
        return []

    matches = await rank_matches(uow, partner, text, near)
    candidates = [match.candidate for match in select_best(matches)]
    if candidates and candidates[0].precision is Precision.STREET:
        candidates[0] = await _move_to_closest_number(uow, candidates[0], matches, text)
    results = [to_address_result(candidate, partner, near) for candidate in candidates]

    # A pin whose text is only a street or a town marks one customer's door, not that place.
    inexact_keys = {
        build_address_key(name)
        for result in results
        if result.precision is not Precision.ADDRESS
        for name in (result.title, result.address)
    }
    pinned_results = [
        create_result(pin.address, Point(pin.lat, pin.lng), AddressSource.PIN, near)
        for pin in await search_pins(uow, partner.id, text)
        if pin.address_key not in inexact_keys
    ]
    units = find_units(text)
    merged_results = merge_pins(results, pinned_results)[:MAX_RESULTS]
    return [add_units(result, units) for result in merged_results]


async def rank_matches(
    uow: UnitOfWork, partner: Partner, text: str, near: Point | None
) -> list[Match]:
    """Return the gazetteer's matches, best first, and nearest first among equals."""
    town_index = await get_town_index(partner.country)
    query = AddressQuery.parse(text, town_index.country.name)
    if not query.terms:
        return []
    towns = town_index.find_towns({key for key, _ in get_key_weights(query)})
    named_towns = (town for town in towns if set(split_terms(town.name)) <= set(query.terms))
    origin = near or next(named_towns, town_index.country.towns[0]).point
    candidates = await find_candidates(uow.session, query, origin)
    candidates += [town.to_candidate() for town in towns]

    ranked_matches = []
    for candidate in candidates:
        if match := match_candidate(query, candidate):
            distance_km = compute_distance_km(origin, candidate.point)
            if near and distance_km > DISTANT_KM:
                match = replace(match, cost=match.cost + DISTANT_COST)
            ranked_matches.append((match.cost, distance_km, match))
    return [match for *_, match in sorted(ranked_matches, key=lambda ranked: ranked[:2])]


def select_best(matches: list[Match]) -> list[Match]:
    """Drop duplicates, and the matches that are much worse than the first."""
    selected: list[Match] = []
    for match in matches:
        if len(selected) == MAX_RESULTS or match.cost > matches[0].cost + EXTRA_TERM_COST:
            break
        if not any(is_same_place(match.candidate, other.candidate) for other in selected):
            selected.append(match)
    return selected


def is_same_place(first: Candidate, second: Candidate) -> bool:
    return (
        first.precision == second.precision
        and has_same_title(first, second)
        and compute_distance_km(first.point, second.point) < SAME_PLACE_KM[first.precision]
    )


def has_same_title(first: Candidate, second: Candidate) -> bool:
    has_same_number = split_terms(first.number) == split_terms(second.number)
    return has_same_number and build_address_key(first.name) == build_address_key(second.name)


async def locate_pasted_position(
    uow: UnitOfWork, partner: Partner, text: str, near: Point | None
) -> PastedPosition | None:
    """Return the position of coordinates, a map link or a plus code."""
    if point := coordinates.parse_position(text):
        return PastedPosition(point, is_exact=True)
    if point := coordinates.parse_view_center(text):
        return PastedPosition(point, is_exact=False)
    plus_code = coordinates.split_plus_code(text)
    if plus_code is None:
        return None
    code, area_text = plus_code
    matches = await rank_matches(uow, partner, area_text, near)
    reference = next((match.candidate.point for match in matches if match.is_reliable), near)
    point = coordinates.decode_plus_code(code, reference)
    return PastedPosition(point, coordinates.is_exact_plus_code(code)) if point else None


async def find_address_at(uow: UnitOfWork, partner: Partner, point: Point) -> str | None:
    house = await find_nearest_house(uow.session, point, REVERSE_LOOKUP_RADIUS_KM)
    return to_address_result(house, partner, None).address if house else None


async def _move_to_closest_number(
    uow: UnitOfWork, street: Candidate, matches: list[Match], text: str
) -> Candidate:
    """A typed number that the street lacks still says roughly where the pin belongs."""
    typed_terms = (term for term in split_terms(text) if term not in split_terms(street.name))
    number = next(filter(None, map(parse_number, typed_terms)), None)
    if number is None:
        return street
    street_parts = [match.candidate for match in matches if is_same_place(match.candidate, street)]
    point = await locate_closest_number(uow.session, street_parts, number)
    return replace(street, point=point or street.point)


async def _describe_position(
    uow: UnitOfWork, partner: Partner, position: PastedPosition, near: Point | None
) -> AddressResult:
    point = position.point
    precision = Precision.ADDRESS if position.is_exact else Precision.AREA
    position_text = f"{point.lat:.5f}, {point.lng:.5f}"
    address = await find_address_at(uow, partner, point)
    result = create_result(address or position_text, point, AddressSource.COORDINATES, near)
    subtitle = f"Near {address}" if address else ""
    return result.model_copy(
        update={"title": position_text, "subtitle": subtitle, "precision": precision}
    )
