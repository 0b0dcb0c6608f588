"""Keeps what the artist changes on a live camera from being reverted with its stored state."""

from collections.abc import Iterable

import bpy

from ..compatibility import get_slot_handle
from ..stored_properties import AnimationSnapshot
from ..takes.library import list_takes
from .animation import get_action
from .lens_channels import FOCUS_DISTANCE, LENS_CHANNELS, LensChannel


def store_artist_edits(camera: bpy.types.Object) -> None:
    """Copy into the snapshots each lens value that the add-on has not replaced, and the camera's first action."""
    settings = camera.phone_motion_tracker
    channels = [channel for channel in LENS_CHANNELS if channel.property_name not in settings.replaced_lens_properties]
    for snapshot in (settings.original, settings.kept_framing):
        if not snapshot.is_stored:
            continue
        for channel in channels:
            setattr(snapshot, channel.property_name, camera.data.path_resolve(channel.data_path))
        if FOCUS_DISTANCE in channels:
            snapshot.focus_object = camera.data.dof.focus_object
        if settings.is_overridden:
            _store_first_action(camera, snapshot.object_animation)
            _store_first_action(camera.data, snapshot.data_animation)


def mark_lens_replaced(camera: bpy.types.Object, channels: Iterable[LensChannel]) -> None:
    """Call this before the phone or a take first sets the channels."""
    store_artist_edits(camera)
    camera.phone_motion_tracker.replaced_lens_properties |= {channel.property_name for channel in channels}


def _store_first_action(data_block: bpy.types.ID, snapshot: AnimationSnapshot) -> None:
    action = get_action(data_block)
    # Inserting a key creates an action without a fake user. The lens action of a removed take still has one.
    is_new_action = snapshot.action is None and action is not None and not action.use_fake_user
    if is_new_action and not any(action in (take.id_data, take.data_action) for take in list_takes()):
        snapshot.action = action
        snapshot.slot_handle = get_slot_handle(data_block.animation_data)
