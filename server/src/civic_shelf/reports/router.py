from datetime import datetime, timedelta, timezone
from typing import Annotated

from fastapi import APIRouter, Depends, Query, Response

from civic_shelf.context import Context
from civic_shelf.reports import overview
from civic_shelf.reports.schemas import Overview
from civic_shelf.reports.usage import build_usage_report

MAX_UTC_OFFSET_MINUTES = 14 * 60
MONTH_PATTERN = r"^[12][0-9]{3}-(0[1-9]|1[0-2])$"

admin_router = APIRouter(prefix="/admin", tags=["reports"])


async def get_time_zone(
    offset_minutes: Annotated[
        int,
        Query(
            alias="utcOffsetMinutes",
            description="Sets where days begin. Positive east of UTC: 420 is UTC+07:00.",
            ge=-MAX_UTC_OFFSET_MINUTES,
            le=MAX_UTC_OFFSET_MINUTES,
        ),
    ] = 0,
) -> timezone:
    return timezone(timedelta(minutes=offset_minutes))


TimeZone = Annotated[timezone, Depends(get_time_zone)]


@admin_router.get("/overview")
def get_overview(context: Context, time_zone: TimeZone) -> Overview:
    with context.database.begin_read() as session:
        return overview.get_overview(session, time_zone, context.get_now())


@admin_router.get(
    "/reports/usage",
    response_class=Response,
    responses={200: {"content": {"text/csv": {"schema": {"type": "string"}}}}},
)
def get_usage_report(
    month: Annotated[str, Query(pattern=MONTH_PATTERN, description="YYYY-MM")],
    context: Context,
    time_zone: TimeZone,
) -> Response:
    """Loans and queue joins in the month, per title."""
    month_start = datetime.strptime(month, "%Y-%m").replace(tzinfo=time_zone)
    with context.database.begin_read() as session:
        content = build_usage_report(session, month_start)
    headers = {"Content-Disposition": f'attachment; filename="usage-{month}.csv"'}
    return Response(content, media_type="text/csv", headers=headers)
