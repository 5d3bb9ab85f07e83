import csv
from datetime import UTC, datetime
from io import StringIO

import pytest


@pytest.fixture(autouse=True)
def _set_clock(clock):
    clock.now = datetime(2030, 12, 15, tzinfo=UTC)


def get_report(client, month="2030-12", **parameters):
    return client.get("/admin/reports/usage", params={"month": month, **parameters})


def read_rows(response):
    return list(csv.DictReader(StringIO(response.content.decode("utf-8-sig"), newline="")))


def test_report_has_totals_per_title_and_overall(factory, reader, librarian_client):
    popular = factory.create_title(title="Popular", copies_total=2)
    factory.create_loan(factory.create_user(), popular)
    factory.create_loan(factory.create_user(), popular)
    factory.create_hold(reader, popular)
    factory.create_loan(reader, factory.create_title(title="Open", unlimited_copies=True))
    factory.create_title(title="Unused")

    rows = read_rows(get_report(librarian_client))

    assert [(row["Title"], row["Copies"], row["Loans"], row["Queue joins"]) for row in rows] == [
        ("Popular", "2", "2", "1"),
        ("Open", "Unlimited", "1", "0"),
        ("Total", "", "3", "1"),
    ]


@pytest.mark.parametrize(
    ("borrowed_at", "offset_minutes", "expected_count"),
    [
        ("2030-11-30T23:59:59Z", 0, "0"),
        ("2030-12-01T00:00:00Z", 0, "1"),
        ("2030-12-31T23:59:59Z", 0, "1"),
        ("2031-01-01T00:00:00Z", 0, "0"),
        ("2030-11-30T17:00:00Z", 420, "1"),
    ],
)
def test_month_runs_from_local_midnight_to_midnight(
    factory, reader, librarian_client, borrowed_at, offset_minutes, expected_count
):
    title = factory.create_title()
    factory.create_loan(reader, title, borrowed_at=datetime.fromisoformat(borrowed_at))

    rows = read_rows(get_report(librarian_client, utcOffsetMinutes=offset_minutes))

    assert rows[-1]["Loans"] == expected_count


@pytest.mark.parametrize("text", ["=1+1", "+1", "-1", "@SUM(A1)", "\t=1+1", "＝1+1"])
def test_formula_stays_text(factory, reader, librarian_client, text):
    factory.create_loan(reader, factory.create_title(title=text, author=text, publisher=text))

    row = read_rows(get_report(librarian_client))[0]

    assert {row["Title"], row["Author"], row["Publisher"]} == {f"'{text}"}


@pytest.mark.parametrize("text", ['Peña, "Inés"; 2', "การเลือกตั้ง", "Two\nlines"])
def test_title_survives_a_round_trip(factory, reader, librarian_client, text):
    factory.create_loan(reader, factory.create_title(title=text))

    assert read_rows(get_report(librarian_client))[0]["Title"] == text


def test_report_is_a_named_csv_attachment(librarian_client):
    headers = get_report(librarian_client).headers

    assert headers["Content-Type"] == "text/csv; charset=utf-8"
    assert headers["Content-Disposition"] == 'attachment; filename="usage-2030-12.csv"'


@pytest.mark.parametrize("month", ["2030-13", "2030-1", "0000-01", "December", ""])
def test_invalid_month_is_refused(librarian_client, month):
    assert get_report(librarian_client, month).status_code == 422
