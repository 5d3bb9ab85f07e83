"""The application factory."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import APIRouter, Depends, FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from civic_shelf import health
from civic_shelf.auth.dependencies import require_librarian, require_user
from civic_shelf.clock import Clock, get_system_time
from civic_shelf.context import AppContext
from civic_shelf.database import Database
from civic_shelf.error_handlers import add_error_handlers
from civic_shelf.errors import (
    BodyTooLargeError,
    DatabaseUnavailableError,
    ForbiddenError,
    InvalidFieldsError,
    InvalidTokenError,
    StorageFullError,
    describe_errors,
)
from civic_shelf.middleware.body_limit import BodyLimitMiddleware
from civic_shelf.middleware.request_log import RequestLogMiddleware
from civic_shelf.settings import Settings

PUBLIC_ROUTERS: list[APIRouter] = [
    health.router,
]
USER_ROUTERS: list[APIRouter] = []
LIBRARIAN_ROUTERS: list[APIRouter] = []


def create_app(settings: Settings, clock: Clock = get_system_time) -> FastAPI:
    """Create the application over a database that is already migrated."""
    app = create_api()
    app.state.context = AppContext(settings, Database(settings), clock)
    return app


def create_api() -> FastAPI:
    """Create the routes and middleware, which is all that the OpenAPI document needs."""
    app = FastAPI(
        title="Civic Shelf API",
        version=version("civic-shelf"),
        lifespan=run_background_tasks,
        generate_unique_id_function=get_operation_id,
        separate_input_output_schemas=False,
        responses=describe_errors(
            BodyTooLargeError, InvalidFieldsError, DatabaseUnavailableError, StorageFullError
        ),
        redirect_slashes=False,
        # The interactive pages load their scripts from a third-party host.
        docs_url=None,
        redoc_url=None,
    )
    include_routers(app)
    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)
    return app


def include_routers(app: FastAPI) -> None:
    for router in PUBLIC_ROUTERS:
        app.include_router(router)
    for router in USER_ROUTERS:
        app.include_router(
            router,
            dependencies=[Depends(require_user)],
            responses=describe_errors(InvalidTokenError),
        )
    for router in LIBRARIAN_ROUTERS:
        app.include_router(
            router,
            dependencies=[Depends(require_librarian)],
            responses=describe_errors(InvalidTokenError, ForbiddenError),
        )


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


@asynccontextmanager
async def run_background_tasks(app: FastAPI) -> AsyncIterator[None]:
    yield
    app.state.context.database.close()
