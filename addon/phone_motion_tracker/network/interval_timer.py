"""Periodic work inside a polled server."""

import math


class IntervalTimer:
    """Is due at once, and then each time that interval_seconds has passed since it restarted."""

    def __init__(self, interval_seconds: float) -> None:
        self._interval_seconds = interval_seconds
        self._due_seconds = -math.inf

    def restart_if_due(self, now_seconds: float) -> bool:
        if now_seconds < self._due_seconds:
            return False
        self._due_seconds = now_seconds + self._interval_seconds
        return True
