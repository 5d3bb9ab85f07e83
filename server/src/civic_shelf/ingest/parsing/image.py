"""Re-encoding of a cover or event image, which also drops its EXIF data."""

from io import BytesIO
from pathlib import Path

from PIL import Image, ImageOps

from civic_shelf.ingest.limits import MAX_IMAGE_PIXELS
from civic_shelf.ingest.parsing.protocol import IMAGE_FILE_NAME, THUMBNAIL_FILE_NAME, ParseError
from civic_shelf.ingest.parsing.worker import run_worker

IMAGE_FORMATS = ("JPEG", "PNG", "GIF", "WEBP")
MAX_IMAGE_SIDE = 1400
THUMBNAIL_SIZE = (300, 400)
JPEG_QUALITY = 85


def decode_image(data: bytes) -> Image.Image:
    """Return an upright, opaque RGB image that fits MAX_IMAGE_SIDE."""
    image = open_image(data)
    image.draft("RGB", (MAX_IMAGE_SIDE, MAX_IMAGE_SIDE))
    ImageOps.exif_transpose(image, in_place=True)
    if image.mode == "I;16":
        # Image.convert clips 16-bit values to white instead of scaling them.
        image = image.point(lambda value: value / 256)
    if image.mode not in ("RGB", "RGBA"):
        image = image.convert("RGBA" if image.has_transparency_data else "RGB")
    if image.mode == "RGBA":
        background = Image.new("RGB", image.size, "white")
        background.paste(image, mask=image)
        image = background
    image.thumbnail((MAX_IMAGE_SIDE, MAX_IMAGE_SIDE))
    image.info.clear()
    return image


def open_image(data: bytes) -> Image.Image:
    """Read the header only, and refuse huge dimensions before any pixel is decoded."""
    message = f"image pixel_count exceeds limit={MAX_IMAGE_PIXELS}"
    try:
        image = Image.open(BytesIO(data), formats=IMAGE_FORMATS)
    except Image.DecompressionBombError as error:
        raise ParseError(message) from error
    if image.width * image.height > MAX_IMAGE_PIXELS:
        raise ParseError(message)
    return image


def write_image(image: Image.Image, output_directory: Path) -> None:
    image.save(output_directory / IMAGE_FILE_NAME, quality=JPEG_QUALITY)
    image.thumbnail(THUMBNAIL_SIZE, Image.Resampling.LANCZOS)
    image.save(output_directory / THUMBNAIL_FILE_NAME, quality=JPEG_QUALITY, optimize=True)


def parse_image(input_path: Path, output_directory: Path) -> None:
    write_image(decode_image(input_path.read_bytes()), output_directory)


if __name__ == "__main__":
    run_worker(parse_image)
