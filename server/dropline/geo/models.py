from datetime import datetime
from enum import StrEnum
from typing import Annotated

from sqlalchemy import BigInteger, ForeignKey, Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from dropline.core.database import Base, PartnerId

PlaceId = Annotated[int, mapped_column(BigInteger, ForeignKey("places.id", ondelete="CASCADE"))]
# Byte order lets the B-tree serve prefix searches, and compares faster than a locale.
KeyText = Annotated[str, mapped_column(Text(collation="C"))]


class Precision(StrEnum):
    ADDRESS = "address"
    STREET = "street"
    AREA = "area"


class Place(Base):
    """An imported street or area. A long street has one row for each grid cell that it crosses."""

    __tablename__ = "places"

    # A hash of the precision, the name and the grid cell, so that a repeated import finds its rows.
    id: Mapped[int] = mapped_column(BigInteger, primary_key=True, autoincrement=False)
    precision: Mapped[Precision]
    name: Mapped[str]
    locality: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]


class PlaceSearchKey(Base):
    """The inverted index of place names. See `terms.get_index_keys`."""

    __tablename__ = "place_search_keys"

    key: Mapped[KeyText] = mapped_column(primary_key=True)
    place_id: Mapped[PlaceId] = mapped_column(primary_key=True)


class HouseNumber(Base):
    __tablename__ = "house_numbers"
    __table_args__ = (Index(None, "lat", "lng"),)

    place_id: Mapped[PlaceId] = mapped_column(primary_key=True)
    # The first digits of `number`: 1381 for "1381 BIS".
    numeric_part: Mapped[int] = mapped_column(primary_key=True)
    number: Mapped[KeyText] = mapped_column(primary_key=True)
    # Separates equal numbers on different streets of the same name.
    grid_cell: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    district: Mapped[str]
    locality: Mapped[str]
    postcode: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]


class PinnedAddress(Base):
    """The position that a partner last gave for an address text."""

    __tablename__ = "pinned_addresses"
    __table_args__ = (
        Index(
            None,
            "address_key",
            postgresql_using="gin",
            postgresql_ops={"address_key": "gin_trgm_ops"},
        ),
    )

    partner_id: Mapped[PartnerId] = mapped_column(primary_key=True)
    address_key: Mapped[KeyText] = mapped_column(primary_key=True)
    address: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    updated_at: Mapped[datetime]
