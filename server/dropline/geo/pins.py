"""Addresses whose position a partner has given before. They are never shared between partners."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import ARRAY, Text, all_, bindparam, func, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased

from dropline.core.geometry import Point, compute_distance_km
from dropline.core.runtime import UnitOfWork
from dropline.geo.matching import is_postcode
from dropline.geo.models import PinnedAddress
from dropline.geo.terms import get_canonical_term, remove_units, split_segments, split_terms
from dropline.geo.towns import Country

MAX_KEY_LENGTH = 500
MAX_PIN_RESULTS = 20
# Bounds the work when a short text resembles thousands of pins.
MAX_SCANNED_PINS = 200
MIN_SEARCH_LENGTH = 3
# The same text this far from the pickup is an address in another city.
MAX_PIN_DISTANCE_KM = 60
TOWN_RADIUS_KM = 20
SAME_POSITION_KM = 0.1

_insert_pin = insert(PinnedAddress)
UPSERT_PIN = _insert_pin.on_conflict_do_update(
    index_elements=[PinnedAddress.partner_id, PinnedAddress.address_key],
    set_={name: _insert_pin.excluded[name] for name in ("address", "lat", "lng", "updated_at")},
    where=or_(
        PinnedAddress.lat != _insert_pin.excluded.lat, PinnedAddress.lng != _insert_pin.excluded.lng
    ),
)
SELECT_PINS_BY_FIRST_SEGMENT = (
    select(PinnedAddress)
    .where(
        PinnedAddress.partner_id == bindparam("partner_id"),
        PinnedAddress.address_key >= bindparam("first_key"),
        PinnedAddress.address_key < bindparam("end_key"),
    )
    .limit(MAX_SCANNED_PINS)
)
_SimilarPin = aliased(
    PinnedAddress,
    select(PinnedAddress)
    .where(
        PinnedAddress.partner_id == bindparam("partner_id"),
        PinnedAddress.address_key.bool_op("%>")(bindparam("key", type_=Text)),
        PinnedAddress.address_key.bool_op("~")(
            all_(bindparam("number_patterns", type_=ARRAY(Text)))
        ),
    )
    .limit(MAX_SCANNED_PINS)
    .subquery(),
)
SELECT_SIMILAR_PINS = (
    select(_SimilarPin)
    .order_by(
        func.word_similarity(bindparam("key", type_=Text), _SimilarPin.address_key).desc(),
        _SimilarPin.updated_at.desc(),
    )
    .limit(MAX_PIN_RESULTS)
)


def build_address_key(address: str) -> str:
    """Return one key for all spellings of `address` and for all apartments at it."""
    segments = (" ".join(map(get_canonical_term, terms)) for terms in split_segments(address))
    # Each segment ends in a comma, so that "colonia 13," is no prefix of "colonia 132,".
    return "".join(f"{segment}, " for segment in segments).rstrip()[:MAX_KEY_LENGTH]


async def remember_pin(uow: UnitOfWork, partner_id: UUID, address: str, point: Point) -> None:
    await remember_pins(uow, partner_id, [(address, point)])


async def remember_pins(
    uow: UnitOfWork, partner_id: UUID, pins: Iterable[tuple[str, Point]]
) -> None:
    pins_by_key = {build_address_key(address): (address, point) for address, point in pins}
    # Key order keeps concurrent batches from deadlocking.
    rows = [
        {
            "partner_id": partner_id,
            "address_key": key,
            # The next customer at this address lives in another apartment.
            "address": remove_units(address),
            "updated_at": uow.now(),
            **point._asdict(),
        }
        for key, (address, point) in sorted(pins_by_key.items())
        if key
    ]
    if rows:
        await (await uow.session.connection()).execute(UPSERT_PIN, rows)


async def search_pins(uow: UnitOfWork, partner_id: UUID, text: str) -> Sequence[PinnedAddress]:
    """Return pins that contain the numbers of `text` and resemble its words."""
    key = build_address_key(text).replace(",", "")
    if len(key) < MIN_SEARCH_LENGTH:
        return []
    number_patterns = [rf"\m{term}\M" for term in key.split() if term.isdecimal()]
    parameters = {"partner_id": partner_id, "key": key, "number_patterns": number_patterns}
    return (await uow.session.scalars(SELECT_SIMILAR_PINS, parameters)).all()


async def find_pin(
    uow: UnitOfWork, partner_id: UUID, address: str, near: Point, country: Country
) -> Point | None:
    """Return the pin of the same text, give or take a postcode, the town and the country."""
    key = build_address_key(address)
    first_segment = key.partition(",")[0]
    rows = await uow.session.scalars(
        SELECT_PINS_BY_FIRST_SEGMENT,
        # "-" is the character after ",".
        {
            "partner_id": partner_id,
            "first_key": f"{first_segment},",
            "end_key": f"{first_segment}-",
        },
    )
    points_by_key = {
        pin.address_key: Point(pin.lat, pin.lng)
        for pin in rows
        if compute_distance_km(Point(pin.lat, pin.lng), near) <= MAX_PIN_DISTANCE_KM
    }
    if key in points_by_key:
        return points_by_key[key]
    points = [
        point
        for pin_key, point in points_by_key.items()
        if _is_same_address(key, pin_key, point, country)
    ]
    if points and all(compute_distance_km(points[0], point) < SAME_POSITION_KM for point in points):
        return points[0]
    return None


def _is_same_address(key: str, pin_key: str, pin_point: Point, country: Country) -> bool:
    area_names = [
        town.name
        for town in country.towns
        if compute_distance_km(town.point, pin_point) < TOWN_RADIUS_KM
    ]
    area_terms = set(map(get_canonical_term, split_terms(" ".join([country.name, *area_names]))))
    terms, pin_terms = set(split_terms(key)), set(split_terms(pin_key))
    is_only_longer = terms <= pin_terms or pin_terms <= terms
    return is_only_longer and all(
        term in area_terms or is_postcode(term) for term in terms ^ pin_terms
    )
