"""What the artist changes in Blender while the phone has control."""

import bpy

from .scene_fixture import SceneTestCase, add_object, animate_property, evaluate_object


class LiveEditTest(SceneTestCase):
    def setUp(self):
        super().setUp()
        self.send_pose(focal_length_mm=35)

    def test_keeps_an_f_stop_when_control_ends(self):
        self.camera.data.dof.aperture_fstop = 8

        self.controller.end_control()

        self.assertEqual(self.camera.data.dof.aperture_fstop, 8)

    def test_saves_an_f_stop(self):
        self.camera.data.dof.aperture_fstop = 8

        self.save_and_reopen_file()

        self.assertEqual(self.camera.data.dof.aperture_fstop, 8)

    def test_keeps_an_f_stop_that_follows_keep_framing(self):
        bpy.ops.phone_motion_tracker.keep_framing()
        self.camera.data.dof.aperture_fstop = 8

        self.controller.end_control()

        self.assertEqual(self.camera.data.dof.aperture_fstop, 8)

    def test_restores_an_f_stop_that_the_phone_replaces_later(self):
        self.camera.data.dof.aperture_fstop = 8
        self.send_pose(f_stop=2)

        self.controller.end_control()

        self.assertEqual(self.camera.data.dof.aperture_fstop, 8)

    def test_keeps_a_focus_object_when_control_ends(self):
        self.camera.data.dof.focus_object = add_object("Hero")

        self.controller.end_control()

        self.assertEqual(self.camera.data.dof.focus_object, bpy.data.objects["Hero"])

    def test_shows_the_focal_length_that_a_take_would_record(self):
        self.camera.data.lens = 85

        self.send_pose(focal_length_mm=35)

        self.assertEqual(self.camera.data.lens, 35)

    def test_plays_the_first_keys_of_the_camera_when_control_ends(self):
        animate_property(self.camera, "location", {1: (0, 0, 0), 11: (10, 0, 0)})

        self.controller.end_control()

        self.assert_location((5, 0, 0), frame=6)

    def test_follows_the_phone_during_a_take_after_the_camera_is_keyed(self):
        animate_property(self.camera, "location", {1: (0, 0, 0)})

        self.start_take()
        self.send_pose((1, 0, 0))

        self.assert_location((2, 2, 3), frame=6)

    def test_carries_the_first_keys_of_the_camera_data_into_a_take(self):
        animate_property(self.camera.data, "shift_x", {1: 0, 11: 1})

        self.record_take()
        self.controller.end_control()

        self.assertEqual(evaluate_object(self.camera, 6).data.shift_x, 0.5)
