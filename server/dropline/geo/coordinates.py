"""Reads a position from pasted coordinates, a map link or a plus code. No link is ever opened."""

import re
from urllib.parse import unquote

from openlocationcode import openlocationcode

from dropline.core.geometry import Point

_LAT = r"(?P<lat>[-+]?\d{1,2}\.\d+)"
_LNG = r"(?P<lng>[-+]?\d{1,3}\.\d+)"
_PLAIN_PAIR = re.compile(rf"\(?{_LAT}°?\s*[,;\s]\s*{_LNG}°?\)?")
# A link's marker comes before the center of its view.
_LINK_PATTERNS = [
    re.compile(pattern)
    for pattern in (
        rf"!3d{_LAT}!4d{_LNG}",
        rf"[?&]mlat={_LAT}&mlon={_LNG}",
        rf"[?&](?:q|query|destination|daddr|coordinate)=(?:loc:)?{_LAT},[+ ]?{_LNG}",
        rf"(?:[?&]ll=|[?&]to=ll\.|geo:|/place/|/search/){_LAT},[+ ]?{_LNG}",
    )
]
_VIEW_CENTER_PATTERNS = [re.compile(rf"/@{_LAT},{_LNG}"), re.compile(rf"#map=\d+/{_LAT}/{_LNG}")]
_DECIMAL = r"(\d{1,3}(?:\.\d+)?)"
_ANGLE = rf"""{_DECIMAL}\s*°?\s*(?:{_DECIMAL}['\u2032’]\s*)?(?:{_DECIMAL}["\u2033”]\s*)?"""
_COMPASS_PAIR = re.compile(rf"{_ANGLE}([NS])[,\s]*{_ANGLE}([EW])", re.IGNORECASE)
# The lookahead excludes a phone's country code, such as "+49".
_PLUS_CODE = re.compile(r"(?!\+\d+\b)[2-9CFGHJMPQRVWX]{0,8}\+[2-9CFGHJMPQRVWX]{0,7}(?![\w+])", re.I)


def is_link(text: str) -> bool:
    return "://" in text or text.startswith("geo:")


def parse_position(text: str) -> Point | None:
    """Return the point that `text` marks."""
    text = unquote(text.strip()).replace("−", "-")
    if match := _COMPASS_PAIR.fullmatch(text):
        return _create_point(_to_degrees(*match.groups()[:4]), _to_degrees(*match.groups()[4:]))
    if match := _PLAIN_PAIR.fullmatch(text):
        return _create_point(float(match["lat"]), float(match["lng"]))
    return _search_link(text, _LINK_PATTERNS)


def parse_view_center(text: str) -> Point | None:
    """Return the center of the map that a link shows, which marks no particular door."""
    return _search_link(unquote(text), _VIEW_CENTER_PATTERNS)


def split_plus_code(text: str) -> tuple[str, str] | None:
    """Return the plus code that starts `text`, and the rest, which can name a town."""
    match = _PLUS_CODE.match(text.strip().removeprefix("https://plus.codes/"))
    if match is None or not (
        openlocationcode.isFull(match[0]) or openlocationcode.isShort(match[0])
    ):
        return None
    return match[0], match.string[match.end() :].strip(" ,")


def is_exact_plus_code(code: str) -> bool:
    """A code that ends at its "+" is a square of 275 m or more. Two more characters give 14 m."""
    return not code.endswith("+")


def decode_plus_code(code: str, reference: Point | None) -> Point | None:
    """A short code repeats across the globe: it means the occurrence nearest to `reference`."""
    if openlocationcode.isShort(code):
        if reference is None:
            return None
        code = openlocationcode.recoverNearest(code, *reference)
    area = openlocationcode.decode(code)
    return Point(area.latitudeCenter, area.longitudeCenter)


def _search_link(text: str, patterns: list[re.Pattern[str]]) -> Point | None:
    if is_link(text):
        for pattern in patterns:
            if match := pattern.search(text):
                return _create_point(float(match["lat"]), float(match["lng"]))
    return None


def _to_degrees(degrees: str, minutes: str | None, seconds: str | None, direction: str) -> float:
    angle = float(degrees) + float(minutes or 0) / 60 + float(seconds or 0) / 3600
    return -angle if direction.upper() in "SW" else angle


def _create_point(lat: float, lng: float) -> Point | None:
    is_valid = abs(lat) <= 90 and abs(lng) <= 180 and (lat, lng) != (0, 0)
    return Point(lat, lng) if is_valid else None
