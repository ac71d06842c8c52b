"""The API for development: the real application, an SMTP catcher and the /dev routes."""

import logging
import os

import uvicorn
from aiosmtpd.controller import Controller
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.mail_catcher import MailCatcher
from dev.settings import API_PORT, DevSettings, create_dev_runtime
from dropline.core.logging import configure_logging
from dropline.main import create_app
from dropline.notifications.mail import MailMessage


def create_dev_app(settings: DevSettings, mail_catcher: MailCatcher) -> FastAPI:
    app = create_app(create_dev_runtime(settings))
    # The browser preview is served from another port.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1)(:\d+)?",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )

    @app.get("/dev/mail", include_in_schema=False)
    async def list_caught_mail(to: str | None = None) -> dict[str, list[MailMessage]]:
        newest_first = reversed(mail_catcher.messages)
        return {"items": [mail for mail in newest_first if to is None or mail.to == to.lower()]}

    return app


def main() -> None:
    configure_logging(level=logging.WARNING)
    settings = DevSettings()
    mail_catcher = MailCatcher()
    Controller(mail_catcher, hostname=settings.smtp_host, port=settings.smtp_port).start()
    uvicorn.run(
        create_dev_app(settings, mail_catcher),
        host=os.environ.get("API_HOST", "127.0.0.1"),
        port=API_PORT,
        log_config=None,
        access_log=False,
    )


if __name__ == "__main__":
    main()
