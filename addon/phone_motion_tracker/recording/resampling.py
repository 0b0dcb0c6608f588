"""Resampling of captured poses at the key rate."""

import math

import numpy as np

from .pose_buffer import MAX_TAKE_SECONDS, PoseSeries
from .quaternions import FloatArray, align_signs, slerp_quaternions

# Timestamps are rounded on the wire, which must not cost a take its last key.
_TIMESTAMP_TOLERANCE_SECONDS = 1e-5


def get_key_rate(record_fps: int, scene_fps: float) -> float:
    """Return keys per second. A scene rate that rounds to record_fps is used exactly, to key on whole frames."""
    return scene_fps if round(scene_fps) == record_fps else record_fps


def fill_forward(values: FloatArray) -> FloatArray:
    """Replace each NaN with the preceding number. Leading NaNs remain."""
    return values[np.maximum.accumulate(np.where(np.isnan(values), 0, np.arange(len(values))))]


def resample_poses(poses: PoseSeries, key_rate: float) -> PoseSeries:
    """Return the pose at each multiple of 1 / key_rate, from timestamp 0 to the last pose."""
    timestamps = poses.timestamps_seconds
    duration_seconds = min(max(timestamps[-1], 0), MAX_TAKE_SECONDS)
    key_count = math.floor((duration_seconds + _TIMESTAMP_TOLERANCE_SECONDS) * key_rate) + 1
    key_timestamps = np.arange(key_count, dtype=np.float64) / key_rate

    fractional_indices = np.interp(key_timestamps, timestamps, np.arange(len(timestamps)))
    previous_indices = np.floor(fractional_indices).astype(int)
    next_indices = np.ceil(fractional_indices).astype(int)
    fractions = fractional_indices - previous_indices

    def interpolate_values(values: FloatArray) -> FloatArray:
        values = fill_forward(values)
        return values[previous_indices] + fractions * (values[next_indices] - values[previous_indices])

    rotations = align_signs(poses.rotations)
    lens_values = {field: interpolate_values(values) for field, values in poses.lens_values.items()}
    lens_values["depth_of_field_enabled"] = np.round(lens_values["depth_of_field_enabled"])
    return PoseSeries(
        timestamps_seconds=key_timestamps,
        positions=np.column_stack([interpolate_values(values) for values in poses.positions.T]),
        rotations=slerp_quaternions(rotations[previous_indices], rotations[next_indices], fractions),
        lens_values=lens_values,
    )


def merge_lens_changes(
    pose_values: FloatArray, command_values: dict[int, float], *, ignore_initial_value: bool
) -> FloatArray:
    """Return the operator's latest change at each key, or NaN before the first.

    Poses repeat a value until it changes, so only a difference counts. command_values is keyed by key index.
    """
    is_change = np.append(not ignore_initial_value, pose_values[1:] != pose_values[:-1])
    changes = np.where(is_change, pose_values, np.nan)
    for key_index, value in command_values.items():
        changes[min(key_index, len(changes) - 1)] = value
    return fill_forward(changes)
