"""Finds the characters that a phrase matched, which the index does not report."""

import re
from collections.abc import Iterator
from typing import NamedTuple

from civic_shelf.search.query import Phrase
from civic_shelf.search.tokens import fold_words, split_tokens


class Match(NamedTuple):
    start: int
    end: int
    phrase: Phrase


def find_matches(text: str, phrases: list[Phrase]) -> list[Match]:
    """Return every occurrence of `phrases` in `text`, ordered by offset."""
    folded_text = fold_words(text)
    return sorted(match for phrase in phrases for match in find_phrase(folded_text, phrase))


def find_phrase(folded_text: str, phrase: Phrase) -> Iterator[Match]:
    pattern = re.compile(" *".join(map(re.escape, phrase)))
    position = 0
    while candidate := pattern.search(folded_text, position):
        start, end = candidate.span()
        is_whole = is_term_boundary(folded_text, start) and is_term_boundary(folded_text, end)
        if is_whole and tuple(split_tokens(candidate[0])) == phrase:
            yield Match(start, end, phrase)
        position = start + 1


def is_term_boundary(folded_text: str, offset: int) -> bool:
    if offset in (0, len(folded_text)):
        return True
    neighbors = folded_text[offset - 1 : offset + 1]
    return " " in neighbors or len(split_tokens(neighbors)) == 2
