from typing import Annotated
from uuid import UUID

import typer

from dropline.core.commands import print_table, run_command
from dropline.core.runtime import UnitOfWork
from dropline.couriers import service
from dropline.couriers.portal.links import clear_portal_link, issue_portal_link
from dropline.couriers.schemas import CourierCreate, CourierUpdate
from dropline.deliveries.changes import DISPATCH_JOB
from dropline.riders.models import DEFAULT_CAPACITY, Rider
from dropline.riders.ranking import count_active_deliveries

cli = typer.Typer(no_args_is_help=True)

CAPACITY_HELP = "How many jobs the courier holds at once."
TIME_FORMAT = "%Y-%m-%d %H:%M UTC"


@cli.command("add")
def add_courier(
    name: str,
    phone: str,
    capacity: Annotated[int, typer.Option(help=CAPACITY_HELP)] = DEFAULT_CAPACITY,
) -> None:
    """Add a courier, and print the id and the portal link."""

    async def create_with_link(uow: UnitOfWork) -> str:
        request = CourierCreate(name=name, phone=phone, capacity=capacity)
        courier = await service.create_courier(uow, request)
        link = issue_portal_link(uow.settings, courier)
        return f"Courier id: {courier.id}\nPortal link: {link.url}"

    typer.echo(run_command(create_with_link))


@cli.command("list")
def list_couriers() -> None:
    """List the couriers with their state and load."""

    async def load_rows(uow: UnitOfWork) -> list[list[str]]:
        couriers = await service.list_couriers(uow)
        job_counts = await count_active_deliveries(uow, [courier.id for courier in couriers])
        return [_to_courier_row(courier, job_counts[courier.id]) for courier in couriers]

    print_table(["ID", "NAME", "PHONE", "STATE", "JOBS", "LAST POSITION"], run_command(load_rows))


@cli.command("update")
def update_courier(
    courier_id: UUID,
    name: str | None = None,
    phone: str | None = None,
    capacity: Annotated[int | None, typer.Option(help=CAPACITY_HELP)] = None,
    active: Annotated[
        bool | None,
        typer.Option(
            "--active/--inactive",
            help="An inactive courier loses the jobs that are not picked up, and gets no new ones.",
        ),
    ] = None,
) -> None:
    """Change a courier's details, or deactivate the courier."""

    async def apply_update(uow: UnitOfWork) -> Rider:
        request = CourierUpdate(name=name, phone=phone, capacity=capacity, active=active)
        return await service.update_courier(uow, courier_id, request)

    typer.echo(f"Updated {run_command(apply_update).name}")


@cli.command("issue-link")
def issue_link(courier_id: UUID) -> None:
    """Print a new portal link. The previous link stops working."""

    async def replace_link(uow: UnitOfWork) -> str:
        return issue_portal_link(uow.settings, await service.lock_courier(uow, courier_id)).url

    typer.echo(f"Portal link: {run_command(replace_link)}")


@cli.command("revoke-link")
def revoke_link(courier_id: UUID) -> None:
    """Revoke the portal link and end the courier's shift."""

    async def clear_link(uow: UnitOfWork) -> Rider:
        courier = await service.lock_courier(uow, courier_id)
        clear_portal_link(courier)
        uow.enqueue_job(DISPATCH_JOB)
        return courier

    typer.echo(f"Revoked the portal link of {run_command(clear_link).name}")


@cli.command("list-jobs")
def list_jobs() -> None:
    """List the active platform jobs, the most urgent first."""
    rows = [
        [
            str(job.platform_job_id),
            job.status,
            job.assignee.name if job.assignee else "none",
            job.pickup_address,
            job.eta_at.strftime(TIME_FORMAT),
        ]
        for job in run_command(service.list_active_jobs)
    ]
    print_table(["JOB", "STATUS", "COURIER", "PICKUP", "DUE"], rows)


@cli.command("fail-job")
def fail_job(
    job_id: str, note: Annotated[str, typer.Option(help="The reason that the partner sees.")]
) -> None:
    """Mark a picked-up job as failed, when its courier cannot be reached."""
    run_command(lambda uow: service.fail_job(uow, job_id, note))
    typer.echo(f"Marked {job_id} as failed")


def _to_courier_row(courier: Rider, job_count: int) -> list[str]:
    shift_state = "on shift" if courier.on_shift else "off shift"
    return [
        str(courier.id),
        courier.name,
        courier.phone,
        shift_state if courier.active else "inactive",
        f"{job_count}/{courier.capacity}",
        courier.last_seen_at.strftime(TIME_FORMAT) if courier.last_seen_at else "never",
    ]
