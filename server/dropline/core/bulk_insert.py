from collections.abc import Sequence
from functools import cache

import orjson
from sqlalchemy import TextClause, inspect, text
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import make_transient_to_detached

from dropline.core.database import Base, JsonObject


async def insert_rows(
    session: AsyncSession, model: type[Base], rows: Sequence[JsonObject], *, on_conflict: str = ""
) -> None:
    """Insert `rows` as one JSON parameter, which is several times cheaper than one per value.

    No column default applies: a column that a row lacks is NULL.
    """
    if rows:
        connection = await session.connection()
        parameters = {"rows": orjson.dumps(rows, default=str).decode()}
        await connection.execute(_build_insert(model.__tablename__, on_conflict), parameters)


async def insert_instances(
    session: AsyncSession, model: type[Base], instances: Sequence[Base]
) -> None:
    """Insert new `instances` like `insert_rows`, and attach them to the session as loaded."""
    null_row = dict.fromkeys(model.__table__.columns.keys())
    rows = []
    for instance in instances:
        values = inspect(instance).dict
        values.update(null_row | values)
        rows.append({name: values[name] for name in null_row})
        make_transient_to_detached(instance)
    await insert_rows(session, model, rows)
    session.add_all(instances)


@cache
def _build_insert(table_name: str, on_conflict: str) -> TextClause:
    return text(
        f"INSERT INTO {table_name} "
        f"SELECT * FROM json_populate_recordset(NULL::{table_name}, CAST(:rows AS json)) "
        f"{on_conflict}"
    )
