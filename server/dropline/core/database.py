"""The declarative base, shared column types and the engine."""

import enum
from datetime import datetime
from decimal import Decimal
from typing import Annotated, Any
from uuid import UUID

import orjson
from psycopg.errors import ForeignKeyViolation
from sqlalchemy import DateTime, Double, Enum, ForeignKey, MetaData, Numeric, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase, mapped_column
from uuid_utils.compat import uuid7

from dropline.core.settings import DatabaseSettings

JsonObject = dict[str, Any]


def generate_id() -> UUID:
    """Return a UUIDv7, whose time order keeps inserts at the end of an index."""
    return uuid7()


PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=generate_id)]
# Deleting a partner deletes every row that has this column.
PartnerId = Annotated[UUID, mapped_column(ForeignKey("partners.id", ondelete="CASCADE"))]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        str: Text,
        float: Double,
        datetime: DateTime(timezone=True),
        Decimal: Numeric(16, 2),
        JsonObject: JSONB(none_as_null=True),
        enum.Enum: Enum(
            enum.Enum,
            native_enum=False,
            length=40,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


def is_missing_partner_error(error: IntegrityError) -> bool:
    """Return whether `error` comes from a `PartnerId` column whose partner does not exist."""
    if not isinstance(error.orig, ForeignKeyViolation):
        return False
    return (error.orig.diag.constraint_name or "").endswith("_partner_id")


def create_engine(settings: DatabaseSettings) -> AsyncEngine:
    return create_async_engine(
        settings.sqlalchemy_url,
        pool_size=settings.database_pool_size,
        max_overflow=0,
        connect_args={"options": "-c timezone=UTC", "connect_timeout": 5},
        json_serializer=orjson.dumps,
        json_deserializer=orjson.loads,
        # Statement parameters hold phone numbers and must stay out of logged exceptions.
        hide_parameters=True,
    )
