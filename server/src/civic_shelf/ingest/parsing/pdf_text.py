"""Rejoining of a PDF page's lines into paragraphs, so that its text can reflow."""

import re
from itertools import pairwise

from civic_shelf.ingest.parsing.text import clean_text
from civic_shelf.search.tokens import UNSPACED_RUN_PATTERN

SENTENCE_END_PATTERN = re.compile(r"[.!?:\u3002\u061f\u0964][\"'\u2019\u201d)]*$")
LIST_MARKER_PATTERN = re.compile(r"([\u2022\u25aa\u25cf]|\(?([0-9]{1,3}|[a-z])[.)]) ")
# Fractions of the page's full line length below which a line ends its paragraph.
SHORT_LINE_RATIO = 0.6
SHORT_SENTENCE_LINE_RATIO = 0.9


def split_paragraphs(page_text: str) -> list[str]:
    lines = [line for line in map(clean_text, page_text.splitlines()) if line]
    if not lines:
        return []
    # The upper quartile ignores both headings and a few unusually long lines.
    full_length = sorted(map(len, lines))[len(lines) * 3 // 4]
    paragraphs = [[lines[0]]]
    for previous_line, line in pairwise(lines):
        if is_paragraph_break(previous_line, line, full_length):
            paragraphs.append([line])
        elif UNSPACED_RUN_PATTERN.fullmatch(previous_line[-1] + line[0]):
            paragraphs[-1].append(line)
        else:
            paragraphs[-1].append(f" {line}")
    return ["".join(parts) for parts in paragraphs]


def is_paragraph_break(previous_line: str, line: str, full_length: int) -> bool:
    if LIST_MARKER_PATTERN.match(line):
        return True
    if line[0].islower():
        return False
    ends_sentence = SENTENCE_END_PATTERN.search(previous_line)
    ratio = SHORT_SENTENCE_LINE_RATIO if ends_sentence else SHORT_LINE_RATIO
    return len(previous_line) < full_length * ratio
