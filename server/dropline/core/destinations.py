"""Where webhooks may be sent. The entry point hands the policy in."""

from dataclasses import dataclass


@dataclass(frozen=True)
class DestinationPolicy:
    allows_loopback: bool = False
