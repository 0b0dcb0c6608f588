"""Gives a render the camera's action while the phone is live."""

import threading

from .camera.animation import get_action
from .camera.override import CameraOverride

_SUSPEND_TIMEOUT_SECONDS = 5


class RenderGuard:
    """Blender calls render handlers on its render thread, where changing data races with the user interface.

    The handlers therefore only signal, and update() changes the camera on the main thread.
    """

    def __init__(self, camera_override: CameraOverride) -> None:
        self._camera_override = camera_override
        self._suspended = threading.Event()
        self._is_rendering = False

    def is_active(self) -> bool:
        return self._is_rendering or self._suspended.is_set()

    def begin_render(self, *, is_polling: bool) -> None:
        """is_polling tells whether the main thread calls update() regularly."""
        self._is_rendering = True
        if _is_main_thread():
            self.update()
        elif is_polling:
            self._suspended.wait(_SUSPEND_TIMEOUT_SECONDS)

    def end_render(self) -> None:
        self._is_rendering = False
        if _is_main_thread():
            self.update()

    def update(self) -> None:
        if self._is_rendering and not self._suspended.is_set():
            self._suspend_override()
            self._suspended.set()
        elif not self._is_rendering and self._suspended.is_set():
            self._suspended.clear()
            self._camera_override.resume()

    def _suspend_override(self) -> None:
        self._camera_override.suspend()
        camera = self._camera_override.get_camera()
        # Without an animation to play, the artist is rendering the framing that they see.
        if camera and not get_action(camera) and not (camera.animation_data and camera.animation_data.nla_tracks):
            self._camera_override.resume()


def _is_main_thread() -> bool:
    return threading.get_ident() == threading.main_thread().ident
