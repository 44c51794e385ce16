"""Bounds the peak memory of a process."""

import threading

# A password hash takes 19 MiB, and decoding a camera original 50 MB or more. Their threads hold
# this lock, so that the two never add up. Do not acquire it on the event loop.
LARGE_ALLOCATION_LOCK = threading.Lock()
