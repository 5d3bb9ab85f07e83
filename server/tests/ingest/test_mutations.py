"""Uploads seeded mutations of the sample books. MUTATION_SEED_COUNT sets a longer run."""

import os
import re
from functools import cache
from io import BytesIO
from random import Random
from zipfile import ZipFile

import pytest

from dev.books.builder import build_book
from dev.books.manuscript import read_manuscript
from tests.support.books import build_zip
from tests.support.library import upload_to_new_draft

SEEDS = range(int(os.environ.get("MUTATION_SEED_COUNT", "5")))
XML_VALUE_PATTERN = re.compile(rb'(?<==")[^"]*(?=")|(?<=>)[^<]+(?=</)')
XML_VALUES = [b"", b"../../x", b"%00", b"%ff", b"#", b"//[", b"-1", b"&#x10FFFF;", b"9" * 5000]
PDF_NUMBER_PATTERN = re.compile(rb"(?<= )[0-9]+(?= )")
PDF_NUMBERS = [b"0", b"1", b"-1", b"99999999999", b"null", b"(text)"]


@cache
def build_sample(slug):
    return build_book(read_manuscript(slug))


def mutate_bytes(content, random):
    mutated = bytearray(content)
    for _ in range(random.randint(1, 8)):
        offset = random.randrange(len(mutated))
        mutated[offset : offset + random.randint(0, 4)] = random.randbytes(random.randint(0, 4))
    return bytes(mutated)


def replace_values(content, pattern, values, random):
    return pattern.sub(
        lambda match: random.choice(values) if random.random() < 0.05 else match[0], content
    )


def mutate_xml_values(content, random):
    with ZipFile(BytesIO(content)) as archive:
        entries = {
            name: replace_values(archive.read(name), XML_VALUE_PATTERN, XML_VALUES, random)
            for name in archive.namelist()
        }
    return build_zip(entries)


def mutate_pdf_numbers(content, random):
    return replace_values(content, PDF_NUMBER_PATTERN, PDF_NUMBERS, random)


@pytest.mark.parametrize("seed", SEEDS)
@pytest.mark.parametrize(
    ("slug", "mutate"),
    [
        ("how-votes-are-counted", mutate_bytes),
        ("how-votes-are-counted", mutate_xml_values),
        ("know-your-rights", mutate_bytes),
        ("know-your-rights", mutate_pdf_numbers),
    ],
)
def test_mutated_book_is_accepted_or_refused(librarian_client, slug, mutate, seed):
    response = upload_to_new_draft(librarian_client, mutate(build_sample(slug), Random(seed)))

    assert response.status_code in (200, 422)
