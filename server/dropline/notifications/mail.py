"""The e-mail outbox. A message is stored with the change that causes it, and sent by a job."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from pydantic import BaseModel

from dropline.core.crypto import decrypt_text, encrypt_text
from dropline.core.runtime import UnitOfWork
from dropline.core.settings import Settings
from dropline.core.templates import templates
from dropline.notifications.models import OutgoingMail

SEND_MAIL_JOB = "notifications.send_due_mails"


class MailMessage(BaseModel):
    to: str
    subject: str
    text: str
    html: str


def queue_mail(
    uow: UnitOfWork,
    *,
    to: str,
    subject: str,
    template: str,
    context: Mapping[str, Any],
    partner_id: UUID | None = None,
) -> None:
    """Queue a message rendered from templates/mail/`template`.html and .txt."""
    # A line break in a business name would otherwise start another header.
    subject = " ".join(subject.split())
    message = MailMessage(
        to=to,
        subject=subject,
        text=templates.get_template(f"mail/{template}.txt").render(context, subject=subject),
        html=templates.get_template(f"mail/{template}.html").render(context, subject=subject),
    )
    now = uow.now()
    uow.session.add(
        OutgoingMail(
            partner_id=partner_id,
            encrypted_message=encrypt_text(uow.settings, message.model_dump_json()),
            next_attempt_at=now,
            created_at=now,
        )
    )
    uow.enqueue_job(SEND_MAIL_JOB)


def decrypt_message(settings: Settings, mail: OutgoingMail) -> MailMessage:
    return MailMessage.model_validate_json(decrypt_text(settings, mail.encrypted_message))
