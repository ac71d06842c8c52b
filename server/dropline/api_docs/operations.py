"""Describes the routes that an API key can call."""

import json
import re
from collections.abc import Iterator
from dataclasses import dataclass
from typing import Any
from urllib.parse import urlencode

from fastapi import FastAPI
from fastapi.dependencies.models import Dependant
from fastapi.routing import APIRoute, iter_route_contexts

from dropline.api_docs.json_schemas import EXAMPLE_ID, EXAMPLES, FieldDescription, SchemaReader
from dropline.auth.dependencies import RequirePermission
from dropline.auth.permissions import API_KEY_PERMISSIONS, Permission
from dropline.core.database import JsonObject

JSON_MEDIA_TYPE = "application/json"
MULTIPART_MEDIA_TYPE = "multipart/form-data"


@dataclass(frozen=True)
class Operation:
    id: str
    tag: str
    title: str
    method: str
    path: str
    description: str
    headers: list[FieldDescription]
    query_fields: list[FieldDescription]
    body_fields: list[FieldDescription]
    request_example: str
    status_code: str
    response_fields: list[FieldDescription]
    # None for a response that is not JSON.
    response_example: str | None


def describe_public_operations(app: FastAPI, api_url: str) -> list[Operation]:
    document = app.openapi()
    reader = SchemaReader(document)
    return [
        _describe_operation(reader, api_url, method, path, document["paths"][path][method.lower()])
        for method, path in list_public_routes(app)
    ]


def list_public_routes(app: FastAPI) -> list[tuple[str, str]]:
    """Return the method and path of each route whose permissions an API key has."""
    routes = []
    for route in iter_route_contexts(app.routes):
        if isinstance(route.original_route, APIRoute):
            permissions = set(_find_permissions(route.dependant))
            if permissions and permissions <= API_KEY_PERMISSIONS:
                routes += [(method, str(route.path)) for method in route.methods or ()]
    return routes


def format_json(value: Any) -> str:
    return json.dumps(value, indent=2, ensure_ascii=False)


def _find_permissions(dependant: Dependant) -> Iterator[Permission]:
    if isinstance(dependant.call, RequirePermission):
        yield dependant.call.permission
    for dependency in dependant.dependencies:
        yield from _find_permissions(dependency)


def _describe_operation(
    reader: SchemaReader, api_url: str, method: str, path: str, operation: JsonObject
) -> Operation:
    body_content = operation.get("requestBody", {}).get("content", {})
    status_code, response = next(iter(operation["responses"].items()))
    response_schema = response.get("content", {}).get(JSON_MEDIA_TYPE, {}).get("schema", {})
    return Operation(
        id=operation["operationId"],
        tag=operation["tags"][0],
        title=operation["summary"].capitalize(),
        method=method,
        path=path,
        description=operation.get("description", ""),
        headers=_describe_parameters(reader, operation, "header"),
        query_fields=_describe_parameters(reader, operation, "query"),
        body_fields=[
            field
            for content in body_content.values()
            for field in reader.describe_fields(content["schema"])
        ],
        request_example=_build_curl_command(reader, api_url, method, path, operation),
        status_code=status_code,
        response_fields=reader.describe_fields(response_schema),
        response_example=(
            format_json(reader.build_example(response_schema)) if response_schema else None
        ),
    )


def _describe_parameters(
    reader: SchemaReader, operation: JsonObject, location: str
) -> list[FieldDescription]:
    return [
        reader.describe_field(item["name"], item["schema"], is_required=item["required"])
        for item in operation.get("parameters", [])
        if item["in"] == location
    ]


def _build_curl_command(
    reader: SchemaReader, api_url: str, method: str, path: str, operation: JsonObject
) -> str:
    query = {
        item["name"]: reader.build_field_example(item["name"], item["schema"])
        for item in operation.get("parameters", [])
        if item["in"] == "query" and item["required"]
    }
    url = api_url + re.sub(r"{\w+}", EXAMPLE_ID, path) + (f"?{urlencode(query)}" if query else "")
    method_option = "" if method == "GET" else f"-X {method} "
    lines = [f'curl {method_option}"{url}"', '-H "Authorization: Bearer $DROPLINE_API_KEY"']

    body_content = operation.get("requestBody", {}).get("content", {})
    if JSON_MEDIA_TYPE in body_content:
        body = EXAMPLES["requests"].get(operation["operationId"]) or reader.build_example(
            body_content[JSON_MEDIA_TYPE]["schema"]
        )
        indented_body = format_json(body).replace("\n", "\n  ")
        lines += [f'-H "Content-Type: {JSON_MEDIA_TYPE}"', f"-d '{indented_body}'"]
    elif MULTIPART_MEDIA_TYPE in body_content:
        lines.append("-F file=@photo.jpg")
    return " \\\n  ".join(lines)
