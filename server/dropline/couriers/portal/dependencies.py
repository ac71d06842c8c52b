from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, exists, or_, select

from dropline.core.crypto import hash_token
from dropline.core.dependencies import Uow
from dropline.couriers.errors import PortalLinkInvalidError
from dropline.deliveries.models import IS_ACTIVE_AND_LIVE, Delivery
from dropline.riders.models import Rider

portal_scheme = HTTPBearer(
    auto_error=False, scheme_name="PortalToken", description="The token of a portal link."
)

SELECT_RIDER = select(Rider).where(
    Rider.portal_token_hash == bindparam("token_hash"),
    Rider.deleted_at.is_(None),
    # A deactivated rider keeps access until the parcels in their hands are delivered.
    or_(Rider.active, exists().where(Delivery.assignee_id == Rider.id, IS_ACTIVE_AND_LIVE)),
)


async def authenticate_rider(
    uow: Uow, credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(portal_scheme)]
) -> Rider:
    if credentials is None:
        raise PortalLinkInvalidError("The header Authorization: Bearer <portal token> is missing")
    token_hash = hash_token(credentials.credentials)
    rider = await uow.session.scalar(SELECT_RIDER, {"token_hash": token_hash})
    if rider is None:
        raise PortalLinkInvalidError("The portal token is unknown, or its rider is inactive")
    return rider


PortalRider = Annotated[Rider, Depends(authenticate_rider)]
