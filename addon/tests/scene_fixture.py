"""A scene with one level camera, and a phone that drives SceneController without a network."""

import math
import tempfile
import unittest
import uuid
from contextlib import contextmanager
from pathlib import Path

import bpy
import numpy as np
from mathutils import Euler, Quaternion
from phone_motion_tracker.blender.compatibility import get_fcurves
from phone_motion_tracker.blender.scene_controller import get_scene_controller
from phone_motion_tracker.blender.takes.library import get_take
from phone_motion_tracker.network.errors import ProtocolError
from phone_motion_tracker.network.messages import BakeTake, Pose, SmoothTake, StartTake, StopTake

CAMERA_LOCATION = (1, 2, 3)
LEVEL_ROTATION = (math.pi / 2, 0, 0)
ROTATION_MODES = ("XYZ", "XZY", "YXZ", "YZX", "ZXY", "ZYX", "QUATERNION", "AXIS_ANGLE")


def create_phone_rotation(pan_degrees=0, tilt_degrees=0, roll_degrees=0):
    """Return xyzw in the phone's frame. Positive angles turn left, up and counterclockwise."""
    angles = [math.radians(degrees) for degrees in (tilt_degrees, pan_degrees, roll_degrees)]
    w, x, y, z = Euler(angles, "ZXY").to_quaternion()
    return (x, y, z, w)


def create_camera_rotation(pan_degrees=0, tilt_degrees=0, roll_degrees=0):
    """Return the world rotation of a camera that looks along +Y when every angle is 0."""
    pan = Quaternion((0, 0, 1), math.radians(pan_degrees))
    tilt = Quaternion((1, 0, 0), math.radians(90 + tilt_degrees))
    return pan @ tilt @ Quaternion((0, 0, 1), math.radians(roll_degrees))


def move_right(elapsed_seconds):
    return {"position": (elapsed_seconds, 0, 0)}


def add_object(name, data=None, **properties):
    scene_object = bpy.data.objects.new(name, data)
    bpy.context.scene.collection.objects.link(scene_object)
    for property_name, value in properties.items():
        setattr(scene_object, property_name, value)
    bpy.context.view_layer.update()
    return scene_object


def add_camera(name, location=CAMERA_LOCATION):
    return add_object(name, bpy.data.cameras.new(name), location=location, rotation_euler=LEVEL_ROTATION)


def animate_property(owner, name, values_by_frame):
    """Key a property with linear interpolation, as the artist would, and return the action."""
    for frame, value in values_by_frame.items():
        setattr(owner, name, value)
        owner.keyframe_insert(name, frame=frame)
    action = owner.id_data.animation_data.action
    for fcurve in get_fcurves(action):
        for key in fcurve.keyframe_points:
            key.interpolation = "LINEAR"
    bpy.context.scene.frame_set(bpy.context.scene.frame_current)
    return action


def evaluate_object(scene_object, frame=None):
    if frame is not None:
        bpy.context.scene.frame_set(math.floor(frame), subframe=frame % 1)
    return scene_object.evaluated_get(bpy.context.evaluated_depsgraph_get())


def get_take_fcurve(take_id, data_path="location", index=0):
    return get_fcurves(get_take(take_id).id_data).find(data_path, index=index)


def get_take_keys(take_id, data_path="location", index=0):
    """Return (frames, values)."""
    return np.array([key.co[:] for key in get_take_fcurve(take_id, data_path, index).keyframe_points]).T


def finish_job(job):
    while True:
        try:
            next(job)
        except StopIteration as result:
            return result.value


