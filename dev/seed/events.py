import tomllib
from datetime import datetime, timedelta
from functools import partial
from pathlib import Path

from civic_shelf.context import AppContext
from civic_shelf.events.schemas import EventCreate
from civic_shelf.events.service import create_event, publish_event
from civic_shelf.ingest.parser_process import run_parser
from civic_shelf.ingest.storage import create_staging_directory, store_image
from dev.books.cover import render_banner_image
from dev.books.manuscript import read_manuscript
from dev.seed.timeline import PastAction

EVENTS_PATH = Path(__file__).with_suffix(".toml")


def add_events(context: AppContext) -> list[PastAction]:
    """Add the events as drafts, and return the actions that publish them."""
    publications = []
    for entry in tomllib.loads(EVENTS_PATH.read_text(encoding="utf-8"))["events"]:
        start_date = context.get_now().date() + timedelta(days=entry["starts_in_days"])
        starts_at = datetime.combine(start_date, entry["start_time"]).astimezone()
        ends_at = starts_at + timedelta(hours=entry["duration_hours"])
        fields = EventCreate(**entry, starts_at=starts_at, ends_at=ends_at)
        image_key = store_banner(context, entry["artwork"]) if "artwork" in entry else None

        with context.database.begin_write() as session:
            create_event(session, fields).image_key = image_key
        if "published_days_ago" in entry:
            publish = partial(publish_event, event_id=fields.id)
            publications.append(PastAction(entry["published_days_ago"], publish))
    return publications


def store_banner(context: AppContext, slug: str) -> str:
    data_directory = context.settings.data_directory
    with create_staging_directory(data_directory) as directory:
        path = directory / "banner.png"
        path.write_bytes(render_banner_image(read_manuscript(slug).cover))
        run_parser("image", path, directory)
        with store_image(data_directory, directory) as image_key:
            return image_key
