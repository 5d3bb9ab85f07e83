"""The application factory."""

import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, closing
from importlib.metadata import version

from fastapi import APIRouter, Depends, FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from civic_shelf import health
from civic_shelf.accounts import router as accounts
from civic_shelf.auth import router as auth
from civic_shelf.auth.dependencies import require_librarian, require_user
from civic_shelf.auth.throttle import AuthThrottle
from civic_shelf.catalog import admin_router as catalog_admin
from civic_shelf.catalog import content_router as catalog_content
from civic_shelf.catalog import router as catalog
from civic_shelf.circulation import router as circulation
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
from civic_shelf.events import router as events
from civic_shelf.middleware.body_limit import BodyLimitMiddleware
from civic_shelf.middleware.cache_control import CacheControlMiddleware
from civic_shelf.middleware.request_log import RequestLogMiddleware
from civic_shelf.notifications import router as notifications
from civic_shelf.notifications.hub import NotificationHub
from civic_shelf.points import router as points
from civic_shelf.reports import router as reports
from civic_shelf.rewards import router as rewards
from civic_shelf.scheduler import run_scheduler
from civic_shelf.search import router as search
from civic_shelf.settings import Settings
from civic_shelf.sync import router as sync

PUBLIC_ROUTERS: list[APIRouter] = [
    catalog_content.public_router,
    health.router,
    auth.router,
    notifications.stream_router,
]
USER_ROUTERS: list[APIRouter] = [
    catalog.router,
    catalog_content.router,
    search.router,
    accounts.router,
    circulation.loan_router,
    circulation.hold_router,
    notifications.router,
    sync.router,
    points.router,
    rewards.router,
    events.router,
]
LIBRARIAN_ROUTERS: list[APIRouter] = [
    catalog_admin.router,
    rewards.admin_router,
    events.admin_router,
    reports.admin_router,
]

logger = logging.getLogger(__name__)


def create_app(settings: Settings, clock: Clock = get_system_time) -> FastAPI:
    """Create the application over a database that is already migrated."""
    app = create_api()
    database = Database(settings)
    app.state.context = AppContext(settings, database, clock)
    app.state.auth_throttle = AuthThrottle(settings.address_limit_per_hour)
    app.state.notification_hub = NotificationHub(database)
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
        # A span would hold the client address beside a title's id or a search term.
        telemetry={"tracing": False, "metrics": False, "logs": False},
    )
    include_routers(app)
    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(CacheControlMiddleware)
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
    context: AppContext = app.state.context
    hub: NotificationHub = app.state.notification_hub
    if context.settings.smtp_host is None:
        logger.warning("CIVIC_SHELF_SMTP_HOST is not set, so the server sends no email")
    with closing(context.database):
        await hub.skip_existing_notifications()
        async with run_scheduler(context, hub):
            yield
