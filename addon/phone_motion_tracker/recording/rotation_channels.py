"""Conversion between quaternions and the F-curve channels of each Blender rotation mode.

mathutils converts in single precision, which loses whole degrees near gimbal lock. A level camera in YXZ or ZXY
order is always there.
"""

from functools import reduce

import numpy as np

from .quaternions import FloatArray, align_signs, multiply_quaternions, normalize_rows


def convert_to_channels(rotations: FloatArray, rotation_mode: str) -> FloatArray:
    """Return one row of channel values per rotation, such that interpolating consecutive rows never flips."""
    if rotation_mode == "QUATERNION":
        return align_signs(rotations)
    if rotation_mode == "AXIS_ANGLE":
        rotations = align_signs(rotations)
        axes = align_signs(normalize_rows(rotations[:, 1:]))
        half_angles = np.arctan2(np.sum(axes * rotations[:, 1:], axis=1), rotations[:, 0])
        return np.column_stack([2 * _unwrap_angles(half_angles), axes])
    return _convert_to_euler(rotations, rotation_mode)


def convert_to_quaternions(channels: FloatArray, rotation_mode: str) -> FloatArray:
    if rotation_mode == "QUATERNION":
        return normalize_rows(channels)
    if rotation_mode == "AXIS_ANGLE":
        return _create_rotations(normalize_rows(channels[:, 1:]), channels[:, 0])
    axis_indices = reversed(_get_axis_indices(rotation_mode))
    return reduce(
        multiply_quaternions, (_create_rotations(np.eye(3)[axis], channels[:, axis]) for axis in axis_indices)
    )


def _create_rotations(axes: FloatArray, angles_radians: FloatArray) -> FloatArray:
    return np.column_stack([np.cos(angles_radians / 2), axes * np.sin(angles_radians / 2)[:, np.newaxis]])


def _unwrap_angles(angles_radians: FloatArray) -> FloatArray:
    # np.unwrap's fixed cost would double the time that a live pose takes.
    return angles_radians if len(angles_radians) == 1 else np.unwrap(angles_radians)


def _get_axis_indices(euler_order: str) -> list[int]:
    return ["XYZ".index(axis_name) for axis_name in euler_order]


def _convert_to_euler(rotations: FloatArray, euler_order: str) -> FloatArray:
    """Solve for the half sum and half difference of the outer angles. Gimbal lock leaves only one of them undefined."""
    first_axis, middle_axis, last_axis = _get_axis_indices(euler_order)
    parity = 1 if euler_order in ("XYZ", "YZX", "ZXY") else -1
    w, first, middle, last = rotations[:, [0, 1 + first_axis, 1 + middle_axis, 1 + last_axis]].T
    sum_radius, half_sum = _convert_to_continuous_polar(w - middle, parity * last + first)
    difference_radius, half_difference = _convert_to_continuous_polar(w + middle, parity * last - first)

    angles = np.empty((len(rotations), 3))
    angles[:, first_axis] = half_sum - half_difference
    angles[:, middle_axis] = _unwrap_angles(2 * np.arctan2(difference_radius, sum_radius)) - np.pi / 2
    angles[:, last_axis] = parity * (half_sum + half_difference)
    return angles - 2 * np.pi * np.round(angles[0] / (2 * np.pi))


def _convert_to_continuous_polar(x: FloatArray, y: FloatArray) -> tuple[FloatArray, FloatArray]:
    """Return (radius, angle). Through the origin the radius changes sign, so that the angle does not jump by pi."""
    angles = _unwrap_angles(2 * np.arctan2(y, x)) / 2
    return x * np.cos(angles) + y * np.sin(angles), angles
