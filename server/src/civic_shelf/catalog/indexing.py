"""The derived data that lists are read from: sort keys, search text and facets."""

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from civic_shelf.locks import lock_row
from civic_shelf.models import Category, Title, TitleFacet
from civic_shelf.search.tokens import fold_text, fold_words

# Together these keep an index entry under PostgreSQL's limit of 2,704 bytes.
MAX_SORT_KEY_LENGTH = 100
MAX_SEARCH_TEXT_BYTES = 2200


def update_derived_columns(session: Session, title: Title) -> None:
    """Call after every change to `title`, while holding its lock."""
    for name, value in build_text_keys(title.title, title.author).items():
        setattr(title, name, value)

    facet_id = get_or_create_facet(session, title).id if title.active else None
    if facet_id == title.facet_id:
        return
    deltas = {title.facet_id: -1, facet_id: 1}
    # Updating in id order prevents a deadlock between titles that swap facets.
    for changed_id in sorted(key for key in deltas if key is not None):
        session.execute(
            update(TitleFacet)
            .where(TitleFacet.id == changed_id)
            .values(title_count=TitleFacet.title_count + deltas[changed_id])
        )
    title.facet_id = facet_id


def build_text_keys(title: str, author: str) -> dict[str, str]:
    search_bytes = fold_text(f"{title} {author}").encode()[:MAX_SEARCH_TEXT_BYTES]
    return {
        "sort_title": build_sort_key(title),
        "sort_author": build_sort_key(f"{author} {title}"),
        "search_text": search_bytes.decode(errors="ignore"),
    }


def build_sort_key(text: str) -> str:
    return " ".join(fold_words(fold_text(text)).split())[:MAX_SORT_KEY_LENGTH]


def get_language_code(language: str | None) -> str:
    return (language or "").partition("-")[0].lower()


def get_or_create_facet(session: Session, title: Title) -> TitleFacet:
    values = {
        "category_id": title.category_id,
        "level_mask": title.level_mask,
        "format": title.format,
        "language_code": get_language_code(title.language),
    }
    if title.category_id is not None:
        # Serialises the creation of that category's facets.
        lock_row(session, Category, title.category_id)
    facet = session.scalar(select(TitleFacet).filter_by(**values))
    if facet is None:
        facet = TitleFacet(**values)
        session.add(facet)
        session.flush()
    return facet
