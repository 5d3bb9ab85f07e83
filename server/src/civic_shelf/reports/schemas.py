import datetime

from pydantic import Field

from civic_shelf.catalog.schemas import Title
from civic_shelf.schemas import ApiModel


class DailyLoanCount(ApiModel):
    date: datetime.date
    loan_count: int


class Overview(ApiModel):
    active_loan_count: int
    waiting_hold_count: int
    reader_count: int
    title_count: int
    category_count: int
    draft_event_count: int
    reward_count: int
    pending_redemption_count: int
    loans_per_day: list[DailyLoanCount] = Field(description="The last 14 days, ending today.")
    titles_in_demand: list[Title] = Field(
        description="Up to 5 titles, most waiting holds per copy first."
    )
