import bpy
from phone_motion_tracker.blender.takes.library import get_take, list_takes
from phone_motion_tracker.network.messages import (
    DeleteTake,
    GetTake,
    PlayTake,
    RenameTake,
    SelectCamera,
    SetActiveTake,
    StopPlayback,
)
from phone_motion_tracker.network.replies import PlaybackState

from .scene_fixture import CAMERA_LOCATION, SceneTestCase, add_camera, get_take_keys


class ReviewTestCase(SceneTestCase):
    """Two takes on frames 10 to 34: one moves along X, and the newer one along Z."""

    def setUp(self):
        super().setUp()
        self.scene.frame_set(10)
        self.take_id = self.record_take(name="Take 1")
        self.newer_take_id = self.record_take(1, lambda seconds: {"position": (0, seconds, 0)}, name="Take 2")
        self.scene.frame_set(5)


class PlaybackTest(ReviewTestCase):
    def test_plays_from_the_first_frame(self):
        self.controller.run_command(PlayTake(self.take_id))

        state = self.controller.get_scene_state()
        self.assertEqual((state.playback, state.current_frame), (PlaybackState(self.take_id, 10, 34, False), 10))

    def test_scrubs_to_a_frame(self):
        self.controller.run_command(PlayTake(self.take_id, paused=True, frame=22))

        self.assert_location((1.5, 2, 3))
        self.assertTrue(self.controller.get_scene_state().playback.paused)

    def test_clamps_a_frame_to_the_take(self):
        self.controller.run_command(PlayTake(self.take_id, paused=True, frame=1e6))

        self.assertEqual(self.scene.frame_current, 34)

    def test_ignores_poses(self):
        self.controller.run_command(PlayTake(self.take_id, paused=True, frame=22))

        self.send_pose((9, 9, 9))

        self.assert_location((1.5, 2, 3))

    def test_does_not_change_the_active_take(self):
        self.controller.run_command(PlayTake(self.take_id))

        self.controller.end_control()

        self.assert_location((1, 2, 4), frame=34)

    def test_returns_to_the_live_pose(self):
        self.controller.run_command(PlayTake(self.newer_take_id))
        self.controller.run_command(PlayTake(self.take_id))

        self.controller.run_command(StopPlayback())

        self.assert_location((1, 2, 4))

    def test_returns_to_the_artists_timeline(self):
        expected_settings = self.get_timeline_settings()
        self.controller.run_command(PlayTake(self.newer_take_id))
        self.controller.run_command(PlayTake(self.take_id))

        self.controller.run_command(StopPlayback())

        self.assertEqual((self.scene.frame_current, self.get_timeline_settings()), (5, expected_settings))

    def test_plays_without_control(self):
        self.controller.end_control()

        self.controller.run_command(PlayTake(self.take_id, paused=True, frame=34))

        self.assert_location((2, 2, 3))

    def test_shows_the_camera_of_the_take(self):
        add_camera("Side")
        self.controller.run_command(SelectCamera("Side"))

        self.controller.run_command(PlayTake(self.take_id))

        self.assertEqual((self.controller.get_camera(), self.scene.camera), (self.camera, self.camera))

    def test_returns_to_the_selected_camera(self):
        side_camera = add_camera("Side")
        self.controller.run_command(SelectCamera("Side"))
        self.controller.run_command(PlayTake(self.take_id))

        self.controller.run_command(StopPlayback())

        self.assertEqual((self.controller.get_camera(), self.scene.camera), (side_camera, side_camera))

    def test_records_from_the_frame_before_the_playback(self):
        self.controller.run_command(PlayTake(self.take_id, frame=22))

        take_id = self.record_take()

        self.assertEqual(get_take_keys(take_id)[0][0], 5)

    def test_ends_when_the_artist_deletes_the_action(self):
        self.controller.run_command(PlayTake(self.take_id))

        bpy.data.actions.remove(get_take(self.take_id).id_data)

        self.assertIsNone(self.controller.get_scene_state().playback)

    def test_is_refused_during_a_take(self):
        self.start_take()

        with self.assert_error_code("operation_in_progress"):
            self.controller.run_command(PlayTake(self.take_id))


