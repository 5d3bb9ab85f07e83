"""Engines and transactions for SQLite and PostgreSQL."""

import errno
import sqlite3
from collections.abc import Callable, Mapping, Sequence
from contextlib import AbstractContextManager
from threading import Lock
from typing import Any, TypeVar

from anyio import to_thread
from sqlalchemy import URL, Connection, Engine, Executable, Row, create_engine, event, make_url
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.compiler import compiles
from sqlalchemy.orm import Session, sessionmaker
from sqlalchemy.sql.compiler import SQLCompiler
from sqlalchemy.sql.functions import ReturnTypeFromArgs

from civic_shelf.settings import Settings

SQLITE_FILE_NAME = "civic-shelf.sqlite3"
LOCK_TIMEOUT_SECONDS = 30
POSTGRESQL_DISK_FULL = "53100"

AnyRow = Row[*tuple[Any, ...]]
ResultT = TypeVar("ResultT")


class Database:
    """Opens sessions. Use them in a `with` block inside the handler, never in a dependency."""

    def __init__(self, settings: Settings) -> None:
        self.url = get_database_url(settings)
        self.is_sqlite = self.url.get_backend_name() == "sqlite"
        if self.is_sqlite:
            # One connection that takes the write lock at BEGIN serialises every writer.
            self.write_engine = create_sqlite_engine(self.url, "BEGIN IMMEDIATE", max_overflow=0)
            self.read_engine = create_sqlite_engine(self.url, "BEGIN", pool_size=16)
            self._lookup_engine = create_sqlite_engine(self.url, begin_statement=None)
        else:
            self.write_engine = _create_postgresql_engine(self.url, "READ COMMITTED")
            self.read_engine = _create_postgresql_engine(self.url, "REPEATABLE READ")
            self._lookup_engine = _create_postgresql_engine(self.url, "AUTOCOMMIT")
        self._read_sessions = sessionmaker(self.read_engine, autoflush=False)
        self._write_sessions = sessionmaker(self.write_engine, expire_on_commit=False)
        self._inline_connection: Connection | None = None
        self._inline_lock = Lock()

    def begin_read(self) -> AbstractContextManager[Session]:
        """Open a session that sees one snapshot and never commits."""
        return self._read_sessions()

    def begin_write(self) -> AbstractContextManager[Session]:
        """Open a session that commits at the end of the block, or rolls back on an error."""
        return self._write_sessions.begin()

    async def fetch_rows(
        self, statement: Executable, parameters: Mapping[str, Any]
    ) -> Sequence[AnyRow]:
        """Run one SELECT that an index bounds. A scan belongs in `begin_read`, in a thread."""
        if self.is_sqlite:
            # A WAL reader waits for no lock, and the lookup costs less than a thread switch.
            with self._inline_lock:
                return self._get_inline_connection().execute(statement, parameters).all()
        return await to_thread.run_sync(self._execute_lookup, statement, parameters)

    async def run_read(self, read: Callable[[Session], ResultT]) -> ResultT:
        """Call `read` with a `begin_read` session. As in `fetch_rows`, it must not scan."""
        if self.is_sqlite:
            return self._call_with_read_session(read)
        return await to_thread.run_sync(self._call_with_read_session, read)

    def close(self) -> None:
        if self._inline_connection is not None:
            self._inline_connection.close()
            self._inline_connection = None
        for engine in (self._lookup_engine, self.read_engine, self.write_engine):
            engine.dispose()

    def _get_inline_connection(self) -> Connection:
        # The driver is in autocommit mode, so keeping this connection holds no snapshot.
        if self._inline_connection is None:
            self._inline_connection = self._lookup_engine.connect()
        return self._inline_connection

    def _call_with_read_session(self, read: Callable[[Session], ResultT]) -> ResultT:
        with self.begin_read() as session:
            return read(session)

    def _execute_lookup(
        self, statement: Executable, parameters: Mapping[str, Any]
    ) -> Sequence[AnyRow]:
        with self._lookup_engine.connect() as connection:
            return connection.execute(statement, parameters).all()


def get_database_url(settings: Settings) -> URL:
    if settings.database_url is None:
        return URL.create("sqlite", database=str(settings.data_directory / SQLITE_FILE_NAME))
    return make_url(settings.database_url)


def create_sqlite_engine(
    url: URL,
    begin_statement: str | None,
    *,
    pool_size: int = 1,
    max_overflow: int = -1,
    enforce_foreign_keys: bool = True,
) -> Engine:
    engine = create_engine(
        url,
        # isolation_level=None stops the driver from issuing its own deferred BEGIN.
        connect_args={"isolation_level": None, "timeout": LOCK_TIMEOUT_SECONDS},
        hide_parameters=True,
        pool_size=pool_size,
        max_overflow=max_overflow,
        pool_timeout=LOCK_TIMEOUT_SECONDS,
        pool_use_lifo=True,
    )

    @event.listens_for(engine, "connect")
    def set_pragmas(connection: sqlite3.Connection, _record: object) -> None:
        connection.execute("PRAGMA journal_mode=WAL")
        connection.execute("PRAGMA synchronous=FULL")
        connection.execute(f"PRAGMA foreign_keys={int(enforce_foreign_keys)}")

    if begin_statement is not None:

        @event.listens_for(engine, "begin")
        def begin_transaction(connection: Connection) -> None:
            connection.exec_driver_sql(begin_statement)

    return engine


def _create_postgresql_engine(url: URL, isolation_level: str) -> Engine:
    return create_engine(
        url,
        hide_parameters=True,
        isolation_level=isolation_level,
        pool_size=5,
        max_overflow=0,
        pool_timeout=LOCK_TIMEOUT_SECONDS,
        pool_pre_ping=True,
    )


def is_storage_full_error(error: BaseException) -> bool:
    """Tell whether a file or database write failed for lack of disk space."""
    cause = error.orig if isinstance(error, DBAPIError) else error
    if isinstance(cause, OSError):
        return cause.errno in (errno.ENOSPC, errno.EDQUOT, errno.EFBIG)
    if isinstance(cause, sqlite3.OperationalError):
        return cause.sqlite_errorcode in (sqlite3.SQLITE_FULL, sqlite3.SQLITE_IOERR_SHMSIZE)
    return getattr(cause, "sqlstate", None) == POSTGRESQL_DISK_FULL


class Greatest(ReturnTypeFromArgs[int]):
    """The SQL function GREATEST, which SQLite calls MAX."""

    name = "greatest"
    inherit_cache = True


@compiles(Greatest, "sqlite")
def _compile_greatest(element: Greatest, compiler: SQLCompiler, **options: Any) -> str:
    return f"max({compiler.process(element.clauses, **options)})"
