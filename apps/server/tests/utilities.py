import time
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


def get_error(response):
    return response.status_code, response.json()["code"]


def run_concurrently(*actions):
    barrier = Barrier(len(actions))

    def run_after_barrier(action):
        barrier.wait()
        return action()

    with ThreadPoolExecutor(len(actions)) as executor:
        return list(executor.map(run_after_barrier, actions))


def wait_until(predicate, timeout=20):
    """Return the first truthy result of `predicate`, or its last result after `timeout` seconds."""
    deadline = time.monotonic() + timeout
    while not (result := predicate()) and time.monotonic() < deadline:
        time.sleep(0.05)
    return result
