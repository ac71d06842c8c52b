from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import select

from dropline.auth.dependencies import AnyMember, TeamManager
from dropline.core.dependencies import Uow
from dropline.core.pagination import PageQuery, fetch_page
from dropline.members import invitations, service
from dropline.members.models import Member, MemberStatus
from dropline.members.schemas import (
    MemberInvite,
    MemberPage,
    MemberResponse,
    MemberUpdate,
    Profile,
    ProfileUpdate,
)

router = APIRouter(tags=["Members"])


@router.get("/members")
async def list_members(
    uow: Uow, caller: TeamManager, query: Annotated[PageQuery, Query()]
) -> MemberPage:
    """List active and invited members, oldest first."""
    statement = select(Member).where(
        Member.partner_id == caller.partner.id, Member.status != MemberStatus.REMOVED
    )
    members, next_cursor = await fetch_page(uow.session, statement, query, order_by=[Member.id])
    return MemberPage.model_validate({"items": members, "next_cursor": next_cursor})


@router.post("/members", status_code=201)
async def invite_member(uow: Uow, caller: TeamManager, body: MemberInvite) -> MemberResponse:
    """E-mail a code for POST /auth/accept-invitation, which is valid for 7 days."""
    return MemberResponse.model_validate(await invitations.invite_member(uow, caller, body))


@router.post("/members/{member_id}/resend-invitation")
async def resend_invitation(uow: Uow, caller: TeamManager, member_id: UUID) -> MemberResponse:
    member = await invitations.resend_invitation(uow, caller, member_id)
    return MemberResponse.model_validate(member)


@router.patch("/members/{member_id}")
async def update_member(
    uow: Uow, caller: TeamManager, member_id: UUID, body: MemberUpdate
) -> MemberResponse:
    member = await service.change_role(uow, caller, member_id, body.role)
    return MemberResponse.model_validate(member)


@router.delete("/members/{member_id}", status_code=204)
async def remove_member(uow: Uow, caller: TeamManager, member_id: UUID) -> None:
    """End the member's access at once, or cancel the invitation."""
    await service.remove_member(uow, caller, member_id)


@router.patch("/profile")
async def update_profile(uow: Uow, caller: AnyMember, body: ProfileUpdate) -> Profile:
    return Profile.model_validate(await service.rename_own_profile(uow, caller, body.name))
