"""Sends the outbox over SMTP, and keeps a message until it is accepted or undeliverable."""

from datetime import timedelta

import structlog
from aiosmtplib import SMTPRecipientsRefused
from email_validator import validate_email
from fastapi_mail import (
    ConnectionConfig,
    FastMail,
    MessageSchema,
    MessageType,
    MultipartSubtypeEnum,
)
from pydantic import NameEmail
from sqlalchemy import select

from dropline.core.runtime import Runtime
from dropline.core.settings import Settings
from dropline.notifications.mail import MailMessage, decrypt_message
from dropline.notifications.models import OutgoingMail

SMTP_TIMEOUT_SECONDS = 10
FIRST_RETRY_DELAY = timedelta(seconds=15)
MAX_RETRY_DELAY = timedelta(minutes=15)
# RFC 3463: the mailbox or its domain is wrong, has moved or takes no mail.
BAD_ADDRESS_STATUSES = ("5.1.1 ", "5.1.2 ", "5.1.3 ", "5.1.6 ", "5.1.10 ")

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
            if not _is_bad_address_error(error):
                mail.attempt_count += 1
                delay = min(FIRST_RETRY_DELAY * mail.attempt_count, MAX_RETRY_DELAY)
                mail.next_attempt_at = uow.now() + delay
                return False
        await uow.session.delete(mail)
        return True


def _is_bad_address_error(error: Exception) -> bool:
    """Other 5xx replies, such as a denied relay, end once the operator corrects a setting."""
    return isinstance(error, SMTPRecipientsRefused) and all(
        refusal.message.startswith(BAD_ADDRESS_STATUSES) for refusal in error.recipients
    )


def _to_recipient(address: str) -> NameEmail:
    """Return the domain in its IDNA form, which fastapi-mail would decode in a plain string."""
    ascii_address = validate_email(address, check_deliverability=False).ascii_email
    return NameEmail(name="", email=ascii_address or address)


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
        recipients=[_to_recipient(message.to)],
        subject=message.subject,
        body=message.text,
        subtype=MessageType.plain,
        alternative_body=message.html,
        multipart_subtype=MultipartSubtypeEnum.alternative,
    )
    await FastMail(config).send_message(schema)
