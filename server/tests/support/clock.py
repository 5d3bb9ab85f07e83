from datetime import UTC, datetime, timedelta


class FakeClock:
    """A clock that moves only when a test advances it.

    It starts at the system time, so rows that it dates are also valid in a server process.
    """

    def __init__(self):
        self.now = datetime.now(UTC).replace(microsecond=0)

    def __call__(self):
        return self.now

    def advance(self, **duration):
        self.now += timedelta(**duration)
