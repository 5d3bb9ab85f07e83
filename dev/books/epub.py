from io import BytesIO
from pathlib import Path
from uuid import NAMESPACE_URL, uuid5
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo

from jinja2 import Environment, FileSystemLoader, StrictUndefined

from dev.books.cover import render_cover_image
from dev.books.epub_chapters import convert_chapters
from dev.books.manuscript import PUBLISHER, Manuscript

TEMPLATE_DIRECTORY = Path(__file__).parent / "templates"


def build_epub(manuscript: Manuscript) -> bytes:
    output = BytesIO()
    # ZipInfo's default timestamp is constant, which makes the archive reproducible.
    with ZipFile(output, "w") as archive:
        archive.writestr(ZipInfo("mimetype"), "application/epub+zip")
        archive.writestr(ZipInfo("EPUB/cover.png"), render_cover_image(manuscript))
        for path, content in render_documents(manuscript).items():
            archive.writestr(ZipInfo(path), content, ZIP_DEFLATED)
    return output.getvalue()


def render_documents(manuscript: Manuscript) -> dict[str, str]:
    environment = Environment(
        loader=FileSystemLoader(TEMPLATE_DIRECTORY),
        autoescape=True,
        undefined=StrictUndefined,
        trim_blocks=True,
        lstrip_blocks=True,
    )
    chapters = convert_chapters(manuscript)
    environment.globals.update(
        book=manuscript,
        chapters=chapters,
        publisher=PUBLISHER,
        identifier=uuid5(NAMESPACE_URL, f"civicshelf://samples/{manuscript.slug}").urn,
    )

    paths = ("META-INF/container.xml", "EPUB/package.opf", "EPUB/nav.xhtml", "EPUB/style.css")
    documents = {
        path: environment.get_template(f"{Path(path).name}.jinja").render() for path in paths
    }
    chapter_template = environment.get_template("chapter.xhtml.jinja")
    for chapter in chapters:
        documents[f"EPUB/{chapter.id}.xhtml"] = chapter_template.render(chapter=chapter)
    return documents
