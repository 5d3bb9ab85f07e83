from pydantic import Field

from civic_shelf.accounts.schemas import DisplayName, Email, NewPassword, Password, User
from civic_shelf.models import EducationLevel
from civic_shelf.schemas import ApiModel, RequestModel


class SignupRequest(RequestModel):
    email: Email
    password: NewPassword
    display_name: DisplayName
    education_level: EducationLevel | None = None


class LoginRequest(RequestModel):
    email: Email
    password: Password


class RefreshTokenRequest(RequestModel):
    refresh_token: str = Field(max_length=4096)


class PasswordResetRequest(RequestModel):
    email: Email


class PasswordResetConfirmation(RequestModel):
    email: Email
    code: str = Field(max_length=64, description="Case and white space are ignored.")
    password: NewPassword


class Session(ApiModel):
    access_token: str
    refresh_token: str
    user: User
