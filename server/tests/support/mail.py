from sqlalchemy import select

from dropline.notifications.mail import decrypt_message
from dropline.notifications.models import OutgoingMail


async def read_queued_mails(runtime):
    """Return the messages in the outbox, oldest first."""
    async with runtime.begin() as uow:
        mails = await uow.session.scalars(select(OutgoingMail).order_by(OutgoingMail.id))
        return [decrypt_message(runtime.settings, mail) for mail in mails]
