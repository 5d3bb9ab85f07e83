"""The operations in openapi.json, so that a new route joins the whole-API tests by itself."""

import json
import re
from dataclasses import dataclass
from pathlib import Path
from uuid import uuid4

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    parameter_names: tuple[str, ...]

    def __repr__(self):
        return f"{self.method} {self.path}"

    def send_request(self, client, path_values=None, **options):
        """A path parameter that `path_values` lacks gets a random UUID."""
        values = {name: uuid4() for name in re.findall(r"{(\w+)}", self.path)}
        url = self.path.format(**values | (path_values or {}))
        return client.request(self.method, url, **options)


def list_operations():
    paths = json.loads(OPENAPI_PATH.read_text(encoding="utf-8"))["paths"]
    return [
        Operation(method.upper(), path, tuple(item["name"] for item in body.get("parameters", [])))
        for path, methods in paths.items()
        for method, body in methods.items()
    ]
