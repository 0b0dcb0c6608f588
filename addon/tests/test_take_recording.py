import math
from dataclasses import replace

import numpy as np
from phone_motion_tracker.blender.takes.library import get_take, list_takes
from phone_motion_tracker.network.messages import GetTake, StartTake, StopTake

from .scene_fixture import (
    ROTATION_MODES,
    SceneTestCase,
    create_camera_rotation,
    create_phone_rotation,
    get_take_keys,
)


class KeyTimingTest(SceneTestCase):
    def test_keys_each_frame_from_the_current_one(self):
        self.scene.frame_set(40)

        frames, values = get_take_keys(self.record_take(duration_seconds=1))

        self.assert_close(frames, np.arange(40, 65))
        self.assert_close(values, 1 + np.arange(25) / 24)

    def test_keeps_real_time_when_the_scene_has_another_rate(self):
        frames, _ = get_take_keys(self.record_take(duration_seconds=1, fps=60))

        self.assert_close(frames, 1 + np.arange(61) * 0.4)

    def test_keys_whole_frames_in_a_23_976_fps_scene(self):
        self.scene.render.fps_base = 1.001

        frames, values = get_take_keys(self.record_take(duration_seconds=120))

        self.assert_close(frames, 1 + np.arange(2878), tolerance=0)
        self.assert_close(values, 1 + np.arange(2878) * 1.001 / 24)

    def test_keys_poses_that_arrive_together_after_a_stall_at_their_capture_times(self):
        self.scene.render.fps = 25
        take_id = self.start_take(fps=25)
        poses = self.create_poses(duration_seconds=4)

        for batch in [*([pose] for pose in poses[:100]), poses[100:130], *([pose] for pose in poses[130:])]:
            self.controller.apply_poses(batch)
        self.stop_take(take_id)

        self.assert_close(get_take_keys(take_id)[1], 1 + np.arange(101) / 25)

    def test_keeps_the_duration_when_the_capture_rate_halves(self):
        take_id = self.start_take()

        for index in range(60):
            self.send_pose((index / 60, 0, 0))
        for index in range(31):
            self.send_pose((1 + index / 30, 0, 0), rate_hz=30)
        take = self.stop_take(take_id).take

        self.assertEqual(take.duration_seconds, 2)
        self.assert_close(get_take_keys(take_id)[1], 1 + np.arange(49) / 24)

    def test_includes_poses_that_preceded_the_start_command(self):
        self.send_pose()
        poses = self.create_poses()
        self.controller.apply_poses(poses[:30])

        self.controller.run_command(StartTake(24, "Take", "id", poses[0].sequence_number, poses[0].timestamp_seconds))
        self.controller.apply_poses(poses[30:])
        self.stop_take("id")

        self.assert_close(get_take_keys("id")[1], 1 + np.arange(25) / 24)

    def test_excludes_poses_after_the_last_sequence_number(self):
        take_id = self.start_take()
        self.controller.apply_poses(self.create_poses(duration_seconds=2))

        reply = self.controller.run_command(StopTake(take_id, last_sequence_number=60))

        self.assertEqual(reply.take.frame_count, 25)


class KeyRotationTest(SceneTestCase):
    def record_pan_with_mixed_signs(self, get_angles):
        take_id = self.start_take()
        poses = self.create_poses(4, lambda seconds: {"rotation": create_phone_rotation(*get_angles(seconds))})
        poses[1::2] = [replace(pose, rotation=tuple(-value for value in pose.rotation)) for pose in poses[1::2]]
        self.controller.apply_poses(poses)
        self.stop_take(take_id)
        self.controller.end_control()

    def assert_no_flip_in_any_mode(self, get_angles):
        for rotation_mode in ROTATION_MODES:
            with self.subTest(rotation_mode):
                self.reset_scene()
                self.camera.rotation_mode = rotation_mode

                self.record_pan_with_mixed_signs(get_angles)

                for frame in np.arange(1, 97, 0.5):
                    expected = create_camera_rotation(*get_angles((frame - 1) / 24))
                    self.assert_rotation(expected, frame, tolerance_degrees=0.01 if frame % 1 == 0 else 2)

    def test_pans_a_level_camera_through_a_full_turn_without_a_flip(self):
        self.assert_no_flip_in_any_mode(lambda seconds: (100 * seconds, 0, 0))

    def test_pans_a_swaying_camera_through_a_full_turn_without_a_flip(self):
        self.assert_no_flip_in_any_mode(lambda seconds: (100 * seconds, math.sin(5 * seconds), math.sin(3 * seconds)))

    def test_plays_a_take_after_the_artist_changes_the_rotation_mode(self):
        self.record_take(1, lambda seconds: {"rotation": create_phone_rotation(90 * seconds)})

        self.camera.rotation_mode = "QUATERNION"
        self.controller.end_control()

        self.assert_rotation(create_camera_rotation(90), frame=25)


