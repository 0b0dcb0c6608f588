import time
import unittest
from pathlib import Path
from tempfile import TemporaryDirectory

import bpy
import numpy as np
import OpenImageIO
from phone_motion_tracker.blender.preview_renderer import PreviewRenderer

from ..scene_fixture import add_object

TIMEOUT_SECONDS = 60


def wait_until(get_value):
    """Yield to the event loop until get_value returns a true value, and return that value."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (value := get_value()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition not met within {TIMEOUT_SECONDS} s")
        yield
    return value


def decode_jpeg(jpeg):
    with TemporaryDirectory() as directory:
        path = Path(directory) / "frame.jpg"
        path.write_bytes(jpeg)
        return OpenImageIO.ImageInput.open(str(path)).read_image("uint8").astype(int)


def find_square_bounds(jpeg):
    """Return the left, top, right and bottom of the red pixels, in [0, 1]."""
    pixels = decode_jpeg(jpeg)
    height, width, _ = pixels.shape
    rows, columns = np.nonzero(pixels[..., 0] - pixels[..., 2] > 50)
    return columns.min() / width, rows.min() / height, (columns.max() + 1) / width, (rows.max() + 1) / height


class PreviewTestCase(unittest.TestCase):
    """A camera 5 m above a flat red 2 m square, with a 5 m by 2.5 m frame there, and a 3D view that looks elsewhere."""

    SQUARE_BOUNDS = (0.3, 0.1, 0.7, 0.9)

    def setUp(self):
        self.open_scene()
        self.renderer = PreviewRenderer(lambda: bpy.data.objects.get("Camera"))
        self.renderer.start(640)
        self.addCleanup(self.renderer.stop)

    def poll_frame(self):
        return self.renderer.pop_frame() or self.renderer.request_frame()

    def capture_frame(self):
        return wait_until(self.poll_frame)

    def count_frames(self, poll_count):
        frame_count = 0
        for _ in range(poll_count):
            frame_count += self.poll_frame() is not None
            yield
        return frame_count

    def open_scene(self):
        bpy.ops.wm.read_homefile(use_empty=True)
        # Software rendering is several times faster with one sample.
        bpy.context.preferences.system.viewport_aa = "OFF"
        self.window = bpy.context.window_manager.windows[0]
        self.scene = self.window.scene
        self.scene.render.resolution_x, self.scene.render.resolution_y = 2000, 1000
        self.camera = self.scene.camera = self.add_camera((0, 0, 5))

        mesh = bpy.data.meshes.new("Square")
        mesh.from_pydata([(-1, -1, 0), (1, -1, 0), (1, 1, 0), (-1, 1, 0)], [], [(0, 1, 2, 3)])
        self.square = add_object("Square", mesh)
        self.square.color = (0.8, 0.2, 0.05, 1)

        for area in (area for screen in bpy.data.screens for area in screen.areas if area.type == "VIEW_3D"):
            area.spaces.active.shading.light, area.spaces.active.shading.color_type = "FLAT", "OBJECT"
        self.area = self.find_area("VIEW_3D")
        self.space = self.area.spaces.active
        self.space.region_3d.view_location = (500, 0, 0)

    def add_camera(self, location):
        camera = add_object("Camera", bpy.data.cameras.new("Camera"), location=location)
        camera.data.lens = camera.data.sensor_width
        return camera

    def find_area(self, area_type):
        return next(area for area in self.window.screen.areas if area.type == area_type)

    def run_operator(self, operator, area_type, **properties):
        area = self.find_area(area_type)
        region = next(region for region in area.regions if region.type == "WINDOW")
        with bpy.context.temp_override(window=self.window, area=area, region=region):
            operator(**properties)

    def assert_square_bounds(self, jpeg, expected=SQUARE_BOUNDS):
        np.testing.assert_allclose(find_square_bounds(jpeg), expected, atol=0.01)
