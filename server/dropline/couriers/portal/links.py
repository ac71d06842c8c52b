"""The revocable links that sign a rider or courier in to the portal."""

import secrets

from dropline.core.crypto import hash_token
from dropline.core.schemas import Schema
from dropline.core.settings import Settings
from dropline.riders.models import Rider

TOKEN_BYTES = 24


class PortalLink(Schema):
    url: str
    token: str


def issue_portal_link(settings: Settings, rider: Rider) -> PortalLink:
    """Replace the rider's link. Only the hash is stored, so the link cannot be read again."""
    token = secrets.token_urlsafe(TOKEN_BYTES)
    rider.portal_token_hash = hash_token(token)
    # A browser sends the fragment to no server, so the token reaches no log and no referrer.
    return PortalLink(url=f"{settings.public_url}/portal#{token}", token=token)


def clear_portal_link(rider: Rider) -> None:
    """End the shift too, since the rider can no longer see new stops."""
    rider.portal_token_hash = None
    rider.on_shift = False
