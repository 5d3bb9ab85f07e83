from civic_shelf.errors import ApiError, ConflictError


class LoanRequiredError(ApiError):
    status_code = 403
    code = "loan_required"


class TitleIncompleteError(ConflictError):
    code = "title_incomplete"


class TitlePublishedError(ConflictError):
    code = "title_published"


class DuplicateCategoryError(ConflictError):
    code = "duplicate_category"


class CategoryNotEmptyError(ConflictError):
    code = "category_not_empty"
