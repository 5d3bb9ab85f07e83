from civic_shelf.errors import ApiError, StorageFullError


class FileTooLargeError(ApiError):
    status_code = 413
    code = "file_too_large"


class UnsupportedFileError(ApiError):
    status_code = 422
    code = "unsupported_file"


class UnreadableFileError(ApiError):
    status_code = 422
    code = "unreadable_file"


class ProtectedFileError(ApiError):
    status_code = 422
    code = "protected_file"


UPLOAD_ERRORS: tuple[type[ApiError], ...] = (
    FileTooLargeError,
    UnsupportedFileError,
    UnreadableFileError,
    ProtectedFileError,
    StorageFullError,
)
