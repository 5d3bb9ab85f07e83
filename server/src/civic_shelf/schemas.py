"""Base classes and field types of request and response bodies."""

import re
from datetime import UTC, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    PlainSerializer,
    field_validator,
)
from pydantic.alias_generators import to_camel

# PostgreSQL cannot store NUL, and UTF-8 cannot encode a lone surrogate.
UNSTORABLE_CHARACTER = re.compile(r"[\x00\ud800-\udfff]")
MIN_TIMESTAMP = datetime(1970, 1, 1, tzinfo=UTC)
MAX_TIMESTAMP = datetime(9999, 12, 31, 23, 59, 59, 999999, tzinfo=UTC)


def check_storable_text(text: str) -> str:
    if UNSTORABLE_CHARACTER.search(text):
        raise ValueError("text contains NUL or a lone surrogate")
    return text


def convert_to_utc(timestamp: datetime) -> datetime:
    if not MIN_TIMESTAMP <= timestamp <= MAX_TIMESTAMP:
        raise ValueError(f"year must be from {MIN_TIMESTAMP.year} to {MAX_TIMESTAMP.year} in UTC")
    return timestamp.astimezone(UTC)


def format_timestamp(timestamp: datetime) -> str:
    # Pydantic would omit a fraction of zero, and such strings would not sort by time.
    return timestamp.isoformat(timespec="microseconds").replace("+00:00", "Z")


StorableText = Annotated[str, AfterValidator(check_storable_text)]
TIMESTAMP_SERIALIZER = PlainSerializer(format_timestamp, when_used="json")
Timestamp = Annotated[AwareDatetime, AfterValidator(convert_to_utc), TIMESTAMP_SERIALIZER]
ResponseTimestamp = Annotated[datetime, TIMESTAMP_SERIALIZER]


class ApiModel(BaseModel):
    """A body whose JSON field names are camelCase."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, from_attributes=True)


class RequestModel(ApiModel):
    """A request body. Its strings are safe to store."""

    model_config = ConfigDict(from_attributes=False)

    @field_validator("*")
    @classmethod
    def check_text_field(cls, value: object) -> object:
        return check_storable_text(value) if isinstance(value, str) else value


class ErrorResponse(ApiModel):
    code: str
    message: str
    fields: dict[str, str] | None = None
