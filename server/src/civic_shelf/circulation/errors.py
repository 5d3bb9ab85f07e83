from civic_shelf.errors import ConflictError


class LoanLimitError(ConflictError):
    code = "loan_limit"


class DuplicateLoanError(ConflictError):
    code = "duplicate_loan"


class NoCopiesError(ConflictError):
    code = "no_copies"


class HoldLimitError(ConflictError):
    code = "hold_limit"


class DuplicateHoldError(ConflictError):
    code = "duplicate_hold"


class CopyAvailableError(ConflictError):
    code = "copy_available"


class LoanEndedError(ConflictError):
    code = "loan_ended"


class RenewalLimitError(ConflictError):
    code = "renewal_limit"


class RenewalTooEarlyError(ConflictError):
    code = "renewal_too_early"


class HoldQueueNotEmptyError(ConflictError):
    code = "hold_queue_not_empty"
