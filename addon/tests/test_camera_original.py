import bpy
from phone_motion_tracker.blender.compatibility import get_fcurves

from .scene_fixture import CAMERA_LOCATION, SceneTestCase, animate_property


class OriginalTest(SceneTestCase):
    def test_restores_the_camera_when_control_ends_without_a_take(self):
        self.move_phone((1, 0, 0), focal_length_mm=24, focus_distance_meters=3, depth_of_field_enabled=True)

        self.controller.end_control()

        data = self.camera.data
        self.assert_location(CAMERA_LOCATION)
        self.assertEqual((data.lens, data.dof.focus_distance, data.dof.use_dof), (50, 10, False))

    def test_restores_the_original_after_takes_and_reopening(self):
        self.record_take()
        self.controller.end_control()
        self.controller.begin_control("other stream")
        self.record_take()
        self.controller.end_control()
        self.save_and_reopen_file()

        bpy.ops.phone_motion_tracker.restore_original()

        self.assert_location(CAMERA_LOCATION, frame=20)

    def test_adopts_an_edit_between_connections_as_the_original(self):
        self.move_phone((1, 0, 0))
        self.controller.end_control()
        self.camera.location = (7, 7, 7)
        self.controller.begin_control("other stream")
        self.move_phone((1, 0, 0))

        self.controller.end_control()

        self.assert_location((7, 7, 7))

    def test_keeps_the_framing_that_the_artist_chose(self):
        self.move_phone((1, 0, 0), focal_length_mm=24)
        bpy.ops.phone_motion_tracker.keep_framing()
        self.send_pose((0, -1, 0), focal_length_mm=85)

        self.controller.end_control()

        self.assert_location((2, 2, 3))
        self.assertEqual(self.camera.data.lens, 24)

    def test_restores_the_original_after_keep_framing(self):
        self.move_phone((1, 0, 0))
        bpy.ops.phone_motion_tracker.keep_framing()
        self.controller.end_control()

        bpy.ops.phone_motion_tracker.restore_original()

        self.assert_location(CAMERA_LOCATION)

    def test_leaves_a_duplicate_of_the_live_camera_where_it_was_made(self):
        self.move_phone((1, 0, 0))
        self.scene.collection.objects.link(self.camera.copy())

        self.save_and_reopen_file()

        self.assert_location((2, 2, 3), camera=bpy.data.objects["Camera.001"])

    def test_keeps_an_action_that_the_artist_creates_while_live(self):
        self.send_pose()
        animate_property(self.camera, "location", {1: (0, 0, 0)}).name = "Blocking"

        self.controller.end_control()

        self.assertGreater(bpy.data.actions["Blocking"].users, 0)

    def test_keeps_drivers(self):
        self.camera.driver_add("location", 2).driver.expression = "frame"

        self.record_take()
        self.controller.end_control()

        self.assert_location((2, 2, 25), frame=25)


class AnimatedCameraTest(SceneTestCase):
    def setUp(self):
        super().setUp()
        animate_property(self.camera, "location", {1: (0, 0, 0), 101: (0, 100, 0)}).name = "Blocking"

    def push_action_down(self):
        animation_data = self.camera.animation_data
        animation_data.nla_tracks.new().strips.new("Blocking", 1, animation_data.action)
        animation_data.action = None

    def test_starts_from_the_animated_position_and_overrides_the_action(self):
        self.scene.frame_set(11)

        self.move_phone((1, 0, 0))

        self.assert_location((1, 10, 0), frame=50)

    def test_reassigns_the_action_when_control_ends(self):
        self.move_phone((1, 0, 0))

        self.controller.end_control()

        self.assert_location((0, 50, 0), frame=51)

    def test_keeps_the_action_unchanged_through_a_take_and_reopening(self):
        self.record_take()
        self.controller.end_control()

        self.save_and_reopen_file()

        key_counts = [len(fcurve.keyframe_points) for fcurve in get_fcurves(bpy.data.actions["Blocking"])]
        self.assertEqual(key_counts, [2, 2, 2])

    def test_keeps_the_action_when_a_kept_framing_becomes_the_original(self):
        self.send_pose()
        bpy.ops.phone_motion_tracker.keep_framing()
        self.controller.end_control()
        self.controller.begin_control("other stream")
        self.send_pose()

        self.save_and_reopen_file()

        self.assertIn("Blocking", bpy.data.actions)

    def test_prefers_an_action_that_the_artist_reassigned_to_an_earlier_take(self):
        self.record_take()
        self.controller.end_control()
        self.camera.animation_data.action = bpy.data.actions["Blocking"]
        self.controller.begin_control("other stream")
        self.send_pose()

        self.controller.end_control()

        self.assertEqual(self.camera.animation_data.action.name, "Blocking")

    def test_plays_the_other_channels_of_the_action_while_live(self):
        animate_property(self.camera, "delta_location", {1: (0, 0, 0), 11: (0, 0, 10)})

        self.move_phone((1, 0, 0))

        self.assert_location((1, 0, 10), frame=11)

    def test_carries_the_other_channels_of_the_action_into_a_take(self):
        animate_property(self.camera, "delta_location", {1: (0, 0, 0), 11: (0, 0, 10)})

        self.record_take()
        self.controller.end_control()

        self.assert_location((1, 0, 10), frame=25)

    def test_leaves_no_temporary_action(self):
        animate_property(self.camera, "delta_location", {1: (0, 0, 0), 11: (0, 0, 10)})
        self.send_pose()

        self.controller.end_control()

        self.assertEqual(bpy.data.actions.keys(), ["Blocking"])

    def test_keeps_a_temporary_action_that_the_artist_added_keys_to(self):
        animate_property(self.camera, "delta_location", {1: (0, 0, 0), 11: (0, 0, 10)})
        self.send_pose()
        action_name = animate_property(self.camera, "delta_location", {21: (0, 0, 5)}).name

        self.controller.end_control()

        self.assertGreater(bpy.data.actions[action_name].users, 0)

    def test_overrides_nla_strips_while_live(self):
        self.push_action_down()

        self.move_phone((1, 0, 0))

        self.assert_location((1, 0, 0), frame=50)

    def test_replaces_nla_strips_with_a_take_whatever_the_blend_type(self):
        self.push_action_down()
        self.camera.animation_data.action_blend_type = "ADD"

        self.record_take()
        self.controller.end_control()

        self.assert_location((1, 0, 0), frame=25)

    def test_restores_nla_strips_with_the_original(self):
        self.push_action_down()
        self.camera.animation_data.action_blend_type = "ADD"
        self.record_take()
        self.controller.end_control()

        bpy.ops.phone_motion_tracker.restore_original()

        self.assert_location((0, 50, 0), frame=51)
        self.assertEqual(self.camera.animation_data.action_blend_type, "ADD")
