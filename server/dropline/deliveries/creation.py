"""Creates deliveries, one or up to a chunk of them in a transaction."""

import secrets
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from dropline.auth.caller import Caller
from dropline.billing.errors import DeliveryLimitError
from dropline.billing.quota import consume_quota
from dropline.core.bulk_insert import insert_instances
from dropline.core.database import generate_id
from dropline.core.errors import ApiError, InvalidInputError
from dropline.core.geometry import Point
from dropline.core.runtime import UnitOfWork
from dropline.deliveries import counter, estimates, planning
from dropline.deliveries.actions import DeliveryAction, check_action
from dropline.deliveries.assignment import set_assignee
from dropline.deliveries.changes import record_changes
from dropline.deliveries.errors import DuplicateReferenceError
from dropline.deliveries.events import DeliveryChange, DeliveryEventType
from dropline.deliveries.models import Delivery, DeliverySource, DeliveryStatus
from dropline.deliveries.pin import generate_pin
from dropline.deliveries.presentation import to_delivery_data
from dropline.deliveries.queries import get_delivery
from dropline.deliveries.requests import DeliveryCreate
from dropline.deliveries.search import build_search_text
from dropline.geo.pins import remember_pins
from dropline.locations.errors import LocationNotFoundError
from dropline.locations.models import Location
from dropline.locations.service import lock_locations
from dropline.partners.models import DeliveryMode
from dropline.riders.models import Rider
from dropline.riders.service import get_assignable_rider, lock_riders

# Bounds how long one transaction holds the partner's counter lock.
CHUNK_SIZE = 100


@dataclass
class Draft:
    """A valid request on its way to insertion. Its `delivery` has no reference yet."""

    index: int
    request: DeliveryCreate
    delivery: Delivery
    rider: Rider | None


async def create_delivery(uow: UnitOfWork, caller: Caller, request: DeliveryCreate) -> Delivery:
    [result] = await create_deliveries(uow, caller, [request])
    if isinstance(result, ApiError):
        raise result
    await remember_form_pins(uow, caller, [request])
    return result


async def remember_form_pins(
    uow: UnitOfWork, caller: Caller, requests: Sequence[DeliveryCreate]
) -> None:
    """Keep the coordinates that a member set in the form, which those of an import are not."""
    pins = [
        (request.drop_address, Point(request.drop_lat, request.drop_lng))
        for request in requests
        if caller.member and request.drop_lat is not None and request.drop_lng is not None
    ]
    await remember_pins(uow, caller.partner.id, pins)


async def create_deliveries(
    uow: UnitOfWork, caller: Caller, requests: Sequence[DeliveryCreate]
) -> list[Delivery | ApiError]:
    """Return the new delivery or the error of each request, in order."""
    if not requests:
        return []
    locations = await lock_locations(uow, caller, {item.location_id for item in requests})
    riders = await lock_riders(uow, caller, {item.rider_id for item in requests if item.rider_id})

    drafts: list[Draft] = []
    errors: dict[int, ApiError] = {}
    for index, request in enumerate(requests):
        try:
            delivery = await _build_delivery(uow, caller, request, locations)
            drafts.append(Draft(index, request, delivery, _get_rider(request, delivery, riders)))
        except ApiError as error:
            errors[index] = error

    if drafts:
        errors |= await _insert_drafts(uow, caller, drafts)
    results = {draft.index: draft.delivery for draft in drafts} | errors
    return [results[index] for index in range(len(requests))]


