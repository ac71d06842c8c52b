"""Turns the OpenAPI document's schemas into field tables and example values."""

import tomllib
from dataclasses import dataclass
from importlib.resources import files
from typing import Any

from dropline.core.database import JsonObject

EXAMPLES = tomllib.loads(files(__package__).joinpath("examples.toml").read_text(encoding="utf-8"))
EXAMPLE_ID = "0195f3a2-7c4e-7b10-a5d2-c8e41f6b9a03"
EXAMPLES_BY_TYPE: dict[str, Any] = {
    "uuid": EXAMPLE_ID,
    "date-time": "2027-03-10T15:00:00Z",
    "date": "2027-03-10",
    "string": "text",
    "integer": 1,
    "number": 1.5,
    "boolean": False,
}
# A field's own title is only its name, and must not replace that of the schema it refers to.
TARGET_KEYWORDS = {"anyOf", "$ref", "title"}
CONSTRAINT_LABELS = {
    "default": "default {}",
    "minimum": "from {:g}",
    "maximum": "up to {:g}",
    "maxLength": "up to {:,} characters",
    "maxItems": "up to {:,} items",
}


@dataclass(frozen=True)
class FieldDescription:
    name: str
    type: str
    is_required: bool
    is_nullable: bool
    description: str
    constraints: list[str]
    enum_values: list[str]
    # The fields of an object, or of an array's items.
    children: list["FieldDescription"]


class SchemaReader:
    def __init__(self, document: JsonObject) -> None:
        self._components = document["components"]["schemas"]

    def describe_fields(self, schema: JsonObject) -> list[FieldDescription]:
        schema = self._resolve_schema(schema)
        return [
            self.describe_field(name, field_schema, is_required=name in schema.get("required", []))
            for name, field_schema in schema.get("properties", {}).items()
        ]

    def describe_field(
        self, name: str, schema: JsonObject, *, is_required: bool
    ) -> FieldDescription:
        resolved = self._resolve_schema(schema)
        item = self._resolve_schema(resolved.get("items", resolved))
        item_type = item.get("format") or item.get("type", "any")
        return FieldDescription(
            name=name,
            type=f"array of {item_type}" if "items" in resolved else item_type,
            is_required=is_required,
            is_nullable={"type": "null"} in schema.get("anyOf", []),
            description=resolved.get("description", ""),
            constraints=[
                label.format(resolved[keyword]).lower()
                if isinstance(resolved[keyword], bool)
                else label.format(resolved[keyword])
                for keyword, label in CONSTRAINT_LABELS.items()
                if resolved.get(keyword) is not None
            ],
            enum_values=item.get("enum", []),
            children=self.describe_fields(item),
        )

    def build_example(self, schema: JsonObject) -> Any:
        schema = self._resolve_schema(schema)
        if "properties" in schema:
            return {
                name: self.build_field_example(name, field_schema, parent_name=schema["title"])
                for name, field_schema in schema["properties"].items()
            }
        if "items" in schema:
            return [self.build_example(schema["items"])]
        if values := schema.get("examples") or schema.get("enum"):
            return values[0]
        return EXAMPLES_BY_TYPE.get(schema.get("format") or schema.get("type", ""))

    def build_field_example(self, name: str, schema: JsonObject, *, parent_name: str = "") -> Any:
        if name in EXAMPLES["null_fields"] and "anyOf" in schema:
            return None
        if f"{parent_name}.{name}" in EXAMPLES["fields"]:
            return EXAMPLES["fields"][f"{parent_name}.{name}"]
        if name in EXAMPLES["fields"] and "properties" not in self._resolve_schema(schema):
            return EXAMPLES["fields"][name]
        return self.build_example(schema)

    def _resolve_schema(self, schema: JsonObject) -> JsonObject:
        """Follow a reference, or the first variant of a union, which is never null."""
        if "anyOf" in schema:
            target = schema["anyOf"][0]
        elif "$ref" in schema:
            target = self._components[schema["$ref"].rpartition("/")[2]]
        else:
            return schema
        own_keywords = {key: value for key, value in schema.items() if key not in TARGET_KEYWORDS}
        return self._resolve_schema(target) | own_keywords
