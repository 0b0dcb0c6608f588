import bpy
from phone_motion_tracker.network.messages import Focus, SetActiveTake

from .scene_fixture import SceneTestCase, add_object, animate_property, evaluate_object


def zoom_after_one_second(elapsed_seconds):
    return {"focal_length_mm": 35 if elapsed_seconds < 1 else 85}


def hold_35_mm(_elapsed_seconds):
    return {"focal_length_mm": 35}


class LensTestCase(SceneTestCase):
    def assert_values(self, data_path, expected_by_frame):
        actual = [evaluate_object(self.camera, frame).data.path_resolve(data_path) for frame in expected_by_frame]
        self.assert_close(actual, list(expected_by_frame.values()), tolerance=1e-4)

    def record_and_release(self, *arguments):
        self.record_take(*arguments)
        self.controller.end_control()


class LensTest(LensTestCase):
    def test_applies_the_lens_values_of_a_pose(self):
        self.scene.unit_settings.scale_length = 0.01

        self.send_pose(focal_length_mm=24, focus_distance_meters=3, f_stop=4, depth_of_field_enabled=True)

        dof = self.camera.data.dof
        self.assertEqual(
            (self.camera.data.lens, dof.focus_distance, dof.aperture_fstop, dof.use_dof), (24, 300, 4, True)
        )

    def test_keys_zoom_focus_and_iris(self):
        self.record_and_release(
            1,
            lambda seconds: {
                "focal_length_mm": 20 + 40 * seconds,
                "focus_distance_meters": 1 + 4 * seconds,
                "f_stop": 2 + 6 * seconds,
                "depth_of_field_enabled": seconds > 0.6,
            },
        )

        self.assert_values("lens", {1: 20, 13: 40, 25: 60})
        self.assert_values("dof.focus_distance", {1: 1, 13: 3, 25: 5})
        self.assert_values("dof.aperture_fstop", {1: 2, 13: 5, 25: 8})
        self.assert_values("dof.use_dof", {1: 0, 13: 0, 25: 1})

    def test_keys_the_cameras_own_value_until_the_operator_sets_one(self):
        self.record_and_release(1, lambda seconds: {"focus_distance_meters": 3 if seconds > 0.6 else None})

        self.assert_values("dof.focus_distance", {1: 10, 13: 10, 25: 3})

    def test_leaves_a_camera_that_shares_the_data_unchanged(self):
        linked_duplicate = add_object("Side", self.camera.data)

        self.record_and_release(1, hold_35_mm)

        self.assertEqual(evaluate_object(linked_duplicate, 5).data.lens, 50)
        self.assert_values("lens", {5: 35})

    def test_gives_each_take_its_own_lens(self):
        first_take_id = self.record_take(1, hold_35_mm)
        self.record_and_release(1, lambda _: {"focal_length_mm": 85, "focus_distance_meters": 2})

        self.controller.run_command(SetActiveTake(first_take_id))

        self.assert_values("lens", {5: 35})
        self.assert_values("dof.focus_distance", {5: 10})


class AnimatedLensTest(LensTestCase):
    def setUp(self):
        super().setUp()
        animate_property(self.camera.data, "lens", {1: 100, 49: 148})
        animate_property(self.camera.data, "shift_x", {1: 0, 49: 0.48})

    def test_plays_the_animation_while_the_phone_repeats_its_value(self):
        self.controller.apply_poses(self.create_poses(1, hold_35_mm))

        self.assert_values("lens", {11: 110})

    def test_overrides_only_the_channel_that_the_operator_changes(self):
        self.controller.apply_poses(self.create_poses(2, zoom_after_one_second))

        self.assert_values("lens", {11: 85})
        self.assert_values("shift_x", {11: 0.1})

    def test_restores_the_animation_when_control_ends(self):
        self.controller.apply_poses(self.create_poses(2, zoom_after_one_second))

        self.controller.end_control()

        self.assert_values("lens", {11: 110})

    def test_shows_the_value_of_the_current_frame_when_control_ends(self):
        self.send_pose(focal_length_mm=35)
        self.scene.frame_set(11)

        self.controller.end_control()

        self.assertEqual(evaluate_object(self.camera).data.lens, 110)

    def test_carries_the_animation_into_a_take(self):
        self.record_and_release(1, hold_35_mm)

        self.assert_values("lens", {11: 110, 49: 148})
        self.assert_values("shift_x", {11: 0.1})

    def test_keys_the_animation_up_to_the_operators_change(self):
        self.record_and_release(2, zoom_after_one_second)

        self.assert_values("lens", {11: 110, 24: 123, 26: 85})

    def test_keys_a_change_that_preceded_the_take(self):
        self.send_pose(focal_length_mm=24)

        self.record_and_release(1, hold_35_mm)

        self.assert_values("lens", {11: 35})

    def test_keeps_playing_an_nla_strip_under_a_take(self):
        animation_data = self.camera.data.animation_data
        animation_data.nla_tracks.new().strips.new("Zoom", 1, animation_data.action)
        animation_data.action = None

        self.record_and_release(1, hold_35_mm)

        self.assert_values("lens", {11: 110})


