import pytest

from dropline.auth.permissions import API_KEY_PERMISSIONS, ROLE_PERMISSIONS
from dropline.members.models import Role
from tests.routes.route_table import PROTECTED_ROUTES, ROUTES

# Each of these is public, or checks a code, link token or signature of its own.
OPEN_PATH_PREFIXES = (
    "/auth/",
    "/billing/pages/",
    "/docs",
    "/geo/tiles/",
    "/health",
    "/openapi.json",
    "/portal",
    "/regions",
    "/static/",
    "/store-connections/{connection_id}/orders",
    "/track/",
)
OWN_ACCOUNT_AREAS = {"auth", "session", "profile", "notifications"}
READ_AREAS = {"deliveries", "locations", "riders", "geo"}


def get_area(route):
    return route.path.split("/")[1]


def list_areas(permissions, *, writes_only=False):
    return {
        get_area(route)
        for route in PROTECTED_ROUTES
        if route.permission in permissions and (route.method != "GET" or not writes_only)
    }


async def list_unexpected_answers(client, examples, routes, expected_status):
    assert routes
    statuses = {
        str(route): (await client.request(**examples.build_request(route))).status_code
        for route in routes
    }
    return {route: status for route, status in statuses.items() if status != expected_status}


def test_every_other_route_requires_a_permission():
    unprotected_routes = [route for route in ROUTES if route.permission is None]

    assert [str(r) for r in unprotected_routes if not r.path.startswith(OPEN_PATH_PREFIXES)] == []


async def test_every_protected_route_refuses_a_request_without_a_token(anonymous_client, examples):
    assert await list_unexpected_answers(anonymous_client, examples, PROTECTED_ROUTES, 401) == {}


@pytest.mark.parametrize("role", [Role.VIEWER, Role.DISPATCHER])
async def test_every_route_refuses_an_insufficient_role(business, examples, role):
    routes = [route for route in PROTECTED_ROUTES if route.permission not in ROLE_PERMISSIONS[role]]

    assert await list_unexpected_answers(getattr(business, role), examples, routes, 403) == {}


async def test_every_route_outside_the_public_api_refuses_a_key(live_key_client, examples):
    routes = [route for route in PROTECTED_ROUTES if route.permission not in API_KEY_PERMISSIONS]

    assert await list_unexpected_answers(live_key_client, examples, routes, 403) == {}


async def test_every_route_refuses_another_partners_id_in_its_path(other_business, examples):
    routes = [route for route in PROTECTED_ROUTES if "{" in route.path]

    assert await list_unexpected_answers(other_business.owner, examples, routes, 404) == {}


async def test_every_route_refuses_another_partners_id_in_its_body(other_business, examples):
    business = examples.business
    routes = [
        route
        for route in PROTECTED_ROUTES
        for request in [str(examples.build_request(route))]
        if str(business.location.id) in request or str(business.rider.id) in request
    ]

    answers = await list_unexpected_answers(other_business.owner, examples, routes, 404)

    # A batch answers 200, with the 404 in its item's result.
    assert answers == {"POST /deliveries/batch": 200}


async def test_no_list_shows_another_partners_object(other_business, examples):
    routes = [
        route for route in PROTECTED_ROUTES if route.method == "GET" and "{" not in route.path
    ]

    responses = [await other_business.owner.get(route.path) for route in routes]

    text = " ".join(response.text for response in responses)
    assert [name for name, value in examples.ids.items() if value in text] == []


def test_viewer_writes_only_to_the_own_account():
    assert list_areas(ROLE_PERMISSIONS[Role.VIEWER], writes_only=True) <= OWN_ACCOUNT_AREAS


def test_viewer_reads_deliveries_tracking_and_analytics():
    areas = list_areas(ROLE_PERMISSIONS[Role.VIEWER])

    assert areas - OWN_ACCOUNT_AREAS == READ_AREAS | {"analytics"}


def test_dispatcher_reaches_nothing_that_is_reserved_for_owners():
    areas = list_areas(ROLE_PERMISSIONS[Role.DISPATCHER]) - list_areas(
        ROLE_PERMISSIONS[Role.VIEWER]
    )

    assert areas == {"quotes", "customers", "order-imports", "cash", "audit"}


def test_api_key_writes_only_deliveries_and_quotes():
    assert list_areas(API_KEY_PERMISSIONS, writes_only=True) == {"deliveries", "quotes"}


def test_api_key_reads_only_deliveries_addresses_locations_and_riders():
    assert list_areas(API_KEY_PERMISSIONS) == READ_AREAS | {"quotes"}
