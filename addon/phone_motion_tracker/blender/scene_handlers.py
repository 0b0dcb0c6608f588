"""Keeps the session consistent across saving, rendering, undo and file loading."""

import bpy
from bpy.app.handlers import persistent

from .camera.selection import CameraSelection
from .compatibility import get_save_end_handler_lists
from .id_reference import IdReference
from .scene_controller import get_scene_controller
from .timeline import restore_timeline_settings


@persistent
def _handle_save_pre(*_arguments: object) -> None:
    get_scene_controller().session.camera_override.suspend_override()
    restore_timeline_settings()


@persistent
def _handle_save_post(*_arguments: object) -> None:
    session = get_scene_controller().session
    if not session.render_guard.is_active():
        session.camera_override.resume_override()
    _apply_timeline_settings()


@persistent
def _handle_render_init(*_arguments: object) -> None:
    session = get_scene_controller().session
    if session.live.stream:
        session.render_guard.wait_until_suspended()


@persistent
def _handle_undo_pre(*_arguments: object) -> None:
    # The suspended state refers to data-blocks, which undo invalidates.
    get_scene_controller().session.camera_override.resume_override()


@persistent
def _handle_undo_post(*_arguments: object) -> None:
    IdReference.invalidate_all()
    session = get_scene_controller().session
    session.camera_override.restore_stale_overrides()
    session.live.invalidate_attachment()
    restore_timeline_settings()
    _apply_timeline_settings()


@persistent
def _handle_load_pre(*_arguments: object) -> None:
    """Leave the old file consistent, because it stays open if loading fails."""
    session = get_scene_controller().session
    session.recorder.interrupt_take()
    session.close_playback()
    session.live.detach_camera()


@persistent
def _handle_load_post(*_arguments: object) -> None:
    session = get_scene_controller().session
    session.recorder.discard_all_recordings()
    session.live.clear_bindings()
    session.selection = CameraSelection()
    session.camera_override.restore_stale_overrides()
    restore_timeline_settings()


def _apply_timeline_settings() -> None:
    session = get_scene_controller().session
    if timeline := session.playback.timeline if session.playback else session.recorder.timeline:
        timeline.apply_settings()


_HANDLERS = (
    (bpy.app.handlers.save_pre, _handle_save_pre),
    *((handler_list, _handle_save_post) for handler_list in get_save_end_handler_lists()),
    (bpy.app.handlers.render_init, _handle_render_init),
    (bpy.app.handlers.undo_pre, _handle_undo_pre),
    (bpy.app.handlers.redo_pre, _handle_undo_pre),
    (bpy.app.handlers.undo_post, _handle_undo_post),
    (bpy.app.handlers.redo_post, _handle_undo_post),
    (bpy.app.handlers.load_pre, _handle_load_pre),
    (bpy.app.handlers.load_post, _handle_load_post),
)


def register() -> None:
    for handler_list, handler in _HANDLERS:
        handler_list.append(handler)


def unregister() -> None:
    for handler_list, handler in _HANDLERS:
        handler_list.remove(handler)
