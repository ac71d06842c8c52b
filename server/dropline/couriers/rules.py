"""Applies an automatic rule to the deliveries that match it, one transaction for each."""

from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass
from uuid import UUID

import structlog
from sqlalchemy import ColumnElement, Row, Select, func, select

from dropline.auth.caller import Caller
from dropline.core.runtime import Runtime, UnitOfWork
from dropline.deliveries.models import Delivery
from dropline.deliveries.queries import lock_delivery
from dropline.partners.models import Partner

# The limit applies to each pickup, so that one location's backlog never delays another's jobs.
MAX_DELIVERIES_PER_LOCATION = 50

logger = structlog.get_logger()


class NobodyAvailableError(Exception):
    """No assignee is available at the delivery's pickup, so its other deliveries wait too."""


@dataclass(frozen=True)
class Rule:
    # The name in the audit log and on the timeline.
    actor: str
    # Builds a condition on Delivery and its Partner.
    build_condition: Callable[[UnitOfWork], ColumnElement[bool]]
    apply: Callable[[UnitOfWork, Caller, Delivery], Awaitable[None]]


async def run_rule(runtime: Runtime, rule: Rule) -> None:
    async with runtime.begin() as uow:
        matches = await _list_matches(uow, rule)
    skipped_location_ids = set()
    for delivery_id, partner_id, location_id in matches:
        if location_id in skipped_location_ids:
            continue
        try:
            async with runtime.begin() as uow:
                await _apply_if_matching(uow, rule, partner_id, delivery_id)
        except NobodyAvailableError:
            skipped_location_ids.add(location_id)
        except Exception:
            # The delivery stays first in the queue, so raising would block all that follow it.
            logger.exception("rule_failed", rule=rule.actor, delivery_id=str(delivery_id))


def _select_matches(uow: UnitOfWork, rule: Rule) -> Select[UUID, UUID, UUID]:
    return (
        select(Delivery.id, Delivery.partner_id, Delivery.location_id)
        .join(Partner, Partner.id == Delivery.partner_id)
        .where(rule.build_condition(uow))
    )


async def _list_matches(uow: UnitOfWork, rule: Rule) -> Sequence[Row[UUID, UUID, UUID]]:
    """Return the matching deliveries, the most urgent first."""
    rank = func.row_number().over(
        partition_by=Delivery.location_id, order_by=(Delivery.eta_at, Delivery.id)
    )
    ranked = _select_matches(uow, rule).add_columns(Delivery.eta_at, rank.label("rank")).subquery()
    rows = await uow.session.execute(
        select(ranked.c.id, ranked.c.partner_id, ranked.c.location_id)
        .where(ranked.c.rank <= MAX_DELIVERIES_PER_LOCATION)
        .order_by(ranked.c.eta_at, ranked.c.id)
    )
    return rows.all()


async def _apply_if_matching(
    uow: UnitOfWork, rule: Rule, partner_id: UUID, delivery_id: UUID
) -> None:
    partner = await uow.session.get(Partner, partner_id)
    if partner is None:
        return
    caller = Caller(partner, actor=rule.actor)
    delivery = await lock_delivery(uow, caller, delivery_id)
    # Matching again under the lock keeps whatever a dispatcher or a rider did in the meantime.
    if await uow.session.scalar(_select_matches(uow, rule).where(Delivery.id == delivery_id)):
        await rule.apply(uow, caller, delivery)
