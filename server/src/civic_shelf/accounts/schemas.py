from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, StringConstraints

from civic_shelf.models import EducationLevel, Role
from civic_shelf.schemas import ApiModel, RequestModel, ResponseTimestamp

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 256
MAX_DISPLAY_NAME_LENGTH = 100


def normalize_email(email: str) -> str:
    # A mail header would decode the word, which changes the recipient.
    if "=?" in email:
        raise ValueError('email contains "=?", which starts a MIME encoded word')
    return email.lower()


Email = Annotated[EmailStr, AfterValidator(normalize_email)]
Password = Annotated[str, StringConstraints(max_length=MAX_PASSWORD_LENGTH)]
NewPassword = Annotated[Password, StringConstraints(min_length=MIN_PASSWORD_LENGTH)]
DisplayName = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_DISPLAY_NAME_LENGTH)
]


class PushSettings(ApiModel):
    queue: bool
    due: bool
    events: bool


class User(ApiModel):
    id: UUID
    email: str
    display_name: str
    role: Role
    education_level: EducationLevel
    points_balance: int
    push_enabled: PushSettings
    created_at: ResponseTimestamp


class PushSettingsUpdate(RequestModel):
    queue: bool | None = None
    due: bool | None = None
    events: bool | None = None


class AccountUpdate(RequestModel):
    """A field that is absent or null keeps its value."""

    display_name: DisplayName | None = None
    education_level: EducationLevel | None = None
    push_enabled: PushSettingsUpdate | None = None


class AccountDeletion(RequestModel):
    password: Password
