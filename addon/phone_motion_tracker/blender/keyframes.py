"""Bulk reads and writes of F-curve keys."""

import hashlib
from collections.abc import Collection, Iterable

import bpy
import numpy as np

from ..recording.quaternions import FloatArray
from ..recording.rotation_channels import convert_to_channels
from .compatibility import get_fcurves

TRANSFORM_PATHS = frozenset({"location", "rotation_euler", "rotation_quaternion", "rotation_axis_angle"})


def get_rotation_path(rotation_mode: str) -> str:
    paths = {"QUATERNION": "rotation_quaternion", "AXIS_ANGLE": "rotation_axis_angle"}
    return paths.get(rotation_mode, "rotation_euler")


def get_transform_fcurves(action: bpy.types.Action) -> list[bpy.types.FCurve]:
    """Return the location and rotation F-curves that have keys, sorted by path and index."""
    fcurves = (fcurve for fcurve in get_fcurves(action) if fcurve.data_path in TRANSFORM_PATHS)
    return sorted(
        (fcurve for fcurve in fcurves if fcurve.keyframe_points),
        key=lambda fcurve: (fcurve.data_path, fcurve.array_index),
    )


def read_points(fcurve: bpy.types.FCurve, attribute: str = "co") -> FloatArray:
    """Return a (frame, value) row for each key, or for each of its left or right handles."""
    coordinates = np.empty(2 * len(fcurve.keyframe_points), dtype=np.float32)
    fcurve.keyframe_points.foreach_get(attribute, coordinates)
    return coordinates.reshape(-1, 2).astype(np.float64)


def write_points(fcurve: bpy.types.FCurve, points: FloatArray, attribute: str = "co") -> None:
    fcurve.keyframe_points.foreach_set(attribute, points.astype(np.float32).ravel())


def compute_key_checksum(fcurves: Iterable[bpy.types.FCurve]) -> str:
    """Return a value that changes when the artist adds, moves or deletes a key."""
    checksum = hashlib.sha256()
    for fcurve in fcurves:
        checksum.update(read_points(fcurve).tobytes())
    return checksum.hexdigest()


def compute_transform_checksum(action: bpy.types.Action) -> str:
    return compute_key_checksum(get_transform_fcurves(action))


def remove_fcurves(action: bpy.types.Action, data_paths: Collection[str]) -> None:
    fcurves = get_fcurves(action)
    for fcurve in list(fcurves):
        if fcurve.data_path in data_paths:
            fcurves.remove(fcurve)


def write_transform_keys(
    action: bpy.types.Action, frames: FloatArray, locations: FloatArray, rotations: FloatArray, rotation_mode: str
) -> None:
    """Replace the action's location and rotation F-curves. rotations are wxyz quaternions."""
    remove_fcurves(action, TRANSFORM_PATHS)
    channels = {"location": locations, get_rotation_path(rotation_mode): convert_to_channels(rotations, rotation_mode)}
    for data_path, rows in channels.items():
        for index, values in enumerate(rows.T):
            # Bezier handles ease each channel separately, which swings the camera between keys near gimbal lock.
            _add_keys(get_fcurves(action).new(data_path, index=index), frames, values, "LINEAR")


def write_scalar_keys(
    action: bpy.types.Action, data_path: str, frames: FloatArray, values: FloatArray, interpolation: str
) -> None:
    """Replace one F-curve. A constant gets a single key, so that the artist can change it in one place."""
    remove_fcurves(action, {data_path})
    key_count = 1 if np.all(values == values[0]) else len(values)
    _add_keys(get_fcurves(action).new(data_path), frames[:key_count], values[:key_count], interpolation)


def _add_keys(fcurve: bpy.types.FCurve, frames: FloatArray, values: FloatArray, interpolation: str) -> None:
    interpolation_value = bpy.types.Keyframe.bl_rna.properties["interpolation"].enum_items[interpolation].value
    fcurve.keyframe_points.add(len(frames))
    write_points(fcurve, np.column_stack([frames, values]))
    fcurve.keyframe_points.foreach_set("interpolation", [interpolation_value] * len(frames))
    fcurve.update()
