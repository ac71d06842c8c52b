"""Every route of the application, so that the tests of this directory cover future routes too."""

from dataclasses import dataclass

from fastapi.routing import iter_route_contexts

from dropline.auth.dependencies import RequirePermission
from dropline.auth.permissions import Permission
from dropline.main import create_routed_app


@dataclass(frozen=True)
class Route:
    method: str
    path: str
    permission: Permission | None

    def __str__(self):
        return f"{self.method} {self.path}"


def find_permission(dependant):
    if dependant is None:
        return None
    if isinstance(dependant.call, RequirePermission):
        return dependant.call.permission
    return next(filter(None, map(find_permission, dependant.dependencies)), None)


ROUTES = [
    Route(method, context.path, find_permission(getattr(context, "dependant", None)))
    for context in iter_route_contexts(create_routed_app().routes)
    for method in sorted(context.methods)
]
PROTECTED_ROUTES = [route for route in ROUTES if route.permission]
