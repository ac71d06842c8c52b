"""The rules that a partner's owner can turn on."""

from sqlalchemy import ColumnElement, and_, text

from dropline.core.runtime import UnitOfWork
from dropline.couriers.matching import assign_best_candidate
from dropline.couriers.rules import Rule
from dropline.deliveries.assignment import hand_off
from dropline.deliveries.models import IS_UNASSIGNED, Delivery, FulfilledBy
from dropline.partners.models import DeliveryMode, Partner

ONE_MINUTE = text("interval '1 minute'")
IS_WAITING_FOR_RIDER = and_(IS_UNASSIGNED, Delivery.fulfilled_by == FulfilledBy.SELF)


def _match_due_deliveries(uow: UnitOfWork) -> ColumnElement[bool]:
    return and_(IS_WAITING_FOR_RIDER, Partner.auto_assign_riders, Delivery.dispatch_at <= uow.now())


def _match_overdue_hybrid_deliveries(uow: UnitOfWork) -> ColumnElement[bool]:
    """A take-back resets `dispatch_at`, which gives the dispatcher the full delay again."""
    handoff_delay = Partner.auto_handoff_minutes * ONE_MINUTE
    return and_(
        IS_WAITING_FOR_RIDER,
        Delivery.mode == DeliveryMode.HYBRID,
        Partner.auto_handoff_minutes.is_not(None),
        Delivery.dispatch_at + handoff_delay <= uow.now(),
    )


AUTO_ASSIGN_RULE = Rule("Auto-assign rule", _match_due_deliveries, assign_best_candidate)
AUTO_HANDOFF_RULE = Rule("Auto-handoff rule", _match_overdue_hybrid_deliveries, hand_off)
