from civic_shelf.models import TextPage
from civic_shelf.search.passages import select_passages
from civic_shelf.search.query import parse_query


def find_passages(paragraphs, query):
    locators = [str(index) for index in range(len(paragraphs))]
    page = TextPage(text="\n\n".join(paragraphs), label="Chapter", locators=locators)
    return select_passages([page], parse_query(query))


def list_ranges(passage):
    return [(match.start, match.end) for match in passage.matches]


def test_offsets_count_utf16_code_units():
    (passage,) = find_passages(["\U0001f5f3 vote"], "vote")

    assert list_ranges(passage) == [(3, 7)]


def test_merges_overlapping_matches():
    (passage,) = find_passages(["a secret ballot"], '"secret ballot" ballot')

    assert list_ranges(passage) == [(2, 15)]


def test_cuts_a_long_paragraph_between_words():
    (passage,) = find_passages([f"{'before ' * 90}recount{' after' * 90}"], "recount")

    assert set(passage.text.split(" ")) == {"before", "recount", "after"}


def test_shows_the_part_where_the_words_are_together():
    (passage,) = find_passages([f"secret {'filler ' * 90}secret ballot"], "secret ballot")

    assert passage.text.endswith("secret ballot")


def test_prefers_the_paragraph_with_more_of_the_words():
    passages = find_passages(["A secret.", "A secret ballot."], "secret ballot")

    assert [passage.locator for passage in passages] == ["1", "0"]


def test_marks_the_start_of_a_phrase_that_continues_in_the_next_paragraph():
    (passage,) = find_passages(["A secret", "ballot."], '"secret ballot"')

    assert (passage.text, list_ranges(passage)) == ("A secret", [(2, 8)])


def test_cuts_a_match_that_is_longer_than_a_passage():
    (passage,) = find_passages([f"A secret {'. ' * 150}ballot"], '"secret ballot"')

    assert (len(passage.text), list_ranges(passage)) == (200, [(0, 200)])
