"""Readers of OpenAddresses CSV and GeoNames files. They yield None for a row that they skip."""

import csv
from collections.abc import Iterable, Iterator

from dropline.geo.candidates import Candidate
from dropline.geo.importing.records import clean_text, parse_point
from dropline.geo.models import Precision

OPENADDRESSES_COLUMNS = {"LON", "LAT", "NUMBER", "STREET"}
GEONAMES_COUNTRY_COLUMN_COUNT = 19
GEONAMES_POSTAL_COLUMN_COUNT = 12
# Populated places, areas such as parks, and buildings. The rest are rivers, hills and the like.
GEONAMES_FEATURE_CLASSES = {"P", "L", "S"}
# Abandoned, destroyed and historical places.
GEONAMES_DEFUNCT_FEATURE_CODES = {"PPLQ", "PPLW", "PPLH", "PPLCH"}


def parse_csv_header(line: str) -> list[str]:
    return [name.strip().upper() for name in next(csv.reader([line]), [])]


def read_openaddresses(header: list[str], lines: Iterable[str]) -> Iterator[Candidate | None]:
    for row in csv.DictReader(lines, header):
        point = parse_point(row["LAT"], row["LON"])
        if point is None:
            yield None
            continue
        yield Candidate(
            Precision.ADDRESS,
            name=clean_text(row["STREET"]),
            point=point,
            number=clean_text(row["NUMBER"]),
            district=clean_text(row.get("DISTRICT")),
            locality=clean_text(row.get("CITY")),
            postcode=clean_text(row.get("POSTCODE")),
        )


def read_geonames_country(lines: Iterable[str]) -> Iterator[Candidate | None]:
    for line in lines:
        columns = line.split("\t")
        if len(columns) != GEONAMES_COUNTRY_COLUMN_COUNT:
            yield None
            continue
        _, name, _, _, lat, lng, feature_class, feature_code, *_ = columns
        point = parse_point(lat, lng)
        is_relevant = (
            feature_class in GEONAMES_FEATURE_CLASSES
            and feature_code not in GEONAMES_DEFUNCT_FEATURE_CODES
        )
        yield Candidate(Precision.AREA, clean_text(name), point) if point and is_relevant else None


def read_geonames_postal(lines: Iterable[str]) -> Iterator[Candidate | None]:
    """Yield each row's place, and its postcode as an area of its own."""
    for line in lines:
        columns = [clean_text(column) for column in line.split("\t")]
        has_all_columns = len(columns) == GEONAMES_POSTAL_COLUMN_COUNT
        point = parse_point(columns[9], columns[10]) if has_all_columns else None
        if point is None:
            yield None
            continue
        _, postcode, name, region, *_ = columns
        yield Candidate(Precision.AREA, name, point, locality=region)
        yield Candidate(Precision.AREA, postcode, point, locality=region)
