from dropline.audit.models import AuditCategory
from dropline.audit.service import AuditEvent, record_audit_events
from dropline.auth.caller import Caller
from dropline.core.database import JsonObject
from dropline.core.runtime import UnitOfWork
from dropline.members.models import Member
from dropline.partners.models import Partner


async def record_member_event(
    uow: UnitOfWork,
    caller: Caller,
    member: Member,
    action: str,
    *,
    before: JsonObject | None = None,
    after: JsonObject | None = None,
) -> None:
    event = AuditEvent(AuditCategory.ACCOUNT, action, member.id, member.email, before, after)
    await record_audit_events(uow, caller, event)


async def record_own_action(uow: UnitOfWork, member: Member, action: str) -> None:
    """Record what `member` did to their own login, on a route that has no caller."""
    partner = await uow.session.get_one(Partner, member.partner_id)
    await record_member_event(uow, Caller.for_member(member, partner), member, action)
