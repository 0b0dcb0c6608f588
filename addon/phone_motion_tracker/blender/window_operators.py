"""Calls to Blender operators that need a window, which the context of a timer or handler can lack."""

from collections.abc import Callable

import bpy


def is_animation_playing() -> bool:
    return any(window.screen.is_animation_playing for window in bpy.context.window_manager.windows)


def start_animation() -> None:
    if not is_animation_playing():
        call_in_window(bpy.ops.screen.animation_play, sync=True)


def stop_animation() -> None:
    if is_animation_playing():
        call_in_window(bpy.ops.screen.animation_cancel, restore_frame=False)


def call_in_window(operator: Callable[..., object], *arguments: object, **properties: object) -> None:
    """Do nothing in background mode, which has neither playback nor undo."""
    if bpy.app.background:
        return
    # Playback ends when its window closes, so avoid temporary ones such as the Preferences.
    windows = [window for window in bpy.context.window_manager.windows if not window.screen.is_temporary]
    window = next((window for window in windows if window.scene == bpy.context.scene), windows[0])
    with bpy.context.temp_override(window=window):
        operator(*arguments, **properties)
