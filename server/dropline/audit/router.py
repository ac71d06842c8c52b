from typing import Annotated

from fastapi import APIRouter, Query

from dropline.audit.queries import fetch_actors, fetch_audit_page
from dropline.audit.schemas import AuditActorList, AuditEntryPage, AuditQuery
from dropline.auth.dependencies import AuditReader, DeliveryAuditReader
from dropline.core.dependencies import Uow

router = APIRouter(tags=["Audit log"])


@router.get("/audit")
async def list_audit_entries(
    uow: Uow, caller: DeliveryAuditReader, query: Annotated[AuditQuery, Query()]
) -> AuditEntryPage:
    """List entries, newest first. A dispatcher must pass a delivery's id as `targetId`."""
    entries, next_cursor = await fetch_audit_page(uow, caller, query)
    return AuditEntryPage.model_validate({"items": entries, "next_cursor": next_cursor})


@router.get("/audit/actors")
async def list_audit_actors(uow: Uow, caller: AuditReader) -> AuditActorList:
    """List the values of the `actor` filter."""
    return AuditActorList(items=await fetch_actors(uow, caller.partner.id))
