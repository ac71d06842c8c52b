"""One HTTP request to an endpoint, within the destination policy and the time limit."""

import asyncio
import socket
import time
from collections.abc import Mapping
from contextlib import suppress
from dataclasses import dataclass
from ipaddress import ip_address

import aiohttp
from aiohttp.abc import AbstractResolver, ResolveResult
from yarl import URL

from dropline.core.destinations import DestinationPolicy, ForbiddenDestinationError
from dropline.webhooks.models import WebhookFailure

TIMEOUT_SECONDS = 10
# Below the 5 seconds after which Node, Apache and uvicorn close an idle connection, since a request
# that crosses such a close would fail.
KEEPALIVE_SECONDS = 4
MAX_EXCERPT_BYTES = 500
COMMON_HEADERS = {
    "Content-Type": "application/json",
    "User-Agent": "Dropline-Webhooks/1.0",
    "Accept-Encoding": "identity",
}


@dataclass(frozen=True)
class SendResult:
    duration_ms: int
    failure: WebhookFailure | None
    status_code: int | None = None
    response_excerpt: str | None = None


class PolicyResolver(AbstractResolver):
    def __init__(self, policy: DestinationPolicy) -> None:
        self._policy = policy

    async def resolve(
        self, host: str, port: int = 0, family: socket.AddressFamily = socket.AF_UNSPEC
    ) -> list[ResolveResult]:
        return [
            ResolveResult(
                hostname=host,
                host=address,
                port=port,
                family=socket.AF_INET6 if ":" in address else socket.AF_INET,
                proto=socket.IPPROTO_TCP,
                flags=socket.AI_NUMERICHOST,
            )
            for address in await self._policy.resolve_host(host)
        ]

    async def close(self) -> None:
        """The resolver holds no resource."""


class WebhookTransport:
    """Keeps connections open between requests."""

    def __init__(self, policy: DestinationPolicy, timeout_seconds: float = TIMEOUT_SECONDS) -> None:
        self._policy = policy
        self._timeout_seconds = timeout_seconds
        self._session = aiohttp.ClientSession(
            # The sender bounds the concurrency, so that no request waits for the pool.
            connector=aiohttp.TCPConnector(
                limit=0,
                keepalive_timeout=KEEPALIVE_SECONDS,
                resolver=PolicyResolver(policy),
                socket_factory=self._create_socket,
            ),
            headers=COMMON_HEADERS,
            # Partners can share a host, and must not share its cookies.
            cookie_jar=aiohttp.DummyCookieJar(),
            auto_decompress=False,
        )

    async def send_request(self, url: str, body: bytes, headers: Mapping[str, str]) -> SendResult:
        started_at = time.perf_counter()
        status_code = excerpt = None
        try:
            status_code, excerpt = await self._post_body(url, body, headers)
            failure = None if 200 <= status_code < 300 else WebhookFailure.HTTP_STATUS
        # The IDNA codec raises UnicodeError for a host name with an empty or overlong label.
        except (aiohttp.ClientError, OSError, UnicodeError) as error:
            failure = _classify_error(error)
        duration_ms = round((time.perf_counter() - started_at) * 1000)
        return SendResult(duration_ms, failure, status_code, excerpt)

    async def close(self) -> None:
        await self._session.close()

    async def _post_body(
        self, url: str, body: bytes, headers: Mapping[str, str]
    ) -> tuple[int, str]:
        self._policy.check_url(url)
        deadline = asyncio.get_running_loop().time() + self._timeout_seconds
        async with asyncio.timeout_at(deadline):
            # Encoding the URL again would change a signed query.
            response = await self._session.post(
                URL(url, encoded=True), data=body, headers=headers, allow_redirects=False
            )
        excerpt = b""
        # The status decides the outcome, even if the body then stalls or breaks off.
        with suppress(aiohttp.ClientError, OSError):
            async with response, asyncio.timeout_at(deadline):
                while chunk := await response.content.read(MAX_EXCERPT_BYTES - len(excerpt)):
                    excerpt += chunk
        # PostgreSQL cannot store the NUL character.
        return response.status, excerpt.decode(errors="replace").replace("\x00", "")

    def _create_socket(self, address_info: aiohttp.AddrInfoType) -> socket.socket:
        """Check the very address that is connected to, which a DNS change cannot bypass."""
        family, socket_type, protocol, _, socket_address = address_info
        self._policy.check_address(ip_address(socket_address[0]))
        return socket.socket(family, socket_type, protocol)


def _classify_error(error: Exception) -> WebhookFailure:
    match error:
        case (
            ForbiddenDestinationError()
            | aiohttp.ClientConnectorError(__cause__=ForbiddenDestinationError())
        ):
            return WebhookFailure.FORBIDDEN_DESTINATION
        case TimeoutError():
            return WebhookFailure.TIMEOUT
        case aiohttp.ClientConnectorDNSError() | UnicodeError():
            return WebhookFailure.DNS
        case aiohttp.ClientSSLError():
            return WebhookFailure.TLS
        case _:
            return WebhookFailure.CONNECTION
