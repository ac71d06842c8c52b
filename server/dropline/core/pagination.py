"""Keyset pagination, whose cost does not grow with the page number."""

import base64
from collections.abc import Sequence
from functools import cache
from typing import Annotated, Any, Generic, TypeVar

from pydantic import Field, TypeAdapter
from sqlalchemy import Select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from dropline.core.errors import InvalidInputError
from dropline.core.schemas import RequestSchema, Schema, limit_text

MAX_PAGE_SIZE = 200

ItemT = TypeVar("ItemT")
BigInt = Annotated[int, Field(ge=-(2**63), lt=2**63)]


class PageQuery(RequestSchema):
    cursor: Annotated[str, limit_text(500)] | None = Field(
        None, description="`nextCursor` of the previous page."
    )
    limit: int = Field(50, ge=1, le=MAX_PAGE_SIZE)


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


async def fetch_page(
    session: AsyncSession,
    statement: Select[ItemT],
    query: PageQuery,
    *,
    order_by: Sequence[InstrumentedAttribute[Any]],
    descending: bool = False,
) -> tuple[list[ItemT], str | None]:
    """Return one page of `statement` and the next cursor. `order_by` must be a unique key."""
    adapter = _get_key_adapter(*(column.type.python_type for column in order_by))
    if query.cursor:
        key, last_key = tuple_(*order_by), _decode_cursor(adapter, query.cursor)
        statement = statement.where(key < last_key if descending else key > last_key)
    statement = statement.order_by(
        *(column.desc() if descending else column for column in order_by)
    )

    rows = list(await session.scalars(statement.limit(query.limit + 1)))
    if len(rows) <= query.limit:
        return rows, None
    rows.pop()
    next_key = tuple(getattr(rows[-1], column.key) for column in order_by)
    return rows, base64.urlsafe_b64encode(adapter.dump_json(next_key)).decode()


@cache
def _get_key_adapter(*column_types: type) -> TypeAdapter[tuple[Any, ...]]:
    key_types = [BigInt if column_type is int else column_type for column_type in column_types]
    return TypeAdapter(tuple[*key_types])  # type: ignore[valid-type]


def _decode_cursor(adapter: TypeAdapter[tuple[Any, ...]], cursor: str) -> tuple[Any, ...]:
    try:
        return adapter.validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidInputError.for_field(
            "cursor", "invalid_cursor", "cursor is not a nextCursor of this list"
        ) from error
