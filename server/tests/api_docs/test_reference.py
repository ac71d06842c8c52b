import json
import re

import jsonschema_rs
import pytest

from dropline.api_docs.operations import describe_public_operations, list_public_routes
from dropline.api_docs.reference import format_text, list_errors
from dropline.deliveries.events import DeliveryEventType


@pytest.fixture
async def reference_html(anonymous_client):
    return (await anonymous_client.get("/docs")).raise_for_status().text


def find_schema_errors(document, content, example):
    schema = {**content["application/json"]["schema"], "components": document["components"]}
    validator = jsonschema_rs.validator_for(schema, validate_formats=True)
    return [error.message for error in validator.iter_errors(json.loads(example))]


async def test_type_of_a_problem_links_to_its_entry(anonymous_client, reference_html):
    problem = (await anonymous_client.get("/deliveries")).json()

    assert problem["type"] == "/docs#error-unauthenticated"
    assert 'id="error-unauthenticated"' in reference_html


def test_each_error_code_has_one_entry(reference_html):
    anchors = re.findall(r'id="error-(\w+)"', reference_html)

    assert sorted(anchors) == sorted({error.code for error in list_errors()})


def test_each_event_type_is_listed(reference_html):
    assert all(f"<dt><code>{event}</code></dt>" in reference_html for event in DeliveryEventType)


def test_text_is_escaped_and_backticks_become_code():
    assert format_text("Send `Bearer <token>`") == "Send <code>Bearer &lt;token&gt;</code>"


def test_page_refers_to_no_other_host(reference_html, runtime):
    urls = re.findall(r'(?:src|href)="((?:https?:)?//[^"]+)"', reference_html)

    assert urls == [f"{runtime.settings.public_url}/openapi.json"]


def test_key_reaches_only_deliveries_quotes_addresses_and_reads_of_the_fleet(app):
    areas = {(path.split("/")[1], method == "GET") for method, path in list_public_routes(app)}

    assert areas == {
        ("deliveries", True),
        ("deliveries", False),
        ("quotes", False),
        ("geo", True),
        ("locations", True),
        ("riders", True),
    }


def test_examples_match_their_schemas(app):
    document, errors = app.openapi(), []

    for operation in describe_public_operations(app, "https://dropline.test"):
        definition = document["paths"][operation.path][operation.method.lower()]
        if body := re.search(r"-d '(.*)'", operation.request_example, re.DOTALL):
            errors += find_schema_errors(document, definition["requestBody"]["content"], body[1])
        if operation.response_example:
            content = definition["responses"][operation.status_code]["content"]
            errors += find_schema_errors(document, content, operation.response_example)

    assert errors == []
