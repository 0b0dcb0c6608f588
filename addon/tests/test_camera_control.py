import math

import bpy
from phone_motion_tracker.network.messages import Pose

from .scene_fixture import (
    CAMERA_LOCATION,
    ROTATION_MODES,
    SceneTestCase,
    add_object,
    animate_property,
    create_camera_rotation,
    create_phone_rotation,
)


class BaseTransformTest(SceneTestCase):
    def test_maps_the_first_pose_to_the_camera_position(self):
        self.send_pose((5, 6, 7), create_phone_rotation(pan_degrees=70))

        self.assert_location(CAMERA_LOCATION)

    def test_maps_phone_axes_to_blender_axes(self):
        self.move_phone((0.1, 0.2, -0.3))

        self.assert_location((1.1, 2.3, 3.2))

    def test_takes_heading_from_the_camera_and_tilt_from_the_phone(self):
        self.camera.rotation_euler = create_camera_rotation(pan_degrees=40, tilt_degrees=-30).to_euler()

        self.send_pose(rotation=create_phone_rotation(pan_degrees=70, tilt_degrees=10))

        self.assert_rotation(create_camera_rotation(pan_degrees=40, tilt_degrees=10))

    def test_moves_a_tilted_camera_horizontally_along_its_heading(self):
        self.camera.rotation_euler = create_camera_rotation(pan_degrees=90, tilt_degrees=-60).to_euler()

        self.move_phone((0, 0, -1))

        self.assert_location((0, 2, 3))

    def test_keeps_the_heading_of_a_camera_that_points_straight_down(self):
        self.camera.rotation_euler = (0, 0, math.radians(30))

        self.send_pose()

        self.assert_rotation(create_camera_rotation(pan_degrees=30))

    def test_solves_the_base_from_the_first_pose_of_a_batch(self):
        self.controller.apply_poses(self.create_poses(duration_seconds=1))

        self.assert_location((2, 2, 3))

    def test_divides_motion_by_the_unit_scale(self):
        self.scene.unit_settings.scale_length = 0.01

        self.move_phone((0.1, 0, 0))

        self.assert_location((11, 2, 3))

    def test_rotates_the_camera_in_every_rotation_mode(self):
        for rotation_mode in ROTATION_MODES:
            with self.subTest(rotation_mode):
                self.reset_scene()
                self.camera.rotation_mode = rotation_mode

                self.move_phone((0, 0, 0), rotation=create_phone_rotation(130, 20, 10))

                self.assert_rotation(create_camera_rotation(130, 20, 10))
                self.assertEqual(self.camera.rotation_mode, rotation_mode)

    def test_compensates_for_delta_transforms(self):
        self.camera.delta_location = (10, 0, 0)
        self.camera.delta_rotation_euler = (0.4, 0, 0)

        self.move_phone((1, 0, 0), rotation=create_phone_rotation(pan_degrees=90))

        self.assert_location((12, 2, 3))
        self.assert_rotation(create_camera_rotation(pan_degrees=90))

    def test_returns_to_where_control_began_on_recenter(self):
        self.send_pose((4, 0, 0), create_phone_rotation(pan_degrees=50))
        self.send_pose((6, 1, 0), create_phone_rotation(pan_degrees=80))

        self.send_pose((0.1, 0, 0), recenter_count=1)

        self.assert_location((1.1, 2, 3))
        self.assert_rotation(create_camera_rotation())


class PoseOrderTest(SceneTestCase):
    def test_ignores_a_late_pose(self):
        first, second, third = (self.create_pose((x, 0, 0)) for x in range(3))

        self.controller.apply_poses([first, third, second])

        self.assert_location((3, 2, 3))

    def test_ignores_a_resent_pose(self):
        self.move_phone((1, 0, 0), take_id="earlier take")

        self.assert_location(CAMERA_LOCATION)

    def test_keeps_the_position_when_a_pose_has_none(self):
        self.move_phone((1, 0, 0))

        self.send_pose(position=None)

        self.assert_location((2, 2, 3))

    def test_keeps_following_after_a_corrupt_sequence_number(self):
        self.controller.apply_poses([Pose(2**53 - 1, 0, (0, 0, 0), (0, 0, 0, 1))])

        self.send_pose((1, 0, 0))

        self.assert_location((2, 2, 3))

    def test_ignores_poses_without_control(self):
        self.controller.end_control()

        self.move_phone((1, 0, 0))

        self.assert_location(CAMERA_LOCATION)

    def test_causes_no_scene_update_for_an_unchanged_pose(self):
        fields = {"position": (0.1, 0, 0), "rotation": create_phone_rotation(10, 20, 30), "focal_length_mm": 35.1}
        self.move_phone(**fields)
        bpy.context.view_layer.update()
        updated_scenes = []
        bpy.app.handlers.depsgraph_update_post.append(lambda scene: updated_scenes.append(scene))
        self.addCleanup(bpy.app.handlers.depsgraph_update_post.pop)

        self.send_pose(**fields)

        bpy.context.view_layer.update()
        self.assertEqual(updated_scenes, [])


