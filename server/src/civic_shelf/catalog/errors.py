from civic_shelf.errors import ApiError, ConflictError


class LoanRequiredError(ApiError):
    status_code = 403
    code = "loan_required"


class RangeNotSatisfiableError(ApiError):
    status_code = 416
    code = "range_not_satisfiable"

    def __init__(self, content_range: str) -> None:
        super().__init__(f"the range starts beyond the file: content_range={content_range}")
        self.headers = {"Content-Range": content_range}


class TitleIncompleteError(ConflictError):
    code = "title_incomplete"


class TitlePublishedError(ConflictError):
    code = "title_published"


class DuplicateCategoryError(ConflictError):
    code = "duplicate_category"


class CategoryNotEmptyError(ConflictError):
    code = "category_not_empty"
