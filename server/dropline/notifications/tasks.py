from datetime import timedelta

from sqlalchemy import delete

from dropline.core.runtime import Job, Runtime
from dropline.notifications.mail import SEND_MAIL_JOB
from dropline.notifications.mail_sender import send_due_mails
from dropline.notifications.models import Notification, OutgoingMail

NOTIFICATION_RETENTION = timedelta(days=90)
UNSENT_MAIL_RETENTION = timedelta(days=7)


async def purge_expired_rows(runtime: Runtime) -> None:
    async with runtime.begin() as uow:
        await uow.session.execute(
            delete(Notification).where(Notification.created_at < uow.now() - NOTIFICATION_RETENTION)
        )
        await uow.session.execute(
            delete(OutgoingMail).where(OutgoingMail.created_at < uow.now() - UNSENT_MAIL_RETENTION)
        )


JOBS = [
    Job(SEND_MAIL_JOB, send_due_mails, timedelta(seconds=15)),
    Job("notifications.purge_expired_rows", purge_expired_rows, timedelta(hours=1)),
]
