from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import Select, select

from dropline.audit.models import AuditCategory
from dropline.audit.service import AuditEvent, record_audit_events
from dropline.auth.caller import Caller
from dropline.core.database import JsonObject, generate_id
from dropline.core.pagination import PageQuery, fetch_page
from dropline.core.runtime import UnitOfWork
from dropline.riders.errors import RiderInactiveError, RiderInUseError, RiderNotFoundError
from dropline.riders.models import Rider
from dropline.riders.ranking import count_active_deliveries
from dropline.riders.schemas import RiderCreate, RiderUpdate


async def list_riders(
    uow: UnitOfWork, caller: Caller, query: PageQuery
) -> tuple[list[Rider], str | None]:
    return await fetch_page(uow.session, _select_riders(caller), query, order_by=[Rider.id])


async def list_active_riders(uow: UnitOfWork, caller: Caller) -> Sequence[Rider]:
    return (await uow.session.scalars(_select_riders(caller).where(Rider.active))).all()


async def get_rider(
    uow: UnitOfWork, caller: Caller, rider_id: UUID, *, for_update: bool = False
) -> Rider:
    statement = _select_riders(caller).where(Rider.id == rider_id)
    if for_update:
        statement = _add_row_lock(statement)
    rider = await uow.session.scalar(statement)
    if rider is None:
        raise RiderNotFoundError(rider_id)
    return rider


async def lock_riders(
    uow: UnitOfWork, caller: Caller, rider_ids: Collection[UUID]
) -> dict[UUID, Rider]:
    """Return the riders that exist, locked against deletion until the transaction ends."""
    if not rider_ids:
        return {}
    statement = _select_riders(caller).where(Rider.id.in_(rider_ids)).order_by(Rider.id)
    return {rider.id: rider for rider in await uow.session.scalars(_add_row_lock(statement))}


def get_assignable_rider(locked_riders: dict[UUID, Rider], rider_id: UUID) -> Rider:
    if rider_id not in locked_riders:
        raise RiderNotFoundError(rider_id)
    if not locked_riders[rider_id].active:
        raise RiderInactiveError(f"Rider {rider_id} is not active", field="riderId")
    return locked_riders[rider_id]


async def create_rider(uow: UnitOfWork, caller: Caller, request: RiderCreate) -> Rider:
    rider = Rider(
        id=generate_id(),
        partner_id=caller.partner.id,
        created_at=uow.now(),
        **request.model_dump(by_alias=False),
    )
    uow.session.add(rider)
    await uow.session.flush()
    await _record_audit(uow, caller, rider, "created", None, _get_audit_fields(rider))
    return rider


async def update_rider(
    uow: UnitOfWork, caller: Caller, rider_id: UUID, request: RiderUpdate
) -> Rider:
    rider = await get_rider(uow, caller, rider_id, for_update=True)
    before = _get_audit_fields(rider)
    for name, value in request.model_dump(by_alias=False, exclude_none=True).items():
        setattr(rider, name, value)
    rider.on_shift = rider.on_shift and rider.active
    await _record_audit(uow, caller, rider, "updated", before, _get_audit_fields(rider))
    return rider


async def delete_rider(uow: UnitOfWork, caller: Caller, rider_id: UUID) -> None:
    rider = await get_rider(uow, caller, rider_id, for_update=True)
    active_count = (await count_active_deliveries(uow, [rider.id]))[rider.id]
    if active_count:
        raise RiderInUseError(f"Rider {rider.id} has {active_count} active deliveries")
    await _record_audit(uow, caller, rider, "deleted", _get_audit_fields(rider), None)
    rider.deleted_at = uow.now()
    rider.active = rider.on_shift = False
    rider.portal_token_hash = None


def _select_riders(caller: Caller) -> Select[Rider]:
    return select(Rider).where(Rider.partner_id == caller.partner.id, Rider.deleted_at.is_(None))


def _add_row_lock(statement: Select[Rider]) -> Select[Rider]:
    return statement.with_for_update(key_share=True).execution_options(populate_existing=True)


def _get_audit_fields(rider: Rider) -> JsonObject:
    return {"name": rider.name, "phone": rider.phone, "active": rider.active}


async def _record_audit(
    uow: UnitOfWork,
    caller: Caller,
    rider: Rider,
    verb: str,
    before: JsonObject | None,
    after: JsonObject | None,
) -> None:
    event = AuditEvent(AuditCategory.ACCOUNT, f"rider.{verb}", rider.id, rider.name, before, after)
    await record_audit_events(uow, caller, event)
