"""The text of an API key: `dl_live_` or `dl_test_`, then random characters."""

import secrets
import string

from dropline.api_keys.models import ApiKeyEnv

SECRET_MARKER = "dl_"
ALPHABET = string.ascii_letters + string.digits
PREFIX_LENGTH = 8
# 32 characters after the displayed prefix hold 190 bits.
RANDOM_LENGTH = PREFIX_LENGTH + 32


def generate_secret(env: ApiKeyEnv) -> tuple[str, str]:
    """Return a new secret and its displayed prefix."""
    random_text = "".join(secrets.choice(ALPHABET) for _ in range(RANDOM_LENGTH))
    return f"{SECRET_MARKER}{env}_{random_text}", random_text[:PREFIX_LENGTH]


def is_api_key(token: str) -> bool:
    return token.startswith(SECRET_MARKER)
