"""One test per file of a corpus. conftest.py collects it only when CORPUS_DIRECTORY is set."""

import json
import os
from pathlib import Path

import pytest

from tests.support.library import upload_to_new_draft

CORPUS_DIRECTORY = Path(__file__).parents[3] / os.environ["CORPUS_DIRECTORY"]
MANIFEST = json.loads((CORPUS_DIRECTORY / "manifest.json").read_text(encoding="utf-8"))
ACCEPTED_ROWS = {row["path"]: row["expected"] for row in MANIFEST if row["expected"]["accepted"]}
REFUSED_PATHS = [row["path"] for row in MANIFEST if not row["expected"]["accepted"]]
COMPARED_FIELDS = ("format", "title", "author", "language", "publisher", "hasCover", "pageCount")


def get_expected_fields(row):
    """A null in the manifest means that the field is not checked."""
    values = {**row, "author": ", ".join(row["authors"]) if row["authors"] else None}
    return {name: values[name] for name in COMPARED_FIELDS if values[name] is not None}


@pytest.mark.parametrize("path", ACCEPTED_ROWS)
def test_accepts_the_file_with_the_expected_metadata(librarian_client, path):
    expected = get_expected_fields(ACCEPTED_ROWS[path])

    response = upload_to_new_draft(librarian_client, (CORPUS_DIRECTORY / path).read_bytes())

    assert response.status_code == 200, response.text
    title = {**response.json(), "hasCover": response.json()["coverKey"] is not None}
    assert {name: title[name] for name in expected} == expected


@pytest.mark.parametrize("path", REFUSED_PATHS)
def test_refuses_the_file(librarian_client, path):
    response = upload_to_new_draft(librarian_client, (CORPUS_DIRECTORY / path).read_bytes())

    assert response.status_code == 422
