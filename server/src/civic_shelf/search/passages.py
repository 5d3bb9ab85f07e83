"""Chooses the excerpts that a search shows from one book's matching pages."""

from collections.abc import Iterator, Sequence
from typing import NamedTuple

from civic_shelf.ingest.parsing.protocol import PARAGRAPH_SEPARATOR
from civic_shelf.models import TextPage
from civic_shelf.search import schemas
from civic_shelf.search.matches import Match, find_matches
from civic_shelf.search.query import Phrase

# These two limits keep search from disclosing a licensed book.
MAX_PASSAGES_PER_TITLE = 3
MAX_PASSAGE_LENGTH = 200
# Bounds the work on a page that repeats one word.
MAX_MATCHES_PER_PARAGRAPH = 100


class Candidate(NamedTuple):
    """A paragraph with its matches, and the best run of them that fits one passage."""

    paragraph: str
    label: str
    locator: str
    matches: list[Match]
    cluster: list[Match]


def select_passages(pages: Sequence[TextPage], phrases: list[Phrase]) -> list[schemas.Passage]:
    """Prefer passages with more of `phrases`, then follow the order of `pages`."""
    candidates = [candidate for page in pages for candidate in list_candidates(page, phrases)]
    candidates.sort(key=lambda candidate: -count_phrases(candidate.cluster))
    return [build_passage(candidate) for candidate in candidates[:MAX_PASSAGES_PER_TITLE]]


def list_candidates(page: TextPage, phrases: list[Phrase]) -> Iterator[Candidate]:
    page_matches = find_matches(page.text, phrases)
    offset = 0
    for paragraph, locator in zip(page.text.split(PARAGRAPH_SEPARATOR), page.locators, strict=True):
        matches = clip_matches(page_matches, offset, offset + len(paragraph))
        if matches:
            cluster = find_best_cluster(matches[:MAX_MATCHES_PER_PARAGRAPH])
            yield Candidate(paragraph, page.label, locator, matches, cluster)
        offset += len(paragraph) + len(PARAGRAPH_SEPARATOR)


def clip_matches(matches: list[Match], start: int, end: int) -> list[Match]:
    """Return the matches that begin in the range, cut at `end` and relative to `start`."""
    return [
        Match(match.start - start, min(match.end, end) - start, match.phrase)
        for match in matches
        if start <= match.start < end
    ]


def find_best_cluster(matches: list[Match]) -> list[Match]:
    clusters = (
        [match for match in matches[index:] if match.end - first.start <= MAX_PASSAGE_LENGTH]
        or [first]
        for index, first in enumerate(matches)
    )
    return max(clusters, key=lambda cluster: (count_phrases(cluster), len(cluster)))


def count_phrases(matches: list[Match]) -> int:
    return len({match.phrase for match in matches})


def build_passage(candidate: Candidate) -> schemas.Passage:
    start, end = find_window(candidate.paragraph, candidate.cluster)
    text = candidate.paragraph[start:end]
    return schemas.Passage(
        text=text,
        label=candidate.label,
        locator=candidate.locator,
        matches=build_ranges(text, clip_matches(candidate.matches, start, end)),
    )


def find_window(paragraph: str, cluster: list[Match]) -> tuple[int, int]:
    """Return a range around `cluster` that starts and ends between words where it can."""
    cluster_start, cluster_end = cluster[0].start, max(match.end for match in cluster)
    leading_length = max(0, MAX_PASSAGE_LENGTH - (cluster_end - cluster_start)) // 3
    start = max(0, min(cluster_start - leading_length, len(paragraph) - MAX_PASSAGE_LENGTH))
    end = start + MAX_PASSAGE_LENGTH
    if start > 0 and (space := paragraph.find(" ", start - 1, cluster_start)) >= 0:
        start = space + 1
    if end < len(paragraph) and (space := paragraph.rfind(" ", cluster_end, end + 1)) >= 0:
        end = space
    return start, end


def build_ranges(text: str, matches: list[Match]) -> list[schemas.PassageMatch]:
    """Convert to UTF-16 offsets, and merge matches that overlap."""
    ranges: list[schemas.PassageMatch] = []
    for match in matches:
        start, end = count_utf16_units(text[: match.start]), count_utf16_units(text[: match.end])
        if ranges and start < ranges[-1].end:
            ranges[-1].end = max(ranges[-1].end, end)
        else:
            ranges.append(schemas.PassageMatch(start=start, end=end))
    return ranges


def count_utf16_units(text: str) -> int:
    return len(text.encode("utf-16-le")) // 2
