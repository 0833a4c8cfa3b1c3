import time

# Only a failing test waits this long.
TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.05


def wait_until(get_result):
    """Poll `get_result()`, and return its first true value."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (result := get_result()):
        assert time.monotonic() < deadline, f"No result in timeout_seconds={TIMEOUT_SECONDS}"
        time.sleep(POLL_INTERVAL_SECONDS)
    return result
