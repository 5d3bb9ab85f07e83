"""Text normalisation shared by indexing, querying and match highlighting."""

import re
import unicodedata

# Keeps a page under PostgreSQL's 1 MB limit on a tsvector.
MAX_INDEXED_PAGE_CHARACTERS = 50_000
# Thai, Lao, Myanmar, Khmer, kana and Han.
UNSPACED_SCRIPT_RANGES = (
    "\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3040-\u30ff\u3400-\u4dbf\u4e00-\u9fff"
    "\uf900-\ufaff\uff66-\uff9f\U00020000-\U0003ffff"
)
UNSPACED_RUN_PATTERN = re.compile(f"[{UNSPACED_SCRIPT_RANGES}]+")
# Latin letters whose accent is not a separate code point under NFD.
BASE_LETTERS = {"ø": "o", "ł": "l", "đ": "d", "ħ": "h", "\u0131": "i"}


def fold_character(character: str) -> str:
    """Return exactly one character: lower case, and without its accent if it is Latin."""
    folded = character.casefold()
    if len(folded) != 1:
        folded = character.lower()[0]
    base = unicodedata.normalize("NFD", folded)[0]
    return BASE_LETTERS.get(base, base if base.isascii() and base.isalpha() else folded)


class WordCharacterTable(dict[int, str]):
    """A lazily filled `str.translate` table that folds word characters and blanks the rest."""

    def __missing__(self, code_point: int) -> str:
        character = chr(code_point)
        is_word_character = unicodedata.category(character)[0] in "LMN"
        self[code_point] = fold_character(character) if is_word_character else " "
        return self[code_point]


WORD_CHARACTER_TABLE = WordCharacterTable()


def fold_words(text: str) -> str:
    """Fold NFC `text` and replace punctuation with spaces. Every offset stays valid."""
    return text.translate(WORD_CHARACTER_TABLE)


def split_tokens(text: str) -> list[str]:
    """Split NFC `text` into index terms. In a script without spaces each character is a term."""
    spaced_text = UNSPACED_RUN_PATTERN.sub(lambda run: f" {' '.join(run[0])} ", fold_words(text))
    return spaced_text.split()


def build_index_text(text: str) -> str:
    return " ".join(split_tokens(text[:MAX_INDEXED_PAGE_CHARACTERS]))


def fold_text(text: str) -> str:
    """Normalise a short value for substring search and sorting. Punctuation is kept."""
    normalized = unicodedata.normalize("NFKC", text).replace("\u2019", "'").replace("\0", " ")
    return " ".join("".join(map(fold_character, normalized)).casefold().split())
