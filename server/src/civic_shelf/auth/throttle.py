"""Protects one server process from floods on the routes that hash a password or send mail."""

from asyncio import Semaphore
from collections.abc import AsyncIterator
from math import ceil
from time import time

from fastapi import Depends, Request
from limits import RateLimitItemPerHour
from limits.storage import MemoryStorage
from limits.strategies import FixedWindowRateLimiter

from civic_shelf.errors import RateLimitedError

MAX_CONCURRENT_REQUESTS = 4


class AuthThrottle:
    def __init__(self, address_limit_per_hour: int) -> None:
        # A class that signs up at once would otherwise fill the thread pool and stall borrowers.
        self.semaphore = Semaphore(MAX_CONCURRENT_REQUESTS)
        # These counters stay in memory so that no client address is ever stored.
        self._limiter = FixedWindowRateLimiter(MemoryStorage())
        self._limit = RateLimitItemPerHour(address_limit_per_hour)

    def record_request(self, path: str, address: str) -> None:
        if not self._limiter.hit(self._limit, path, address):
            reset_time = self._limiter.get_window_stats(self._limit, path, address).reset_time
            raise RateLimitedError("address", max(ceil(reset_time - time()), 1))


async def throttle_request(request: Request) -> AsyncIterator[None]:
    throttle: AuthThrottle = request.app.state.auth_throttle
    throttle.record_request(request.scope["path"], request.client.host if request.client else "")
    async with throttle.semaphore:
        yield


THROTTLE = Depends(throttle_request, scope="function")
