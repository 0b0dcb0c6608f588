"""Differences between the supported Blender versions.

From 4.4 an action has a slot for each data-block that it animates, and 5.0 removes `Action.fcurves`.
"""

import signal
import sys
from typing import Any

import bpy

# Selects the only slot of an action that the add-on created, or that Blender converted from a file older than 4.4.
# Blender's own handles are positive, and 0 means that no slot is assigned.
FIRST_SLOT_HANDLE = -1

_HAS_SLOTTED_ACTIONS = bpy.app.version >= (4, 4, 0)


def create_action(name: str, id_type: str, slot_name: str) -> bpy.types.Action:
    """When the artist assigns the action, Blender selects its slot only if slot_name is the data-block's name."""
    action = bpy.data.actions.new(name)
    if _HAS_SLOTTED_ACTIONS:
        slot = action.slots.new(id_type, slot_name)
        action.layers.new("Layer").strips.new(type="KEYFRAME").channelbags.new(slot)
    else:
        action.id_root = id_type
    return action


def copy_action(action: bpy.types.Action, slot_handle: int) -> bpy.types.Action:
    """Return a copy that has only the given slot."""
    action_copy = action.copy()
    if _HAS_SLOTTED_ACTIONS:
        kept_slot = _find_slot(action_copy, slot_handle)
        for slot in list(action_copy.slots):
            if slot != kept_slot:
                action_copy.slots.remove(slot)
    return action_copy


def get_fcurves(action: bpy.types.Action, slot_handle: int = FIRST_SLOT_HANDLE) -> Any:  # noqa: ANN401
    """Return the slot's F-curve collection, whose class depends on the version, or () if the slot has none."""
    if not _HAS_SLOTTED_ACTIONS:
        return action.fcurves
    slot = _find_slot(action, slot_handle)
    channelbags = (bag for layer in action.layers for strip in layer.strips for bag in strip.channelbags)
    return next((bag.fcurves for bag in channelbags if slot and bag.slot_handle == slot.handle), ())


def get_slot_handle(action_user: bpy.types.AnimData | bpy.types.NlaStrip) -> int:
    return action_user.action_slot_handle if _HAS_SLOTTED_ACTIONS else FIRST_SLOT_HANDLE


def assign_action(
    animation_data: bpy.types.AnimData, action: bpy.types.Action | None, slot_handle: int = FIRST_SLOT_HANDLE
) -> None:
    animation_data.action = action
    if _HAS_SLOTTED_ACTIONS and action:
        animation_data.action_slot = _find_slot(action, slot_handle)


def get_save_end_handler_lists() -> list[list[object]]:
    """From 3.6, a failed save calls save_post_fail instead of save_post."""
    handlers = bpy.app.handlers
    return [handlers.save_post, handlers.save_post_fail] if bpy.app.version >= (3, 6, 0) else [handlers.save_post]


def ignore_sigpipe() -> None:
    """Blender 4.2 and 4.3 omit Python's signal setup, so sending to a closed connection would terminate them."""
    if sys.platform != "win32":
        signal.signal(signal.SIGPIPE, signal.SIG_IGN)


def _find_slot(action: bpy.types.Action, slot_handle: int) -> "bpy.types.ActionSlot | None":
    return next((slot for slot in action.slots if slot_handle in (FIRST_SLOT_HANDLE, slot.handle)), None)
