"""Builds the results of address search."""

from dropline.core.geometry import Point, compute_distance_km
from dropline.geo.candidates import Candidate
from dropline.geo.models import Precision
from dropline.geo.pins import build_address_key
from dropline.geo.schemas import AddressResult, AddressSource
from dropline.partners.models import Partner

MAX_PIN_RESULTS = 3
MAX_PIN_CORRECTION_KM = 0.5


def create_result(
    address: str, point: Point, source: AddressSource, near: Point | None
) -> AddressResult:
    title, _, subtitle = address.partition(",")
    return AddressResult(
        address=address,
        title=title,
        subtitle=subtitle.strip(),
        lat=point.lat,
        lng=point.lng,
        precision=Precision.ADDRESS,
        source=source,
        distance_km=round(compute_distance_km(near, point), 2) if near else None,
    )


def to_address_result(candidate: Candidate, partner: Partner, near: Point | None) -> AddressResult:
    title, area_names = candidate.format_title(partner.country), candidate.get_area_names()
    address = ", ".join(dict.fromkeys([title, *area_names[:1]]))
    result = create_result(address, candidate.point, AddressSource.GAZETTEER, near)
    return result.model_copy(
        update={"title": title, "subtitle": ", ".join(area_names), "precision": candidate.precision}
    )


def add_units(result: AddressResult, units: list[str]) -> AddressResult:
    """Keep a typed apartment in the text that the rider will read."""
    if result.precision is not Precision.ADDRESS:
        return result
    title, *area_names = result.address.split(", ")
    return result.model_copy(update={"address": ", ".join([title, *units, *area_names])})


def merge_pins(results: list[AddressResult], pins: list[AddressResult]) -> list[AddressResult]:
    """A pin replaces the gazetteer's entry for its address, since the partner has confirmed it.

    The other pins come first, unless the text matches a house number.
    """
    merged = [next((pin for pin in pins if _is_pin_of(pin, result)), result) for result in results]
    other_pins = [pin for pin in pins if pin not in merged][:MAX_PIN_RESULTS]
    index = 1 if results and results[0].precision is Precision.ADDRESS else 0
    return merged[:index] + other_pins + merged[index:]


def _is_pin_of(pin: AddressResult, result: AddressResult) -> bool:
    distance_km = compute_distance_km(Point(pin.lat, pin.lng), Point(result.lat, result.lng))
    return (
        result.precision is Precision.ADDRESS
        and build_address_key(pin.title) == build_address_key(result.title)
        and distance_km < MAX_PIN_CORRECTION_KM
    )
