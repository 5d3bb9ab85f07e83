"""What routes and jobs need from the running application."""

from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection

from civic_shelf.clock import Clock
from civic_shelf.database import Database
from civic_shelf.settings import Settings


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    database: Database
    get_now: Clock


# Dependencies are coroutines because FastAPI runs each plain function in a thread.
async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]
