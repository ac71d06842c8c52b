from datetime import timedelta

from sqlalchemy import update

from dev.seed.business import Demo
from dropline.notifications.models import Notification

UNREAD_PERIOD = timedelta(days=7)


async def mark_old_alerts_read(demo: Demo) -> None:
    async with demo.runtime.begin() as uow:
        await uow.session.execute(
            update(Notification)
            .where(Notification.created_at < demo.now - UNREAD_PERIOD)
            .values(read_at=Notification.created_at)
        )
