from dropline.core.errors import ApiError


class ApiKeyRevokedError(ApiError):
    """The API key was revoked. Create a new key under Developers in the app."""

    status, code, title = 401, "api_key_revoked", "API key revoked"
