from collections import defaultdict
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from uuid import UUID

from sqlalchemy import Integer, bindparam, exists, func, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session, aliased

from civic_shelf.catalog import schemas
from civic_shelf.catalog.errors import CategoryNotEmptyError, DuplicateCategoryError
from civic_shelf.catalog.levels import LEVEL_BITS, Level
from civic_shelf.errors import InvalidFieldsError, NotFoundError
from civic_shelf.ingest.parsing.text import clean_text
from civic_shelf.inserts import insert_once
from civic_shelf.locks import lock_row
from civic_shelf.models import Category, Title, TitleFacet
from civic_shelf.pagination import Keyset, PageRequest

COVER_TITLE_COUNT = 2
CATEGORY_KEYSET = Keyset(Category.sort_order, Category.normalized_name)

CATEGORY_IDS = bindparam("category_ids", type_=Category.id.type, expanding=True)
LEVEL_BIT = bindparam("level_bit", type_=Integer)
# A level_bit of 0 matches every facet.
HAS_LEVEL = TitleFacet.level_mask.bitwise_and(LEVEL_BIT) == LEVEL_BIT

SELECT_TITLE_COUNTS = (
    select(TitleFacet.category_id, func.sum(TitleFacet.title_count))
    .where(TitleFacet.category_id.in_(CATEGORY_IDS), HAS_LEVEL)
    .group_by(TitleFacet.category_id)
)
FACET_IDS = select(TitleFacet.id).where(TitleFacet.category_id == Category.id, HAS_LEVEL)
NEWEST_TITLE = aliased(Title)
NEWEST_TITLE_IDS = (
    select(NEWEST_TITLE.id)
    .where(NEWEST_TITLE.facet_id.in_(FACET_IDS.correlate(Category)))
    .order_by(NEWEST_TITLE.published_at.desc(), NEWEST_TITLE.id.desc())
    .limit(COVER_TITLE_COUNT)
)
SELECT_COVER_TITLES = (
    select(Title.category_id, Title.id, Title.title, Title.cover_key)
    .join_from(Category, Title, Title.id.in_(NEWEST_TITLE_IDS))
    .where(Category.id.in_(CATEGORY_IDS))
    .order_by(Title.published_at.desc(), Title.id.desc())
)


def list_categories(
    session: Session, level: Level | None, page: PageRequest
) -> schemas.CategoryPage:
    categories, next_cursor = CATEGORY_KEYSET.fetch_page(session, select(Category), page)
    items = build_category_responses(session, categories, level)
    return schemas.CategoryPage(items=items, next_cursor=next_cursor)


def build_category_responses(
    session: Session, categories: Sequence[Category], level: Level | None = None
) -> list[schemas.Category]:
    parameters = {
        "category_ids": [category.id for category in categories],
        "level_bit": LEVEL_BITS[level] if level else 0,
    }
    title_counts = dict(session.execute(SELECT_TITLE_COUNTS, parameters).all())
    cover_titles = defaultdict(list)
    for row in session.execute(SELECT_COVER_TITLES, parameters):
        cover_titles[row.category_id].append(schemas.CoverTitle.model_validate(row))
    return [
        schemas.Category(
            id=category.id,
            name=category.name,
            sort_order=category.sort_order,
            title_count=title_counts.get(category.id, 0),
            cover_titles=cover_titles[category.id],
        )
        for category in categories
    ]


def get_category_response(session: Session, category_id: UUID) -> schemas.Category:
    category = require_category(session.get(Category, category_id), category_id)
    return build_category_responses(session, [category])[0]


def find_category(session: Session, name: str) -> Category | None:
    return session.scalar(select(Category).filter_by(normalized_name=normalize_name(name)))


def create_category(session: Session, fields: schemas.CategoryCreate) -> Category:
    """Create a category, by default at the end. Repeating `fields.id` returns the existing one."""
    last_sort_order = session.scalar(select(func.max(Category.sort_order)))
    next_sort_order = 0 if last_sort_order is None else last_sort_order + 1
    category = Category(
        id=fields.id,
        name=fields.name,
        normalized_name=normalize_name(fields.name),
        sort_order=next_sort_order if fields.sort_order is None else fields.sort_order,
    )
    with refuse_duplicate_name(fields.name):
        return insert_once(session, category)


def update_category(session: Session, category_id: UUID, changes: schemas.CategoryUpdate) -> None:
    category = require_category(lock_row(session, Category, category_id), category_id)
    if changes.sort_order is not None:
        category.sort_order = changes.sort_order
    if changes.name is not None:
        category.name, category.normalized_name = changes.name, normalize_name(changes.name)
        with refuse_duplicate_name(changes.name):
            session.flush()


def reorder_categories(session: Session, category_ids: list[UUID]) -> None:
    """Put `category_ids` first, in that order. The other categories keep theirs."""
    rows = session.scalars(select(Category).order_by(Category.id).with_for_update(key_share=True))
    ordered_rows = sorted(rows, key=lambda row: (row.sort_order, row.normalized_name))
    categories = {category.id: category for category in ordered_rows}
    for sort_order, category_id in enumerate(dict.fromkeys([*category_ids, *categories])):
        if category_id not in categories:
            raise InvalidFieldsError({"ids": f"category_id={category_id} does not exist"})
        categories[category_id].sort_order = sort_order


def delete_category(session: Session, category_id: UUID) -> None:
    category = require_category(lock_row(session, Category, category_id), category_id)
    if session.scalar(select(exists().where(Title.category_id == category_id))):
        raise CategoryNotEmptyError(f"category_id={category_id} has titles, drafts included")
    session.delete(category)


def require_category(category: Category | None, category_id: UUID) -> Category:
    if category is None:
        raise NotFoundError(f"category_id={category_id} does not exist")
    return category


def normalize_name(name: str) -> str:
    return clean_text(name).casefold()


@contextmanager
def refuse_duplicate_name(name: str) -> Iterator[None]:
    try:
        yield
    except IntegrityError as error:
        raise DuplicateCategoryError(f"a category with name={name!r} exists") from error
