"""A shot file that links its camera from a library and animates it through a library override."""

import bpy
from phone_motion_tracker.blender.takes.library import get_take

from .scene_fixture import SceneTestCase, animate_property


class LibraryOverrideTest(SceneTestCase):
    def setUp(self):
        super().setUp()
        library_path = self.save_file()
        self.clear_file()
        with bpy.data.libraries.load(library_path, link=True) as (_, linked_data):
            linked_data.objects = ["Camera"]
        camera = linked_data.objects[0].override_create()
        camera.data = camera.data.override_create()
        camera.override_library.is_system_override = camera.data.override_library.is_system_override = False
        self.scene.collection.objects.link(camera)
        self.scene.camera = camera
        animate_property(camera, "location", {1: (0, 0, 0), 101: (0, 100, 0)}).name = "Blocking"

    @property
    def camera(self):
        return self.scene.camera

    def test_keeps_the_take_assigned_after_reopening(self):
        take_id = self.record_take()
        self.controller.end_control()

        self.save_and_reopen_file()

        self.assertEqual(self.camera.animation_data.action, get_take(take_id).id_data)

    def test_restores_the_artists_action_after_reopening_twice(self):
        self.record_take()
        self.controller.end_control()
        self.save_and_reopen_file()
        self.save_and_reopen_file()

        bpy.ops.phone_motion_tracker.restore_original()

        self.assert_location((0, 50, 0), frame=51)

    def test_keeps_the_world_scale_after_reopening(self):
        self.camera.phone_motion_tracker.world_scale = 50

        self.save_and_reopen_file()

        self.assertEqual(self.camera.phone_motion_tracker.world_scale, 50)
