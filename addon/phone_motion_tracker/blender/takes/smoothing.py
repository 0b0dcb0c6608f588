"""Smooth Keyframes. It changes only key values, so the artist's timing, interpolation and modifiers remain."""

from itertools import groupby

import bpy
import numpy as np

from ...recording.quaternions import FloatArray
from ...recording.rotation_channels import convert_to_channels, convert_to_quaternions
from ...recording.smoothing import smooth_rotations, smooth_vectors
from ..keyframes import compute_transform_checksum, get_rotation_path, get_transform_fcurves, read_points, write_points
from ..stored_properties import TakeProperties
from .library import format_id_name, get_frame_range

# Blender treats keys that are closer than this as being on the same frame.
_FRAME_TOLERANCE = 0.01


def smooth_take(take: TakeProperties, strength: float) -> None:
    start_frame, end_frame = get_frame_range(take)
    frames = np.linspace(start_frame, end_frame, round((end_frame - start_frame) / take.frames_per_key) + 1)
    if get_source_action(take) == take.id_data:
        _store_unsmoothed_action(take)

    key_values: list[FloatArray] = []
    for _, fcurves in groupby(get_transform_fcurves(take.unsmoothed_action), key=lambda fcurve: fcurve.data_path):
        key_values += _smooth_property(take, list(fcurves), frames, strength)
    for fcurve, values in zip(get_transform_fcurves(take.id_data), key_values, strict=True):
        _write_key_values(fcurve, values)
    take.id_data.update_tag()

    take.key_checksum = compute_transform_checksum(take.id_data)
    take.smoothing_strength = strength
    take.is_baked = False
    if strength == 0:
        discard_smoothing(take)


def get_source_action(take: TakeProperties) -> bpy.types.Action:
    """Return the action that smoothing starts from: the take's own if the artist edited it since the last write."""
    is_source_valid = take.unsmoothed_action and take.key_checksum == compute_transform_checksum(take.id_data)
    return take.unsmoothed_action if is_source_valid else take.id_data


def discard_smoothing(take: TakeProperties) -> None:
    """Make the take's current keys its unsmoothed keys."""
    if take.unsmoothed_action:
        bpy.data.actions.remove(take.unsmoothed_action)
    take.smoothing_strength = 0


def _store_unsmoothed_action(take: TakeProperties) -> None:
    discard_smoothing(take)
    action = take.id_data.copy()
    action.property_unset("phone_motion_tracker")
    # A leading dot hides a data-block from Blender's selectors.
    action.name = format_id_name(f".Unsmoothed {take.take_id}")
    action.use_fake_user = False
    for fcurve in get_transform_fcurves(action):
        for modifier in list(fcurve.modifiers):
            fcurve.modifiers.remove(modifier)
    take.unsmoothed_action = action


def _smooth_property(
    take: TakeProperties, fcurves: list[bpy.types.FCurve], frames: FloatArray, strength: float
) -> list[FloatArray]:
    """Return the smoothed key values of each F-curve of one vector property."""
    if strength == 0:
        return [read_points(fcurve)[:, 1] for fcurve in fcurves]
    samples = np.column_stack([_sample_fcurve(fcurve, frames) for fcurve in fcurves])
    data_path = fcurves[0].data_path
    has_every_channel = len(fcurves) == bpy.types.Object.bl_rna.properties[data_path].array_length
    if data_path == get_rotation_path(take.rotation_mode) and has_every_channel:
        rotations = smooth_rotations(convert_to_quaternions(samples, take.rotation_mode), take.key_rate, strength)
        smoothed = convert_to_channels(rotations, take.rotation_mode)
    else:
        smoothed = smooth_vectors(samples, take.key_rate, strength)
    return [
        np.interp(read_points(fcurve)[:, 0], frames, values) for fcurve, values in zip(fcurves, smoothed.T, strict=True)
    ]


def _sample_fcurve(fcurve: bpy.types.FCurve, frames: FloatArray) -> FloatArray:
    key_frames, key_values = read_points(fcurve).T
    if len(key_frames) == len(frames) and np.allclose(key_frames, frames, rtol=0, atol=_FRAME_TOLERANCE):
        return key_values
    return np.array([fcurve.evaluate(frame) for frame in frames])


def _write_key_values(fcurve: bpy.types.FCurve, values: FloatArray) -> None:
    previous_values = read_points(fcurve)[:, 1]
    for attribute in ("co", "handle_left", "handle_right"):
        points = read_points(fcurve, attribute)
        points[:, 1] = points[:, 1] - previous_values + values
        write_points(fcurve, points, attribute)
    fcurve.update()
