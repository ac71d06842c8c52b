"""Invitations. The inviter never learns whether the address signs in to another business."""

from uuid import UUID

from sqlalchemy import exists, select

from dropline.auth.activation import activate_member
from dropline.auth.caller import Caller
from dropline.auth.email_codes import consume_code, issue_code
from dropline.auth.login_sessions import start_login_session
from dropline.auth.models import CodePurpose
from dropline.auth.passwords import hash_password
from dropline.auth.schemas import AcceptInvitationRequest, TokenPair
from dropline.auth.throttles import INVITATIONS, INVITATIONS_PER_ADDRESS, enforce_throttle
from dropline.core.runtime import UnitOfWork
from dropline.members.audit import record_member_event, record_own_action
from dropline.members.errors import AlreadyMemberError, InvitationAcceptedError
from dropline.members.models import Member, MemberStatus
from dropline.members.queries import get_member
from dropline.members.schemas import MemberInvite
from dropline.members.service import lock_team
from dropline.notifications.mail import queue_mail


async def invite_member(uow: UnitOfWork, caller: Caller, invite: MemberInvite) -> Member:
    await _throttle_invitation(uow, caller, invite.email)
    await lock_team(uow, caller)
    is_on_team = exists().where(
        Member.partner_id == caller.partner.id,
        Member.email == invite.email,
        Member.status != MemberStatus.REMOVED,
    )
    if await uow.session.scalar(select(is_on_team)):
        raise AlreadyMemberError(f"{invite.email} is already a member or invited", field="email")

    member = Member(
        partner_id=caller.partner.id,
        email=invite.email,
        role=invite.role,
        status=MemberStatus.INVITED,
        created_at=uow.now(),
    )
    uow.session.add(member)
    await uow.session.flush()
    await _send_invitation(uow, caller, member)
    await record_member_event(uow, caller, member, "member.invited", after={"role": member.role})
    return member


async def resend_invitation(uow: UnitOfWork, caller: Caller, member_id: UUID) -> Member:
    await _throttle_invitation(uow, caller, (await get_member(uow, caller, member_id)).email)
    await lock_team(uow, caller)
    member = await get_member(uow, caller, member_id)
    if member.status != MemberStatus.INVITED:
        raise InvitationAcceptedError(f"Member {member.id} has already accepted the invitation")
    await _send_invitation(uow, caller, member)
    await record_member_event(uow, caller, member, "member.invitation_resent")
    return member


async def accept_invitation(uow: UnitOfWork, request: AcceptInvitationRequest) -> TokenPair:
    password_hash = await hash_password(uow.runtime, request.password)
    email_code = await consume_code(uow, CodePurpose.INVITATION, request.email, request.code)
    member = await uow.session.get_one(Member, email_code.member_id)
    member.name = request.name
    member.password_hash = password_hash
    await activate_member(uow, member)
    await record_own_action(uow, member, "member.joined")
    return start_login_session(uow, member)


async def _throttle_invitation(uow: UnitOfWork, caller: Caller, email: str) -> None:
    await enforce_throttle(uow, INVITATIONS, str(caller.partner.id))
    await enforce_throttle(uow, INVITATIONS_PER_ADDRESS, f"{caller.partner.id}:{email}")


async def _send_invitation(uow: UnitOfWork, caller: Caller, member: Member) -> None:
    code = await issue_code(uow, CodePurpose.INVITATION, member.email, member_id=member.id)
    queue_mail(
        uow,
        to=member.email,
        subject="Your invitation to a team on Dropline",
        template="invitation",
        context={
            "code": code,
            "business_name": caller.partner.name,
            "inviter": caller.actor,
            "role": member.role.value,
        },
        partner_id=caller.partner.id,
    )
