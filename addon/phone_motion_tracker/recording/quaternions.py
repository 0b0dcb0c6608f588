"""Quaternion math on whole takes at once. The last axis holds wxyz, Blender's order."""

import math

import numpy as np
from numpy.typing import NDArray

FloatArray = NDArray[np.float64]


def create_axis_rotation(axis_index: int, angle_radians: float) -> FloatArray:
    rotation = np.zeros(4)
    rotation[0] = math.cos(angle_radians / 2)
    rotation[1 + axis_index] = math.sin(angle_radians / 2)
    return rotation


def multiply_quaternions(left: FloatArray, right: FloatArray) -> FloatArray:
    w1, x1, y1, z1 = left.T
    w2, x2, y2, z2 = right.T
    return np.array(
        [
            w1 * w2 - x1 * x2 - y1 * y2 - z1 * z2,
            w1 * x2 + x1 * w2 + y1 * z2 - z1 * y2,
            w1 * y2 - x1 * z2 + y1 * w2 + z1 * x2,
            w1 * z2 + x1 * y2 - y1 * x2 + z1 * w2,
        ]
    ).T


def normalize_rows(rows: FloatArray) -> FloatArray:
    """Scale each row to unit length. A zero row becomes (1, 0, ...), which is the identity for a quaternion."""
    lengths = np.linalg.norm(rows, axis=1, keepdims=True)
    unit_rows = np.zeros_like(rows)
    unit_rows[:, 0] = 1
    return np.divide(rows, lengths, out=unit_rows, where=lengths > 0)


def align_signs(rows: FloatArray) -> FloatArray:
    """Negate rows so that consecutive ones have a non-negative dot product and interpolate along the short arc."""
    sign_changes = np.where(np.sum(rows[1:] * rows[:-1], axis=1) < 0, -1.0, 1.0)
    return rows * np.cumprod(np.append(1.0, sign_changes))[:, np.newaxis]


def slerp_quaternions(starts: FloatArray, ends: FloatArray, fractions: FloatArray) -> FloatArray:
    """Interpolate between sign-aligned unit quaternions, row by row."""
    half_turns = np.arccos(np.clip(np.sum(starts * ends, axis=1), -1, 1)) / np.pi
    # sin(fraction * angle) / angle, written with sinc so that it is defined at angle 0.
    start_weights = (1 - fractions) * np.sinc((1 - fractions) * half_turns)
    end_weights = fractions * np.sinc(fractions * half_turns)
    return normalize_rows(starts * start_weights[:, np.newaxis] + ends * end_weights[:, np.newaxis])
