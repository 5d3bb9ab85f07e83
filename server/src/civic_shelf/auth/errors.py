from civic_shelf.errors import ApiError


class InvalidCredentialsError(ApiError):
    status_code = 401
    code = "invalid_credentials"

    def __init__(self) -> None:
        super().__init__("email and password do not match an account")


class InvalidResetCodeError(ApiError):
    status_code = 400
    code = "invalid_reset_code"

    def __init__(self) -> None:
        super().__init__("code is wrong, expired, used or out of attempts")
