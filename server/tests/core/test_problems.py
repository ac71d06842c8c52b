import base64
import json

import pytest

from dropline.deliveries import listing
from tests.support.problems import get_status_and_code

JSON_HEADERS = {"Content-Type": "application/json"}


async def test_unknown_path_answers_a_problem_document(anonymous_client):
    response = await anonymous_client.get("/unknown")

    assert response.headers["Content-Type"] == "application/problem+json"
    assert get_status_and_code(response) == (404, "not_found")


async def test_every_response_has_a_request_id(anonymous_client):
    responses = [await anonymous_client.get(path) for path in ("/health", "/deliveries")]

    assert all(response.headers["Request-Id"].startswith("req_") for response in responses)


@pytest.mark.parametrize("content", [b'{"locationId": ', b"\xff\xfe\xfd"])
async def test_unparsable_json_answers_400(business, content):
    response = await business.owner.post("/deliveries", content=content, headers=JSON_HEADERS)

    assert get_status_and_code(response) == (400, "malformed_request")


async def test_json_body_above_2_mb_names_the_limit(business):
    response = await business.post_delivery(itemsNote="x" * 3_000_000)

    assert response.status_code == 413
    assert "2 MB" in response.json()["detail"]


async def test_body_without_a_declared_length_is_limited_too(business):
    async def generate_chunks():
        for _ in range(100):
            yield b" " * 100_000

    response = await business.owner.post(
        "/deliveries", content=generate_chunks(), headers=JSON_HEADERS
    )

    assert response.status_code == 413


async def test_unhandled_exception_reveals_only_the_request_id(business, monkeypatch):
    async def raise_error(*arguments):
        raise RuntimeError("internal detail")

    monkeypatch.setattr(listing, "list_deliveries", raise_error)

    response = await business.owner.get("/deliveries")

    assert response.json()["detail"] == f"Request {response.headers['Request-Id']} failed"


async def test_cursor_outside_its_column_type_is_refused(business):
    cursor = base64.urlsafe_b64encode(json.dumps([2**63]).encode()).decode()

    response = await business.owner.get("/billing/invoices", params={"cursor": cursor})

    assert get_status_and_code(response) == (422, "validation_failed")


async def test_unknown_route_names_the_method_and_path(anonymous_client):
    response = await anonymous_client.get("/v1/deliveries")

    assert "GET /v1/deliveries" in response.json()["detail"]


async def test_form_encoded_body_names_the_required_content_type(business):
    response = await business.owner.post("/deliveries", data={"customerName": "Ana"})

    assert get_status_and_code(response) == (400, "malformed_request")
    assert "Content-Type: application/json" in response.json()["detail"]


async def test_unknown_field_is_named(business):
    response = await business.post_delivery(itemNote="Soup")

    assert response.json()["detail"] == "itemNote: Unknown field"