class RecordCommandTest(SceneTestCase):
    def test_summarizes_the_take(self):
        take_id = self.record_take(duration_seconds=2, fps=30, name="Take 7")

        take = self.controller.run_command(GetTake(take_id)).take

        self.assertEqual((take.name, take.action_name, take.camera_name), ("Take 7", "Take 7", "Camera"))
        self.assertEqual((take.frame_count, take.duration_seconds), (61, 2))

    def test_reports_the_time_to_the_end_of_the_frame_range(self):
        self.scene.frame_end = 100
        self.scene.frame_set(52)

        self.assertEqual(self.controller.run_command(StartTake(24, "Take")).remaining_range_seconds, 2)

    def test_repeats_the_reply_to_a_repeated_start(self):
        command = StartTake(24, "Take", "id", 0, self.timestamp_seconds)
        first_reply = self.controller.run_command(command)
        self.scene.frame_set(10)

        self.assertEqual(self.controller.run_command(command), first_reply)

    def test_repeats_the_reply_to_a_repeated_stop(self):
        take_id = self.record_take()

        reply = self.stop_take(take_id)

        self.assertEqual((reply.take.frame_count, len(list_takes())), (25, 1))

    def test_refuses_to_record_over_a_saved_take(self):
        take_id = self.record_take()

        with self.assert_error_code("invalid_message"):
            self.controller.run_command(StartTake(24, "Take", take_id))

    def test_refuses_a_second_take_while_recording(self):
        self.start_take()

        with self.assert_error_code("operation_in_progress"):
            self.start_take()

    def test_refuses_to_record_without_control(self):
        self.controller.end_control()

        with self.assert_error_code("control_required"):
            self.start_take()

    def test_reports_a_stop_without_a_take(self):
        with self.assert_error_code("take_not_found"):
            self.controller.run_command(StopTake())

    def test_reports_a_take_without_poses(self):
        take_id = self.start_take()

        with self.assert_error_code("no_keyframes"):
            self.controller.run_command(StopTake(take_id))

    def test_records_the_poses_between_the_commands_of_a_base_client(self):
        self.controller.apply_poses(self.create_poses(duration_seconds=3))

        self.controller.run_command(StartTake(24, "Take"))
        self.controller.apply_poses(self.create_poses(duration_seconds=1))
        reply = self.controller.run_command(StopTake())

        self.assertEqual(reply.take.frame_count, 25)

    def test_stays_live_after_a_take(self):
        self.record_take()

        self.send_pose((5, 0, 0))

        self.assert_location((6, 2, 3), frame=10)

    def test_assigns_the_newest_take_when_control_ends(self):
        self.record_take()
        take_id = self.record_take()

        self.controller.end_control()

        self.assertEqual(self.camera.animation_data.action, get_take(take_id).id_data)


class RecordTimelineTest(SceneTestCase):
    def test_returns_to_the_start_frame(self):
        self.scene.frame_set(40)
        take_id = self.start_take()
        self.controller.apply_poses(self.create_poses())
        self.scene.frame_set(64)

        self.stop_take(take_id)

        self.assertEqual(self.scene.frame_current, 40)

    def test_restores_the_playback_settings(self):
        for preview_range in (None, (-20, -10), (10, 20), (90_000, 90_010)):
            with self.subTest(preview_range):
                self.reset_scene()
                if preview_range:
                    self.scene.use_preview_range = True
                    self.scene.frame_preview_start, self.scene.frame_preview_end = preview_range
                expected = self.get_timeline_settings()

                self.record_take()

                self.assertEqual(self.get_timeline_settings(), expected)
