"""Prints the OpenAPI document: `python -m civic_shelf.openapi`."""

import json

from civic_shelf.app import create_api

if __name__ == "__main__":
    print(json.dumps(create_api().openapi(), indent=2))
