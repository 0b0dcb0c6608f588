import math
import runpy
import unittest
from pathlib import Path

import bpy
from phone_motion_tracker.blender.focus_ray import measure_focus_distance

CENTER = (0.5, 0.5)


def add_object(data, collection=None):
    scene_object = bpy.data.objects.new("Object", data)
    (collection or bpy.context.scene.collection).objects.link(scene_object)
    return scene_object


def add_square(location, half_size=0.01, collection=None):
    """Add a square that faces the camera, which starts at the origin and looks along -Z."""
    mesh = bpy.data.meshes.new("Square")
    corners = [(x * half_size, y * half_size, 0) for x, y in ((-1, -1), (1, -1), (1, 1), (-1, 1))]
    mesh.from_pydata(corners, [], [(0, 1, 2, 3)])
    square = add_object(mesh, collection)
    square.location = location
    return square


def add_collection(parent):
    collection = bpy.data.collections.new("Collection")
    parent.children.link(collection)
    return collection


def add_square_instance(location):
    instancer = add_object(None)
    instancer.location = location
    instancer.instance_type = "COLLECTION"
    instancer.instance_collection = bpy.data.collections.new("Unlinked")
    add_square((0, 0, 0), collection=instancer.instance_collection)
    return instancer


def measure_distance(normalized_point=CENTER):
    scene = bpy.context.scene
    return measure_focus_distance(scene, bpy.context.evaluated_depsgraph_get(), scene.camera, normalized_point)


class FocusRayTest(unittest.TestCase):
    def setUp(self):
        bpy.ops.wm.read_homefile(use_empty=True)
        self.scene = bpy.context.scene
        self.scene.render.resolution_x, self.scene.render.resolution_y = 2000, 1000
        self.camera = self.scene.camera = add_object(bpy.data.cameras.new("Camera"))
        # With the lens equal to the sensor width, the frame's long side equals the depth.
        self.camera.data.lens = self.camera.data.sensor_width

    def assert_distance(self, expected, normalized_point=CENTER):
        self.assertAlmostEqual(measure_distance(normalized_point), expected, delta=expected * 1e-4)

    def test_measures_the_nearest_surface(self):
        add_square((0, 0, -8))
        add_square((0, 0, -5))

        self.assert_distance(5)

    def test_measures_along_the_view_axis_from_the_top_left(self):
        add_square((-2, 1, -5))

        self.assert_distance(5, (0.1, 0.1))

    def test_returns_none_for_empty_sky(self):
        add_square((0, 0, -5))

        self.assertIsNone(measure_distance((0.9, 0.1)))

    def test_follows_the_camera_transform(self):
        self.camera.location = (3, 0, 1)
        self.camera.rotation_euler = (math.pi, 0, 0)
        add_square((3, 0, 6))

        self.assert_distance(5)

    def test_ignores_the_camera_scale(self):
        self.camera.scale = (0.01, 3, 7)
        add_square((-2, 1, -5))

        self.assert_distance(5, (0.1, 0.1))

    def test_maps_the_point_into_a_portrait_frame(self):
        self.scene.render.resolution_x, self.scene.render.resolution_y = 1000, 2000
        add_square((1, -2, -5))

        self.assert_distance(5, (0.9, 0.9))

    def test_applies_lens_shift(self):
        self.camera.data.shift_x, self.camera.data.shift_y = 0.2, -0.1
        add_square((1, -0.5, -5))

        self.assert_distance(5)

    def test_casts_parallel_rays_from_an_orthographic_camera(self):
        self.camera.data.type = "ORTHO"
        self.camera.data.ortho_scale = 20
        add_square((-8, 4, -5))

        self.assert_distance(5, (0.1, 0.1))

    def test_skips_a_surface_before_clip_start(self):
        self.camera.data.clip_start = 2
        add_square((0, 0, -1.9), half_size=10)
        add_square((0, 0, -5), half_size=10)

        self.assert_distance(5, (0, 0))

    def test_reaches_clip_end_in_a_corner_of_the_frame(self):
        self.camera.data.clip_end = 5.1
        add_square((0, 0, -5), half_size=10)

        self.assert_distance(5, (1, 1))

    def test_returns_none_for_a_surface_past_clip_end(self):
        self.camera.data.clip_end = 4.9
        add_square((0, 0, -5))

        self.assertIsNone(measure_distance())

    def test_skips_an_object_hidden_from_render(self):
        add_square((0, 0, -2)).hide_render = True
        add_square((0, 0, -5))

        self.assert_distance(5)

    def test_skips_a_hidden_object_far_from_the_origin(self):
        self.camera.location.z = 10_000
        add_square((0, 0, 9998)).hide_render = True
        add_square((0, 0, 9950))

        self.assert_distance(50)

    def test_skips_an_object_invisible_to_camera_rays(self):
        add_square((0, 0, -2)).visible_camera = False
        add_square((0, 0, -5))

        self.assert_distance(5)

    def test_skips_an_object_nested_in_a_collection_hidden_from_render(self):
        hidden_collection = add_collection(self.scene.collection)
        hidden_collection.hide_render = True
        add_square((0, 0, -2), collection=add_collection(hidden_collection))
        add_square((0, 0, -5))

        self.assert_distance(5)

    def test_measures_an_object_that_is_also_in_a_rendered_collection(self):
        hidden_collection = add_collection(self.scene.collection)
        hidden_collection.hide_render = True
        hidden_collection.objects.link(add_square((0, 0, -2)))

        self.assert_distance(2)

    def test_measures_an_instance_whose_source_is_outside_the_scene(self):
        add_square_instance((0, 0, -2))

        self.assert_distance(2)

    def test_skips_an_instance_hidden_from_render(self):
        add_square_instance((0, 0, -2)).hide_render = True
        add_square((0, 0, -5))

        self.assert_distance(5)

    def test_measures_text_which_blender_converts_to_a_mesh(self):
        text = add_object(bpy.data.curves.new("Text", "FONT"))
        text.data.body, text.data.align_x, text.data.align_y = "I", "CENTER", "CENTER"
        text.location.z = -3

        self.assert_distance(3)

    def test_measures_five_meters_to_the_hero_of_the_demo_scene(self):
        runpy.run_path(str(Path(__file__).parents[2] / "scripts" / "build_demo_scene.py"), run_name="__main__")

        self.assert_distance(5)
