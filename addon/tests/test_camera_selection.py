import bpy
from phone_motion_tracker.blender.takes.library import get_take
from phone_motion_tracker.network.messages import CreateCamera, PlayTake, SelectCamera

from .scene_fixture import (
    CAMERA_LOCATION,
    SceneTestCase,
    add_camera,
    add_object,
    create_camera_rotation,
    create_phone_rotation,
)


class CameraSwitchTest(SceneTestCase):
    def setUp(self):
        super().setUp()
        self.side_camera = add_camera("Side", location=(10, 0, 0))
        self.move_phone((1, 0, 0), rotation=create_phone_rotation(pan_degrees=20))

    def test_lists_the_cameras(self):
        self.assertEqual(self.controller.get_scene_state().camera_names, ("Camera", "Side"))

    def test_starts_the_selected_camera_from_its_own_position(self):
        self.controller.run_command(SelectCamera("Side"))

        self.move_phone((0, 1, 0))

        self.assertEqual(self.scene.camera, self.side_camera)
        self.assert_location((10, 0, 1), camera=self.side_camera)

    def test_releases_the_previous_camera(self):
        self.controller.run_command(SelectCamera("Side"))

        self.assert_location(CAMERA_LOCATION)

    def test_continues_a_camera_where_the_operator_left_it(self):
        self.controller.run_command(SelectCamera("Side"))
        self.send_pose((5, 5, 5), create_phone_rotation(pan_degrees=90), recenter_count=1)

        self.controller.run_command(SelectCamera("Camera"))
        self.send_pose((5, 5, 5), create_phone_rotation(pan_degrees=90), recenter_count=1)

        self.assert_location((2, 2, 3))
        self.assert_rotation(create_camera_rotation(pan_degrees=20))

    def test_follows_the_scene_camera_that_the_artist_sets(self):
        self.scene.camera = self.side_camera

        self.move_phone((0, 1, 0))

        self.assert_location((10, 0, 1), camera=self.side_camera)

    def test_keeps_the_base_of_a_renamed_camera(self):
        self.camera.name = "Hero"

        self.send_pose((2, 0, 0))

        self.assert_location((3, 2, 3), camera=bpy.data.objects["Hero"])

    def test_ignores_a_marker_that_switches_the_scene_camera(self):
        self.scene.timeline_markers.new("Cut", frame=10).camera = self.side_camera

        self.scene.frame_set(10)

        self.assertEqual(self.controller.get_scene_state().camera_name, "Camera")

    def test_keeps_a_take_on_its_camera_when_the_scene_camera_changes(self):
        take_id = self.start_take()

        self.scene.camera = self.side_camera
        self.controller.apply_poses(self.create_poses())
        take = self.stop_take(take_id).take

        self.assertEqual(take.camera_name, "Camera")
        self.assert_location((10, 0, 0), camera=self.side_camera)

    def test_refuses_an_unknown_camera(self):
        with self.assert_error_code("camera_not_found"):
            self.controller.run_command(SelectCamera("Crane"))

    def test_refuses_to_switch_during_a_take(self):
        self.start_take()

        with self.assert_error_code("operation_in_progress"):
            self.controller.run_command(SelectCamera("Side"))


