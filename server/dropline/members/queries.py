from uuid import UUID

from sqlalchemy import select

from dropline.auth.caller import Caller
from dropline.core.errors import NotFoundError
from dropline.core.runtime import UnitOfWork
from dropline.members.models import Member, MemberStatus


async def find_active_member(uow: UnitOfWork, email: str) -> Member | None:
    member: Member | None = await uow.session.scalar(
        select(Member).where(Member.email == email, Member.status == MemberStatus.ACTIVE)
    )
    return member


async def get_member(uow: UnitOfWork, caller: Caller, member_id: UUID) -> Member:
    member = await uow.session.get(Member, member_id, populate_existing=True)
    if (
        member is None
        or member.partner_id != caller.partner.id
        or member.status == MemberStatus.REMOVED
    ):
        raise NotFoundError(f"Member {member_id} does not exist")
    return member
