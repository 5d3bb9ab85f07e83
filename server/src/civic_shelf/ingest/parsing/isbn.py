import re
from collections.abc import Iterable

ISBN_PATTERN = re.compile(r"(?:URN:)?(?:ISBN:?)?(97[89][0-9]{10}|[0-9]{9}[0-9X])")


def find_isbn(identifiers: Iterable[str]) -> str | None:
    """Return the first identifier that is a valid ISBN, without its prefix and hyphens."""
    for identifier in identifiers:
        match = ISBN_PATTERN.fullmatch(re.sub(r"[\s-]", "", identifier).upper())
        if match and has_valid_check_digit(match[1]):
            return match[1]
    return None


def has_valid_check_digit(isbn: str) -> bool:
    digits = [10 if character == "X" else int(character) for character in isbn]
    if len(digits) == 10:
        return sum(digit * (10 - index) for index, digit in enumerate(digits)) % 11 == 0
    return (sum(digits[::2]) + 3 * sum(digits[1::2])) % 10 == 0
