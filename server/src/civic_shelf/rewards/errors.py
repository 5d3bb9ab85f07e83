from civic_shelf.errors import ConflictError, ForbiddenError


class InsufficientPointsError(ConflictError):
    code = "insufficient_points"


class NoStockError(ConflictError):
    code = "no_stock"


class RedemptionNotPendingError(ConflictError):
    code = "redemption_not_pending"


class OwnRedemptionError(ForbiddenError):
    code = "own_redemption"
