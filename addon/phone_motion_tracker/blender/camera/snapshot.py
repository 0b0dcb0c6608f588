"""Storing and restoring everything about a camera that the add-on changes."""

from types import SimpleNamespace

import bpy

from ..compatibility import get_slot_handle
from ..keyframes import TRANSFORM_PATHS
from ..stored_properties import AnimationSnapshot, CameraSnapshot
from .animation import DEFAULT_NLA_SETTINGS, exit_tweak_mode, get_action, protect_action, replace_action

_DEPTH_OF_FIELD_PROPERTIES = ("use_dof", "focus_distance", "aperture_fstop", "focus_object")


def create_temporary_snapshot(camera: bpy.types.Object) -> SimpleNamespace:
    """Return a snapshot that is not part of the file. Undo and file loading invalidate it."""
    snapshot = SimpleNamespace(
        object_animation=SimpleNamespace(action=None), data_animation=SimpleNamespace(action=None)
    )
    store_snapshot(camera, snapshot)
    return snapshot


def store_snapshot(camera: bpy.types.Object, snapshot: CameraSnapshot | SimpleNamespace) -> None:
    snapshot.rotation_mode = camera.rotation_mode
    for name in TRANSFORM_PATHS:
        setattr(snapshot, name, getattr(camera, name)[:])
    snapshot.lens = camera.data.lens
    for name in _DEPTH_OF_FIELD_PROPERTIES:
        setattr(snapshot, name, getattr(camera.data.dof, name))
    _store_animation(camera, snapshot.object_animation)
    _store_animation(camera.data, snapshot.data_animation)
    snapshot.is_stored = True


def restore_snapshot(camera: bpy.types.Object, snapshot: CameraSnapshot | SimpleNamespace) -> None:
    camera.rotation_mode = snapshot.rotation_mode
    for name in TRANSFORM_PATHS:
        setattr(camera, name, getattr(snapshot, name))
    camera.data.lens = snapshot.lens
    for name in _DEPTH_OF_FIELD_PROPERTIES:
        setattr(camera.data.dof, name, getattr(snapshot, name))
    _restore_animation(camera, snapshot.object_animation)
    _restore_animation(camera.data, snapshot.data_animation)


def _store_animation(data_block: bpy.types.ID, snapshot: AnimationSnapshot) -> None:
    animation_data = data_block.animation_data
    if animation_data:
        exit_tweak_mode(animation_data)
    if snapshot.action != get_action(data_block):
        protect_action(snapshot.action)
    snapshot.action = get_action(data_block)
    snapshot.slot_handle = get_slot_handle(animation_data) if animation_data else 0
    for name, default_value in DEFAULT_NLA_SETTINGS.items():
        setattr(snapshot, name, getattr(animation_data, name) if animation_data else default_value)


def _restore_animation(data_block: bpy.types.ID, snapshot: AnimationSnapshot) -> None:
    replace_action(data_block, snapshot.action, snapshot.slot_handle)
    if data_block.animation_data:
        for name in DEFAULT_NLA_SETTINGS:
            setattr(data_block.animation_data, name, getattr(snapshot, name))
