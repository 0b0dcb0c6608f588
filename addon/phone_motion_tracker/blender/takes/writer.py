"""Turns a recording into the actions of a take."""

import bpy
import numpy as np

from ...recording.pose_buffer import PoseSeries
from ...recording.quaternions import FloatArray
from ...recording.resampling import merge_lens_changes, resample_poses
from ..camera.animation import copy_original_action, get_action_paths, get_animated_paths
from ..camera.idle_state import set_active_take, store_idle_state
from ..camera.lens_channels import FOCUS_DISTANCE, LENS_CHANNELS, LensChannel
from ..compatibility import create_action, get_fcurves
from ..keyframes import TRANSFORM_PATHS, compute_transform_checksum, write_scalar_keys, write_transform_keys
from ..stored_properties import FORMAT_VERSION, AnimationSnapshot, TakeProperties
from .library import find_take, list_takes, rename_take
from .recording import Recording
from .smoothing import discard_smoothing, get_source_action, smooth_take

_TEMPORARY_ACTION_NAME = "Untitled Take"


def write_take(recording: Recording) -> TakeProperties | None:
    """Create the take, or complete it if it was written before. Return None if it has no poses."""
    take = find_take(recording.take_id)
    poses = recording.poses.get_series(recording.last_sequence_number)
    # Completing a partial take that the artist has edited would discard those edits.
    if poses is None or (
        take and compute_transform_checksum(get_source_action(take)) != recording.written_key_checksum
    ):
        return take

    if take is None:
        take = _create_take(recording)
        _write_keys(take, recording, poses)
        if take.camera:
            set_active_take(take.camera, take)
    else:
        smoothing_strength = take.smoothing_strength
        discard_smoothing(take)
        _write_keys(take, recording, poses)
        smooth_take(take, smoothing_strength)
    return take


def _create_take(recording: Recording) -> TakeProperties:
    camera = recording.camera_reference.find_data_block(bpy.data.objects)
    if camera:
        # Undo during the take can have removed the stored original.
        store_idle_state(camera)
        original = camera.phone_motion_tracker.original
        action = _create_take_action("OBJECT", camera.name, original.object_animation)
        data_action = _create_take_action("CAMERA", camera.data.name, original.data_animation)
    else:
        action = create_action(_TEMPORARY_ACTION_NAME, "OBJECT", recording.camera_reference.name)
        data_action = create_action(_TEMPORARY_ACTION_NAME, "CAMERA", recording.camera_reference.name)
    action.use_fake_user = data_action.use_fake_user = True
    take = action.phone_motion_tracker
    take.data_action = data_action
    take.take_number = max((other.take_number for other in list_takes()), default=0) + 1
    take.format_version = FORMAT_VERSION
    take.take_id = recording.take_id
    take.camera = camera
    take.camera_name = recording.camera_reference.name
    take.rotation_mode = recording.rotation_mode
    take.key_rate = recording.key_rate
    take.frames_per_key = recording.frames_per_key
    rename_take(take, recording.command.name)
    return take


def _create_take_action(id_type: str, slot_name: str, original: AnimationSnapshot) -> bpy.types.Action:
    """Start from the artist's action if it has channels that the take has to carry."""
    if get_action_paths(original.action, original.slot_handle) - TRANSFORM_PATHS:
        return copy_original_action(original, _TEMPORARY_ACTION_NAME)
    return create_action(_TEMPORARY_ACTION_NAME, id_type, slot_name)


def _write_keys(take: TakeProperties, recording: Recording, poses: PoseSeries) -> None:
    keys = resample_poses(poses, recording.key_rate)
    frames = recording.start_frame + np.arange(len(keys.positions), dtype=np.float64) * recording.frames_per_key
    positions = np.where(np.isnan(keys.positions), recording.initial_phone_position, keys.positions)
    base = recording.get_base_transform(positions[0], keys.rotations[0])
    locations, rotations = base.transform_positions(positions), base.transform_rotations(keys.rotations)
    write_transform_keys(take.id_data, frames, locations, rotations, take.rotation_mode)
    if take.data_action:
        for channel in LENS_CHANNELS:
            _write_lens_keys(take, recording, channel, frames, keys.lens_values[channel.pose_field])
    take.frame_count = len(frames)
    take.is_baked = False
    take.key_checksum = recording.written_key_checksum = compute_transform_checksum(take.id_data)


def _write_lens_keys(
    take: TakeProperties, recording: Recording, channel: LensChannel, frames: FloatArray, pose_values: FloatArray
) -> None:
    """Key what the camera showed: its own value or animation until the operator's first change."""
    ignored_values = recording.ignored_lens_values
    is_ignored = channel in ignored_values and ignored_values[channel] in (None, pose_values[0])
    values = merge_lens_changes(pose_values, recording.lens_commands[channel], ignore_initial_value=is_ignored)
    values *= channel.convert_to_scene_units(1, recording.meters_per_unit)
    is_unchanged = np.isnan(values)
    values[is_unchanged] = recording.initial_lens_values[channel]
    if channel is FOCUS_DISTANCE:
        take.overrides_focus_object = channel in recording.controlled_lens_channels or not is_unchanged.all()

    original = take.camera.phone_motion_tracker.original.data_animation if take.camera else None
    is_animated = original and channel.data_path in get_animated_paths(take.camera.data, original)
    if original and is_animated and channel not in recording.controlled_lens_channels:
        if is_unchanged.all():
            return
        for fcurve in get_fcurves(original.action, original.slot_handle) if original.action else ():
            if fcurve.data_path == channel.data_path:
                values[is_unchanged] = [fcurve.evaluate(frame) for frame in frames[is_unchanged]]
    write_scalar_keys(take.data_action, channel.data_path, frames, values, channel.interpolation)
