"""How much the sign-in routes slow a client down. The entry point hands the policy in."""

from dataclasses import dataclass


@dataclass(frozen=True)
class AuthPolicy:
    throttles_client_addresses: bool = True
    bcrypt_rounds: int = 12
    # Longer than one password hash plus the database work of any route that anyone can call.
    min_response_seconds: float = 0.4
