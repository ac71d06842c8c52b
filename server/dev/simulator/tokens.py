from uuid import UUID

from dropline.core.crypto import derive_key
from dropline.core.settings import Settings


def derive_portal_token(settings: Settings, rider_id: UUID) -> str:
    """Return the token that the seed gives a simulated rider, since only its hash is stored."""
    return derive_key(settings, f"simulator:{rider_id}").hex()
