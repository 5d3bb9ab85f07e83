"""The monthly usage report: totals per title, as CSV."""

import csv
import unicodedata
from calendar import monthrange
from collections.abc import Sequence
from datetime import datetime, timedelta
from io import StringIO

from sqlalchemy import func, literal, select, union_all
from sqlalchemy.orm import Session

from civic_shelf.database import AnyRow
from civic_shelf.models import Category, Hold, Loan, Title

COLUMN_NAMES = ("Title", "Author", "Publisher", "Category", "Copies", "Loans", "Queue joins")
FORMULA_PREFIXES = ("=", "+", "-", "@")


def build_usage_report(session: Session, month_start: datetime) -> bytes:
    _, day_count = monthrange(month_start.year, month_start.month)
    rows = _list_title_totals(session, month_start, month_start + timedelta(days=day_count))

    output = StringIO()
    writer = csv.writer(output, quoting=csv.QUOTE_NONNUMERIC)
    writer.writerow(COLUMN_NAMES)
    for row in rows:
        texts = (row.title, row.author, row.publisher, row.category_name or "")
        copies = "Unlimited" if row.unlimited_copies else row.copies_total
        writer.writerow([*map(_escape_formula, texts), copies, row.loan_count, row.hold_count])
    loan_count = sum(row.loan_count for row in rows)
    hold_count = sum(row.hold_count for row in rows)
    writer.writerow(["Total", "", "", "", "", loan_count, hold_count])
    # Without the byte order mark, Excel decodes the file in the system's legacy code page.
    return output.getvalue().encode("utf-8-sig")


def _list_title_totals(session: Session, start: datetime, end: datetime) -> Sequence[AnyRow]:
    loans = select(Loan.title_id, literal(1).label("loans"), literal(0).label("holds"))
    holds = select(Hold.title_id, literal(0), literal(1))
    activity = union_all(
        loans.where(Loan.borrowed_at >= start, Loan.borrowed_at < end),
        holds.where(Hold.created_at >= start, Hold.created_at < end),
    ).subquery()
    totals = (
        select(
            activity.c.title_id,
            func.sum(activity.c.loans).label("loan_count"),
            func.sum(activity.c.holds).label("hold_count"),
        )
        .group_by(activity.c.title_id)
        .subquery()
    )
    statement = (
        select(Title.title, Title.author, Title.publisher, Category.name.label("category_name"))
        .add_columns(Title.copies_total, Title.unlimited_copies)
        .add_columns(totals.c.loan_count, totals.c.hold_count)
        .join_from(totals, Title, Title.id == totals.c.title_id)
        .outerjoin(Category, Category.id == Title.category_id)
        .order_by(totals.c.loan_count.desc(), Title.sort_title, Title.id)
    )
    return session.execute(statement).all()


def _escape_formula(text: str) -> str:
    """Prefix an apostrophe where a spreadsheet would evaluate `text`."""
    is_formula = unicodedata.normalize("NFKC", text).lstrip().startswith(FORMULA_PREFIXES)
    return f"'{text}" if is_formula else text
