"""The role matrix."""

from enum import StrEnum

from dropline.members.models import Role


class Permission(StrEnum):
    USE_ACCOUNT = "account:use"
    READ_DELIVERIES = "deliveries:read"
    WRITE_DELIVERIES = "deliveries:write"
    READ_CUSTOMERS = "customers:read"
    READ_FLEET = "fleet:read"
    WRITE_FLEET = "fleet:write"
    READ_ANALYTICS = "analytics:read"
    MANAGE_IMPORTS = "imports:manage"
    MANAGE_CASH = "cash:manage"
    READ_DELIVERY_AUDIT = "delivery_audit:read"
    READ_AUDIT = "audit:read"
    MANAGE_DEVELOPERS = "developers:manage"
    MANAGE_BILLING = "billing:manage"
    MANAGE_TEAM = "team:manage"
    MANAGE_BUSINESS = "business:manage"


VIEWER_PERMISSIONS = frozenset(
    {
        Permission.USE_ACCOUNT,
        Permission.READ_DELIVERIES,
        Permission.READ_FLEET,
        Permission.READ_ANALYTICS,
    }
)
DISPATCHER_PERMISSIONS = VIEWER_PERMISSIONS | {
    Permission.WRITE_DELIVERIES,
    Permission.READ_CUSTOMERS,
    Permission.WRITE_FLEET,
    Permission.MANAGE_IMPORTS,
    Permission.MANAGE_CASH,
    Permission.READ_DELIVERY_AUDIT,
}
ROLE_PERMISSIONS = {
    Role.VIEWER: VIEWER_PERMISSIONS,
    Role.DISPATCHER: DISPATCHER_PERMISSIONS,
    Role.OWNER: frozenset(Permission),
}
API_KEY_PERMISSIONS = frozenset(
    {Permission.READ_DELIVERIES, Permission.WRITE_DELIVERIES, Permission.READ_FLEET}
)
