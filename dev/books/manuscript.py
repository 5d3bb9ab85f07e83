"""Reads a source file: TOML front matter, then one level-1 heading per chapter."""

import re
import tomllib
from pathlib import Path
from typing import Literal

from markdown_it import MarkdownIt
from pydantic import BaseModel

SOURCE_DIRECTORY = Path(__file__).parent / "sources"
PUBLISHER = "National Election Ebook Library"


class CoverDesign(BaseModel):
    artwork: str
    background: str
    text: str
    accent: str


class Manuscript(BaseModel):
    slug: str
    title: str
    author: str
    description: str
    format: Literal["epub", "pdf"]
    category: str
    levels: list[str]
    year: int
    has_page_list: bool = False
    cover: CoverDesign
    chapter_sources: list[str]

    @property
    def file_name(self) -> str:
        return f"{self.slug}.{self.format}"


def read_manuscript(slug: str) -> Manuscript:
    source = (SOURCE_DIRECTORY / f"{slug}.md").read_text(encoding="utf-8")
    _, front_matter, body = source.split("+++\n", maxsplit=2)
    _, *chapter_sources = re.split(r"^(?=# )", body, flags=re.MULTILINE)
    return Manuscript(slug=slug, chapter_sources=chapter_sources, **tomllib.loads(front_matter))


def list_manuscripts() -> list[Manuscript]:
    return [read_manuscript(path.stem) for path in sorted(SOURCE_DIRECTORY.glob("*.md"))]


def create_markdown_parser() -> MarkdownIt:
    return MarkdownIt("commonmark", {"typographer": True}).enable(["table", "smartquotes"])
