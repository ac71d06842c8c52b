"""Shortcuts to the routes that work without a token."""

import re
from dataclasses import dataclass

import httpx

from dropline.core.runtime import Runtime
from tests.support.mail import read_queued_mails

EMAIL = "owner@example.com"
PASSWORD = "test-password-1"
OTHER_PASSWORD = "test-password-2"
SIGNUP_BODY = {
    "email": EMAIL,
    "password": PASSWORD,
    "businessName": "Test Bakery",
    "businessType": "restaurant",
    "country": "UY",
    "currency": "UYU",
    "timeZone": "America/Montevideo",
}


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


@dataclass
class Accounts:
    runtime: Runtime
    client: httpx.AsyncClient

    async def read_mails(self, email=EMAIL):
        return [mail for mail in await read_queued_mails(self.runtime) if mail.to == email]

    async def read_code(self, email=EMAIL):
        """Return the code in the newest mail to `email`."""
        return re.search(r"\b\d{6}\b", (await self.read_mails(email))[-1].text)[0]

    async def post(self, route, **body):
        return await self.client.post(f"/auth/{route}", json=body)

    async def sign_up(self, **fields):
        return await self.post("signup", **{**SIGNUP_BODY, **fields})

    async def verify_email(self, code, **fields):
        return await self.post("verify-email", email=EMAIL, code=code, **fields)

    async def create_account(self):
        (await self.sign_up()).raise_for_status()
        return (await self.verify_email(await self.read_code())).raise_for_status().json()

    async def log_in(self, password=PASSWORD, email=EMAIL):
        return await self.post("login", email=email, password=password)

    async def refresh_tokens(self, tokens):
        return await self.post("refresh", refreshToken=tokens["refreshToken"])

    async def accept_invitation(self, code, email=EMAIL):
        body = {"email": email, "code": code, "name": "Test Member", "password": PASSWORD}
        return await self.post("accept-invitation", **body)

    async def send(self, tokens, method, path, **options):
        headers = {"Authorization": f"Bearer {tokens['accessToken']}"}
        return await self.client.request(method, path, headers=headers, **options)

    async def get_session(self, tokens):
        return await self.send(tokens, "GET", "/session")
