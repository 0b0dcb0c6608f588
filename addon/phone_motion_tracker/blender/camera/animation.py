"""Replacing the action of a camera object or its data without losing the artist's animation."""

from collections.abc import Set

import bpy

from ..compatibility import FIRST_SLOT_HANDLE, assign_action, copy_action, get_fcurves, get_slot_handle
from ..keyframes import compute_key_checksum, remove_fcurves
from ..stored_properties import AnimationSnapshot

# With these AnimData settings, the assigned action replaces whatever the NLA does to the same channels.
DEFAULT_NLA_SETTINGS = {
    "use_nla": True,
    "action_blend_type": "REPLACE",
    "action_extrapolation": "HOLD",
    "action_influence": 1.0,
}


def get_action(data_block: bpy.types.ID) -> bpy.types.Action | None:
    return data_block.animation_data.action if data_block.animation_data else None


def protect_action(action: bpy.types.Action | None) -> None:
    """Add a fake user to an action that is about to lose its last user, because saving would then discard it."""
    if action and action.users <= 1 and not _is_unedited_live_copy(action):
        action.use_fake_user = True


def replace_action(
    data_block: bpy.types.ID, action: bpy.types.Action | None, slot_handle: int = FIRST_SLOT_HANDLE
) -> None:
    if action is None and data_block.animation_data is None:
        return
    animation_data = data_block.animation_data or data_block.animation_data_create()
    exit_tweak_mode(animation_data)
    if animation_data.action != action:
        protect_action(animation_data.action)
    assign_action(animation_data, action, slot_handle)


def exit_tweak_mode(animation_data: bpy.types.AnimData) -> None:
    """In NLA tweak mode, AnimData.action is read-only and refers to the action of the tweaked strip."""
    if animation_data.use_tweak_mode:
        animation_data.use_tweak_mode = False


def get_action_paths(action: bpy.types.Action | None, slot_handle: int) -> set[str]:
    return {fcurve.data_path for fcurve in get_fcurves(action, slot_handle) if not fcurve.mute} if action else set()


def get_animated_paths(data_block: bpy.types.ID, original: AnimationSnapshot) -> set[str]:
    """Return the data paths that the artist animates with an action, NLA strips or drivers."""
    drivers = data_block.animation_data.drivers if data_block.animation_data else ()
    driver_paths = {driver.data_path for driver in drivers if not driver.mute}
    return get_action_paths(original.action, original.slot_handle) | _get_nla_paths(data_block, original) | driver_paths


def copy_original_action(original: AnimationSnapshot, name: str) -> bpy.types.Action:
    action = copy_action(original.action, original.slot_handle)
    action.property_unset("phone_motion_tracker")
    action.name = name
    action.use_fake_user = False
    action.use_frame_range = False
    return action


def assign_live_animation(data_block: bpy.types.ID, original: AnimationSnapshot, controlled_paths: Set[str]) -> None:
    """Keep the artist's animation playing, except on controlled_paths, where it would override the phone."""
    action_paths = get_action_paths(original.action, original.slot_handle)
    if action_paths.isdisjoint(controlled_paths):
        replace_action(data_block, original.action, original.slot_handle)
    elif action_paths <= controlled_paths:
        replace_action(data_block, None)
    else:
        live_copy = copy_original_action(original, f"{original.action.name} (Live)")
        remove_fcurves(live_copy, controlled_paths)
        live_copy.phone_motion_tracker.live_copy_checksum = compute_key_checksum(get_fcurves(live_copy))
        replace_action(data_block, live_copy)
    if not _get_nla_paths(data_block, original).isdisjoint(controlled_paths):
        data_block.animation_data.use_nla = False


def is_nla_suspended(camera: bpy.types.Object) -> bool:
    original = camera.phone_motion_tracker.original
    return any(
        snapshot.use_nla and data_block.animation_data and not data_block.animation_data.use_nla
        for data_block, snapshot in ((camera, original.object_animation), (camera.data, original.data_animation))
    )


def assign_take_animation(
    data_block: bpy.types.ID, original: AnimationSnapshot, action: bpy.types.Action | None
) -> None:
    replace_action(data_block, action)
    if animation_data := data_block.animation_data:
        for name, value in DEFAULT_NLA_SETTINGS.items():
            setattr(animation_data, name, value)
        # A solo track would mute the assigned action.
        animation_data.use_nla = original.use_nla and not any(track.is_solo for track in animation_data.nla_tracks)


def remove_unused_live_copies() -> None:
    for action in list(bpy.data.actions):
        if action.users == 0 and _is_unedited_live_copy(action):
            bpy.data.actions.remove(action)


def _is_unedited_live_copy(action: bpy.types.Action) -> bool:
    checksum = action.phone_motion_tracker.live_copy_checksum
    return bool(checksum) and checksum == compute_key_checksum(get_fcurves(action))


def _get_nla_paths(data_block: bpy.types.ID, original: AnimationSnapshot) -> set[str]:
    if data_block.animation_data is None or not original.use_nla:
        return set()
    strips = [strip for track in data_block.animation_data.nla_tracks if not track.mute for strip in track.strips]
    paths: set[str] = set()
    while strips:
        strip = strips.pop()
        strips.extend(strip.strips)
        paths |= get_action_paths(strip.action, get_slot_handle(strip))
    return paths
