"""Changes to a partner's team."""

from uuid import UUID

from sqlalchemy import delete, exists, select

from dropline.auth.caller import Caller
from dropline.auth.login_sessions import end_all_login_sessions
from dropline.auth.models import EmailCode
from dropline.core.errors import ForbiddenError
from dropline.core.runtime import UnitOfWork
from dropline.members.audit import record_member_event
from dropline.members.errors import LastOwnerError
from dropline.members.models import Member, MemberStatus, Role
from dropline.members.queries import get_member
from dropline.partners.models import Partner


async def lock_team(uow: UnitOfWork, caller: Caller) -> None:
    """Serialize team changes on the partner row, and check that the caller still is an owner."""
    await uow.session.execute(
        select(Partner.id).where(Partner.id == caller.partner.id).with_for_update(key_share=True)
    )
    is_owner = select(
        exists().where(
            Member.id == caller.require_member().id,
            Member.role == Role.OWNER,
            Member.status == MemberStatus.ACTIVE,
        )
    )
    if not await uow.session.scalar(is_owner):
        raise ForbiddenError("The caller is no longer an owner")


async def change_role(uow: UnitOfWork, caller: Caller, member_id: UUID, role: Role) -> Member:
    await lock_team(uow, caller)
    member = await get_member(uow, caller, member_id)
    if member.role == role:
        return member
    await _require_other_owner(uow, member)
    before, member.role = {"role": member.role}, role
    await record_member_event(
        uow, caller, member, "member.role_changed", before=before, after={"role": role}
    )
    return member


async def remove_member(uow: UnitOfWork, caller: Caller, member_id: UUID) -> None:
    await lock_team(uow, caller)
    member = await get_member(uow, caller, member_id)
    await _require_other_owner(uow, member)
    is_invited = member.status == MemberStatus.INVITED

    # Codes are locked before their member, as when one is entered.
    await uow.session.execute(delete(EmailCode).where(EmailCode.member_id == member.id))
    member.status = MemberStatus.REMOVED
    member.password_hash = None
    await end_all_login_sessions(uow, member)
    action = "member.invitation_cancelled" if is_invited else "member.removed"
    await record_member_event(uow, caller, member, action, before={"role": member.role})


async def rename_own_profile(uow: UnitOfWork, caller: Caller, name: str) -> Member:
    member = caller.require_member()
    if member.name != name:
        before, member.name = {"name": member.name}, name
        await record_member_event(
            uow, caller, member, "member.profile_updated", before=before, after={"name": name}
        )
    return member


async def _require_other_owner(uow: UnitOfWork, member: Member) -> None:
    has_other_owner = select(
        exists().where(
            Member.partner_id == member.partner_id,
            Member.id != member.id,
            Member.role == Role.OWNER,
            Member.status == MemberStatus.ACTIVE,
        )
    )
    if not await uow.session.scalar(has_other_owner):
        raise LastOwnerError(f"Member {member.id} is the partner's only active owner")
