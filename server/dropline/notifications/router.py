from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from dropline.auth.dependencies import AnyMember
from dropline.core.dependencies import Uow
from dropline.core.pagination import PageQuery
from dropline.notifications import inbox
from dropline.notifications.schemas import (
    AlertPreferenceList,
    AlertPreferenceUpdate,
    NotificationPage,
)

router = APIRouter(prefix="/notifications", tags=["Notifications"])


@router.get("")
async def list_notifications(
    uow: Uow, caller: AnyMember, query: Annotated[PageQuery, Query()]
) -> NotificationPage:
    return await inbox.list_notifications(uow, caller.require_member(), query)


@router.post("/read-all", status_code=204)
async def mark_all_notifications_read(uow: Uow, caller: AnyMember) -> None:
    await inbox.mark_all_read(uow, caller.require_member())


@router.get("/preferences")
async def list_alert_preferences(caller: AnyMember) -> AlertPreferenceList:
    return inbox.list_preferences(caller.require_member())


@router.patch("/preferences")
async def update_alert_preference(
    uow: Uow, caller: AnyMember, body: AlertPreferenceUpdate
) -> AlertPreferenceList:
    await inbox.update_preference(uow, caller, body)
    return inbox.list_preferences(caller.require_member())


@router.post("/{notification_id}/read", status_code=204)
async def mark_notification_read(uow: Uow, caller: AnyMember, notification_id: UUID) -> None:
    await inbox.mark_read(uow, caller.require_member(), notification_id)
