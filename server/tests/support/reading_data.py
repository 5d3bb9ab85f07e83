"""Builds the JSON rows of a sync request."""

from uuid import uuid4

EARLIER = "2025-01-01T10:00:00.000000Z"
LATER = "2025-01-01T11:00:00.000000Z"


def build_position(title, progress=0.4, **fields):
    defaults = {"locator": f"locator-{progress}", "progress": progress, "updatedAt": EARLIER}
    return {"titleId": str(title.id), **defaults, **fields}


def build_text_settings(title, **fields):
    defaults = {"fontSize": 150, "fontFamily": "serif", "settingsUpdatedAt": EARLIER}
    return {"titleId": str(title.id), **defaults, **fields}


def build_bookmark(title, **fields):
    return {**build_mark_fields(title), "locator": "12", "createdAt": EARLIER, **fields}


def build_annotation(title, **fields):
    defaults = {
        "locatorRange": "epubcfi(/6/2!/4/2,/1:0,/1:9)",
        "quote": "the count",
        "note": "Compare with chapter 2",
        "colour": "yellow",
    }
    return {**build_mark_fields(title), **defaults, **fields}


def build_mark_fields(title):
    return {
        "id": str(uuid4()),
        "titleId": str(title.id),
        "label": "Chapter 1",
        "progress": 0.25,
        "updatedAt": EARLIER,
        "deleted": False,
    }


def post_sync(client, cursor=0, **collections):
    return client.post("/sync", json={"cursor": cursor, **collections}).raise_for_status().json()
