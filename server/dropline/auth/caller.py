from dataclasses import dataclass
from uuid import UUID

from dropline.auth.permissions import ROLE_PERMISSIONS, Permission
from dropline.core.errors import ForbiddenError
from dropline.members.models import Member
from dropline.partners.models import Partner

# The actor of changes that the operator makes with the CLI.
OPERATOR_ACTOR = "Dropline operator"


@dataclass(frozen=True)
class Caller:
    """Who acts, and for which partner: a member, an API key, a rider, a store or a rule."""

    partner: Partner
    # The name in the audit log and on the timeline.
    actor: str
    permissions: frozenset[Permission] = frozenset({Permission.WRITE_DELIVERIES})
    member: Member | None = None
    api_key_id: UUID | None = None
    # Set for the rider or courier who acts through the portal.
    rider_id: UUID | None = None
    # Whether the caller creates test deliveries. Only a member reads both environments.
    is_test: bool = False

    @classmethod
    def for_member(cls, member: Member, partner: Partner) -> "Caller":
        return cls(partner, member.email, ROLE_PERMISSIONS[member.role], member=member)

    def require_member(self) -> Member:
        if self.member is None:
            raise ForbiddenError("This route requires a member's access token")
        return self.member
