"""The entry point that every parser module shares."""

import errno
import json
import logging
import signal
import sys
import warnings
from collections.abc import Callable
from dataclasses import asdict
from pathlib import Path

from civic_shelf.ingest.limits import MAX_TEXT_LENGTHS, PARSER_TIMEOUT_SECONDS
from civic_shelf.ingest.parsing.protocol import BookMetadata, ParseError
from civic_shelf.ingest.parsing.text import clean_text

MAX_MESSAGE_LENGTH = 300


def run_worker(parse: Callable[[Path, Path], BookMetadata | None]) -> None:
    """Call `parse(input_path, output_directory)` with the arguments, and print the outcome."""
    # The parent enforces the timeout. The alarm ends a parser whose parent was killed.
    signal.alarm(2 * PARSER_TIMEOUT_SECONDS)
    # A malformed file can make the libraries emit unbounded diagnostics.
    logging.disable()
    warnings.simplefilter("ignore")

    input_path, output_directory = map(Path, sys.argv[1:])
    try:
        metadata = parse(input_path, output_directory)
    except BaseException as error:  # A panic in resvg is not an Exception.
        json.dump({"error": describe_error(error)}, sys.stdout)
    else:
        json.dump({"metadata": serialize_metadata(metadata) if metadata else {}}, sys.stdout)


def serialize_metadata(metadata: BookMetadata) -> dict[str, object]:
    values = asdict(metadata)
    return values | {name: values[name][:length] for name, length in MAX_TEXT_LENGTHS.items()}


def describe_error(error: BaseException) -> dict[str, str]:
    """Classify `error`. The libraries raise arbitrary types for malformed input."""
    message = clean_text(str(error)[:MAX_MESSAGE_LENGTH])
    if isinstance(error, ParseError):
        return {"code": error.code, "message": message}
    if isinstance(error, OSError) and error.errno in (errno.ENOSPC, errno.EDQUOT, errno.EFBIG):
        return {"code": "storage_full", "message": message}
    return {"code": "unreadable_file", "message": f"{type(error).__name__}: {message}"}
