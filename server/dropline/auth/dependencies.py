"""Authentication and permissions, as typed route parameters."""

from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, select

from dropline.api_keys.authentication import authenticate_api_key
from dropline.api_keys.secret_format import is_api_key
from dropline.auth.access_tokens import verify_access_token
from dropline.auth.caller import Caller
from dropline.auth.permissions import Permission
from dropline.core.dependencies import Uow
from dropline.core.errors import ForbiddenError, UnauthenticatedError
from dropline.core.runtime import UnitOfWork
from dropline.members.models import Member, MemberStatus
from dropline.partners.models import Partner

bearer_scheme = HTTPBearer(auto_error=False, description="An API key or a member's access token.")
BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)]

SELECT_MEMBER = (
    select(Member, Partner)
    .join(Partner)
    .where(Member.id == bindparam("member_id"), Member.status == MemberStatus.ACTIVE)
)


async def authenticate_member(uow: UnitOfWork, access_token: str) -> Caller:
    """Read the role from the database, so that a change or removal applies at once."""
    member_id = verify_access_token(uow.runtime, access_token)
    row = (await uow.session.execute(SELECT_MEMBER, {"member_id": member_id})).one_or_none()
    if row is None:
        raise UnauthenticatedError("The access token's member no longer has access")
    return Caller.for_member(row.Member, row.Partner)


@dataclass(frozen=True)
class RequirePermission:
    permission: Permission

    async def __call__(self, uow: Uow, credentials: BearerCredentials) -> Caller:
        if credentials is None:
            raise UnauthenticatedError("The header Authorization: Bearer <token> is missing")
        token = credentials.credentials
        authenticate = authenticate_api_key if is_api_key(token) else authenticate_member
        caller = await authenticate(uow, token)
        if self.permission not in caller.permissions:
            holder = "an API key" if caller.api_key_id else "the member's role"
            raise ForbiddenError(
                f"This route requires the permission {self.permission}, which {holder} lacks"
            )
        return caller


AnyMember = Annotated[Caller, Depends(RequirePermission(Permission.USE_ACCOUNT))]
DeliveryReader = Annotated[Caller, Depends(RequirePermission(Permission.READ_DELIVERIES))]
DeliveryWriter = Annotated[Caller, Depends(RequirePermission(Permission.WRITE_DELIVERIES))]
CustomerReader = Annotated[Caller, Depends(RequirePermission(Permission.READ_CUSTOMERS))]
FleetReader = Annotated[Caller, Depends(RequirePermission(Permission.READ_FLEET))]
FleetWriter = Annotated[Caller, Depends(RequirePermission(Permission.WRITE_FLEET))]
AnalyticsReader = Annotated[Caller, Depends(RequirePermission(Permission.READ_ANALYTICS))]
ImportManager = Annotated[Caller, Depends(RequirePermission(Permission.MANAGE_IMPORTS))]
CashManager = Annotated[Caller, Depends(RequirePermission(Permission.MANAGE_CASH))]
DeliveryAuditReader = Annotated[Caller, Depends(RequirePermission(Permission.READ_DELIVERY_AUDIT))]
AuditReader = Annotated[Caller, Depends(RequirePermission(Permission.READ_AUDIT))]
DeveloperManager = Annotated[Caller, Depends(RequirePermission(Permission.MANAGE_DEVELOPERS))]
BillingManager = Annotated[Caller, Depends(RequirePermission(Permission.MANAGE_BILLING))]
TeamManager = Annotated[Caller, Depends(RequirePermission(Permission.MANAGE_TEAM))]
BusinessManager = Annotated[Caller, Depends(RequirePermission(Permission.MANAGE_BUSINESS))]
