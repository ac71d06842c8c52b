"""What a delivery adds to each figure. The rollup and the direct queries share this definition."""

from collections.abc import Mapping
from dataclasses import dataclass, fields
from decimal import Decimal
from typing import Any

from sqlalchemy import BigInteger, ColumnElement, FromClause, Label, and_, case, cast, func, literal

from dropline.deliveries.models import Delivery, DeliveryStatus


@dataclass(frozen=True)
class Measures:
    total_count: int = 0
    completed_count: int = 0
    failed_count: int = 0
    cancelled_count: int = 0
    on_time_count: int = 0
    delivery_seconds: int = 0
    spend: Decimal = Decimal(0)

    @classmethod
    def from_row(cls, row: Mapping[Any, Any]) -> "Measures":
        return cls(**{name: row[name] for name in MEASURE_NAMES if row[name] is not None})

    def __add__(self, other: "Measures") -> "Measures":
        return Measures(
            **{name: getattr(self, name) + getattr(other, name) for name in MEASURE_NAMES}
        )

    @property
    def success_rate(self) -> float | None:
        return _compute_ratio(self.completed_count, self.completed_count + self.failed_count)

    @property
    def on_time_rate(self) -> float | None:
        return _compute_ratio(self.on_time_count, self.completed_count)

    @property
    def average_delivery_seconds(self) -> float | None:
        return _compute_ratio(self.delivery_seconds, self.completed_count)


MEASURE_NAMES = [field.name for field in fields(Measures)]


def sum_measures(
    deliveries: FromClause = Delivery.__table__, *, sign: ColumnElement[int] | None = None
) -> list[Label[Any]]:
    """Return an aggregate for each of MEASURE_NAMES. A row whose `sign` is -1 is subtracted."""
    row = deliveries.c
    is_delivered = row.status == DeliveryStatus.DELIVERED
    is_failed = row.status == DeliveryStatus.FAILED
    # The wait for a scheduled time is no part of the delivery time.
    started_at = case((row.scheduled_at.is_(None), row.created_at), else_=row.picked_up_at)
    seconds = cast(func.date_part("epoch", row.completed_at - started_at), BigInteger)
    weight = literal(1) if sign is None else sign

    def sum_where(value: ColumnElement[Any], condition: ColumnElement[bool]) -> ColumnElement[Any]:
        return func.coalesce(func.sum(value).filter(condition), 0)

    aggregates = [
        func.sum(weight),
        sum_where(weight, is_delivered),
        sum_where(weight, is_failed),
        sum_where(weight, row.status == DeliveryStatus.CANCELLED),
        sum_where(weight, and_(is_delivered, row.completed_at <= row.eta_at)),
        cast(sum_where(weight * seconds, is_delivered), BigInteger),
        sum_where(weight * row.fee_final, is_delivered | is_failed),
    ]
    return [value.label(name) for name, value in zip(MEASURE_NAMES, aggregates, strict=True)]


def _compute_ratio(numerator: int, denominator: int) -> float | None:
    return numerator / denominator if denominator else None
