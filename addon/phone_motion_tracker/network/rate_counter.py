"""Counts events by key in windows of about one second."""

from collections import Counter


class RateCounter:
    def __init__(self, now_seconds: float) -> None:
        self._counts: Counter[str] = Counter()
        self._previous_counts: Counter[str] = Counter()
        self._window_start_seconds = now_seconds
        self._previous_window_seconds = 1.0

    def advance_window(self, now_seconds: float) -> None:
        elapsed_seconds = now_seconds - self._window_start_seconds
        if elapsed_seconds >= 1:
            self._previous_counts, self._counts = self._counts, Counter()
            self._previous_window_seconds = elapsed_seconds
            self._window_start_seconds = now_seconds

    def count_event(self, key: str) -> None:
        self._counts[key] += 1

    def is_at_limit(self, key: str, max_per_second: int) -> bool:
        # After a Blender stall, this window receives everything that was sent during the long previous one.
        return self._counts[key] >= max_per_second * int(self._previous_window_seconds)

    def get_rate_per_second(self, key: str) -> float:
        return self._previous_counts[key] / self._previous_window_seconds
