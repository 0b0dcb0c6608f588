import math

import numpy as np
from phone_motion_tracker.blender.compatibility import get_fcurves
from phone_motion_tracker.blender.keyframes import TRANSFORM_PATHS, remove_fcurves
from phone_motion_tracker.blender.takes.library import get_take
from phone_motion_tracker.network.messages import SmoothTake

from .scene_fixture import (
    ROTATION_MODES,
    SceneTestCase,
    create_camera_rotation,
    create_phone_rotation,
    get_take_fcurve,
    get_take_keys,
)


def move_with_shake(elapsed_seconds):
    """1 m/s along X and 100 degrees/s of pan, with a 4 Hz shake that is 0 at each whole second."""
    shake = math.sin(8 * math.pi * elapsed_seconds)
    return {
        "position": (elapsed_seconds + 0.05 * shake, 0, 0),
        "rotation": create_phone_rotation(100 * elapsed_seconds, 2 * shake, shake),
    }


class SmoothingTest(SceneTestCase):
    def setUp(self):
        super().setUp()
        self.take_id = self.record_take(4, move_with_shake, name="Take 1")
        self.unsmoothed_keys = self.get_all_keys()

    def get_all_keys(self):
        paths = ("location", "rotation_euler")
        return [get_take_keys(self.take_id, path, index).tolist() for path in paths for index in range(3)]

    def test_removes_shake_without_lag(self):
        self.smooth_take(self.take_id, 1)

        self.assert_close(get_take_keys(self.take_id)[1], 1 + np.arange(97) / 24, tolerance=1e-4)

    def test_filters_rotations_the_same_in_every_rotation_mode(self):
        for rotation_mode in ROTATION_MODES:
            with self.subTest(rotation_mode):
                self.reset_scene()
                self.camera.rotation_mode = rotation_mode
                take_id = self.record_take(4, move_with_shake)
                self.controller.end_control()

                self.smooth_take(take_id, 1)

                for frame in range(1, 98):
                    self.assert_rotation(create_camera_rotation(100 * (frame - 1) / 24), frame, tolerance_degrees=0.05)

    def test_updates_the_camera_without_a_frame_change(self):
        self.controller.end_control()
        self.scene.frame_set(26)

        self.smooth_take(self.take_id, 1)

        self.assert_location((1 + 25 / 24, 2, 3), tolerance=1e-4)

    def test_starts_from_the_unsmoothed_keys(self):
        self.smooth_take(self.take_id, 0.2)
        expected_keys = self.get_all_keys()
        self.smooth_take(self.take_id, 1)

        self.smooth_take(self.take_id, 0.2)

        self.assertEqual(self.get_all_keys(), expected_keys)

    def test_restores_the_keys_at_strength_0_after_reopening(self):
        self.smooth_take(self.take_id, 0.7)
        self.save_and_reopen_file()

        self.smooth_take(self.take_id, 0)

        self.assertEqual(self.get_all_keys(), self.unsmoothed_keys)

    def test_makes_edited_keys_the_new_source(self):
        self.smooth_take(self.take_id, 0.5)
        get_take_fcurve(self.take_id).keyframe_points[40].co.y += 1
        edited_keys = self.get_all_keys()
        self.smooth_take(self.take_id, 1)

        self.smooth_take(self.take_id, 0)

        self.assertEqual(self.get_all_keys(), edited_keys)

    def test_keeps_the_frames_of_keys_that_the_artist_thinned(self):
        keys = get_take_fcurve(self.take_id).keyframe_points
        for _ in range(30):
            keys.remove(keys[20])

        self.smooth_take(self.take_id, 1)

        self.assertEqual(get_take_keys(self.take_id)[0].tolist(), [*range(1, 21), *range(51, 98)])

    def test_smooths_the_remaining_channels_after_the_artist_deletes_one(self):
        get_fcurves(get_take(self.take_id).id_data).remove(get_take_fcurve(self.take_id, "rotation_euler", 1))

        self.smooth_take(self.take_id, 1)

        self.assert_close(get_take_keys(self.take_id, "rotation_euler", 0)[1], math.pi / 2, tolerance=1e-3)

    def test_does_not_add_a_modifier_to_the_keys(self):
        get_take_fcurve(self.take_id, "location", 2).modifiers.new("NOISE")
        keys = get_take_fcurve(self.take_id, "location", 2).keyframe_points
        keys.remove(keys[20])

        self.smooth_take(self.take_id, 0.2)

        self.assert_close(get_take_keys(self.take_id, "location", 2)[1], 3)

    def test_clears_baked(self):
        self.bake_take(self.take_id)

        take = self.smooth_take(self.take_id, 0.3)

        self.assertEqual((take.baked, take.smoothing_strength), (False, 0.3))

    def test_finds_the_take_of_a_base_client_by_action_name(self):
        reply = self.controller.run_command(SmoothTake("Take 1", 0.5))

        self.assertEqual(reply.take.take_id, self.take_id)

    def test_accepts_a_take_with_one_key(self):
        take_id = self.record_take(duration_seconds=0)

        self.smooth_take(take_id, 1)

        self.assertEqual(get_take_keys(take_id).tolist(), [[1], [1]])

    def test_reports_a_take_without_keys(self):
        remove_fcurves(get_take(self.take_id).id_data, TRANSFORM_PATHS)

        with self.assert_error_code("no_keyframes"):
            self.smooth_take(self.take_id, 0.5)
