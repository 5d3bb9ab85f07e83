from datetime import datetime
from typing import Literal

from pydantic import BaseModel

MANIFEST_NAME = "manifest.json"


class BackupError(Exception):
    """A backup or restore was refused."""


class Manifest(BaseModel):
    format_version: Literal[1] = 1
    created_at: datetime
    schema_revision: str
    table_names: list[str]
    # Relative to the data directory. Each is also the name of an archive member.
    file_paths: list[str]
