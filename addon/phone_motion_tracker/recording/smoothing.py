"""Zero-phase Gaussian smoothing of evenly spaced samples.

Both ends are extended by point reflection, which keeps the end poses and leaves constant velocity unchanged.
"""

import math

import numpy as np

from .quaternions import FloatArray, align_signs, normalize_rows

# At strength 1 this halves motion at 0.75 Hz and leaves under 1% of a 2 Hz walking bounce.
MAX_SIGMA_SECONDS = 0.25
_KERNEL_RADIUS_SIGMAS = 4


def smooth_vectors(vectors: FloatArray, sample_rate: float, strength: float) -> FloatArray:
    kernel = _create_kernel(len(vectors), sample_rate, strength)
    radius = len(kernel) // 2
    return _convolve_columns(np.pad(vectors, ((radius, radius), (0, 0)), mode="reflect", reflect_type="odd"), kernel)


def smooth_rotations(rotations: FloatArray, sample_rate: float, strength: float) -> FloatArray:
    """Return the weighted quaternion mean around each sample, which does not depend on the choice of axes."""
    kernel = _create_kernel(len(rotations), sample_rate, strength)
    radius = len(kernel) // 2
    rotations = align_signs(rotations)
    leading = _reflect_rotations(rotations[1 : radius + 1], rotations[0])
    trailing = _reflect_rotations(rotations[-radius - 1 : -1], rotations[-1])
    return normalize_rows(_convolve_columns(np.concatenate([leading[::-1], rotations, trailing[::-1]]), kernel))


def _reflect_rotations(rotations: FloatArray, center: FloatArray) -> FloatArray:
    return 2 * (rotations @ center)[:, np.newaxis] * center - rotations


def _create_kernel(sample_count: int, sample_rate: float, strength: float) -> FloatArray:
    sigma_samples = strength * MAX_SIGMA_SECONDS * sample_rate
    radius = min(math.floor(_KERNEL_RADIUS_SIGMAS * sigma_samples), sample_count - 1)
    if radius == 0:
        return np.ones(1)
    weights = np.exp(-0.5 * (np.arange(-radius, radius + 1) / sigma_samples) ** 2)
    return weights / weights.sum()


def _convolve_columns(rows: FloatArray, kernel: FloatArray) -> FloatArray:
    return np.column_stack([np.convolve(column, kernel, mode="valid") for column in rows.T])
