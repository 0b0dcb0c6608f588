from pathlib import Path

import bpy
import numpy as np
import OpenImageIO

from .preview_fixture import PreviewTestCase, decode_jpeg


class PreviewImageTest(PreviewTestCase):
    def test_draws_the_camera_view_upright_while_the_3d_view_looks_elsewhere(self):
        self.square.location = (1, 0.2, 0)

        frame = yield from self.capture_frame()

        self.assert_square_bounds(frame.jpeg, (0.5, 0.02, 0.9, 0.82))

    def test_draws_a_portrait_render_uncropped(self):
        self.scene.render.resolution_x, self.scene.render.resolution_y = 1080, 1920
        self.square.scale = (0.9 * 2.5 * 1080 / 1920, 0.9 * 2.5, 1)

        frame = yield from self.capture_frame()

        self.assertEqual((frame.width, frame.height), (360, 640))
        self.assert_square_bounds(frame.jpeg, (0.05, 0.05, 0.95, 0.95))

    def test_desqueezes_anamorphic_pixels(self):
        self.scene.render.resolution_x, self.scene.render.pixel_aspect_x = 1000, 2

        frame = yield from self.capture_frame()

        self.assertEqual((frame.width, frame.height), (640, 320))
        self.assert_square_bounds(frame.jpeg)

    def test_applies_lens_shift(self):
        self.camera.data.shift_x = 0.2

        frame = yield from self.capture_frame()

        self.assert_square_bounds(frame.jpeg, (0.1, 0.1, 0.5, 0.9))

    def test_ignores_the_camera_scale(self):
        self.camera.scale = (0.01, 3, 7)

        frame = yield from self.capture_frame()

        self.assert_square_bounds(frame.jpeg)

    def test_draws_the_given_camera_instead_of_the_scene_camera(self):
        self.scene.camera = self.add_camera((50, 0, 5))

        frame = yield from self.capture_frame()

        self.assert_square_bounds(frame.jpeg)

    def test_matches_the_viewport_color_in_solid_shading(self):
        yield from self.assert_color_matches_viewport()

    def test_matches_the_viewport_color_under_a_view_transform(self):
        self.scene.render.engine = "BLENDER_WORKBENCH"
        self.scene.display.shading.light, self.scene.display.shading.color_type = "FLAT", "OBJECT"
        self.scene.display.viewport_aa = "OFF"
        self.scene.view_settings.view_transform, self.scene.view_settings.exposure = "Filmic", 1
        self.space.shading.type = "RENDERED"

        yield from self.assert_color_matches_viewport()

    def assert_color_matches_viewport(self):
        self.square.scale = (1000, 1000, 1)
        self.space.overlay.show_overlays = False
        screenshot_path = str(Path(bpy.app.tempdir) / "viewport.png")

        frame = yield from self.capture_frame()
        self.run_operator(bpy.ops.screen.screenshot_area, "VIEW_3D", filepath=screenshot_path)

        viewport_pixels = OpenImageIO.ImageInput.open(screenshot_path).read_image("uint8")
        expected_color = np.median(viewport_pixels[..., :3], axis=(0, 1))
        np.testing.assert_allclose(np.median(decode_jpeg(frame.jpeg), axis=(0, 1)), expected_color, atol=3)

    def test_draws_no_overlays(self):
        bpy.data.objects.remove(self.square)
        bpy.context.preferences.themes[0].view_3d.space.gradients.background_type = "SINGLE_COLOR"

        frame = yield from self.capture_frame()

        self.assertLessEqual(np.ptp(decode_jpeg(frame.jpeg)), 3)

    def test_blurs_an_edge_that_is_out_of_focus(self):
        depth_of_field = self.camera.data.dof
        depth_of_field.use_dof, depth_of_field.focus_distance, depth_of_field.aperture_fstop = True, 0.5, 1

        frame = yield from self.capture_frame()

        edge_profile = decode_jpeg(frame.jpeg)[160, :320, 0]
        is_blended = (edge_profile > edge_profile[0] + 10) & (edge_profile < edge_profile[-1] - 10)
        self.assertGreater(np.count_nonzero(is_blended), 8)

    def test_draws_the_whole_scene_while_the_3d_view_is_in_local_view(self):
        self.camera.select_set(True)
        self.run_operator(bpy.ops.view3d.localview, "VIEW_3D", frame_selected=False)

        frame = yield from self.capture_frame()

        self.assert_square_bounds(frame.jpeg)

    def test_draws_the_scene_while_the_3d_view_renders_with_cycles(self):
        self.scene.render.engine = "CYCLES"
        self.scene.cycles.preview_samples = 1
        self.space.shading.type = "RENDERED"

        frame = yield from self.capture_frame()

        self.assert_square_bounds(frame.jpeg)
