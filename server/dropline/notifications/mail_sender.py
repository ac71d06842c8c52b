"""Sends the outbox over SMTP, and keeps a message until the server accepts it."""

from datetime import timedelta

import structlog
from fastapi_mail import (
    ConnectionConfig,
    FastMail,
    MessageSchema,
    MessageType,
    MultipartSubtypeEnum,
)
from sqlalchemy import select

from dropline.core.runtime import Runtime
from dropline.core.settings import Settings
from dropline.notifications.mail import MailMessage, decrypt_message
from dropline.notifications.models import OutgoingMail

SMTP_TIMEOUT_SECONDS = 10
FIRST_RETRY_DELAY = timedelta(seconds=15)
MAX_RETRY_DELAY = timedelta(minutes=15)

logger = structlog.get_logger()


async def send_due_mails(runtime: Runtime) -> None:
    """Stop at the first failure, so that an SMTP outage holds a worker for one timeout only."""
    while await _send_next_mail(runtime):
        pass


async def _send_next_mail(runtime: Runtime) -> bool:
    async with runtime.begin() as uow:
        mail = await uow.session.scalar(
            select(OutgoingMail)
            .where(OutgoingMail.next_attempt_at <= uow.now())
            .order_by(OutgoingMail.attempt_count, OutgoingMail.id)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if mail is None:
            return False
        try:
            await _send_message(uow.settings, decrypt_message(uow.settings, mail))
        except Exception as error:
            # Only the error's type is logged, since an SMTP reply can name the recipient.
            logger.warning("mail_send_failed", mail_id=str(mail.id), error=type(error).__name__)
            mail.attempt_count += 1
            delay = min(FIRST_RETRY_DELAY * mail.attempt_count, MAX_RETRY_DELAY)
            mail.next_attempt_at = uow.now() + delay
            return False
        await uow.session.delete(mail)
        return True


async def _send_message(settings: Settings, message: MailMessage) -> None:
    config = ConnectionConfig(
        MAIL_SERVER=settings.smtp_host,
        MAIL_PORT=settings.smtp_port,
        MAIL_USERNAME=settings.smtp_username,
        MAIL_PASSWORD=settings.smtp_password,
        USE_CREDENTIALS=bool(settings.smtp_username),
        MAIL_STARTTLS=settings.smtp_starttls and not settings.smtp_tls,
        MAIL_SSL_TLS=settings.smtp_tls,
        MAIL_FROM=settings.mail_from,
        MAIL_FROM_NAME="Dropline",
        TIMEOUT=SMTP_TIMEOUT_SECONDS,
    )
    # Mail clients show the last alternative that they support, so the HTML part goes second.
    schema = MessageSchema(
        recipients=[message.to],
        subject=message.subject,
        body=message.text,
        subtype=MessageType.plain,
        alternative_body=message.html,
        multipart_subtype=MultipartSubtypeEnum.alternative,
    )
    await FastMail(config).send_message(schema)
