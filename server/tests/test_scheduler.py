from threading import Event

from civic_shelf import scheduler
from tests.support.servers import TIMEOUT_SECONDS, wait_until

INTERVAL_SECONDS = 0.01


def test_a_slow_job_neither_overlaps_itself_nor_blocks_another(client, monkeypatch):
    slow_calls, fast_calls, release = [], [], Event()

    def run_slow_job(context):
        slow_calls.append(context)
        release.wait(TIMEOUT_SECONDS)

    jobs = {run_slow_job: INTERVAL_SECONDS, fast_calls.append: INTERVAL_SECONDS}
    monkeypatch.setattr(scheduler, "INTERVAL_SECONDS_BY_JOB", jobs)

    with client:
        wait_until(lambda: slow_calls and len(fast_calls) >= 5)
        slow_call_count = len(slow_calls)
        release.set()

    assert slow_call_count == 1


def test_a_job_that_fails_runs_again(client, monkeypatch):
    calls = []

    def run_failing_job(context):
        calls.append(context)
        raise ConnectionError

    monkeypatch.setattr(scheduler, "INTERVAL_SECONDS_BY_JOB", {run_failing_job: INTERVAL_SECONDS})

    with client:
        assert wait_until(lambda: len(calls) >= 2)
