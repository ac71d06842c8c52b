from datetime import timedelta

from sqlalchemy import or_, update

from dropline.core.runtime import UnitOfWork
from dropline.couriers.portal.schemas import PositionReport
from dropline.riders.models import Rider

MAX_CLOCK_SKEW = timedelta(seconds=5)


async def store_position(uow: UnitOfWork, rider: Rider, report: PositionReport) -> bool:
    """Store `report` unless it is implausible or older than the stored one. Return whether so."""
    now = uow.now()
    # A receiver without a fix reports 0,0.
    if (report.lat, report.lng) == (0, 0) or report.recorded_at > now + MAX_CLOCK_SKEW:
        return False
    # A stored time ahead of the server's clock would block the next good position.
    recorded_at = min(report.recorded_at, now)
    # Comparing inside the UPDATE keeps the newer of two concurrent reports.
    updated_id = await uow.session.scalar(
        update(Rider)
        .where(
            Rider.id == rider.id,
            or_(Rider.last_seen_at.is_(None), Rider.last_seen_at <= recorded_at),
        )
        .values(last_lat=report.lat, last_lng=report.lng, last_seen_at=recorded_at)
        .returning(Rider.id)
        .execution_options(synchronize_session=False)
    )
    return updated_id is not None
