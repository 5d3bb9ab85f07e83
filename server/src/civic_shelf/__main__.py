"""Runs the civic-shelf command as `python -m civic_shelf`."""

from civic_shelf.cli import app

if __name__ == "__main__":
    app(prog_name="civic-shelf")
