"""Suspends the camera override during a render, so that the render gets the camera's action."""

import threading
from collections.abc import Callable

import bpy

_SUSPEND_TIMEOUT_SECONDS = 5


class RenderGuard:
    """Polls for the end of the render, because Blender calls no handler when one fails to start its output."""

    def __init__(self, suspend: Callable[[], None], resume: Callable[[], None]) -> None:
        self._suspend = suspend
        self._resume = resume
        self._suspended = threading.Event()

    def is_active(self) -> bool:
        return self._suspended.is_set() or bpy.app.is_job_running("RENDER")

    def wait_until_suspended(self) -> None:
        """Called from render_init. Changing data on the render thread would race with the user interface."""
        if threading.get_ident() == threading.main_thread().ident:
            self._suspend_once()
        else:
            self._suspended.wait(_SUSPEND_TIMEOUT_SECONDS)

    def update(self) -> None:
        if bpy.app.is_job_running("RENDER"):
            self._suspend_once()
        elif self._suspended.is_set():
            self._suspended.clear()
            self._resume()

    def _suspend_once(self) -> None:
        if not self._suspended.is_set():
            self._suspend()
            self._suspended.set()
