from uuid import uuid4

import pytest

from tests.support.books import build_image
from tests.support.events import create_event
from tests.support.library import list_stored_files


def upload_image(client, event_path, content):
    return client.post(f"{event_path}/image", files={"file": ("poster.png", content)})


@pytest.fixture
def event_path(factory, clock):
    return f"/admin/events/{create_event(factory, clock.now).id}"


@pytest.fixture
def image_key(librarian_client, event_path):
    return upload_image(librarian_client, event_path, build_image()).json()["imageKey"]


def test_uploaded_image_is_served(client, image_key):
    assert client.get(f"/covers/{image_key}").headers["Content-Type"] == "image/jpeg"


def test_replaced_image_is_removed(librarian_client, event_path, image_key):
    upload_image(librarian_client, event_path, build_image(color="blue")).raise_for_status()

    assert librarian_client.get(f"/covers/{image_key}").status_code == 404


def test_refused_upload_keeps_the_previous_image(librarian_client, event_path, image_key):
    response = upload_image(librarian_client, event_path, b"not an image")

    assert response.status_code == 422
    assert librarian_client.get(event_path).json()["imageKey"] == image_key


@pytest.mark.usefixtures("image_key")
@pytest.mark.parametrize("suffix", ["", "/image"], ids=["event", "image"])
def test_deletion_removes_the_image_files(settings, librarian_client, event_path, suffix):
    librarian_client.delete(event_path + suffix).raise_for_status()

    assert list_stored_files(settings) == []


def test_upload_to_an_unknown_event_is_not_found(librarian_client):
    response = upload_image(librarian_client, f"/admin/events/{uuid4()}", build_image())

    assert response.status_code == 404
