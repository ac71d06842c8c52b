"""The integration guides, whose samples the app and the API reference both show."""

import tomllib
from importlib.resources import files
from uuid import UUID

from pydantic import Field, TypeAdapter

from dropline.core.geometry import Point
from dropline.core.schemas import Schema
from dropline.core.templates import templates
from dropline.locations.models import Location

PLACEHOLDER_LOCATION_ID = "YOUR_LOCATION_ID"
PLACEHOLDER_PICKUP = Point(-34.912, -56.165)
# About 550 m, which keeps the sample's drop-off within range of the pickup.
DROP_OFF_OFFSET_DEGREES = 0.005


class GuideText(Schema):
    title: str
    summary: str
    steps: list[str]
    language: str


class GuideDefinition(GuideText):
    sample: str


class IntegrationGuide(GuideText):
    id: str
    code: str


class SampleLocation(Schema):
    id: UUID
    label: str


class IntegrationGuideList(Schema):
    items: list[IntegrationGuide]
    location: SampleLocation | None = Field(description="The pickup location in the samples.")
    api_url: str
    reference_url: str


GUIDE_DEFINITIONS = TypeAdapter(dict[str, GuideDefinition]).validate_python(
    tomllib.loads(files(__package__).joinpath("guides.toml").read_text(encoding="utf-8"))
)


def render_guides(api_url: str, location: Location | None) -> list[IntegrationGuide]:
    pickup = Point(location.lat, location.lng) if location else PLACEHOLDER_PICKUP
    values = {
        "api_url": api_url,
        "location_id": location.id if location else PLACEHOLDER_LOCATION_ID,
        "drop_lat": round(pickup.lat + DROP_OFF_OFFSET_DEGREES, 5),
        "drop_lng": round(pickup.lng, 5),
    }
    return [
        IntegrationGuide(
            id=guide_id,
            code=templates.get_template(f"samples/{definition.sample}").render(values),
            **definition.model_dump(exclude={"sample"}),
        )
        for guide_id, definition in GUIDE_DEFINITIONS.items()
    ]
