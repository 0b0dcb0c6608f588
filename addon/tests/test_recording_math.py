import math
import unittest

import numpy as np
from mathutils import Euler
from phone_motion_tracker.recording.quaternions import slerp_quaternions
from phone_motion_tracker.recording.rotation_channels import convert_to_channels, convert_to_quaternions
from phone_motion_tracker.recording.smoothing import smooth_rotations, smooth_vectors

from .scene_fixture import ROTATION_MODES


def create_random_rotations(count=500):
    """A random walk, so that consecutive rotations are close but the series reaches any orientation."""
    rotations = np.cumsum(np.random.default_rng(1).normal(size=(count, 4)), axis=0)
    return rotations / np.linalg.norm(rotations, axis=1, keepdims=True)


def create_z_rotations(angles_degrees):
    half_angles = np.radians(angles_degrees) / 2
    return np.column_stack([np.cos(half_angles), 0 * half_angles, 0 * half_angles, np.sin(half_angles)])


def assert_same_rotations(actual, expected, tolerance=1e-9):
    signs = np.sign(np.sum(actual * expected, axis=1, keepdims=True))
    np.testing.assert_allclose(actual * signs, expected, rtol=0, atol=tolerance)


class SlerpTest(unittest.TestCase):
    def test_turns_at_constant_speed(self):
        actual = slerp_quaternions(create_z_rotations([0, 0]), create_z_rotations([160, 160]), np.array([0.25, 1]))

        assert_same_rotations(actual, create_z_rotations([40, 160]))

    def test_accepts_equal_rotations(self):
        rotations = create_z_rotations([30])

        assert_same_rotations(slerp_quaternions(rotations, rotations, np.array([0.5])), rotations)


class RotationChannelsTest(unittest.TestCase):
    def test_round_trips_every_mode(self):
        rotations = np.concatenate([[[1, 0, 0, 0]], create_random_rotations()])
        for mode in ROTATION_MODES:
            with self.subTest(mode):
                assert_same_rotations(convert_to_quaternions(convert_to_channels(rotations, mode), mode), rotations)

    def test_agrees_with_blender_on_every_euler_order(self):
        rotations = create_random_rotations()
        for order in ROTATION_MODES[:6]:
            with self.subTest(order):
                actual = [Euler(angles, order).to_quaternion()[:] for angles in convert_to_channels(rotations, order)]

                assert_same_rotations(np.array(actual), rotations, tolerance=1e-5)

    def test_continues_an_euler_angle_past_a_full_turn(self):
        angles_degrees = np.arange(0, 720, 30)

        channels = convert_to_channels(create_z_rotations(angles_degrees), "XYZ")

        np.testing.assert_allclose(np.degrees(channels[:, 2]), angles_degrees, atol=1e-9)


class SmoothingFilterTest(unittest.TestCase):
    def test_has_the_same_effect_at_every_rate(self):
        # A Gaussian with sigma 0.125 s scales a 1 Hz sine by exp(-2 * (pi * sigma) ** 2).
        expected_gain = math.exp(-2 * (math.pi * 0.125) ** 2)
        for sample_rate in (24, 25, 30, 60):
            with self.subTest(sample_rate):
                sine = np.sin(2 * np.pi * np.arange(4 * sample_rate + 1) / sample_rate)[:, np.newaxis]

                np.testing.assert_allclose(smooth_vectors(sine, sample_rate, 0.5), expected_gain * sine, atol=1e-3)

    def test_keeps_the_end_positions(self):
        for sample_count in (1, 2, 13, 500):
            with self.subTest(sample_count):
                positions = np.random.default_rng(1).normal(size=(sample_count, 3))

                np.testing.assert_allclose(smooth_vectors(positions, 24, 1)[[0, -1]], positions[[0, -1]], atol=1e-9)

    def test_keeps_the_end_rotations(self):
        for sample_count in (1, 2, 13, 500):
            with self.subTest(sample_count):
                rotations = create_random_rotations(sample_count)

                assert_same_rotations(smooth_rotations(rotations, 24, 1)[[0, -1]], rotations[[0, -1]])

    def test_keeps_a_constant_spin_with_mixed_signs(self):
        rotations = create_z_rotations(np.arange(0, 1440, 15))
        rotations[::3] *= -1

        assert_same_rotations(smooth_rotations(rotations, 24, 1), rotations)
