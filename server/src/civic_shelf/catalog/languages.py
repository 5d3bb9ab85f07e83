from sqlalchemy import select
from sqlalchemy.orm import Session

from civic_shelf.catalog import schemas
from civic_shelf.models import TitleFacet
from civic_shelf.pagination import Keyset, PageRequest

KEYSET = Keyset(TitleFacet.language_code)
SELECT_LANGUAGES = (
    select(TitleFacet.language_code)
    .where(TitleFacet.title_count > 0, TitleFacet.language_code != "")
    .distinct()
)


def list_languages(session: Session, page: PageRequest) -> schemas.LanguagePage:
    rows, next_cursor = KEYSET.fetch_row_page(session, SELECT_LANGUAGES, page)
    items = [schemas.Language(code=row.language_code) for row in rows]
    return schemas.LanguagePage(items=items, next_cursor=next_cursor)
