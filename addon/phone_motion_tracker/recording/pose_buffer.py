"""The poses of one take, in any arrival order and in bounded memory."""

import math
from array import array
from dataclasses import dataclass

import numpy as np

from ..network.messages import Pose
from .quaternions import FloatArray

MAX_TAKE_SECONDS = 30 * 60
# Twice ARKit's rate for a whole take: 22 MB.
MAX_POSE_COUNT = MAX_TAKE_SECONDS * 120
# The app stops a take at the limit itself. This margin lets its stop command arrive first.
LIMIT_MARGIN_SECONDS = 1

LENS_FIELDS = ("focal_length_mm", "focus_distance_meters", "f_stop", "depth_of_field_enabled")
_COLUMN_COUNT = 9 + len(LENS_FIELDS)
_ABSENT_POSITION = (math.nan, math.nan, math.nan)


@dataclass(frozen=True)
class PoseSeries:
    """Poses in ascending time, with wxyz rotations. NaN marks an absent value; lens_values is keyed by LENS_FIELDS."""

    timestamps_seconds: FloatArray
    positions: FloatArray
    rotations: FloatArray
    lens_values: dict[str, FloatArray]


class PoseBuffer:
    def __init__(self, first_sequence_number: int | None, start_timestamp_seconds: float | None) -> None:
        """An argument of None is taken from the first pose that is added."""
        self._first_sequence_number = first_sequence_number
        self._start_timestamp_seconds = start_timestamp_seconds
        self._received_flags = bytearray(MAX_POSE_COUNT)
        self._values = array("d")
        self.has_reached_limit = False
        # Taken from the first pose that is stored.
        self.recenter_count: int | None = None

    def add_pose(self, pose: Pose) -> None:
        """Store the pose unless it is a duplicate or lies outside the take."""
        if self._first_sequence_number is None:
            self._first_sequence_number = pose.sequence_number
        index = pose.sequence_number - self._first_sequence_number
        if not 0 <= index < MAX_POSE_COUNT or self._received_flags[index]:
            return
        self._received_flags[index] = True

        if self._start_timestamp_seconds is None:
            self._start_timestamp_seconds = pose.timestamp_seconds
        elapsed_seconds = pose.timestamp_seconds - self._start_timestamp_seconds
        if abs(elapsed_seconds) >= MAX_TAKE_SECONDS + LIMIT_MARGIN_SECONDS or index == MAX_POSE_COUNT - 1:
            self.has_reached_limit = True
            return

        if self.recenter_count is None:
            self.recenter_count = pose.recenter_count
        x, y, z, w = pose.rotation
        lens_values = (getattr(pose, field) for field in LENS_FIELDS)
        self._values.extend((index, elapsed_seconds, *(pose.position or _ABSENT_POSITION), w, x, y, z))
        self._values.extend(math.nan if value is None else value for value in lens_values)

    def get_elapsed_seconds(self) -> float:
        """Return the capture time of the pose that arrived last, relative to the start."""
        return max(self._values[1 - _COLUMN_COUNT], 0.0) if self._values else 0.0

    def get_missing_ranges(self, last_sequence_number: int, max_range_count: int) -> list[tuple[int, int]]:
        """Return the first inclusive ranges of sequence numbers that have not arrived."""
        first = self._first_sequence_number
        if first is None or last_sequence_number < first:
            return []
        flags = np.frombuffer(b"\1" + self._received_flags[: last_sequence_number - first + 1] + b"\1", dtype=np.int8)
        boundaries = np.flatnonzero(np.diff(flags)).reshape(-1, 2)[:max_range_count]
        return [(first + start, first + end - 1) for start, end in boundaries.tolist()]

    def get_series(self, last_sequence_number: int | None) -> PoseSeries | None:
        """Return the poses up to last_sequence_number with timestamps relative to the start, or None without any."""
        rows = np.array(self._values).reshape(-1, _COLUMN_COUNT)
        if last_sequence_number is not None and self._first_sequence_number is not None:
            rows = rows[rows[:, 0] <= last_sequence_number - self._first_sequence_number]
        if len(rows) == 0:
            return None
        # The final pose ends the take, whatever timestamp an earlier one has.
        rows = rows[rows[:, 1] <= rows[np.argmax(rows[:, 0]), 1]]
        timestamps_seconds, row_indices = np.unique(rows[:, 1], return_index=True)
        rows = rows[row_indices]
        lens_values = dict(zip(LENS_FIELDS, rows[:, 9:].T, strict=True))
        return PoseSeries(timestamps_seconds, rows[:, 2:5], rows[:, 5:9], lens_values)
