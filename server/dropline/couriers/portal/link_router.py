from uuid import UUID

from fastapi import APIRouter

from dropline.audit.models import AuditCategory
from dropline.audit.service import AuditEvent, record_audit_events
from dropline.auth.dependencies import FleetWriter
from dropline.core.dependencies import Uow
from dropline.couriers.portal.links import PortalLink, clear_portal_link, issue_portal_link
from dropline.riders.service import get_rider

router = APIRouter(prefix="/riders/{rider_id}/portal-link", tags=["Riders"])


@router.post("", status_code=201)
async def create_portal_link(uow: Uow, caller: FleetWriter, rider_id: UUID) -> PortalLink:
    """Create the rider's portal link. The previous link stops working."""
    rider = await get_rider(uow, caller, rider_id, for_update=True)
    event = AuditEvent(AuditCategory.ACCOUNT, "portal_link.created", rider.id, rider.name)
    await record_audit_events(uow, caller, event)
    return issue_portal_link(uow.settings, rider)


@router.delete("", status_code=204)
async def revoke_portal_link(uow: Uow, caller: FleetWriter, rider_id: UUID) -> None:
    """Revoke the rider's portal link and end the rider's shift."""
    rider = await get_rider(uow, caller, rider_id, for_update=True)
    if rider.portal_token_hash is None:
        return
    clear_portal_link(rider)
    event = AuditEvent(AuditCategory.ACCOUNT, "portal_link.revoked", rider.id, rider.name)
    await record_audit_events(uow, caller, event)