class StreamTest(SceneTestCase):
    def test_ignores_what_the_phone_moved_and_turned_before_a_stream_resumed(self):
        self.move_phone((1, 0, 0))

        self.controller.begin_control("stream")
        self.send_pose((5, 0, 0), create_phone_rotation(pan_degrees=60))

        self.assert_location((2, 2, 3))
        self.assert_rotation(create_camera_rotation())

    def test_continues_a_resumed_stream_from_its_last_pose_after_control_ended(self):
        self.move_phone((1, 0, 0))
        self.controller.end_control()

        self.controller.begin_control("stream")
        self.send_pose((5, 0, 0))
        self.send_pose((6, 0, 0))

        self.assert_location((3, 2, 3))

    def test_returns_a_resumed_stream_to_where_control_first_began_on_recenter(self):
        self.move_phone((1, 0, 0))
        self.controller.begin_control("stream")
        self.send_pose((5, 0, 0))

        self.send_pose(recenter_count=1)

        self.assert_location((1, 2, 3))

    def test_continues_a_new_stream_from_the_live_camera(self):
        self.move_phone((1, 0, 0))

        self.controller.begin_control("other stream")
        self.send_pose((9, 9, 9))

        self.assert_location((2, 2, 3))


class WorldScaleTest(SceneTestCase):
    def test_multiplies_motion(self):
        self.camera.phone_motion_tracker.world_scale = 50

        self.move_phone((0, 0.1, 0))

        self.assert_location((1, 2, 8))

    def test_applies_a_change_only_to_later_motion(self):
        self.move_phone((1, 0, 0), rotation=create_phone_rotation(pan_degrees=30))

        self.camera.phone_motion_tracker.world_scale = 10
        self.send_pose((1.1, 0, 0), create_phone_rotation(pan_degrees=30))

        self.assert_location((3, 2, 3))
        self.assert_rotation(create_camera_rotation(pan_degrees=30))

    def test_defers_a_change_during_a_take(self):
        self.send_pose()
        self.start_take()

        self.camera.phone_motion_tracker.world_scale = 10
        self.send_pose((1, 0, 0))

        self.assert_location((2, 2, 3))


class PauseTest(SceneTestCase):
    def setUp(self):
        super().setUp()
        self.move_phone((1, 0, 0))
        bpy.ops.phone_motion_tracker.pause_control()

    def test_holds_the_camera(self):
        self.send_pose((5, 0, 0))

        self.assert_location((2, 2, 3))

    def test_reports_the_pause(self):
        self.assertTrue(self.controller.get_scene_state().control_paused)

    def test_refuses_to_record(self):
        with self.assert_error_code("control_paused"):
            self.start_take()

    def test_resumes_from_where_the_artist_put_the_camera(self):
        self.camera.location = (10, 10, 10)
        self.camera.rotation_euler = create_camera_rotation(pan_degrees=90).to_euler()

        bpy.ops.phone_motion_tracker.resume_control()
        self.send_pose((5, 0, 0))
        self.send_pose((5, 0, -1))

        self.assert_location((9, 10, 10))

    def test_keeps_the_artists_position_for_a_stream_that_disconnects_meanwhile(self):
        self.camera.location = (10, 10, 10)

        self.controller.end_control()
        self.controller.begin_control("stream")
        self.send_pose((5, 0, 0))

        self.assert_location((10, 10, 10))


class ParentedCameraTest(SceneTestCase):
    def parent_camera(self, **parent_properties):
        parent = add_object("Car", **parent_properties)
        world_matrix = self.camera.matrix_world.copy()
        self.camera.parent = parent
        self.camera.matrix_world = world_matrix
        return parent

    def test_moves_in_true_meters_whatever_the_parent_scale(self):
        for scale in ((0.01, 0.01, 0.01), (2, 5, 0.1), (-1, -1, -1)):
            with self.subTest(scale):
                self.reset_scene()
                self.parent_camera(scale=scale)

                self.move_phone((1, 2, -3))

                self.assert_location((2, 5, 5))

    def test_keeps_gravity_vertical_under_a_rotated_parent(self):
        self.parent_camera(rotation_euler=(math.pi / 2, 0.3, 1))

        self.move_phone((0, 1, 0), rotation=create_phone_rotation(pan_degrees=45))

        self.assert_location((1, 2, 4))
        self.assert_rotation(create_camera_rotation(pan_degrees=45))

    def test_travels_and_turns_with_the_parent(self):
        parent = self.parent_camera(location=CAMERA_LOCATION, scale=(0.01, 0.01, 0.01))
        animate_property(parent, "location", {1: CAMERA_LOCATION, 25: (11, 2, 3)})
        animate_property(parent, "rotation_euler", {1: (0, 0, 0), 25: (0, 0, math.pi / 2)})

        self.move_phone((0, 0, -1))

        self.assert_location((10, 2, 3), frame=25)
        self.assert_rotation(create_camera_rotation(pan_degrees=90), frame=25)

    def test_treats_a_child_of_constraint_as_a_parent(self):
        target = add_object("Car")
        self.camera.constraints.new("CHILD_OF").target = target
        bpy.context.view_layer.update()
        target.scale = (0.1, 0.1, 0.1)

        self.move_phone((1, 0, 0))

        self.assert_location((1.1, 0.2, 0.3))
