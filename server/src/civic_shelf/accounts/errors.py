from civic_shelf.errors import ConflictError


class DuplicateEmailError(ConflictError):
    code = "duplicate_email"


class LastLibrarianError(ConflictError):
    code = "last_librarian"
