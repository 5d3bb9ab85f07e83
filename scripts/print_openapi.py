"""Print the server's OpenAPI document for generate-api.mjs."""

import json
import secrets
from pathlib import Path
from tempfile import TemporaryDirectory

from civic_shelf.app import create_app
from civic_shelf.settings import Settings

with TemporaryDirectory() as data_directory:
    settings = Settings(secret_key=secrets.token_hex(32), data_directory=Path(data_directory))
    print(json.dumps(create_app(settings).openapi(), indent=2))
