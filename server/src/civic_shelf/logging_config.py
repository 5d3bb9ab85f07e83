"""Logging that holds no token, email, search term or client address."""

import logging
from traceback import format_tb
from typing import Any


class PrivateFormatter(logging.Formatter):
    """Formats an exception as its types and frames, because its message can quote user input."""

    def formatException(self, exc_info: Any) -> str:  # noqa: N802
        return format_exception_chain(exc_info[1])


def format_exception_chain(error: BaseException | None) -> str:
    chain: list[BaseException] = []
    while error is not None and error not in chain:
        chain.append(error)
        error = error.__cause__ or error.__context__
    return "\nCaused by ".join(map(_format_exception, chain))


def _format_exception(error: BaseException) -> str:
    code_names = ("errno", "sqlite_errorname", "sqlstate")
    codes = [f"{name}={code}" for name in code_names if (code := getattr(error, name, None))]
    heading = " ".join([f"{type(error).__module__}.{type(error).__qualname__}", *codes])
    members = error.exceptions if isinstance(error, BaseExceptionGroup) else ()
    frames = "".join(format_tb(error.__traceback__)).rstrip()
    return "\n".join([heading, frames, *map(_format_exception, members)])


LOGGING_CONFIG: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "private": {"()": PrivateFormatter, "fmt": "%(asctime)s %(levelname)s %(name)s %(message)s"}
    },
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "private"}},
    # At INFO, uvicorn logs the client address and the full URL of each connection.
    "root": {"handlers": ["stderr"], "level": "WARNING"},
    "loggers": {"civic_shelf": {"level": "INFO"}},
}
