"""Interpreter settings that keep short requests fast beside long ones."""

import gc
import sys

THREAD_SWITCH_SECONDS = 0.0002
YOUNG_OBJECT_THRESHOLD = 20_000


def tune_interpreter() -> None:
    # A request releases the interpreter lock at each database call. While another thread computes,
    # as in an import, it waits this long to reacquire it; the default is 5 ms.
    sys.setswitchinterval(THREAD_SWITCH_SECONDS)
    # With the default of 700, a request's own objects survive into the oldest generation and
    # trigger full collections, each of which pauses every thread.
    gc.set_threshold(YOUNG_OBJECT_THRESHOLD)
