"""Where webhooks may be sent. The entry point hands the policy in."""

import asyncio
import socket
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from ipaddress import IPv4Address, IPv6Address, ip_address, ip_network
from urllib.parse import urlsplit

IpAddress = IPv4Address | IPv6Address

LOOPBACK_ADDRESS = IPv4Address("127.0.0.1")
# Outside this network lie the mapped and NAT64 forms, which embed any IPv4 address.
GLOBAL_UNICAST_NETWORK = ip_network("2000::/3")
# `is_global` accepts these before Python 3.11.10.
SPECIAL_NETWORKS = (ip_network("192.0.0.0/24"), ip_network("2002::/16"))


class ForbiddenDestinationError(OSError):
    """An OSError, so that a host's other addresses are still tried."""


async def resolve_with_dns(host: str) -> list[str]:
    records = await asyncio.get_running_loop().getaddrinfo(host, None, type=socket.SOCK_STREAM)
    return [str(socket_address[0]) for *_, socket_address in records]


@dataclass(frozen=True)
class DestinationPolicy:
    allows_loopback: bool = False
    resolve_host: Callable[[str], Awaitable[list[str]]] = resolve_with_dns

    def check_url(self, url: str) -> None:
        """Check what the text of `url` shows. A host name is checked when it is connected to."""
        parts = urlsplit(url)
        address = _parse_host_address(parts.hostname or "")
        if self.allows_loopback and address and address.is_loopback:
            return
        if parts.scheme != "https":
            raise ForbiddenDestinationError("url must start with https://")
        if address:
            self.check_address(address)

    def check_address(self, address: IpAddress) -> None:
        if not (_is_public(address) or (self.allows_loopback and address.is_loopback)):
            raise ForbiddenDestinationError("The host of url must have a public address")


def _parse_host_address(host: str) -> IpAddress | None:
    if host.rstrip(".") == "localhost":
        return LOOPBACK_ADDRESS
    try:
        return ip_address(host)
    except ValueError:
        return None


def _is_public(address: IpAddress) -> bool:
    if address.version == 6 and address not in GLOBAL_UNICAST_NETWORK:
        return False
    is_special = address.is_multicast or any(address in network for network in SPECIAL_NETWORKS)
    return address.is_global and not is_special