class MissingCameraTest(SceneTestCase):
    def test_reports_no_camera_when_the_scene_camera_is_another_type_of_object(self):
        self.scene.camera = add_object("Empty")

        self.assertIsNone(self.controller.get_scene_state().camera_name)

    def test_refuses_to_record_without_a_camera(self):
        bpy.data.objects.remove(self.camera)

        with self.assert_error_code("no_camera"):
            self.start_take()

    def test_controls_a_created_camera_after_the_live_one_is_deleted(self):
        self.move_phone((5, 0, 0))
        bpy.data.objects.remove(self.camera)
        self.send_pose((6, 0, 0))

        self.controller.run_command(CreateCamera())
        self.move_phone((1, 0, 0))

        self.assert_location((1, -6, 1.6), camera=self.scene.camera)

    def test_starts_a_replacement_with_the_same_name_from_its_own_position(self):
        self.move_phone((5, 0, 0))
        bpy.data.objects.remove(self.camera)
        self.controller.update()

        self.scene.camera = add_camera("Camera", location=(0, 0, 9))
        self.send_pose((6, 0, 0))

        self.assert_location((0, 0, 9))

    def test_saves_the_take_when_its_camera_is_deleted(self):
        take_id = self.start_take()
        self.controller.apply_poses(self.create_poses())

        bpy.data.objects.remove(self.camera)

        state = self.controller.get_scene_state()
        self.assertEqual((state.camera_name, state.interrupted_take_id), (None, take_id))
        self.assertEqual(get_take(take_id).frame_count, 25)

    def test_reports_no_camera_when_only_a_take_refers_to_the_deleted_one(self):
        self.record_take()

        self.scene.collection.objects.unlink(self.camera)

        self.assertIsNone(self.controller.get_scene_state().camera_name)

    def test_refuses_to_play_a_take_whose_camera_is_deleted(self):
        take_id = self.record_take()
        bpy.data.objects.remove(self.camera)

        with self.assert_error_code("camera_not_found"):
            self.controller.run_command(PlayTake(take_id))


class CameraIssueTest(SceneTestCase):
    def link_camera_from_library(self):
        path = self.save_file()
        self.clear_file()
        with bpy.data.libraries.load(path, link=True) as (_, linked_data):
            linked_data.objects = ["Camera"]
        self.scene.collection.objects.link(self.camera)
        self.scene.camera = self.camera

    def test_reports_a_hidden_camera(self):
        self.camera.hide_set(True)

        self.assertEqual(self.controller.get_scene_state().camera_issue, "hidden")

    def test_moves_a_hidden_camera(self):
        self.camera.hide_viewport = True

        self.move_phone((1, 0, 0))

        self.assert_close(self.camera.location, (2, 2, 3))

    def test_leaves_a_linked_camera_alone(self):
        self.link_camera_from_library()

        self.move_phone((1, 0, 0))

        self.assertEqual(self.controller.get_scene_state().camera_issue, "not_editable")
        self.assert_location(CAMERA_LOCATION)

    def test_refuses_to_record_on_a_linked_camera(self):
        self.link_camera_from_library()

        with self.assert_error_code("camera_not_editable"):
            self.start_take()

    def test_names_only_a_constraint_that_overrides_the_phone(self):
        cases = [
            ("TRACK_TO", {}, "Track To"),
            ("COPY_LOCATION", {}, "Copy Location"),
            ("TRACK_TO", {"enabled": False}, None),
            ("TRACK_TO", {"influence": 0}, None),
            ("CHILD_OF", {}, None),
        ]
        for constraint_type, properties, expected_name in cases:
            with self.subTest(constraint_type, **properties):
                self.camera.constraints.clear()
                constraint = self.camera.constraints.new(constraint_type)
                for name, value in {"target": add_object("Target"), **properties}.items():
                    setattr(constraint, name, value)

                self.assertEqual(self.controller.get_scene_state().overriding_constraint_name, expected_name)

    def test_names_a_driver_that_overrides_the_phone(self):
        self.camera.driver_add("location", 0)

        self.assertEqual(self.controller.get_scene_state().overriding_constraint_name, "Location Driver")


class SceneStateTest(SceneTestCase):
    def test_reports_the_file_and_its_render_settings(self):
        render = self.scene.render
        render.fps, render.fps_base = 30, 1.001
        render.resolution_x, render.resolution_y, render.pixel_aspect_x = 1080, 1920, 2
        self.scene.frame_set(7)
        self.save_file()

        state = self.controller.get_scene_state()

        self.assertEqual((state.file_name, state.current_frame), ("shot.blend", 7))
        self.assert_close((state.scene_fps, state.render_aspect), (30000 / 1001, 1.125), tolerance=1e-9)
