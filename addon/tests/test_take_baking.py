import time

import bpy
from phone_motion_tracker.blender.takes.library import get_take
from phone_motion_tracker.network.messages import BakeTake, DeleteTake, GetTake

from .scene_fixture import (
    SceneTestCase,
    add_camera,
    add_object,
    animate_property,
    create_phone_rotation,
    evaluate_object,
    finish_job,
    get_take_fcurve,
)


def move_and_pan(elapsed_seconds):
    return {"position": (elapsed_seconds, 0, 0), "rotation": create_phone_rotation(200 * elapsed_seconds, 10)}


class BakeResultTest(SceneTestCase):
    def bake_camera(self, take_id):
        self.bake_take(take_id)
        self.controller.end_control()
        return get_take(take_id).baked_camera

    def assert_same_world_poses(self, baked_camera, frames):
        for frame in frames:
            location, rotation, _ = evaluate_object(self.camera, frame).matrix_world.decompose()
            self.assert_location(location, camera=baked_camera)
            self.assert_rotation(rotation, camera=baked_camera)

    def parent_camera_to_moving_car(self):
        car = self.camera.parent = add_object("Car", scale=(0.01, 0.01, 0.01))
        animate_property(car, "location", {1: (0, 0, 0), 25: (0, 12, 0)})
        animate_property(car, "rotation_euler", {1: (0, 0, 0), 25: (0.2, 0, 2)})

    def test_keeps_every_world_pose_under_an_animated_scaled_parent(self):
        self.parent_camera_to_moving_car()

        baked_camera = self.bake_camera(self.record_take(1, move_and_pan))

        self.assertIsNone(baked_camera.parent)
        self.assert_same_world_poses(baked_camera, range(1, 26))

    def test_keeps_the_keys_between_frames(self):
        self.parent_camera_to_moving_car()

        baked_camera = self.bake_camera(self.record_take(1, move_and_pan, fps=60))

        self.assert_same_world_poses(baked_camera, (1.4, 2, 2.2, 24.6))

    def test_applies_constraints(self):
        self.camera.constraints.new("TRACK_TO").target = add_object("Target")

        baked_camera = self.bake_camera(self.record_take())

        self.assertEqual(len(baked_camera.constraints), 0)
        self.assert_same_world_poses(baked_camera, range(1, 26))

    def test_follows_a_rigid_body_parent(self):
        bpy.ops.mesh.primitive_cube_add()
        bpy.ops.rigidbody.object_add()
        self.camera.parent = bpy.context.object

        baked_camera = self.bake_camera(self.record_take())

        # One second of free fall is 4.9 m, less the simulation's damping.
        self.assert_location((2, 2, 3 - 4.9), frame=25, camera=baked_camera, tolerance=0.2)

    def test_keys_lens_and_shift(self):
        self.camera.data.driver_add("shift_x").driver.expression = "frame / 100"

        baked_camera = self.bake_camera(self.record_take(1, lambda seconds: {"focal_length_mm": 20 + 40 * seconds}))

        data = evaluate_object(baked_camera, 13).data
        self.assert_close((data.lens, data.shift_x), (40, 0.13))

    def test_keys_the_distance_of_a_focus_object(self):
        self.camera.data.dof.focus_object = add_object("Target", location=(0, 12, 0))

        baked_camera = self.bake_camera(self.record_take(1, lambda seconds: {"position": (0, 0, -4 * seconds)}))

        self.assertIsNone(baked_camera.data.dof.focus_object)
        self.assert_close(evaluate_object(baked_camera, 13).data.dof.focus_distance, 8)

    def test_bakes_a_take_that_is_not_active(self):
        take_id = self.record_take()
        self.record_take(1, lambda _: {})

        self.assert_location((2, 2, 3), frame=25, camera=self.bake_camera(take_id))

    def test_bakes_a_camera_in_a_disabled_collection(self):
        take_id = self.record_take()
        self.scene.camera = add_camera("Side")
        collection = bpy.data.collections.new("Unused")
        self.scene.collection.children.link(collection)
        collection.objects.link(self.camera)
        self.scene.collection.objects.unlink(self.camera)
        collection.hide_viewport = self.camera.hide_viewport = True

        baked_camera = self.bake_camera(take_id)

        self.assert_location((2, 2, 3), frame=25, camera=baked_camera)
        self.assertEqual((self.camera.hide_viewport, self.camera.users_collection), (True, (collection,)))

    def test_updates_the_same_camera_when_baking_again(self):
        take_id = self.record_take()
        self.bake_take(take_id)
        get_take_fcurve(take_id).keyframe_points[-1].co.y = 7

        baked_camera = self.bake_camera(take_id)

        self.assertEqual(bpy.data.objects.keys(), ["Camera", "Take Baked"])
        self.assert_location((7, 2, 3), frame=25, camera=baked_camera)

    def test_keeps_the_baked_camera_when_the_take_is_deleted(self):
        take_id = self.record_take()
        baked_camera = self.bake_camera(take_id)

        self.controller.run_command(DeleteTake(take_id))

        self.assert_location((2, 2, 3), frame=25, camera=baked_camera)

    def test_clears_baked_when_the_artist_deletes_the_baked_camera(self):
        take_id = self.record_take()

        self.scene.collection.objects.unlink(self.bake_camera(take_id))

        self.assertFalse(self.controller.run_command(GetTake(take_id)).take.baked)


class BakeJobTest(SceneTestCase):
    """Frames 5 and 20 each take longer to evaluate than one chunk."""

    def setUp(self):
        super().setUp()
        self.take_id = self.record_take()
        self.scene.frame_set(77)
        bpy.app.handlers.frame_change_post.append(lambda scene: time.sleep(0.06 * (scene.frame_current in (5, 20))))
        self.job = self.controller.run_command(BakeTake("", self.take_id))
        self.addCleanup(self.clear_file)
        self.addCleanup(self.job.close)

    def test_ends_a_chunk_after_each_slow_frame(self):
        self.assertLessEqual({5 / 25, 20 / 25}, set(self.job))

    def test_reports_the_take_as_baked(self):
        self.assertTrue(finish_job(self.job).take.baked)

    def test_returns_to_the_artists_frame(self):
        self.send_pose((0, 5, 0))

        finish_job(self.job)

        self.assertEqual(self.scene.frame_current, 77)

    def test_returns_to_the_live_pose(self):
        self.send_pose((0, 5, 0))

        finish_job(self.job)

        self.assert_location((1, 2, 8))

    def test_is_not_affected_by_poses_or_the_end_of_control(self):
        next(self.job)

        self.send_pose((9, 9, 9))
        self.controller.end_control()
        finish_job(self.job)

        self.assert_location((2, 2, 3), frame=25, camera=get_take(self.take_id).baked_camera)

    def test_leaves_nothing_behind_when_cancelled(self):
        next(self.job)

        self.job.close()

        self.assertEqual((self.scene.frame_current, bpy.data.objects.keys()), (77, ["Camera"]))

    def test_blocks_recording(self):
        next(self.job)

        with self.assert_error_code("operation_in_progress"):
            self.start_take()

    def test_fails_when_the_artist_opens_a_file(self):
        next(self.job)

        self.save_and_reopen_file()

        with self.assert_error_code("take_not_found"):
            finish_job(self.job)