class TakeEditingTest(ReviewTestCase):
    def test_assigns_the_chosen_take_when_control_ends(self):
        self.controller.run_command(SetActiveTake(self.take_id))

        self.controller.end_control()

        self.assert_location((2, 2, 3), frame=34)

    def test_stays_live_when_a_take_is_chosen(self):
        self.controller.run_command(SetActiveTake(self.take_id))

        self.assert_location((1, 2, 4), frame=20)

    def test_reports_the_take_that_the_artist_assigned_as_active(self):
        self.controller.end_control()

        self.camera.animation_data.action = get_take(self.take_id).id_data

        self.assertEqual(self.controller.get_scene_state().active_take_id, self.take_id)

    def test_renames_the_actions(self):
        self.controller.run_command(RenameTake(self.take_id, "Wide"))

        self.assertEqual(bpy.data.actions.keys(), ["Take 2", "Take 2 Lens", "Wide", "Wide Lens"])

    def test_round_trips_any_name_through_the_file(self):
        for name in ("Take 2", 'She said "go" \\ now', "🎬" * 100, "لقطة واسعة", "長回し" * 30):
            with self.subTest(name):
                self.controller.run_command(RenameTake(self.take_id, name))

                self.save_and_reopen_file()

                self.assertEqual(self.controller.run_command(GetTake(self.take_id)).take.name, name)

    def test_deletes_every_action_of_a_take(self):
        self.smooth_take(self.take_id, 0.5)

        self.controller.run_command(DeleteTake(self.take_id))

        self.assertEqual(bpy.data.actions.keys(), ["Take 2", "Take 2 Lens"])

    def test_activates_the_newest_remaining_take_after_a_deletion(self):
        self.controller.end_control()

        self.controller.run_command(DeleteTake(self.newer_take_id))

        self.assert_location((2, 2, 3), frame=34)

    def test_restores_the_original_after_the_last_take_is_deleted(self):
        self.controller.end_control()
        self.controller.run_command(DeleteTake(self.take_id))
        self.scene.frame_set(34)

        self.controller.run_command(DeleteTake(self.newer_take_id))

        self.assert_location(CAMERA_LOCATION)

    def test_keeps_the_action_of_a_deleted_take_that_an_nla_strip_uses(self):
        track = add_camera("Side").animation_data_create().nla_tracks.new()
        strip = track.strips.new("Edit", 1, get_take(self.take_id).id_data)

        self.controller.run_command(DeleteTake(self.take_id))

        self.assertIsNotNone(strip.action)
        self.assertEqual([take.take_id for take in list_takes()], [self.newer_take_id])

    def test_ignores_a_duplicate_of_a_takes_action(self):
        get_take(self.take_id).id_data.copy().name = "A copy"

        self.assertEqual([take.id_data.name for take in list_takes()], ["Take 1", "Take 2"])

    def test_reports_an_unknown_take(self):
        for command in (GetTake("x"), SetActiveTake("x"), RenameTake("x", "Wide"), DeleteTake("x"), PlayTake("x")):
            with self.subTest(command), self.assert_error_code("take_not_found"):
                self.controller.run_command(command)


class TakeOperatorTest(ReviewTestCase):
    def test_plays_a_take(self):
        bpy.ops.phone_motion_tracker.play_take(take_id=self.take_id)

        self.assertEqual(self.controller.get_scene_state().playback.take_id, self.take_id)

    def test_sets_the_active_take(self):
        bpy.ops.phone_motion_tracker.set_active_take(take_id=self.take_id)

        self.assertEqual(self.controller.get_scene_state().active_take_id, self.take_id)

    def test_renames_a_take_without_surrounding_spaces(self):
        bpy.ops.phone_motion_tracker.rename_take(take_id=self.take_id, take_name=" Wide ")

        self.assertEqual(get_take(self.take_id).take_name, "Wide")

    def test_refuses_a_blank_name(self):
        with self.assertRaisesRegex(RuntimeError, "1 to 100 characters"):
            bpy.ops.phone_motion_tracker.rename_take(take_id=self.take_id, take_name=" ")

    def test_smooths_a_take(self):
        bpy.ops.phone_motion_tracker.smooth_take(take_id=self.take_id, strength=0.25)

        self.assertEqual(get_take(self.take_id).smoothing_strength, 0.25)

    def test_deletes_a_take(self):
        bpy.ops.phone_motion_tracker.delete_take(take_id=self.take_id)

        self.assertEqual([take.take_id for take in list_takes()], [self.newer_take_id])
