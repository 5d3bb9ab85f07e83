"""The SQLAlchemy tables."""

from civic_shelf.models.accounts import (
    AuthSession,
    EducationLevel,
    PasswordReset,
    RateLimitCounter,
    Role,
    User,
)
from civic_shelf.models.base import Base, UtcDateTime
from civic_shelf.models.book_text import BookText, TextPage
from civic_shelf.models.catalog import BookFormat, Category, SavedTitle, Title, TitleFacet
from civic_shelf.models.circulation import Hold, HoldState, Loan, LoanState
from civic_shelf.models.events import Event
from civic_shelf.models.notifications import (
    EmailType,
    Notification,
    NotificationSequence,
    NotificationType,
    OutboxEmail,
    ReadReceipt,
)
from civic_shelf.models.points import PointEntry, PointReason
from civic_shelf.models.rewards import Redemption, RedemptionState, Reward, RewardIcon
from civic_shelf.models.sync import Annotation, Bookmark, DatabaseIdentity, ReadingState

__all__ = [
    "Annotation",
    "AuthSession",
    "Base",
    "BookFormat",
    "BookText",
    "Bookmark",
    "Category",
    "DatabaseIdentity",
    "EducationLevel",
    "EmailType",
    "Event",
    "Hold",
    "HoldState",
    "Loan",
    "LoanState",
    "Notification",
    "NotificationSequence",
    "NotificationType",
    "OutboxEmail",
    "PasswordReset",
    "PointEntry",
    "PointReason",
    "RateLimitCounter",
    "ReadReceipt",
    "ReadingState",
    "Redemption",
    "RedemptionState",
    "Reward",
    "RewardIcon",
    "Role",
    "SavedTitle",
    "TextPage",
    "Title",
    "TitleFacet",
    "User",
    "UtcDateTime",
]
