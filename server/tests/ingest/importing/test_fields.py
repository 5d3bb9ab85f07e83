import pytest

from civic_shelf.ingest.importing.fields import RowError, parse_title_fields


@pytest.mark.parametrize(
    ("cells", "field_name", "expected"),
    [
        ({}, "copies_total", 1),
        ({"copies": "3.0"}, "copies_total", 3),
        ({"copies": "3,00"}, "copies_total", 3),
        ({"copies": "1.20E+01"}, "copies_total", 12),
        ({"copies": "\uff11\uff12"}, "copies_total", 12),
        ({"copies": "Unlimited"}, "unlimited_copies", True),
        ({"loan days": "21 Days"}, "loan_days", 21),
        ({"levels": "Basic and higher education"}, "levels", ["basic", "higher"]),
        ({"levels": "Non\u2013formal learning"}, "levels", ["nonformal"]),
        ({"levels": "All"}, "levels", ["basic", "higher", "nonformal"]),
        ({"levels": "Non-formal, BASIC"}, "levels", ["basic", "nonformal"]),
        ({"levels": "higher | basic / basic"}, "levels", ["basic", "higher"]),
    ],
)
def test_parses_a_cell(cells, field_name, expected):
    assert getattr(parse_title_fields(cells), field_name) == expected


@pytest.mark.parametrize(
    ("column_name", "cell"),
    [
        ("copies", "501"),
        ("copies", "2.5"),
        ("copies", "1.000"),
        ("loan days", "0"),
        ("category", "#N/A"),
        ("levels", "basic, expert"),
    ],
)
def test_error_names_the_column_and_the_value(column_name, cell):
    with pytest.raises(RowError, match=f"{column_name}='{cell}'"):
        parse_title_fields({column_name: cell})
