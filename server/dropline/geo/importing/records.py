from dropline.core.errors import InvalidInputError
from dropline.core.geometry import Point

MAX_TEXT_LENGTH = 200


class AddressFileError(InvalidInputError):
    """The file is in none of the supported formats, or is damaged."""


def clean_text(text: str | None) -> str:
    return " ".join((text or "").replace("\x00", "").split())[:MAX_TEXT_LENGTH]


def parse_point(lat_text: str | None, lng_text: str | None) -> Point | None:
    try:
        lat, lng = float(lat_text or ""), float(lng_text or "")
    except ValueError:
        return None
    is_valid = abs(lat) <= 90 and abs(lng) <= 180 and (lat, lng) != (0, 0)
    return Point(lat, lng) if is_valid else None
