"""Sends generated requests to every route, and checks each response against the OpenAPI file.

The run is seeded. FUZZ_EXAMPLE_COUNT=200 makes it deeper.
"""

import asyncio
import os

import hypothesis
import pytest
import requests
import schemathesis
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dropline.auth.access_tokens import issue_access_token
from dropline.main import create_routed_app
from dropline.members.models import Role
from tests.support.api_keys import create_api_key
from tests.support.billing import change_plan, list_invoices
from tests.support.live_server import serve_app

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "5"))
SCHEMA = schemathesis.openapi.from_dict(create_routed_app().openapi())
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
SETTINGS = hypothesis.settings(
    max_examples=EXAMPLE_COUNT,
    derandomize=True,
    deadline=None,
    # A request changes the database, so a failing example cannot be shrunk by repeating it.
    phases=[hypothesis.Phase.generate],
    suppress_health_check=list(hypothesis.HealthCheck),
)


@pytest.fixture(scope="module")
async def base_url(app):
    async with serve_app(app) as url:
        yield url


async def post_json(client, path, **body):
    return (await client.post(path, json=body)).raise_for_status().json()


@pytest.fixture
async def existing_values(business):
    """Values for the fields and path parameters that a random value would end at a 404."""
    await change_plan(business, "growth")
    delivery = await business.create_delivery(status="assigned", mode="hybrid", codAmount="5.00")
    endpoint = await post_json(
        business.owner, "/webhooks", url="https://pos.test", events=["delivery.updated"]
    )
    connection = await post_json(
        business.owner,
        "/store-connections",
        platform="woocommerce",
        locationId=str(business.location.id),
    )
    return {
        "connection_id": connection["id"],
        "delivery_id": delivery["id"],
        "endpoint_id": endpoint["id"],
        "invoice_id": (await list_invoices(business))[0]["id"],
        "key_id": (await create_api_key(business))["id"],
        "location_id": str(business.location.id),
        "member_id": str(business.members[Role.VIEWER].id),
        "rider_id": str(business.rider.id),
        "deliveryIds": [delivery["id"]],
        "locationId": str(business.location.id),
        "riderId": str(business.rider.id),
        "customerPhone": delivery["customerPhone"],
        "contactPhone": delivery["customerPhone"],
        "phone": delivery["customerPhone"],
        "dropLat": delivery["dropLat"],
        "dropLng": delivery["dropLng"],
    }


async def get_bearer_token(runtime, business, operation):
    if operation.path.startswith("/portal/"):
        link = await post_json(business.owner, f"/riders/{business.rider.id}/portal-link")
        return link["token"]
    return issue_access_token(runtime, business.members[Role.OWNER].id)


def replace_values(fields, existing_values):
    if isinstance(fields, dict):
        fields.update({name: existing_values[name] for name in fields.keys() & existing_values})


def fuzz_operation(operation, *, base_url, token, existing_values):
    session = requests.Session()
    # No proxy setting may take a request off loopback.
    session.trust_env = False

    def check_case(case):
        headers = {"Authorization": f"Bearer {token}"}
        response = case.call(base_url, session, headers, allow_redirects=False)
        case.validate_response(response, checks=CHECKS)

    @SETTINGS
    @hypothesis.given(operation.as_strategy(GenerationMode.POSITIVE))
    def check_valid_requests(case):
        replace_values(case.path_parameters, existing_values)
        replace_values(case.body, existing_values)
        check_case(case)

    @SETTINGS
    @hypothesis.given(operation.as_strategy(GenerationMode.NEGATIVE))
    def check_invalid_requests(case):
        check_case(case)

    with session:
        check_valid_requests()
        if operation.body or operation.query or operation.path_parameters:
            check_invalid_requests()


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
async def test_route_answers_within_its_contract(
    runtime, business, base_url, existing_values, operation
):
    token = await get_bearer_token(runtime, business, operation)

    await asyncio.to_thread(
        fuzz_operation, operation, base_url=base_url, token=token, existing_values=existing_values
    )
