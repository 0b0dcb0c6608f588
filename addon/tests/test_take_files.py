import bpy
from phone_motion_tracker.blender.takes.library import get_take, list_takes
from phone_motion_tracker.network.messages import PlayTake

from .scene_fixture import CAMERA_LOCATION, SceneTestCase, animate_property


class SaveTest(SceneTestCase):
    def test_plays_each_of_15_takes_after_reopening(self):
        take_ids = [
            self.record_take(1, lambda seconds, speed=speed: {"position": (speed * seconds, 0, 0)})
            for speed in range(15)
        ]

        self.save_and_reopen_file()

        for speed, take_id in enumerate(take_ids):
            self.controller.run_command(PlayTake(take_id, paused=True, frame=25))
            self.assert_location((1 + speed, 2, 3))

    def test_saves_the_active_take_assigned_while_live(self):
        self.record_take(name="Take 1")
        path = self.save_file()

        self.assertEqual(self.append_camera(path).animation_data.action.name, "Take 1")

    def test_saves_the_artists_action_assigned_while_live(self):
        animate_property(self.camera, "location", {1: (0, 0, 0)}).name = "Blocking"
        self.send_pose()
        path = self.save_file()

        self.assertEqual(self.append_camera(path).animation_data.action.name, "Blocking")

    def append_camera(self, path):
        """Read the camera without the load handlers, as a render farm without the add-on would."""
        self.clear_file()
        with bpy.data.libraries.load(path) as (_, appended_data):
            appended_data.objects = ["Camera"]
        return appended_data.objects[0]

    def test_stays_live_after_saving(self):
        self.record_take()
        self.send_pose((0, 5, 0), focal_length_mm=24)

        self.save_file()

        self.assert_location((1, 2, 8), frame=10)
        self.assertEqual(self.camera.data.lens, 24)

    def test_saves_the_artists_timeline_settings_during_a_take(self):
        expected_settings = self.get_timeline_settings()
        self.start_take()

        self.save_and_reopen_file()

        self.assertEqual(self.get_timeline_settings(), expected_settings)

    def test_continues_a_take_across_saving(self):
        take_id = self.start_take()
        poses = self.create_poses()
        self.controller.apply_poses(poses[:30])

        self.save_file()

        self.controller.apply_poses(poses[30:])
        self.assertEqual(self.stop_take(take_id).take.frame_count, 25)

    def test_repairs_an_autosave_that_was_written_during_a_take(self):
        expected_settings = self.get_timeline_settings()
        self.start_take()
        self.move_phone((5, 0, 0))

        self.recover_autosave()

        self.assert_location(CAMERA_LOCATION)
        self.assertEqual(self.get_timeline_settings(), expected_settings)

    def test_leaves_a_take_in_a_newer_format_alone(self):
        get_take(self.record_take(name="Take 1")).format_version = 2

        self.save_and_reopen_file()

        self.assertEqual((list_takes(), bpy.data.actions.keys()), ([], ["Take 1", "Take 1 Lens"]))


class OpenDuringTakeTest(SceneTestCase):
    def setUp(self):
        super().setUp()
        self.camera.location = (0, 0, 9)
        other_path = self.save_file()
        self.reset_scene()
        self.take_id = self.start_take()
        self.controller.apply_poses(self.create_poses())
        bpy.ops.wm.open_mainfile(filepath=other_path)

    def test_reports_the_interruption(self):
        self.assertEqual(self.controller.get_scene_state().interrupted_take_id, self.take_id)

    def test_writes_no_keys_into_the_other_file(self):
        with self.assert_error_code("take_not_found"):
            self.stop_take(self.take_id)

        self.assertEqual(len(bpy.data.actions), 0)

    def test_controls_the_other_files_camera_from_its_own_position(self):
        self.send_pose((5, 0, 0))
        self.send_pose((6, 0, 0))

        self.assert_location((1, 0, 9))


class RenderTest(SceneTestCase):
    def test_renders_the_active_take_while_live(self):
        self.record_take()
        self.send_pose((0, 5, 0))
        rendered_locations = self.prepare_render()

        bpy.ops.render.render(animation=True)

        self.assert_close(rendered_locations[25], (2, 2, 3))

    def test_returns_to_the_live_pose_after_rendering(self):
        self.record_take()
        self.send_pose((0, 5, 0))
        self.prepare_render()

        bpy.ops.render.render(animation=True)
        self.controller.update()

        self.assert_location((1, 2, 8))

    def test_follows_the_phone_after_a_render_that_could_not_open_its_output(self):
        self.record_take()
        self.prepare_render()
        render = self.scene.render
        render.image_settings.file_format, render.ffmpeg.codec = "FFMPEG", "H264"
        render.resolution_x = render.resolution_y = 33
        with self.assertRaisesRegex(RuntimeError, "not divisible by 2"):
            bpy.ops.render.render(animation=True)

        self.controller.update()
        self.send_pose((0, 5, 0))

        self.assert_location((1, 2, 8))

    def test_saves_an_open_take_before_rendering(self):
        self.start_take()
        self.controller.apply_poses(self.create_poses())
        self.send_pose((0, 5, 0))
        rendered_locations = self.prepare_render()

        bpy.ops.render.render(animation=True)

        self.assert_close(rendered_locations[25], (2, 2, 3))

    def test_renders_the_live_framing_of_a_camera_without_animation(self):
        self.move_phone((0, 5, 0))
        rendered_locations = self.prepare_render()

        bpy.ops.render.render(animation=True)

        self.assert_close(rendered_locations[25], (1, 2, 8))
