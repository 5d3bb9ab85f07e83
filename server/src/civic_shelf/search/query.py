"""Parsing of what a reader types into phrases that must all occur."""

import re

from civic_shelf.errors import InvalidFieldsError
from civic_shelf.ingest.parsing.text import clean_text
from civic_shelf.search.tokens import split_tokens

Phrase = tuple[str, ...]

MAX_TERM_COUNT = 40
# Phone keyboards replace straight quotes with the typographic ones of their language.
QUOTES = '"\u201c\u201d\u201e\u00ab\u00bb'
QUOTED_OR_WORD_PATTERN = re.compile(f"[{QUOTES}]([^{QUOTES}]*)[{QUOTES}]|([^{QUOTES} ,;]+)")
STOP_WORDS = frozenset(
    {"a", "about", "an", "and", "are", "as", "at", "be", "been", "but", "by", "can", "did", "do"}
    | {"does", "for", "from", "had", "has", "have", "he", "her", "his", "how", "i", "if", "in"}
    | {"is", "it", "its", "me", "my", "not", "of", "on", "or", "our", "she", "so", "than", "that"}
    | {"the", "their", "them", "there", "these", "they", "this", "to", "was", "we", "were", "what"}
    | {"when", "where", "which", "who", "why", "with", "would", "you", "your"}
)


def parse_query(query: str) -> list[Phrase]:
    """Return one phrase per quoted passage, and one per word that is not a stop word."""
    phrases: list[Phrase] = []
    for quoted_text, word in QUOTED_OR_WORD_PATTERN.findall(clean_text(query)):
        phrase = tuple(split_tokens(quoted_text or word))
        is_stop_word = bool(word) and STOP_WORDS.issuperset(phrase)
        if phrase and not is_stop_word and phrase not in phrases:
            phrases.append(phrase)

    term_count = sum(map(len, phrases))
    if term_count > MAX_TERM_COUNT:
        raise InvalidFieldsError({"query": f"term_count={term_count}, limit={MAX_TERM_COUNT}"})
    return phrases
