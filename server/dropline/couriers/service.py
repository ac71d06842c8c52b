"""The operator's management of platform couriers."""

from collections.abc import Sequence
from dataclasses import replace
from uuid import UUID

from sqlalchemy import select

from dropline.auth.caller import OPERATOR_ACTOR
from dropline.core.database import generate_id
from dropline.core.errors import NotFoundError
from dropline.core.runtime import UnitOfWork
from dropline.couriers.matching import IS_COURIER
from dropline.couriers.portal.stops import lock_stop
from dropline.couriers.schemas import CourierCreate, CourierUpdate
from dropline.deliveries.changes import DISPATCH_JOB
from dropline.deliveries.models import (
    IS_ACTIVE_AND_LIVE,
    Delivery,
    DeliveryStatus,
    FailReason,
    FulfilledBy,
)
from dropline.deliveries.requests import StatusChange
from dropline.deliveries.transitions import change_status
from dropline.riders.models import Rider


async def create_courier(uow: UnitOfWork, request: CourierCreate) -> Rider:
    courier = Rider(id=generate_id(), created_at=uow.now(), **request.model_dump(by_alias=False))
    uow.session.add(courier)
    return courier


async def list_couriers(uow: UnitOfWork) -> Sequence[Rider]:
    return (await uow.session.scalars(select(Rider).where(IS_COURIER).order_by(Rider.name))).all()


async def lock_courier(uow: UnitOfWork, courier_id: UUID) -> Rider:
    courier = await uow.session.scalar(
        select(Rider).where(IS_COURIER, Rider.id == courier_id).with_for_update(key_share=True)
    )
    if courier is None:
        raise NotFoundError(f"Courier {courier_id} does not exist")
    return courier


async def update_courier(uow: UnitOfWork, courier_id: UUID, request: CourierUpdate) -> Rider:
    courier = await lock_courier(uow, courier_id)
    for name, value in request.model_dump(by_alias=False, exclude_none=True).items():
        setattr(courier, name, value)
    courier.on_shift = courier.on_shift and courier.active
    uow.enqueue_job(DISPATCH_JOB)
    return courier


async def list_active_jobs(uow: UnitOfWork) -> Sequence[Delivery]:
    jobs = await uow.session.scalars(
        select(Delivery)
        .where(IS_ACTIVE_AND_LIVE, Delivery.fulfilled_by == FulfilledBy.PLATFORM)
        .order_by(Delivery.eta_at)
    )
    return jobs.all()


async def fail_job(uow: UnitOfWork, job_id: str, note: str) -> None:
    """End a picked-up job whose courier cannot be reached. Its partner cannot set its status."""
    job = await uow.session.scalar(
        select(Delivery).where(IS_ACTIVE_AND_LIVE, Delivery.platform_job_id == job_id)
    )
    if job is None or job.assignee is None:
        raise NotFoundError(f"No courier has an active job with id {job_id}")
    courier_caller, delivery = await lock_stop(uow, job.assignee, job.id)
    caller = replace(courier_caller, actor=OPERATOR_ACTOR)
    if delivery.status == DeliveryStatus.PICKED_UP:
        await change_status(uow, caller, delivery, StatusChange(status=DeliveryStatus.IN_TRANSIT))
    failure = StatusChange(
        status=DeliveryStatus.FAILED, fail_reason=FailReason.OTHER, fail_note=note
    )
    await change_status(uow, caller, delivery, failure)
