"""Keeps the daily rollup equal to a direct count of the live deliveries."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Date,
    FromClause,
    Integer,
    Select,
    bindparam,
    cast,
    column,
    delete,
    func,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import JSONB, insert

from dropline.analytics.measures import MEASURE_NAMES, sum_measures
from dropline.analytics.models import DeliveryRollup
from dropline.core.database import JsonObject
from dropline.core.runtime import UnitOfWork
from dropline.deliveries.events import DeliveryChange
from dropline.deliveries.models import ACTIVE_STATUSES, Delivery, PartnerCounter
from dropline.deliveries.schemas import DeliveryData
from dropline.partners.models import Partner

KEY_NAMES = ["partner_id", "day", "mode", "source"]
TIME_NAMES = ["created_at", "scheduled_at", "eta_at", "picked_up_at", "completed_at"]


def _select_rollup_rows(
    deliveries: FromClause, *, sign: ColumnElement[int] | None = None
) -> Select[*tuple[Any, ...]]:
    # The time zone is read here, under the counter lock. The request's copy of the partner could
    # be older than a change of time zone that has since rebuilt the rollup.
    day = cast(func.timezone(Partner.time_zone, deliveries.c.created_at), Date)
    key = (Partner.id, day, deliveries.c.mode, deliveries.c.source)
    return (
        select(*key, *sum_measures(deliveries, sign=sign))
        .join_from(Partner, deliveries, true())
        .where(Partner.id == bindparam("id"))
        .group_by(*key)
    )


_deliveries = Delivery.__table__
_states = (
    func.jsonb_to_recordset(bindparam("states", type_=JSONB))
    .table_valued(
        column("sign", Integer),
        *(
            column(name, _deliveries.c[name].type)
            for name in ["mode", "source", "status", "fee_final", *TIME_NAMES]
        ),
    )
    .render_derived(name="states", with_types=True)
)
_insert_states = insert(DeliveryRollup).from_select(
    [*KEY_NAMES, *MEASURE_NAMES], _select_rollup_rows(_states, sign=_states.c.sign)
)
ADD_STATES = _insert_states.on_conflict_do_update(
    index_elements=KEY_NAMES,
    set_={
        name: DeliveryRollup.__table__.c[name] + _insert_states.excluded[name]
        for name in MEASURE_NAMES
    },
)
INSERT_ALL_DELIVERIES = insert(DeliveryRollup).from_select(
    [*KEY_NAMES, *MEASURE_NAMES],
    _select_rollup_rows(_deliveries).where(
        _deliveries.c.partner_id == Partner.id, ~_deliveries.c.is_test
    ),
)


async def update_rollup(
    uow: UnitOfWork, partner_id: UUID, changes: Sequence[DeliveryChange]
) -> None:
    """Subtract each delivery as it was and add it as it is. The caller holds the counter lock."""
    states = [
        _describe_state(change.delivery, data, sign)
        for change in changes
        if _alters_rollup(change)
        for data, sign in ((change.before, -1), (change.after, 1))
        if data is not None
    ]
    if states:
        connection = await uow.session.connection()
        await connection.execute(ADD_STATES, {"id": partner_id, "states": states})


async def rebuild_rollup(uow: UnitOfWork, partner_id: UUID) -> None:
    """Recount the partner's deliveries by the days of its current time zone."""
    await uow.session.flush()
    connection = await uow.session.connection()
    await connection.execute(
        select(PartnerCounter.partner_id)
        .where(PartnerCounter.partner_id == partner_id)
        .with_for_update(key_share=True)
    )
    await connection.execute(delete(DeliveryRollup).where(DeliveryRollup.partner_id == partner_id))
    await connection.execute(INSERT_ALL_DELIVERIES, {"id": partner_id})


def _alters_rollup(change: DeliveryChange) -> bool:
    before, after = change.before, change.after
    if change.delivery.is_test:
        return False
    if before is None or before.mode != after.mode:
        return True
    return before.status != after.status and after.status not in ACTIVE_STATUSES


def _describe_state(delivery: Delivery, data: DeliveryData, sign: int) -> JsonObject:
    # Times and the fee count only in a final status, where they no longer change.
    return {
        "sign": sign,
        "mode": data.mode,
        "source": delivery.source,
        "status": data.status,
        "fee_final": str(delivery.fee_final or 0),
        **{name: getattr(delivery, name) for name in TIME_NAMES},
    }
