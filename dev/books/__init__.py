"""Sample books for development and tests, built from the Markdown files in sources/."""
