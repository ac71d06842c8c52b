from dropline.core.errors import ApiError


class ApiKeyRevokedError(ApiError):
    """The API key was revoked. Create a new key under Developers in the app."""

    status, code, title = 401, "api_key_revoked", "API key revoked"


class ApiKeyLimitError(ApiError):
    """The plan's limit of active API keys is reached. Revoke a key, or upgrade."""

    status, code, title = 402, "api_key_limit_reached", "API key limit reached"
