"""Reads addresses, named streets and named areas from an OpenStreetMap PBF extract."""

import re
from collections.abc import Iterator
from pathlib import Path
from statistics import fmean
from tempfile import TemporaryDirectory

import osmium
from osmium.osm import Area, Node, TagList, Way

from dropline.core.geometry import Point
from dropline.geo.candidates import Candidate
from dropline.geo.importing.records import clean_text
from dropline.geo.models import Precision

AREA_PLACE_TYPES = {"city", "town", "village", "hamlet", "suburb", "quarter", "neighbourhood"}
UNADDRESSED_HIGHWAY_TYPES = {"proposed", "construction", "platform", "bus_stop", "steps"}


def read_osm(path: Path) -> Iterator[Candidate | None]:
    with TemporaryDirectory() as directory:
        processor = (
            osmium.FileProcessor(osmium.io.File(str(path), "pbf"))
            # Ways refer to their nodes by id. The positions of all nodes go to disk, not to memory.
            .with_locations(f"sparse_file_array,{Path(directory) / 'nodes'}")
            .with_areas(osmium.filter.KeyFilter("addr:housenumber"))
            .with_filter(osmium.filter.KeyFilter("addr:housenumber", "highway", "place"))
        )
        for element in processor:
            if isinstance(element, Node | Way) or (
                isinstance(element, Area) and not element.from_way()
            ):
                yield from _read_element(element)


def _read_element(element: Node | Way | Area) -> Iterator[Candidate | None]:
    tags = element.tags
    name = clean_text(tags.get("name"))
    is_street = isinstance(element, Way) and "highway" in tags
    if "addr:housenumber" in tags:
        yield from _read_addresses(tags, _get_point(element))
    elif name and is_street and tags["highway"] not in UNADDRESSED_HIGHWAY_TYPES:
        point = _get_point(element)
        yield Candidate(Precision.STREET, name, point) if point else None
    elif name and tags.get("place") in AREA_PLACE_TYPES:
        point = _get_point(element)
        yield Candidate(Precision.AREA, name, point) if point else None


def _read_addresses(tags: TagList, point: Point | None) -> Iterator[Candidate | None]:
    if point is None:
        yield None
        return
    for number in re.split("[;,]", tags["addr:housenumber"]):
        yield Candidate(
            Precision.ADDRESS,
            name=clean_text(tags.get("addr:street") or tags.get("addr:place")),
            point=point,
            number=clean_text(number),
            district=clean_text(tags.get("addr:suburb")),
            locality=clean_text(tags.get("addr:city")),
            postcode=clean_text(tags.get("addr:postcode")),
        )


def _get_point(element: Node | Way | Area) -> Point | None:
    """Return a node's position, the middle node of a line, or the center of an outline."""
    if isinstance(element, Node):
        locations = [element.location]
    elif isinstance(element, Way):
        locations = [node.location for node in element.nodes]
    else:
        locations = [node.location for ring in element.outer_rings() for node in ring]
    # An extract lacks the nodes beyond its boundary.
    points = [Point(location.lat, location.lon) for location in locations if location.valid()]
    if not points:
        return None
    if isinstance(element, Way) and not element.is_closed():
        return points[len(points) // 2]
    corners = set(points)
    return Point(fmean(point.lat for point in corners), fmean(point.lng for point in corners))
