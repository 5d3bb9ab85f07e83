from base64 import urlsafe_b64encode

import pytest

from tests.support.responses import list_invalid_fields


@pytest.fixture
def create_loans(factory, reader):
    """Return a function that creates loans with equal sort keys and returns their ids."""
    return lambda loan_count: [
        str(factory.create_loan(reader, factory.create_title()).id) for _ in range(loan_count)
    ]


def test_pages_list_each_row_once_when_sort_keys_are_equal(reader_client, create_loans):
    loan_ids = create_loans(4)

    first_page = reader_client.get("/loans?limit=2").json()
    last_page = reader_client.get(f"/loans?limit=2&cursor={first_page['nextCursor']}").json()

    items = first_page["items"] + last_page["items"]
    assert [item["id"] for item in items] == sorted(loan_ids, reverse=True)


def test_a_full_last_page_has_no_cursor(reader_client, create_loans):
    create_loans(2)

    assert reader_client.get("/loans?limit=2").json()["nextCursor"] is None


def test_a_page_has_30_rows_by_default(reader_client, create_loans):
    create_loans(31)

    assert len(reader_client.get("/loans").json()["items"]) == 30


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("limit", 0),
        ("limit", 101),
        ("cursor", "not base64 é"),
        ("cursor", urlsafe_b64encode(b'["another list"]').decode()),
    ],
)
def test_an_invalid_page_parameter_is_named(reader_client, name, value):
    response = reader_client.get("/loans", params={name: value})

    assert list_invalid_fields(response) == [name]
