"""Configuration, read from CIVIC_SHELF_* environment variables."""

from pathlib import Path

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

ENVIRONMENT_PREFIX = "CIVIC_SHELF_"


class Settings(BaseSettings):
    model_config = SettingsConfigDict(
        env_prefix=ENVIRONMENT_PREFIX, env_ignore_empty=True, hide_input_in_errors=True
    )

    secret_key: SecretStr = Field(min_length=32)
    data_directory: Path = Path("data")
    database_url: str | None = Field(
        default=None, pattern=r"^(sqlite:///|postgresql(\+psycopg)?://).", repr=False
    )
    bcrypt_rounds: int = Field(default=12, ge=4, le=31)
    address_limit_per_hour: int = Field(default=3000, ge=1)

    smtp_host: str | None = None
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    smtp_sender: str = Field(default="Civic Shelf <no-reply@localhost>", pattern=r"^.+@.+$")
