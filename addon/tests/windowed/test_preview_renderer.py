import tempfile
from pathlib import Path
from unittest import mock

import bpy
from phone_motion_tracker.blender import preview_renderer

from ..scene_fixture import add_object
from .preview_fixture import PreviewTestCase, wait_until


def list_resources():
    handlers = [list(handlers) for handlers in bpy.app.handlers if isinstance(handlers, list)]
    return handlers, sorted(Path(tempfile.gettempdir()).iterdir())


class PreviewRendererTest(PreviewTestCase):
    def test_leaves_the_3d_view_and_the_scene_camera_unchanged(self):
        scene_camera = self.scene.camera = self.add_camera((50, 0, 5))

        yield from self.capture_frame()

        self.assertEqual((self.scene.camera, self.space.camera), (scene_camera, scene_camera))
        self.assertEqual(self.space.region_3d.view_perspective, "PERSP")
        self.assertTrue(self.space.overlay.show_overlays)
        self.assertFalse(self.space.use_local_camera or self.space.shading.use_dof)

    def test_draws_again_when_the_camera_moves(self):
        yield from self.capture_frame()

        self.camera.location.x = 1
        frame = yield from self.capture_frame()

        self.assert_square_bounds(frame.jpeg, (0.1, 0.1, 0.5, 0.9))

    def test_draws_again_when_the_playhead_moves(self):
        self.square.driver_add("location", 0).driver.expression = "frame - 1"
        yield from self.capture_frame()

        self.scene.frame_set(2)
        frame = yield from self.capture_frame()

        self.assert_square_bounds(frame.jpeg, (0.5, 0.1, 0.9, 0.9))

    def test_causes_no_redraw_loop_in_an_unchanged_scene(self):
        add_object("Drawing", bpy.data.grease_pencils.new("Drawing"))
        yield from self.capture_frame()
        yield from self.count_frames(5)
        handle_redraw = mock.Mock()
        draw_handler = bpy.types.SpaceView3D.draw_handler_add(handle_redraw, (), "WINDOW", "POST_PIXEL")
        self.addCleanup(bpy.types.SpaceView3D.draw_handler_remove, draw_handler, "WINDOW")

        yield from self.count_frames(20)

        handle_redraw.assert_not_called()

    def test_keeps_drawing_when_the_3d_view_is_maximized(self):
        yield from self.capture_frame()

        self.run_operator(bpy.ops.screen.screen_full_area, "VIEW_3D")
        self.camera.location.x = 1
        frame = yield from self.capture_frame()

        self.assert_square_bounds(frame.jpeg, (0.1, 0.1, 0.5, 0.9))

    def test_reports_no_3d_view_when_another_editor_is_maximized(self):
        yield from self.capture_frame()

        self.run_operator(bpy.ops.screen.screen_full_area, "OUTLINER")

        self.assertEqual(self.renderer.get_issue(), "no_3d_view")

    def test_reports_no_3d_view_when_blender_stops_redrawing(self):
        for _ in range(250):
            self.renderer.request_frame()

        self.assertEqual(self.renderer.get_issue(), "no_3d_view")

    def test_recovers_when_the_3d_view_reopens(self):
        yield from self.capture_frame()
        self.area.type = "CONSOLE"
        yield from self.count_frames(2)

        self.area.type = "VIEW_3D"
        frame = yield from self.capture_frame()

        self.assertIsNone(self.renderer.get_issue())
        self.assert_square_bounds(frame.jpeg)

    def test_reports_no_camera_when_the_camera_is_deleted_after_a_request(self):
        self.renderer.request_frame()

        bpy.data.objects.remove(self.camera)
        frame_count = yield from self.count_frames(3)

        self.assertEqual((frame_count, self.renderer.get_issue()), (0, "no_camera"))

    def test_follows_changes_after_another_file_opens(self):
        yield from self.capture_frame()
        self.open_scene()
        yield from self.capture_frame()

        self.camera.location.x = 1
        frame = yield from self.capture_frame()

        self.assert_square_bounds(frame.jpeg, (0.1, 0.1, 0.5, 0.9))

    def test_ignores_a_window_that_shows_another_scene(self):
        self.run_operator(bpy.ops.wm.window_new_main, "VIEW_3D")
        other_window = bpy.context.window_manager.windows[-1]
        self.window.scene = bpy.data.scenes.new("Empty")

        # Both windows redraw, and the one with the empty scene is first.
        with bpy.context.temp_override(window=other_window, scene=self.scene):
            self.renderer.request_frame()
        frame = yield from wait_until(self.renderer.pop_frame)

        self.assert_square_bounds(frame.jpeg)

    def fail_step(self, function_name, error):
        with mock.patch.object(preview_renderer, function_name, side_effect=error), self.assertLogs():
            return (yield from wait_until(lambda: self.poll_frame() or self.renderer.get_issue()))

    def test_reports_draw_failed_after_a_gpu_error(self):
        issue = yield from self.fail_step("draw_camera_view", RuntimeError("out of GPU memory"))

        self.assertEqual(issue, "draw_failed")

    def test_recovers_after_an_encoder_error(self):
        yield from self.fail_step("encode_jpeg", OSError("disk full"))

        yield from self.capture_frame()

        self.assertIsNone(self.renderer.get_issue())

    def test_stop_releases_handlers_and_temporary_files(self):
        self.renderer.stop()
        expected_resources = list_resources()
        self.renderer.start(640)
        yield from self.capture_frame()

        self.renderer.stop()

        self.assertEqual(list_resources(), expected_resources)
        self.assertEqual((yield from self.count_frames(3)), 0)
