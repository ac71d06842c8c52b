from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Select, bindparam, exists, select

from dropline.audit.models import AuditCategory
from dropline.audit.service import AuditEvent, record_audit_events
from dropline.auth.caller import Caller
from dropline.core.database import JsonObject, generate_id
from dropline.core.pagination import PageQuery, fetch_page
from dropline.core.runtime import UnitOfWork
from dropline.deliveries.models import IS_ACTIVE_AND_LIVE, Delivery
from dropline.locations.errors import LocationInUseError, LocationNotFoundError
from dropline.locations.models import Location
from dropline.locations.schemas import LocationCreate, LocationResponse, LocationUpdate

LOCK_LOCATIONS = (
    select(Location)
    .where(
        Location.partner_id == bindparam("partner_id"),
        Location.id.in_(bindparam("location_ids")),
        Location.deleted_at.is_(None),
    )
    .with_for_update(read=True, key_share=True)
)


async def list_locations(
    uow: UnitOfWork, caller: Caller, query: PageQuery
) -> tuple[list[Location], str | None]:
    return await fetch_page(uow.session, _select_locations(caller), query, order_by=[Location.id])


async def get_location(
    uow: UnitOfWork, caller: Caller, location_id: UUID, *, for_update: bool = False
) -> Location:
    statement = _select_locations(caller).where(Location.id == location_id)
    location = await uow.session.scalar(statement.with_for_update() if for_update else statement)
    if location is None:
        raise LocationNotFoundError(location_id)
    return location


async def lock_locations(
    uow: UnitOfWork, caller: Caller, location_ids: Collection[UUID]
) -> dict[UUID, Location]:
    """Return the locations that exist, locked against deletion until the transaction ends."""
    locations = await uow.session.scalars(
        LOCK_LOCATIONS, {"partner_id": caller.partner.id, "location_ids": list(location_ids)}
    )
    return {location.id: location for location in locations}


async def create_location(uow: UnitOfWork, caller: Caller, request: LocationCreate) -> Location:
    location = Location(
        id=generate_id(),
        partner_id=caller.partner.id,
        created_at=uow.now(),
        **request.model_dump(by_alias=False),
    )
    uow.session.add(location)
    await _record_audit(uow, caller, location, "created", None, _get_audit_fields(location))
    return location


async def update_location(
    uow: UnitOfWork, caller: Caller, location_id: UUID, request: LocationUpdate
) -> Location:
    location = await get_location(uow, caller, location_id, for_update=True)
    before = _get_audit_fields(location)
    for name, value in request.model_dump(by_alias=False, exclude_none=True).items():
        setattr(location, name, value)
    await _record_audit(uow, caller, location, "updated", before, _get_audit_fields(location))
    return location


async def delete_location(uow: UnitOfWork, caller: Caller, location_id: UUID) -> None:
    location = await get_location(uow, caller, location_id, for_update=True)
    is_in_use = exists().where(
        Delivery.partner_id == caller.partner.id,
        Delivery.location_id == location.id,
        IS_ACTIVE_AND_LIVE,
    )
    if await uow.session.scalar(select(is_in_use)):
        raise LocationInUseError(f"Location {location.id} has an active delivery")
    location.deleted_at = uow.now()
    await _record_audit(uow, caller, location, "deleted", _get_audit_fields(location), None)


def _select_locations(caller: Caller) -> Select[Location]:
    return select(Location).where(
        Location.partner_id == caller.partner.id, Location.deleted_at.is_(None)
    )


def _get_audit_fields(location: Location) -> JsonObject:
    return LocationResponse.model_validate(location).model_dump(mode="json", exclude={"id"})


async def _record_audit(
    uow: UnitOfWork,
    caller: Caller,
    location: Location,
    verb: str,
    before: JsonObject | None,
    after: JsonObject | None,
) -> None:
    event = AuditEvent(
        AuditCategory.ACCOUNT, f"location.{verb}", location.id, location.label, before, after
    )
    await record_audit_events(uow, caller, event)
