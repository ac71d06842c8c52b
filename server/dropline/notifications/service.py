"""Puts alerts into the inboxes of the members whom they concern."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from dropline.core.runtime import UnitOfWork
from dropline.members.models import Member, MemberStatus, Role
from dropline.notifications.mail import queue_mail
from dropline.notifications.models import AlertKind, Notification
from dropline.partners.models import Partner

# These go to owners only, and by e-mail too, since the inbox cannot reach a closed app.
OWNER_ALERT_KINDS = (
    AlertKind.DELIVERY_LIMIT_NEAR,
    AlertKind.DELIVERY_LIMIT_REACHED,
    AlertKind.WEBHOOK_DISABLED,
    AlertKind.INVOICE_ISSUED,
    AlertKind.INVOICE_OVERDUE,
)
DISPATCH_ALERT_KINDS = tuple(kind for kind in AlertKind if kind not in OWNER_ALERT_KINDS)
ROLE_ALERT_KINDS: dict[Role, tuple[AlertKind, ...]] = {
    Role.OWNER: (*DISPATCH_ALERT_KINDS, *OWNER_ALERT_KINDS),
    Role.DISPATCHER: DISPATCH_ALERT_KINDS,
    Role.VIEWER: (),
}


@dataclass(frozen=True)
class Alert:
    kind: AlertKind
    title: str
    body: str
    # The delivery, webhook endpoint, invoice or order import that the alert opens.
    subject_id: UUID | None = None
    # A member receives at most one alert with this key.
    dedupe_key: str | None = None


async def notify_members(
    uow: UnitOfWork, partner: Partner, alert: Alert, *, except_member: Member | None = None
) -> None:
    """Alert each member whose role receives the kind. `except_member` caused the alert."""
    members = await uow.session.scalars(
        select(Member).where(Member.partner_id == partner.id, Member.status == MemberStatus.ACTIVE)
    )
    for member in members.all():
        if except_member and member.id == except_member.id:
            continue
        if (
            alert.kind not in ROLE_ALERT_KINDS[member.role]
            or alert.kind in member.muted_alert_kinds
        ):
            continue
        is_new = await _insert_notification(uow, member, alert)
        if is_new and alert.kind in OWNER_ALERT_KINDS:
            queue_mail(
                uow,
                to=member.email,
                subject=alert.title,
                template="alert",
                context={"alert": alert, "business_name": partner.name},
                partner_id=partner.id,
            )


async def _insert_notification(uow: UnitOfWork, member: Member, alert: Alert) -> bool:
    notification_id = await uow.session.scalar(
        insert(Notification)
        .values(
            member_id=member.id,
            kind=alert.kind,
            title=alert.title,
            body=alert.body,
            subject_id=alert.subject_id,
            dedupe_key=alert.dedupe_key,
            created_at=uow.now(),
        )
        .on_conflict_do_nothing()
        .returning(Notification.id)
    )
    return notification_id is not None
