"""Bulk import of a directory of books, with an optional metadata sheet."""
