"""Bake to World: samples a take's evaluated camera and keys it on an unparented, unconstrained one."""

import math
import time
from collections.abc import Iterator
from contextlib import contextmanager

import bpy
import numpy as np

from ..camera.animation import replace_action
from ..camera.lens_channels import LENS_CHANNELS
from ..compatibility import create_action
from ..keyframes import get_transform_fcurves, read_points, remove_fcurves, write_scalar_keys, write_transform_keys
from ..stored_properties import TakeProperties
from ..timeline import set_frame
from .library import format_id_name, get_frame_range

CHUNK_SECONDS = 0.05
# Camera data that affects the image and that the artist may have animated or driven.
_OPTIONAL_PROPERTIES = ("shift_x", "shift_y", "sensor_width", "sensor_height", "ortho_scale", "clip_start", "clip_end")


class TakeBaker:
    """Evaluates the artist's own scene, because a temporary one would omit simulations that move the camera."""

    def __init__(self, take: TakeProperties) -> None:
        start_frame, end_frame = get_frame_range(take)
        key_frames = read_points(get_transform_fcurves(take.id_data)[0])[:, 0]
        # A take at another rate than the scene's has keys between frames, which motion blur shows.
        subframes = key_frames[np.abs(key_frames - np.round(key_frames)) > 0.02]
        self._frames = np.union1d(np.arange(math.floor(start_frame), math.ceil(end_frame) + 1), subframes)
        self._transforms = np.empty((len(self._frames), 7))
        self._lens_values = np.empty((len(self._frames), len(LENS_CHANNELS)))
        self._optional_values = np.empty((len(self._frames), len(_OPTIONAL_PROPERTIES)))
        self._sample_count = 0

    def get_fraction(self) -> float:
        return self._sample_count / len(self._frames)

    def sample_chunk(self, camera: bpy.types.Object) -> None:
        """Sample frames up to the first frame boundary after CHUNK_SECONDS."""
        deadline = time.perf_counter() + CHUNK_SECONDS
        with _force_evaluation(camera):
            while self._sample_count < len(self._frames):
                self._sample_frame(camera, self._sample_count)
                self._sample_count += 1
                if time.perf_counter() >= deadline:
                    break

    def write_camera(self, take: TakeProperties) -> None:
        name = format_id_name(take.take_name, " Baked")
        camera = take.baked_camera = take.baked_camera or _create_camera(name, take.camera)
        if camera.name not in bpy.context.scene.objects:
            bpy.context.scene.collection.objects.link(camera)
        action = take.baked_action = take.baked_action or create_action(name, "OBJECT", camera.name)
        data_action = take.baked_data_action = take.baked_data_action or create_action(
            format_id_name(take.take_name, " Baked Lens"), "CAMERA", camera.data.name
        )

        locations, rotations = self._transforms[:, :3], self._transforms[:, 3:]
        write_transform_keys(action, self._frames, locations, rotations, camera.rotation_mode)
        for channel, values in zip(LENS_CHANNELS, self._lens_values.T, strict=True):
            write_scalar_keys(data_action, channel.data_path, self._frames, values, channel.interpolation)
        remove_fcurves(data_action, _OPTIONAL_PROPERTIES)
        for data_path, values in zip(_OPTIONAL_PROPERTIES, self._optional_values.T, strict=True):
            setattr(camera.data, data_path, values[0])
            if np.any(values != values[0]):
                write_scalar_keys(data_action, data_path, self._frames, values, "LINEAR")
        replace_action(camera, action)
        replace_action(camera.data, data_action)
        take.is_baked = True

    def _sample_frame(self, camera: bpy.types.Object, index: int) -> None:
        set_frame(bpy.context.scene, self._frames[index])
        evaluated_camera = camera.evaluated_get(bpy.context.evaluated_depsgraph_get())
        # Scale is dropped: it does not affect a camera's image.
        location, rotation, _ = evaluated_camera.matrix_world.decompose()
        self._transforms[index] = (*location, *rotation)
        self._lens_values[index] = [channel.read_value(evaluated_camera) for channel in LENS_CHANNELS]
        self._optional_values[index] = [getattr(evaluated_camera.data, name) for name in _OPTIONAL_PROPERTIES]


@contextmanager
def _force_evaluation(camera: bpy.types.Object) -> Iterator[None]:
    """Blender does not evaluate an object that is disabled in viewports or is only in disabled collections."""
    scene_objects = bpy.context.scene.collection.objects
    was_disabled = camera.hide_viewport
    needs_link = not camera.visible_get() and camera.name not in scene_objects
    if was_disabled:
        camera.hide_viewport = False
    if needs_link:
        scene_objects.link(camera)
    try:
        yield
    finally:
        if needs_link:
            scene_objects.unlink(camera)
        if was_disabled:
            camera.hide_viewport = True


def _create_camera(name: str, source_camera: bpy.types.Object) -> bpy.types.Object:
    data = source_camera.data.copy()
    data.name = name
    data.animation_data_clear()
    data.dof.focus_object = None
    return bpy.data.objects.new(name, data)
