"""Copies tables to and from JSON Lines: the column names, then one array per row.

Tables are reflected instead of taken from the models, because a backup can be older than the code.
"""

import json
from collections.abc import Callable, Iterator
from datetime import datetime
from itertools import islice
from typing import IO, Any
from uuid import UUID
from zipfile import ZipFile

from sqlalchemy import Connection, MetaData, Table, func, select

BATCH_SIZE = 1_000
LOAD_CACHE_KIBIBYTES = 384 * 1024
VALUE_DECODERS: dict[type, Callable[[str], object]] = {datetime: datetime.fromisoformat, UUID: UUID}


def dump_tables(connection: Connection, table_names: list[str], archive: ZipFile) -> None:
    encoder = json.JSONEncoder(default=_encode_value, ensure_ascii=False)
    for table in _reflect_tables(connection, table_names):
        result = connection.execute(select(table).execution_options(yield_per=BATCH_SIZE))
        with archive.open(_get_member_name(table), "w", force_zip64=True) as member:
            member.write(f"{encoder.encode(list(result.keys()))}\n".encode())
            for rows in result.partitions():
                member.write("".join(f"{encoder.encode(tuple(row))}\n" for row in rows).encode())


def load_tables(connection: Connection, table_names: list[str], archive: ZipFile) -> None:
    if connection.dialect.name == "sqlite":
        # Random keys touch every index page, and the default cache would rewrite one for each row.
        connection.exec_driver_sql(f"PRAGMA cache_size=-{LOAD_CACHE_KIBIBYTES}")
    for table in _reflect_tables(connection, table_names):
        # Migrations insert initial rows into some tables.
        connection.execute(table.delete())
        with archive.open(_get_member_name(table)) as member:
            rows = _read_rows(member, table)
            while batch := list(islice(rows, BATCH_SIZE)):
                connection.execute(table.insert(), batch)
        if connection.dialect.name == "postgresql":
            _advance_sequence(connection, table)


def _reflect_tables(connection: Connection, table_names: list[str]) -> list[Table]:
    metadata = MetaData()
    metadata.reflect(connection, only=table_names)
    return metadata.sorted_tables


def _get_member_name(table: Table) -> str:
    return f"tables/{table.name}.jsonl"


def _encode_value(value: datetime | UUID) -> str:
    # SQLite stores a UUID as 32 hexadecimal digits and reflects the column as text.
    return value.hex if isinstance(value, UUID) else value.isoformat()


def _read_rows(member: IO[bytes], table: Table) -> Iterator[dict[str, Any]]:
    column_names = json.loads(member.readline())
    decoders = {
        column.name: VALUE_DECODERS[column.type.python_type]
        for column in table.columns
        if column.type.python_type in VALUE_DECODERS
    }
    for line in member:
        row = dict(zip(column_names, json.loads(line), strict=True))
        for name, decode_value in decoders.items():
            if row[name] is not None:
                row[name] = decode_value(row[name])
        yield row


def _advance_sequence(connection: Connection, table: Table) -> None:
    """Move a serial column's sequence past the ids that were inserted explicitly."""
    if (column := table.autoincrement_column) is not None:
        sequence_name = func.pg_get_serial_sequence(table.name, column.name)
        connection.execute(select(func.setval(sequence_name, func.max(column))))