async def _build_delivery(
    uow: UnitOfWork, caller: Caller, request: DeliveryCreate, locations: dict[UUID, Location]
) -> Delivery:
    now = uow.now()
    location = locations.get(request.location_id)
    if location is None:
        raise LocationNotFoundError(request.location_id)
    estimates.check_schedule(request.scheduled_at, now)
    if request.retry_of_id:
        failed_delivery = await get_delivery(uow, caller, request.retry_of_id)
        check_action(failed_delivery, caller, DeliveryAction.RETRY)
    drop_off = await planning.resolve_drop_off(
        uow,
        caller,
        address=request.drop_address,
        lat=request.drop_lat,
        lng=request.drop_lng,
        pickup=location.point,
    )
    delivery = Delivery(
        id=generate_id(),
        partner_id=caller.partner.id,
        is_test=caller.is_test,
        source=DeliverySource.APP if caller.member else DeliverySource.API,
        api_key_id=caller.api_key_id,
        retry_of_id=request.retry_of_id,
        version=1,
        drop_address=request.drop_address,
        drop_lat=drop_off.lat,
        drop_lng=drop_off.lng,
        customer_name=request.customer_name,
        customer_phone=request.customer_phone,
        items_note=request.items_note or "",
        size=request.size,
        currency=caller.partner.currency,
        cod_amount=request.cod_amount,
        mode=request.mode or caller.partner.default_mode,
        status=DeliveryStatus.CREATED,
        tracking_token=secrets.token_urlsafe(16),
        pin=generate_pin() if caller.partner.requires_delivery_pin and not caller.is_test else None,
        pin_attempt_count=0,
        scheduled_at=request.scheduled_at,
        created_at=now,
    )
    planning.set_pickup(delivery, location)
    planning.plan_route(delivery, now)
    planning.set_fleet(delivery, planning.get_initial_fleet(delivery.mode), now)
    return delivery


def _get_rider(
    request: DeliveryCreate, delivery: Delivery, riders: dict[UUID, Rider]
) -> Rider | None:
    if request.rider_id is None:
        return None
    if delivery.mode == DeliveryMode.PLATFORM:
        message = "riderId cannot be set when mode is platform"
        raise InvalidInputError.for_field("riderId", "rider_not_allowed", message)
    return get_assignable_rider(riders, request.rider_id)


async def _insert_drafts(
    uow: UnitOfWork, caller: Caller, drafts: list[Draft]
) -> dict[int, ApiError]:
    """Insert the drafts that have a free reference and quota, and return the others' errors."""
    timestamps, numbers = await counter.lock_counter(
        uow,
        caller,
        change_count=len(drafts),
        reference_count=sum(draft.request.reference is None for draft in drafts),
    )
    errors = await _set_references(uow, caller, drafts, numbers)
    drafts = [draft for draft in drafts if draft.index not in errors]

    if drafts and not caller.is_test:
        granted_count = await consume_quota(uow, caller.partner.id, len(drafts))
        limit_error = DeliveryLimitError(
            "usedDeliveries has reached the plan's monthlyDeliveryLimit"
        )
        drafts, refused_drafts = drafts[:granted_count], drafts[granted_count:]
        errors |= {draft.index: limit_error for draft in refused_drafts}
        if unused_count := sum(draft.request.reference is None for draft in refused_drafts):
            await counter.release_references(uow, caller, unused_count)
    if not drafts:
        return errors

    changes = []
    for draft in drafts:
        delivery = draft.delivery
        delivery.updated_at = next(timestamps)
        delivery.search_text = build_search_text(
            delivery.reference, delivery.customer_phone, caller.partner.country
        )
        data = to_delivery_data(uow, delivery)
        changes.append(DeliveryChange(DeliveryEventType.CREATED, delivery, None, data))
    await insert_instances(uow.session, Delivery, [draft.delivery for draft in drafts])
    await record_changes(uow, caller, changes)

    for draft in drafts:
        await set_assignee(uow, caller, draft.delivery, draft.rider)
    return errors


async def _set_references(
    uow: UnitOfWork, caller: Caller, drafts: list[Draft], numbers: range
) -> dict[int, ApiError]:
    """Give each draft its own reference or a free number, and return the duplicates' errors."""
    requested = {draft.request.reference for draft in drafts if draft.request.reference}
    candidates = [str(number) for number in numbers]
    used = await counter.find_used_references(
        uow, caller, [*requested, *candidates], is_test=caller.is_test
    )
    generated = [item for item in candidates if item not in used and item not in requested]
    if missing_count := len(candidates) - len(generated):
        generated += await counter.skip_to_free_references(
            uow, caller, first_number=numbers.stop, needed_count=missing_count, excluded=requested
        )

    errors: dict[int, ApiError] = {}
    for draft in drafts:
        reference = draft.request.reference or generated.pop(0)
        if reference in used:
            errors[draft.index] = DuplicateReferenceError.for_reference(reference)
        used.add(reference)
        draft.delivery.reference = reference
    return errors
