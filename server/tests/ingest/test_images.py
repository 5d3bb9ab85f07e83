from io import BytesIO

import pytest
from PIL import ExifTags, Image

from civic_shelf.ingest.limits import MAX_IMAGE_BYTES
from tests.support.books import build_epub_with_cover, build_image
from tests.support.library import create_draft, list_stored_files, upload_to_new_draft
from tests.support.responses import get_error

HUGE_IMAGE = build_image((9000, 9000), color=0, mode="1")


@pytest.fixture
def upload_cover(librarian_client):
    path = f"/admin/titles/{create_draft(librarian_client)}/cover"
    return lambda content: librarian_client.post(path, content=content)


def download_image(client, upload_response, size="full"):
    response = client.get(f"/covers/{upload_response.json()['coverKey']}", params={"size": size})
    return Image.open(BytesIO(response.content))


@pytest.mark.parametrize(("size", "expected"), [("full", (700, 1400)), ("thumbnail", (200, 400))])
def test_serves_a_reencoded_jpeg_to_anyone(upload_cover, client, size, expected):
    response = upload_cover(build_image((1000, 2000)))

    image = download_image(client, response, size)

    assert (image.format, image.size) == ("JPEG", expected)


def test_cover_is_cacheable_forever(upload_cover, client):
    key = upload_cover(build_image()).json()["coverKey"]

    assert "immutable" in client.get(f"/covers/{key}").headers["cache-control"]


def test_applies_and_drops_exif_data(upload_cover, client):
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.Artist: "Photographer"})

    response = upload_cover(build_image((90, 60), image_format="JPEG", exif=exif))

    image = download_image(client, response)
    assert (image.size, dict(image.getexif())) == ((60, 90), {})


@pytest.mark.parametrize(
    ("mode", "color", "expected"),
    [("RGBA", (0, 0, 0, 0), (255, 255, 255)), ("I;16", 32768, (128, 128, 128))],
)
def test_converts_to_opaque_rgb(upload_cover, client, mode, color, expected):
    response = upload_cover(build_image(mode=mode, color=color))

    assert download_image(client, response).getpixel((0, 0)) == expected


def test_replacement_removes_the_previous_image(settings, upload_cover):
    upload_cover(build_image())

    key = upload_cover(build_image()).json()["coverKey"]

    file_names = [path.name for path in list_stored_files(settings)]
    assert file_names == [f"{key}.jpg", f"{key}.thumbnail.jpg"]


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(b'<svg xmlns="http://www.w3.org/2000/svg"/>', "unsupported_file", id="svg"),
        pytest.param(build_image()[:60], "unreadable_file", id="truncated"),
        pytest.param(HUGE_IMAGE, "unreadable_file", id="huge-dimensions"),
    ],
)
def test_refuses_an_image_with_its_reason(upload_cover, content, expected_code):
    assert get_error(upload_cover(content)) == (422, expected_code)


def test_refuses_a_book_whose_cover_has_huge_dimensions(librarian_client):
    response = upload_to_new_draft(librarian_client, build_epub_with_cover(HUGE_IMAGE))

    assert "pixel_count" in response.json()["message"]


def test_refuses_an_oversized_body_that_declares_no_length(upload_cover):
    response = upload_cover(iter([bytes(MAX_IMAGE_BYTES), b"x"]))

    assert get_error(response) == (413, "file_too_large")


@pytest.mark.parametrize("key", ["0" * 32, "..%2Fcivic-shelf.sqlite3", "%00"])
def test_unknown_key_is_not_found(client, key):
    assert get_error(client.get(f"/covers/{key}")) == (404, "not_found")
