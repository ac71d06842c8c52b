"""The rules that move platform jobs between the queue and the couriers."""

from datetime import timedelta

from sqlalchemy import ColumnElement, and_, exists, or_, select

from dropline.auth.caller import Caller
from dropline.core.runtime import UnitOfWork
from dropline.couriers.errors import DeclineNotAllowedError
from dropline.couriers.matching import IS_COURIER, IS_ON_SHIFT, assign_best_candidate
from dropline.couriers.models import JobDecline, NoCourierAlert
from dropline.couriers.rules import Rule
from dropline.deliveries.assignment import set_assignee
from dropline.deliveries.models import (
    BEFORE_PICKUP_STATUSES,
    IS_ACTIVE_AND_LIVE,
    IS_UNASSIGNED,
    Delivery,
    FulfilledBy,
    match_statuses,
)
from dropline.notifications.models import AlertKind
from dropline.notifications.service import Alert, notify_members
from dropline.partners.models import DeliveryMode
from dropline.riders.models import Rider

DISPATCH_ACTOR = "Platform dispatch"
NO_COURIER_ALERT_MINUTES = 10

IS_WAITING_JOB = and_(IS_UNASSIGNED, Delivery.fulfilled_by == FulfilledBy.PLATFORM)


def can_decline(delivery: Delivery) -> bool:
    return (
        delivery.fulfilled_by == FulfilledBy.PLATFORM and delivery.status in BEFORE_PICKUP_STATUSES
    )


async def decline_job(uow: UnitOfWork, caller: Caller, delivery: Delivery) -> None:
    """Put a locked job back in the queue, for any courier but its current one."""
    if not can_decline(delivery):
        raise DeclineNotAllowedError(
            f"A delivery with status {delivery.status} and fulfilledBy {delivery.fulfilled_by} "
            "cannot be declined"
        )
    uow.session.add(JobDecline(delivery_id=delivery.id, courier_id=delivery.assignee_id))
    await _release_job(uow, caller, delivery)


async def _release_job(uow: UnitOfWork, caller: Caller, delivery: Delivery) -> None:
    # The time without a courier, which the alert measures, starts again.
    delivery.dispatch_at = max(delivery.dispatch_at, uow.now())
    await set_assignee(uow, caller, delivery, None)


def _match_releasable_jobs(uow: UnitOfWork) -> ColumnElement[bool]:
    is_postponed = and_(Delivery.scheduled_at.is_not(None), Delivery.dispatch_at > uow.now())
    is_courier_off_shift = Delivery.assignee_id.in_(
        select(Rider.id).where(IS_COURIER, ~IS_ON_SHIFT)
    )
    return and_(
        IS_ACTIVE_AND_LIVE,
        match_statuses(BEFORE_PICKUP_STATUSES),
        Delivery.fulfilled_by == FulfilledBy.PLATFORM,
        Delivery.assignee_id.is_not(None),
        or_(is_postponed, is_courier_off_shift),
    )


def _match_due_jobs(uow: UnitOfWork) -> ColumnElement[bool]:
    return and_(
        IS_WAITING_JOB, Delivery.dispatch_at <= uow.now(), exists().where(IS_COURIER, IS_ON_SHIFT)
    )


def _match_overdue_jobs(uow: UnitOfWork) -> ColumnElement[bool]:
    return and_(
        IS_WAITING_JOB,
        Delivery.dispatch_at <= uow.now() - timedelta(minutes=NO_COURIER_ALERT_MINUTES),
        ~exists().where(
            NoCourierAlert.delivery_id == Delivery.id,
            NoCourierAlert.dispatch_at == Delivery.dispatch_at,
        ),
    )


async def _alert_dispatchers(uow: UnitOfWork, caller: Caller, delivery: Delivery) -> None:
    is_hybrid = delivery.mode == DeliveryMode.HYBRID
    alternative = "take it back for your own riders" if is_hybrid else "cancel it"
    alert = Alert(
        AlertKind.NO_COURIER,
        title=f"No courier for delivery {delivery.reference}",
        body=f"{delivery.customer_name} has waited {NO_COURIER_ALERT_MINUTES} minutes for a "
        f"courier. We’re still looking, or you can {alternative}.",
        subject_id=delivery.id,
    )
    uow.session.add(NoCourierAlert(delivery_id=delivery.id, dispatch_at=delivery.dispatch_at))
    await notify_members(uow, caller.partner, alert)


RELEASE_RULE = Rule(DISPATCH_ACTOR, _match_releasable_jobs, _release_job)
COURIER_ASSIGNMENT_RULE = Rule(DISPATCH_ACTOR, _match_due_jobs, assign_best_candidate)
NO_COURIER_ALERT_RULE = Rule(DISPATCH_ACTOR, _match_overdue_jobs, _alert_dispatchers)