class FocusTest(LensTestCase):
    def add_wall(self, distance):
        mesh = bpy.data.meshes.new("Wall")
        mesh.from_pydata([(-1, 0, -1), (1, 0, -1), (0, 0, 1)], [], [(0, 1, 2)])
        add_object("Wall", mesh, location=(1, 2 + distance, 3))

    def test_sets_the_distance_and_turns_on_depth_of_field(self):
        self.controller.run_command(Focus(2.5))

        self.assertEqual((self.camera.data.dof.focus_distance, self.camera.data.dof.use_dof), (2.5, True))

    def test_sets_the_distance_without_control(self):
        self.controller.end_control()

        self.controller.run_command(Focus(2.5))

        self.assertEqual(self.camera.data.dof.focus_distance, 2.5)

    def test_reports_the_surface_under_a_point_in_meters(self):
        self.scene.unit_settings.scale_length = 0.5
        self.add_wall(distance=10)

        reply = self.controller.run_command(Focus(2, (0.5, 0.5)))

        self.assert_close((reply.focus_distance_meters, self.camera.data.dof.focus_distance), (5, 10))

    def test_changes_nothing_when_only_measuring(self):
        self.add_wall(distance=5)

        self.controller.run_command(Focus(2, (0.5, 0.5), measure_only=True))

        self.assertEqual((self.camera.data.dof.focus_distance, self.camera.data.dof.use_dof), (10, False))

    def test_reports_a_point_on_the_sky(self):
        with self.assert_error_code("no_surface"):
            self.controller.run_command(Focus(2, (0.5, 0.5)))

    def test_is_not_reverted_by_a_pose_that_repeats_an_earlier_distance(self):
        self.send_pose(focus_distance_meters=4)
        self.controller.run_command(Focus(2.5))

        self.send_pose(focus_distance_meters=4)

        self.assertEqual(self.camera.data.dof.focus_distance, 2.5)

    def test_is_keyed_during_a_take(self):
        take_id = self.start_take()
        poses = self.create_poses(duration_seconds=2)
        self.controller.apply_poses(poses[:60])

        self.controller.run_command(Focus(2.5))

        self.controller.apply_poses(poses[60:])
        self.stop_take(take_id)
        self.controller.end_control()
        self.assert_values("dof.focus_distance", {24: 10, 25: 2.5})
        self.assert_values("dof.use_dof", {24: 0, 25: 1})


class FocusObjectTest(LensTestCase):
    def setUp(self):
        super().setUp()
        self.camera.data.dof.focus_object = self.target = add_object("Target", location=(4, 9, 3))

    def test_reports_the_distance_of_the_focus_object(self):
        self.assert_close(self.controller.get_scene_state().focus_distance_meters, 7)

    def test_yields_to_the_phones_focus(self):
        self.send_pose(focus_distance_meters=3)

        self.assertIsNone(self.camera.data.dof.focus_object)

    def test_yields_to_a_take_with_focus_keys(self):
        self.record_and_release(1, lambda seconds: {"focus_distance_meters": 3 if seconds > 0.5 else None})

        self.assertIsNone(self.camera.data.dof.focus_object)
        self.assert_values("dof.focus_distance", {1: 7, 25: 3})

    def test_remains_in_a_take_without_the_phones_focus(self):
        self.record_and_release(1, hold_35_mm)

        self.assertEqual(self.camera.data.dof.focus_object, self.target)

    def test_is_restored_with_the_original(self):
        self.record_and_release(1, lambda _: {"focus_distance_meters": 3})

        bpy.ops.phone_motion_tracker.restore_original()

        self.assertEqual(self.camera.data.dof.focus_object, self.target)
