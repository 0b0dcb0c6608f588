import bpy
from phone_motion_tracker.blender.takes.library import get_take, list_takes

from ..scene_fixture import CAMERA_LOCATION, add_object, animate_property, get_take_keys
from .take_fixture import WindowedSceneTestCase


class UndoTest(WindowedSceneTestCase):
    def setUp(self):
        super().setUp()
        self.make_edit()

    def make_edit(self):
        add_object("Prop")
        self.call_operator(bpy.ops.ed.undo_push, message="Edit")

    def undo_step(self):
        self.call_operator(bpy.ops.ed.undo)

    def get_take_names(self):
        return [take.take_name for take in list_takes()]

    def test_keeps_a_take_when_a_later_edit_is_undone(self):
        self.record_take(name="Take 1")
        self.make_edit()

        self.undo_step()

        self.assertEqual(self.get_take_names(), ["Take 1"])

    def test_keeps_a_take_when_the_artist_adjusts_the_last_operation(self):
        self.call_operator(bpy.ops.object.empty_add, "EXEC_DEFAULT", True)
        self.record_take(name="Take 1")

        self.call_operator(bpy.ops.ed.undo_redo)

        self.assertEqual(self.get_take_names(), ["Take 1"])

    def test_leaves_a_duplicate_of_the_live_camera_where_it_was_made(self):
        self.move_phone((1, 0, 0))
        self.scene.collection.objects.link(self.camera.copy())
        self.make_edit()
        self.make_edit()

        self.undo_step()

        self.assert_location((2, 2, 3), camera=bpy.data.objects["Camera.001"])

    def test_undoes_one_take_in_one_step(self):
        self.record_take(name="Take 1")
        self.record_take(name="Take 2")

        self.undo_step()

        self.assertEqual(self.get_take_names(), ["Take 1"])

    def test_redoes_a_take(self):
        self.record_take(name="Take 1")
        self.undo_step()
        self.send_pose()

        self.call_operator(bpy.ops.ed.redo)

        self.assertEqual(self.get_take_names(), ["Take 1"])

    def test_undoes_smoothing(self):
        take_id = self.record_take()
        self.smooth_take(take_id, 0.5)

        self.undo_step()

        self.assertEqual(get_take(take_id).smoothing_strength, 0)

    def test_undoes_a_rename_from_the_panel_in_one_step(self):
        take_id = self.record_take(name="Take 1")
        rename_take = bpy.ops.phone_motion_tracker.rename_take
        self.call_operator(rename_take, "EXEC_DEFAULT", True, take_id=take_id, take_name="Wide")

        self.undo_step()

        self.assertEqual(self.get_take_names(), ["Take 1"])

    def test_keeps_the_take_assigned_when_undo_returns_to_a_live_state(self):
        self.record_take()
        self.controller.end_control()
        self.make_edit()

        self.undo_step()

        self.assert_location((1.5, 2, 3), frame=13)

    def test_keeps_following_the_phone_after_undo_reassigns_the_artists_action(self):
        animate_property(self.camera, "location", {1: CAMERA_LOCATION})
        self.make_edit()
        self.move_phone((1, 0, 0))
        self.make_edit()

        self.undo_step()
        self.send_pose((2, 0, 0))

        self.assert_location((3, 2, 3), frame=5)

    def test_restores_the_original_after_undo_while_live(self):
        self.move_phone((1, 0, 0))
        self.make_edit()
        self.undo_step()
        self.send_pose((2, 0, 0))

        self.controller.end_control()

        self.assert_location(CAMERA_LOCATION)

    def test_restores_the_original_after_undoing_an_edit_that_preceded_control(self):
        self.camera.data.lens = 100
        self.make_edit()
        self.camera.location = (9, 9, 9)
        self.make_edit()
        self.move_phone((1, 0, 0), focal_length_mm=24)
        self.undo_step()
        self.send_pose((2, 0, 0), focal_length_mm=24)

        self.controller.end_control()

        self.assert_location(CAMERA_LOCATION)
        self.assertEqual(self.camera.data.lens, 100)

    def test_controls_a_camera_whose_deletion_is_undone(self):
        self.move_phone((1, 0, 0))
        bpy.data.objects.remove(self.camera)
        self.make_edit()
        self.controller.get_scene_state()

        self.undo_step()
        self.move_phone((0, 1, 0))

        self.assert_location((2, 2, 4))

    def test_continues_a_take_across_undo(self):
        take_id = self.start_take()
        poses = self.create_poses()
        self.controller.apply_poses(poses[:30])
        self.make_edit()

        self.undo_step()

        self.controller.apply_poses(poses[30:])
        self.stop_take(take_id)
        self.assert_close(get_take_keys(take_id)[1][[0, -1]], (1, 2))

    def test_carries_the_artists_animation_into_a_take_that_stops_right_after_undo(self):
        animate_property(self.camera.data, "shift_x", {1: 0, 11: 1})
        self.make_edit()
        take_id = self.start_take()
        self.controller.apply_poses(self.create_poses())
        self.make_edit()

        self.undo_step()
        self.stop_take(take_id)

        self.controller.end_control()
        self.scene.frame_set(6)
        self.assertEqual(self.camera.data.shift_x, 0.5)

    def test_restores_the_timeline_settings_when_undo_returns_into_a_take(self):
        expected_settings = self.get_timeline_settings()
        take_id = self.start_take()
        self.controller.apply_poses(self.create_poses())
        self.make_edit()
        self.stop_take(take_id)

        self.undo_step()

        self.assertEqual(self.get_timeline_settings(), expected_settings)

    def test_writes_nothing_into_a_file_that_is_opened_after_undo_during_a_take(self):
        other_path = self.save_file()
        self.start_take()
        self.controller.apply_poses(self.create_poses())
        self.make_edit()
        self.undo_step()
        yield

        bpy.ops.wm.open_mainfile(filepath=other_path)
        yield
        self.controller.apply_poses(self.create_poses())
        self.controller.end_control()

        self.assertEqual(len(bpy.data.actions), 0)
