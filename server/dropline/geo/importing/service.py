"""Imports an address file in batches. Every row has a natural key, so a rerun adds nothing."""

import hashlib
import math
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from itertools import islice
from pathlib import Path
from typing import Any

from sqlalchemy import ARRAY, bindparam, func, select, text
from sqlalchemy.dialects.postgresql import insert

from dropline.core.database import Base
from dropline.core.geometry import Point
from dropline.core.runtime import UnitOfWork
from dropline.geo.candidates import Candidate
from dropline.geo.importing.files import read_address_file
from dropline.geo.models import HouseNumber, Place, PlaceSearchKey, Precision
from dropline.geo.terms import get_index_keys, parse_number, split_terms

BATCH_SIZE = 10_000
PLACE_CELL_DEGREES = 0.1
HOUSE_CELL_DEGREES = 0.001


@dataclass
class ImportSummary:
    record_count: int = 0
    skipped_count: int = 0
    added_place_count: int = 0
    added_house_count: int = 0


async def import_address_file(
    uow: UnitOfWork, path: Path, report_progress: Callable[[ImportSummary], None] | None = None
) -> ImportSummary:
    """Commit after each batch, so that an interrupted import keeps its work."""
    summary = ImportSummary()
    records = read_address_file(path)
    while batch := list(islice(records, BATCH_SIZE)):
        usable_records = [record for record in batch if record and split_terms(record.name)]
        summary.record_count += len(batch)
        summary.skipped_count += len(batch) - len(usable_records)
        place_ids = [_compute_place_id(record) for record in usable_records]
        summary.added_place_count += await _insert_places(uow, usable_records, place_ids)
        summary.added_house_count += await _insert_houses(uow, usable_records, place_ids)
        await uow.commit()
        if report_progress:
            report_progress(summary)
    # Searches would otherwise be planned for empty tables until autovacuum runs.
    await uow.session.execute(text("ANALYZE places, place_search_keys, house_numbers"))
    return summary


async def _insert_places(uow: UnitOfWork, records: list[Candidate], place_ids: list[int]) -> int:
    records_by_id = dict(zip(place_ids, records, strict=True))
    rows = [
        (place_id, _get_place_precision(record), record.name, record.locality, *record.point)
        for place_id, record in records_by_id.items()
    ]
    added_ids = await _insert_rows(uow, Place, rows)
    key_rows = [
        (key, place_id)
        for place_id in added_ids
        for key in get_index_keys(records_by_id[place_id].name)
    ]
    await _insert_rows(uow, PlaceSearchKey, key_rows)
    return len(added_ids)


async def _insert_houses(uow: UnitOfWork, records: list[Candidate], place_ids: list[int]) -> int:
    rows = [
        (
            place_id,
            numeric_part,
            record.number.upper(),
            _compute_grid_cell(record.point, HOUSE_CELL_DEGREES),
            record.district,
            record.locality,
            record.postcode,
            *record.point,
        )
        for place_id, record in zip(place_ids, records, strict=True)
        if (numeric_part := _get_numeric_part(record.number))
    ]
    return len(await _insert_rows(uow, HouseNumber, rows))


async def _insert_rows(
    uow: UnitOfWork, model: type[Base], rows: Sequence[tuple[Any, ...]]
) -> Sequence[Any]:
    """Insert the new ones of `rows`, given in column order, and return their first column."""
    if not rows:
        return []
    columns = list(model.__table__.columns)
    parameters = {
        f"{column.name}_values": list(values)
        for column, values in zip(columns, zip(*rows, strict=True), strict=True)
    }
    arrays = [bindparam(f"{column.name}_values", type_=ARRAY(column.type)) for column in columns]
    names = [column.name for column in columns]
    source = select(func.unnest(*arrays).table_valued(*names).render_derived())
    statement = insert(model).from_select(names, source).on_conflict_do_nothing()
    connection = await uow.session.connection()
    return (await connection.scalars(statement.returning(columns[0]), parameters)).all()


def _get_place_precision(record: Candidate) -> Precision:
    return Precision.AREA if record.precision is Precision.AREA else Precision.STREET


def _get_numeric_part(number: str) -> int | None:
    """Return None for a missing number, which files write as "", "0" or "S/N"."""
    return next(filter(None, map(parse_number, split_terms(number))), None)


def _compute_place_id(record: Candidate) -> int:
    cell = _compute_grid_cell(record.point, PLACE_CELL_DEGREES)
    identity = f"{_get_place_precision(record)} {cell} {' '.join(split_terms(record.name))}"
    return int.from_bytes(hashlib.blake2b(identity.encode(), digest_size=8).digest(), signed=True)


def _compute_grid_cell(point: Point, cell_degrees: float) -> int:
    column_count = math.ceil(360 / cell_degrees) + 1
    row = math.floor((point.lat + 90) / cell_degrees)
    return row * column_count + math.floor((point.lng + 180) / cell_degrees)
