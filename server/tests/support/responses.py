"""Reads the API's list and error bodies."""

from httpx2 import URL


def list_items(client, path, **parameters):
    """Follow `nextCursor` to the end."""
    items = []
    while True:
        page = client.get(URL(path).copy_merge_params(parameters)).raise_for_status().json()
        items += page["items"]
        if page["nextCursor"] is None:
            return items
        parameters["cursor"] = page["nextCursor"]


def list_values(client, path, field_name, **parameters):
    return [item[field_name] for item in list_items(client, path, **parameters)]


def get_error(response):
    return response.status_code, response.json().get("code")


def list_invalid_fields(response):
    assert get_error(response) == (422, "validation_error")
    return list(response.json()["fields"])
