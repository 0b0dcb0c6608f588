"""Blender copies the add-on's stored properties together with a camera, an action or a scene."""

import bpy
from phone_motion_tracker.blender.takes.library import get_take, list_takes
from phone_motion_tracker.network.messages import DeleteTake, PlayTake

from .scene_fixture import CAMERA_LOCATION, SceneTestCase


class DuplicateCameraTest(SceneTestCase):
    def setUp(self):
        super().setUp()
        self.move_phone((1, 0, 0))

    def test_stays_where_it_was_made_in_an_autosave(self):
        self.scene.collection.objects.link(self.camera.copy())

        self.recover_autosave()

        self.assert_location((2, 2, 3), camera=bpy.data.objects["Camera.001"])

    def test_stays_where_it_was_made_after_its_source_is_renamed(self):
        camera = self.camera
        camera.name = "Hero"
        self.send_pose((1, 0, 0))
        self.scene.collection.objects.link(camera.copy())

        self.recover_autosave()

        self.assert_location((2, 2, 3), camera=bpy.data.objects["Hero.001"])

    def test_is_not_confused_with_a_renamed_camera(self):
        self.camera.name = "Hero"

        self.recover_autosave()

        self.assert_location(CAMERA_LOCATION, camera=bpy.data.objects["Hero"])


class DuplicateActionTest(SceneTestCase):
    def setUp(self):
        super().setUp()
        self.take_id = self.record_take()
        self.action = get_take(self.take_id).id_data

    def test_does_not_replace_a_deleted_take(self):
        self.action.copy()

        self.controller.run_command(DeleteTake(self.take_id))

        self.assertEqual(list_takes(), [])

    def test_does_not_replace_a_take_whose_action_the_artist_renamed(self):
        self.action.name = "Hero"

        self.action.copy().name = "Alternative"

        self.assertEqual(get_take(self.take_id).id_data.name, "Hero")


class DuplicateSceneTest(SceneTestCase):
    def setUp(self):
        super().setUp()
        self.first_scene = self.scene
        bpy.ops.scene.new(type="FULL_COPY")
        self.second_scene = self.scene
        self.switch_scene(self.first_scene)

    def switch_scene(self, scene):
        bpy.context.window.scene = scene
        self.controller.get_scene_state()

    def test_moves_the_camera_of_the_current_scene(self):
        self.move_phone((1, 0, 0))

        self.switch_scene(self.second_scene)
        self.move_phone((0, 1, 0))

        self.assert_location((1, 2, 4), camera=self.second_scene.camera)

    def test_restores_the_camera_of_the_previous_scene(self):
        self.move_phone((1, 0, 0))

        self.switch_scene(self.second_scene)
        self.send_pose()

        self.assert_close(self.camera.location, CAMERA_LOCATION)

    def test_saves_an_open_take_on_its_own_camera(self):
        take_id = self.start_take()
        self.controller.apply_poses(self.create_poses())

        self.switch_scene(self.second_scene)

        self.assertEqual(self.camera.animation_data.action, get_take(take_id).id_data)

    def test_restores_the_timeline_of_a_scene_that_was_playing_a_take(self):
        self.controller.run_command(PlayTake(self.record_take()))

        self.switch_scene(self.second_scene)

        self.assertFalse(self.first_scene.use_preview_range)
