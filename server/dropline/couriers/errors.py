from dropline.core.errors import ApiError


class PortalLinkInvalidError(ApiError):
    """The rider portal token is unknown, revoked or replaced, or its rider is inactive."""

    status, code, title = 401, "portal_link_invalid", "Portal link invalid"


class DeclineNotAllowedError(ApiError):
    """Only a platform courier can decline a job, and only before pickup."""

    status, code, title = 409, "decline_not_allowed", "Decline not allowed"
