from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select

from dropline.audit.models import AuditCategory
from dropline.audit.service import AuditEvent, record_audit_events
from dropline.auth.caller import Caller
from dropline.auth.dependencies import FleetWriter
from dropline.core.dependencies import Uow
from dropline.core.errors import NotFoundError
from dropline.core.runtime import UnitOfWork
from dropline.couriers.portal.links import PortalLink, clear_portal_link, issue_portal_link
from dropline.riders.models import Rider

router = APIRouter(prefix="/riders/{rider_id}/portal-link", tags=["Riders"])


async def get_rider(uow: UnitOfWork, caller: Caller, rider_id: UUID) -> Rider:
    rider = await uow.session.scalar(
        select(Rider).where(
            Rider.id == rider_id, Rider.partner_id == caller.partner.id, Rider.deleted_at.is_(None)
        )
    )
    if rider is None:
        raise NotFoundError(f"Rider {rider_id} does not exist")
    return rider


@router.post("", status_code=201)
async def create_portal_link(uow: Uow, caller: FleetWriter, rider_id: UUID) -> PortalLink:
    """Create the rider's portal link. The previous link stops working."""
    rider = await get_rider(uow, caller, rider_id)
    event = AuditEvent(AuditCategory.ACCOUNT, "portal_link.created", rider.id, rider.name)
    await record_audit_events(uow, caller, event)
    return issue_portal_link(uow.settings, rider)


@router.delete("", status_code=204)
async def revoke_portal_link(uow: Uow, caller: FleetWriter, rider_id: UUID) -> None:
    """Revoke the rider's portal link and end the rider's shift."""
    rider = await get_rider(uow, caller, rider_id)
    if rider.portal_token_hash is None:
        return
    clear_portal_link(rider)
    event = AuditEvent(AuditCategory.ACCOUNT, "portal_link.revoked", rider.id, rider.name)
    await record_audit_events(uow, caller, event)