class SceneTestCase(unittest.TestCase):
    def setUp(self):
        self.addCleanup(self.reset_controller)
        self.reset_scene()

    def reset_controller(self):
        get_scene_controller().end_control()
        get_scene_controller.cache_clear()
        self.controller = get_scene_controller()

    def reset_scene(self):
        self.reset_controller()
        self.clear_file()
        bpy.context.scene.camera = add_camera("Camera")
        self.sequence_number = 0
        self.timestamp_seconds = 1000.0
        self.controller.begin_control("stream")

    def clear_file(self):
        bpy.ops.wm.read_homefile(use_empty=True)

    @property
    def scene(self):
        return bpy.context.scene

    @property
    def camera(self):
        return bpy.data.objects["Camera"]

    def create_pose(self, position=(0, 0, 0), rotation=(0, 0, 0, 1), rate_hz=60, **fields):
        pose = Pose(self.sequence_number, self.timestamp_seconds, position, rotation, **fields)
        self.sequence_number += 1
        self.timestamp_seconds += 1 / rate_hz
        return pose

    def create_poses(self, duration_seconds=1, get_fields=move_right):
        return [self.create_pose(**get_fields(index / 60)) for index in range(round(duration_seconds * 60) + 1)]

    def send_pose(self, *arguments, **fields):
        self.controller.apply_poses([self.create_pose(*arguments, **fields)])

    def move_phone(self, position, **fields):
        """Send a pose at the origin, then one at position."""
        self.send_pose()
        self.send_pose(position, **fields)

    def start_take(self, fps=24, name="Take"):
        take_id = str(uuid.uuid4())
        self.controller.run_command(StartTake(fps, name, take_id, self.sequence_number, self.timestamp_seconds))
        return take_id

    def stop_take(self, take_id):
        return self.controller.run_command(StopTake(take_id, self.sequence_number - 1))

    def record_take(self, duration_seconds=1, get_fields=move_right, **options):
        take_id = self.start_take(**options)
        self.controller.apply_poses(self.create_poses(duration_seconds, get_fields))
        self.stop_take(take_id)
        return take_id

    def smooth_take(self, take_id, strength):
        return self.controller.run_command(SmoothTake("", strength, take_id)).take

    def bake_take(self, take_id):
        return finish_job(self.controller.run_command(BakeTake("", take_id))).take

    def get_timeline_settings(self):
        names = ("frame_end", "sync_mode", "use_preview_range", "frame_preview_start", "frame_preview_end")
        return {name: getattr(self.scene, name) for name in names}

    def create_temporary_directory(self):
        directory = tempfile.TemporaryDirectory()
        self.addCleanup(directory.cleanup)
        return Path(directory.name)

    def save_file(self):
        path = str(self.create_temporary_directory() / "shot.blend")
        bpy.ops.wm.save_as_mainfile(filepath=path)
        return path

    def save_and_reopen_file(self):
        bpy.ops.wm.open_mainfile(filepath=self.save_file())

    def recover_autosave(self):
        # Autosave calls no save handlers.
        handlers = bpy.app.handlers.save_pre[:]
        self.addCleanup(bpy.app.handlers.save_pre.extend, handlers)
        bpy.app.handlers.save_pre.clear()
        self.save_and_reopen_file()

    def prepare_render(self):
        """Set up a minimal render of frame 25, and return a dictionary that receives the camera's location by frame."""
        locations_by_frame = {}

        def record_location(scene, depsgraph):
            if depsgraph.mode == "RENDER":
                locations_by_frame[scene.frame_current] = self.camera.evaluated_get(depsgraph).location[:]

        bpy.app.handlers.frame_change_post.append(record_location)
        self.addCleanup(bpy.app.handlers.frame_change_post.remove, record_location)
        render = self.scene.render
        render.engine, render.resolution_x, render.resolution_y = "CYCLES", 4, 4
        render.filepath = str(self.create_temporary_directory() / "frame")
        self.scene.cycles.samples, self.scene.cycles.use_denoising = 1, False
        self.scene.frame_start = self.scene.frame_end = 25
        return locations_by_frame

    def assert_close(self, actual, expected, tolerance=1e-5):
        np.testing.assert_allclose(np.array(actual), expected, rtol=0, atol=tolerance)

    def assert_location(self, expected, frame=None, camera=None, tolerance=1e-5):
        self.assert_close(evaluate_object(camera or self.camera, frame).matrix_world.translation, expected, tolerance)

    def assert_rotation(self, expected, frame=None, camera=None, tolerance_degrees=0.001):
        actual = evaluate_object(camera or self.camera, frame).matrix_world.to_quaternion()
        w, *vector = expected.rotation_difference(actual)
        self.assertLess(math.degrees(2 * math.atan2(math.hypot(*vector), abs(w))), tolerance_degrees, f"frame {frame}")

    @contextmanager
    def assert_error_code(self, error_code):
        with self.assertRaises(ProtocolError) as context:
            yield
        self.assertEqual(context.exception.error_code, error_code)
