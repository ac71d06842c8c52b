from datetime import timedelta

from sqlalchemy import delete, exists, func, select

from dropline.core.runtime import Job, Runtime
from dropline.couriers.automation import AUTO_ASSIGN_RULE, AUTO_HANDOFF_RULE
from dropline.couriers.dispatch import (
    COURIER_ASSIGNMENT_RULE,
    NO_COURIER_ALERT_RULE,
    RELEASE_RULE,
)
from dropline.couriers.models import JobDecline, NoCourierAlert
from dropline.couriers.rules import run_rule
from dropline.deliveries.changes import DISPATCH_JOB
from dropline.deliveries.models import IS_ACTIVE, Delivery

TRY_DISPATCH_LOCK = select(func.pg_try_advisory_xact_lock(func.hashtext(DISPATCH_JOB)))

# In this order, an own rider comes before a handoff, and a job that a rule has just released or
# handed off finds its courier in the same run.
RULES = (
    RELEASE_RULE,
    AUTO_ASSIGN_RULE,
    AUTO_HANDOFF_RULE,
    COURIER_ASSIGNMENT_RULE,
    NO_COURIER_ALERT_RULE,
)


async def dispatch_deliveries(runtime: Runtime) -> None:
    """Run the rules, unless another worker is running them.

    A burst of writes would otherwise occupy every worker with the same backlog. The next periodic
    run covers a write that the running one has missed.
    """
    async with runtime.begin() as uow:
        if await uow.session.scalar(TRY_DISPATCH_LOCK):
            for rule in RULES:
                await run_rule(runtime, rule)


async def purge_dispatch_records(runtime: Runtime) -> None:
    """Delete the declines and alert records of deliveries that are no longer active."""
    async with runtime.begin() as uow:
        for model in (JobDecline, NoCourierAlert):
            is_active = exists().where(Delivery.id == model.delivery_id, IS_ACTIVE)
            await uow.session.execute(delete(model).where(~is_active))


JOBS = [
    Job(DISPATCH_JOB, dispatch_deliveries, timedelta(seconds=10)),
    Job("couriers.purge_dispatch_records", purge_dispatch_records, timedelta(hours=1)),
]
