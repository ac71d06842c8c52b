"""A member's inbox and alert preferences."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select, update

from dropline.audit.models import AuditCategory
from dropline.audit.service import AuditEvent, record_audit_events
from dropline.auth.caller import Caller
from dropline.core.errors import NotFoundError
from dropline.core.pagination import PageQuery, fetch_page
from dropline.core.runtime import UnitOfWork
from dropline.members.models import Member
from dropline.notifications.models import Notification
from dropline.notifications.schemas import (
    AlertPreference,
    AlertPreferenceList,
    AlertPreferenceUpdate,
    NotificationPage,
    NotificationResponse,
)
from dropline.notifications.service import ROLE_ALERT_KINDS


async def list_notifications(uow: UnitOfWork, member: Member, query: PageQuery) -> NotificationPage:
    notifications, next_cursor = await fetch_page(
        uow.session,
        select(Notification).where(_match_inbox(member)),
        query,
        order_by=[Notification.created_at, Notification.id],
        descending=True,
    )
    unread_count = await uow.session.scalar(
        select(func.count()).where(_match_inbox(member), Notification.read_at.is_(None))
    )
    return NotificationPage(
        items=[NotificationResponse.model_validate(item) for item in notifications],
        next_cursor=next_cursor,
        unread_count=unread_count or 0,
    )


async def mark_read(uow: UnitOfWork, member: Member, notification_id: UUID) -> None:
    notification = await uow.session.scalar(
        select(Notification).where(_match_inbox(member), Notification.id == notification_id)
    )
    if notification is None:
        raise NotFoundError(f"Notification {notification_id} does not exist")
    notification.read_at = notification.read_at or uow.now()


async def mark_all_read(uow: UnitOfWork, member: Member) -> None:
    await uow.session.execute(
        update(Notification)
        .where(_match_inbox(member), Notification.read_at.is_(None))
        .values(read_at=uow.now())
    )


def list_preferences(member: Member) -> AlertPreferenceList:
    return AlertPreferenceList(
        items=[
            AlertPreference(kind=kind, enabled=kind not in member.muted_alert_kinds)
            for kind in ROLE_ALERT_KINDS[member.role]
        ]
    )


async def update_preference(uow: UnitOfWork, caller: Caller, change: AlertPreferenceUpdate) -> None:
    member = caller.require_member()
    await uow.session.refresh(member, with_for_update={"key_share": True})
    was_enabled = change.kind not in member.muted_alert_kinds
    other_kinds = [kind for kind in member.muted_alert_kinds if kind != change.kind]
    member.muted_alert_kinds = other_kinds if change.enabled else [*other_kinds, change.kind]
    await record_audit_events(
        uow,
        caller,
        AuditEvent(
            AuditCategory.ACCOUNT,
            "alert_preference.updated",
            member.id,
            member.email,
            before={change.kind.value: was_enabled},
            after={change.kind.value: change.enabled},
        ),
    )


def _match_inbox(member: Member) -> ColumnElement[bool]:
    """Match by the current role, so that a demoted owner no longer reads billing alerts."""
    return and_(
        Notification.member_id == member.id, Notification.kind.in_(ROLE_ALERT_KINDS[member.role])
    )
