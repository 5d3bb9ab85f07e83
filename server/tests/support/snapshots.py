"""Everything that an installation stores, in a form that can be compared."""

from contextlib import closing

from sqlalchemy import select

from civic_shelf.database import Database
from civic_shelf.models import Base
from tests.support.library import list_stored_files


def read_snapshot(settings):
    """Map each table name to its rows and each file path to its bytes, without the database id."""
    with closing(Database(settings)) as database, database.begin_read() as session:
        tables = {
            name: session.execute(select(table).order_by(*table.primary_key)).all()
            for name, table in Base.metadata.tables.items()
            if name != "database_identity"
        }
    files = {
        path.relative_to(settings.data_directory): path.read_bytes()
        for path in list_stored_files(settings)
    }
    return tables | files
