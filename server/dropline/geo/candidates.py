from dataclasses import dataclass

from dropline.core.geometry import Point
from dropline.geo.models import Precision

# In the other supported countries the number follows the street.
NUMBER_FIRST_COUNTRIES = frozenset(
    {"US", "CA", "GB", "FR", "AU", "IN", "AE", "NG", "GH", "KE", "ZA"}
)


@dataclass(frozen=True, slots=True)
class Candidate:
    """An address, street or area of the gazetteer."""

    precision: Precision
    name: str
    point: Point
    number: str = ""
    district: str = ""
    locality: str = ""
    postcode: str = ""
    # Set on a street or area that was read from the database.
    place_id: int | None = None

    def format_title(self, country: str) -> str:
        if country in NUMBER_FIRST_COUNTRIES:
            return f"{self.number} {self.name}".strip()
        return f"{self.name} {self.number}".strip()

    def get_area_names(self) -> list[str]:
        names = dict.fromkeys([self.district, self.locality])
        return [name for name in names if name]
