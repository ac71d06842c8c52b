"""An SMTP server that keeps messages in memory and delivers none."""

import email
import email.policy
from dataclasses import dataclass, field
from email.message import EmailMessage

from aiosmtpd.smtp import SMTP, Envelope, Session

from dropline.notifications.mail import MailMessage


@dataclass
class MailCatcher:
    messages: list[MailMessage] = field(default_factory=list)

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = email.message_from_bytes(
            envelope.original_content or b"", policy=email.policy.default
        )
        self.messages.append(
            MailMessage(
                to=envelope.rcpt_tos[0],
                subject=message["Subject"],
                text=_read_body(message, "plain"),
                html=_read_body(message, "html"),
            )
        )
        return "250 OK"


def _read_body(message: EmailMessage, subtype: str) -> str:
    part = message.get_body((subtype,))
    return str(part.get_content()) if part else ""
