"""Cleaning of strings that come out of a book."""

import re
import unicodedata
from collections.abc import Iterable

# Controls other than whitespace, the soft hyphen, the word joiner, surrogates, the BOM, and the
# noncharacter that PDFium puts where it has rejoined a hyphenated word.
INVISIBLE_PATTERN = re.compile(
    "[\x00-\x08\x0e-\x1b\x7f-\x84\x86-\x9f\xad\u2060\ud800-\udfff\ufeff\ufffe\uffff]"
)
# Latin ligatures and Arabic presentation forms, which nobody types into a search field.
PRESENTATION_FORM_PATTERN = re.compile("[\ufb00-\ufdff\ufe70-\ufefc]+")
LANGUAGE_TAG_PATTERN = re.compile(r"[A-Za-z]{2,3}(-[A-Za-z0-9]{1,8}){0,3}")
# A year alone, or at the start of YYYYMMDD.
YEAR_PATTERN = re.compile(r"(?<![0-9])((?:1[0-9]|20)[0-9]{2})(?:[0-9]{4})?(?![0-9])")


def clean_text(text: str) -> str:
    """Return `text` as one line in NFC, without invisible characters."""
    text = INVISIBLE_PATTERN.sub("", text)
    text = PRESENTATION_FORM_PATTERN.sub(lambda run: unicodedata.normalize("NFKC", run[0]), text)
    return unicodedata.normalize("NFC", " ".join(text.split()))


def join_names(names: Iterable[str]) -> str:
    return ", ".join(dict.fromkeys(name for name in names if name))


def find_language(candidates: Iterable[str]) -> str:
    """Return the first candidate that is a BCP 47 tag of a determined language."""
    for candidate in candidates:
        tag = candidate.replace("_", "-")
        if LANGUAGE_TAG_PATTERN.fullmatch(tag) and tag.lower() != "und":
            return tag
    return ""


def find_year(dates: Iterable[str]) -> int | None:
    matches = (YEAR_PATTERN.search(date) for date in dates)
    return next((int(match[1]) for match in matches if match), None)
