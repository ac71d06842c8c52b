"""Edits a locked delivery before its pickup."""

from dropline.auth.caller import Caller
from dropline.core.errors import InvalidInputError
from dropline.core.geometry import Point
from dropline.core.runtime import UnitOfWork
from dropline.deliveries import counter, estimates, planning
from dropline.deliveries.actions import DeliveryAction, check_action
from dropline.deliveries.assignment import set_assignee
from dropline.deliveries.changes import save_delivery
from dropline.deliveries.errors import DuplicateReferenceError, ModeLockedError, StaleVersionError
from dropline.deliveries.events import DeliveryEventType
from dropline.deliveries.models import Delivery, DeliveryStatus
from dropline.deliveries.presentation import to_delivery_data
from dropline.deliveries.requests import DeliveryUpdate
from dropline.deliveries.schemas import DeliveryData
from dropline.deliveries.search import build_search_text
from dropline.geo.pins import remember_pin
from dropline.locations.errors import LocationNotFoundError
from dropline.locations.service import lock_locations
from dropline.partners.models import DeliveryMode
from dropline.riders.models import Rider
from dropline.riders.service import get_assignable_rider, lock_riders


async def update_delivery(
    uow: UnitOfWork, caller: Caller, delivery: Delivery, request: DeliveryUpdate
) -> None:
    check_action(delivery, caller, DeliveryAction.EDIT)
    _check_version(caller, delivery, request.version)
    before = to_delivery_data(uow, delivery)

    # The row is written once, by save_delivery, after every check has passed.
    with uow.session.no_autoflush:
        await _update_route(uow, caller, delivery, request)
        _update_details(delivery, request)
        if request.mode:
            _update_mode(uow, delivery, request.mode)
        if (delivery.distance_km, delivery.size) != (before.distance_km, before.size):
            planning.quote_fee(delivery)
        rider = await _lock_new_rider(uow, caller, delivery, request)
        await _update_reference(uow, caller, delivery, request.reference)

    if to_delivery_data(uow, delivery) != before:
        delivery.search_text = build_search_text(
            delivery.reference, delivery.customer_phone, caller.partner.country
        )
        await save_delivery(uow, caller, delivery, DeliveryEventType.UPDATED, before=before)
        if caller.member and request.drop_lat is not None:
            await _remember_changed_pin(uow, delivery, before)
    if rider:
        await set_assignee(uow, caller, delivery, rider)


def _check_version(caller: Caller, delivery: Delivery, version: int | None) -> None:
    if version is None and caller.member:
        raise InvalidInputError.for_field("version", "missing", "version is required")
    if version is not None and version != delivery.version:
        raise StaleVersionError(f"version is {version}, but the delivery has {delivery.version}")


async def _update_route(
    uow: UnitOfWork, caller: Caller, delivery: Delivery, request: DeliveryUpdate
) -> None:
    previous_route = (delivery.pickup, delivery.drop_off, delivery.scheduled_at)
    if request.location_id and request.location_id != delivery.location_id:
        locations = await lock_locations(uow, caller, [request.location_id])
        if not locations:
            raise LocationNotFoundError(request.location_id)
        planning.set_pickup(delivery, locations[request.location_id])

    address = request.drop_address or delivery.drop_address
    if address != delivery.drop_address or (request.drop_lat, request.drop_lng) != (None, None):
        delivery.drop_lat, delivery.drop_lng = await planning.resolve_drop_off(
            uow,
            caller,
            address=address,
            lat=request.drop_lat,
            lng=request.drop_lng,
            pickup=delivery.pickup,
        )
        delivery.drop_address = address

    if "scheduled_at" in request.model_fields_set and request.scheduled_at != delivery.scheduled_at:
        estimates.check_schedule(request.scheduled_at, uow.now())
        delivery.scheduled_at = request.scheduled_at

    if (delivery.pickup, delivery.drop_off, delivery.scheduled_at) != previous_route:
        planning.plan_route(delivery, uow.now())


def _update_details(delivery: Delivery, request: DeliveryUpdate) -> None:
    delivery.customer_name = request.customer_name or delivery.customer_name
    delivery.customer_phone = request.customer_phone or delivery.customer_phone
    delivery.size = request.size or delivery.size
    if "items_note" in request.model_fields_set:
        delivery.items_note = request.items_note or ""
    if "cod_amount" in request.model_fields_set:
        delivery.cod_amount = request.cod_amount


def _update_mode(uow: UnitOfWork, delivery: Delivery, mode: DeliveryMode) -> None:
    if mode == delivery.mode:
        return
    if delivery.fulfilled_by != planning.get_initial_fleet(delivery.mode):
        raise ModeLockedError("mode cannot change after a handoff", field="mode")
    fleet = planning.get_initial_fleet(mode)
    if fleet != delivery.fulfilled_by:
        if delivery.status != DeliveryStatus.CREATED:
            message = f"mode cannot change from {delivery.mode} to {mode} once assigned"
            raise ModeLockedError(message, field="mode")
        planning.set_fleet(delivery, fleet, uow.now())
    delivery.mode = mode


async def _lock_new_rider(
    uow: UnitOfWork, caller: Caller, delivery: Delivery, request: DeliveryUpdate
) -> Rider | None:
    if request.rider_id is None or request.rider_id == delivery.assignee_id:
        return None
    check_action(delivery, caller, DeliveryAction.ASSIGN)
    riders = await lock_riders(uow, caller, [request.rider_id])
    return get_assignable_rider(riders, request.rider_id)


async def _update_reference(
    uow: UnitOfWork, caller: Caller, delivery: Delivery, reference: str | None
) -> None:
    if reference is None or reference == delivery.reference:
        return
    await counter.lock_counter(uow, caller, change_count=0)
    if await counter.find_used_references(uow, caller, [reference], is_test=delivery.is_test):
        raise DuplicateReferenceError.for_reference(reference)
    delivery.reference = reference


async def _remember_changed_pin(uow: UnitOfWork, delivery: Delivery, before: DeliveryData) -> None:
    """An edit that only repeats the drop-off must not replace a pin that was corrected since."""
    previous_pin = (before.drop_address, Point(before.drop_lat, before.drop_lng))
    if (delivery.drop_address, delivery.drop_off) != previous_pin and not delivery.is_test:
        await remember_pin(uow, delivery.partner_id, delivery.drop_address, delivery.drop_off)
