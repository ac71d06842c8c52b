from dropline.core.errors import ApiError


class AlreadyMemberError(ApiError):
    """The address is already on this partner's team, or invited to it."""

    status, code, title = 409, "already_member", "Already a member"


class InvitationAcceptedError(ApiError):
    """The member has accepted the invitation, so there is none to resend."""

    status, code, title = 409, "invitation_accepted", "Invitation already accepted"


class LastOwnerError(ApiError):
    """The last owner cannot be removed or demoted. Make another active member an owner first."""

    status, code, title = 409, "last_owner", "Last owner"
