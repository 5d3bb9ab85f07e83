"""A title's education levels, which are stored as a bit mask."""

from collections.abc import Iterable
from enum import StrEnum


class Level(StrEnum):
    BASIC = "basic"
    HIGHER = "higher"
    NONFORMAL = "nonformal"


LEVEL_BITS = {Level.BASIC: 1, Level.HIGHER: 2, Level.NONFORMAL: 4}


def encode_levels(levels: Iterable[Level]) -> int:
    return sum(LEVEL_BITS[level] for level in set(levels))


def decode_levels(level_mask: int) -> list[Level]:
    return [level for level, bit in LEVEL_BITS.items() if level_mask & bit]
