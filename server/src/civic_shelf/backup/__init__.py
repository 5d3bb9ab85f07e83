"""A backup is one ZIP file: a manifest, each table as JSON Lines, and the stored files.

The format names no dialect, so a backup from SQLite restores into PostgreSQL and the reverse.
"""
