"""Recognizes an address file by its content, and streams its records."""

import csv
import gzip
import io
import zipfile
import zlib
from collections.abc import Iterator
from itertools import chain
from pathlib import Path
from typing import IO

from dropline.geo.candidates import Candidate
from dropline.geo.importing import text_readers
from dropline.geo.importing.osm_reader import read_osm
from dropline.geo.importing.records import AddressFileError

GZIP_SIGNATURE = b"\x1f\x8b"
ZIP_SIGNATURE = b"PK\x03\x04"
PBF_SIGNATURE = b"OSMHeader"
MAX_HEADER_LENGTH = 100_000
# osmium reports a damaged file as a RuntimeError.
READ_ERRORS = (
    OSError,
    EOFError,
    RuntimeError,
    UnicodeDecodeError,
    csv.Error,
    zipfile.BadZipFile,
    zlib.error,
)


def read_address_file(path: Path) -> Iterator[Candidate | None]:
    """Yield the records of `path`, and None for each row that is skipped."""
    try:
        with path.open("rb") as file:
            signature = file.read(16)
        if PBF_SIGNATURE in signature:
            yield from read_osm(path)
        elif signature.startswith(ZIP_SIGNATURE):
            yield from _read_archive(path)
        else:
            with (
                gzip.open(path) if signature.startswith(GZIP_SIGNATURE) else path.open("rb") as file
            ):
                yield from _read_text(file, path.name)
    except READ_ERRORS as error:
        raise AddressFileError(f"{path.name} cannot be read: {error}") from error


def _read_archive(path: Path) -> Iterator[Candidate | None]:
    with zipfile.ZipFile(path) as archive:
        names = [
            name
            for name in archive.namelist()
            if name.endswith((".csv", ".txt"))
            and Path(name).stem.lower() not in {"readme", "license"}
        ]
        if not names:
            raise AddressFileError(f"{path.name} holds no .csv or .txt file")
        for name in names:
            with archive.open(name) as file:
                yield from _read_text(file, name)


def _read_text(file: IO[bytes] | gzip.GzipFile, name: str) -> Iterator[Candidate | None]:
    lines = io.TextIOWrapper(file, encoding="utf-8-sig", newline="")
    first_line = lines.readline(MAX_HEADER_LENGTH)
    column_count = first_line.count("\t") + 1
    if column_count == text_readers.GEONAMES_COUNTRY_COLUMN_COUNT:
        return text_readers.read_geonames_country(chain([first_line], lines))
    if column_count == text_readers.GEONAMES_POSTAL_COLUMN_COUNT:
        return text_readers.read_geonames_postal(chain([first_line], lines))
    header = text_readers.parse_csv_header(first_line)
    if text_readers.OPENADDRESSES_COLUMNS.issubset(header):
        return text_readers.read_openaddresses(header, lines)
    raise AddressFileError(
        f"{name} is not an OpenAddresses CSV (columns LON, LAT, NUMBER, STREET), "
        "an OpenStreetMap PBF, or a GeoNames country or postal code file"
    )
