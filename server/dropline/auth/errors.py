from dropline.core.errors import ApiError


class InvalidCredentialsError(ApiError):
    """The e-mail address and password match no account."""

    status, code, title = 401, "invalid_credentials", "Invalid credentials"


class EmailNotVerifiedError(ApiError):
    """The password is that of a sign-up, `signupId`, whose e-mailed code was not entered yet."""

    status, code, title = 403, "email_not_verified", "E-mail address not verified"


class InvalidCodeError(ApiError):
    """The e-mailed code is wrong, expired, already used, or has had five wrong attempts."""

    status, code, title = 422, "invalid_code", "Invalid code"


class WrongPasswordError(ApiError):
    """`currentPassword` is not the member's password."""

    status, code, title = 422, "wrong_password", "Wrong password"


class EmailInUseError(ApiError):
    """The address already signs in to a business, and a login belongs to only one."""

    status, code, title = 409, "email_in_use", "E-mail address in use"
