"""The source of preview frames.

Metal and Vulkan accept GPU work only while Blender draws, so a request tags a 3D view for redraw and the frame is drawn
from that view's draw handler.
"""

import logging
import time
from collections.abc import Callable
from contextlib import ExitStack
from itertools import chain
from pathlib import Path
from tempfile import TemporaryDirectory

import bpy
import gpu
import numpy as np
from numpy.typing import NDArray

from ..network.preview_stream import PreviewFrame, PreviewIssue
from .preview_image import compute_preview_size, draw_camera_view, encode_jpeg, read_rgb_pixels

SCENE_CHANGE_EVENTS = ("depsgraph_update_post", "frame_change_post", "load_post", "redo_post", "undo_post")
RETRY_INTERVAL_SECONDS = 1.0
# Blender redraws between two polls, unless the window is minimized or a render has locked the interface.
MAX_UNANSWERED_REQUEST_COUNT = 100

logger = logging.getLogger(__name__)


class PreviewRenderer:
    def __init__(self, get_camera: Callable[[], bpy.types.Object | None]) -> None:
        self._get_camera = get_camera
        self._cleanup_stack = ExitStack()
        self._offscreen: gpu.types.GPUOffScreen | None = None
        self._pixels: NDArray[np.uint8] | None = None
        self._draw_seconds = 0.0
        self._has_toggled_overlays = False
        self._drawn_view_key: tuple[object, ...] | None = None
        self._unanswered_request_count = 0
        self._requested_scene_name = ""
        self._failure_seconds: float | None = None

    def start(self, long_side_pixels: int) -> None:
        self._long_side_pixels = long_side_pixels
        self._jpeg_path = Path(self._cleanup_stack.enter_context(TemporaryDirectory())) / "preview.jpg"

        # Blender honours the persistent flag on functions, not on bound methods.
        @bpy.app.handlers.persistent
        def invalidate_frame(_subject: object, depsgraph: bpy.types.Depsgraph | None = None) -> None:
            if not (self._has_toggled_overlays and depsgraph and _is_grease_pencil_update(depsgraph)):
                self._drawn_view_key = None
            self._has_toggled_overlays = False

        for event_name in SCENE_CHANGE_EVENTS:
            handlers = getattr(bpy.app.handlers, event_name)
            handlers.append(invalidate_frame)
            self._cleanup_stack.callback(handlers.remove, invalidate_frame)
        draw_handler = bpy.types.SpaceView3D.draw_handler_add(self._handle_redraw, (), "WINDOW", "POST_PIXEL")
        self._cleanup_stack.callback(bpy.types.SpaceView3D.draw_handler_remove, draw_handler, "WINDOW")

    def stop(self) -> None:
        self._cleanup_stack.close()
        # An offscreen frees its GPU memory with its last reference.
        self._offscreen = None
        self._pixels = None
        self._drawn_view_key = None
        self._unanswered_request_count = 0
        self._failure_seconds = None

    def get_issue(self) -> PreviewIssue | None:
        if self._get_camera() is None:
            return "no_camera"
        if _find_shading_space() is None or self._unanswered_request_count > MAX_UNANSWERED_REQUEST_COUNT:
            return "no_3d_view"
        return None if self._failure_seconds is None else "draw_failed"

    def request_frame(self) -> None:
        if self._failure_seconds is not None and time.monotonic() < self._failure_seconds + RETRY_INTERVAL_SECONDS:
            return
        space, camera = _find_shading_space(), self._get_camera()
        if space is None or camera is None:
            self._drawn_view_key = None
        elif _get_view_key(space, camera) != self._drawn_view_key:
            self._unanswered_request_count += 1
            self._requested_scene_name = bpy.context.scene.name_full
            _get_visible_3d_areas()[0].tag_redraw()

    def pop_frame(self) -> PreviewFrame | None:
        pixels, self._pixels = self._pixels, None
        if pixels is None:
            return None
        start_seconds = time.perf_counter()
        try:
            jpeg = encode_jpeg(pixels, self._jpeg_path)
        except (ImportError, OSError):
            self._record_failure()
            return None
        self._failure_seconds = None
        height, width, _ = pixels.shape
        return PreviewFrame(width, height, jpeg, self._draw_seconds + time.perf_counter() - start_seconds)

    def _handle_redraw(self) -> None:
        # Drawing toggles view settings, which causes another redraw. That one finds no request.
        if self._unanswered_request_count == 0 or bpy.context.scene.name_full != self._requested_scene_name:
            return
        self._unanswered_request_count = 0
        space, camera = _find_shading_space(), self._get_camera()
        if space is None or camera is None:
            return
        try:
            self._draw_frame(space, camera)
        except RuntimeError:
            self._record_failure()

    def _draw_frame(self, space: bpy.types.SpaceView3D, camera: bpy.types.Object) -> None:
        start_seconds = time.perf_counter()
        size = compute_preview_size(bpy.context.scene, self._long_side_pixels)
        if self._offscreen is None or (self._offscreen.width, self._offscreen.height) != size:
            self._offscreen = gpu.types.GPUOffScreen(*size)
        draw_camera_view(self._offscreen, bpy.context, space, camera)
        self._pixels = read_rgb_pixels(self._offscreen)
        self._has_toggled_overlays = space.overlay.show_overlays
        self._drawn_view_key = _get_view_key(space, camera)
        self._draw_seconds = time.perf_counter() - start_seconds

    def _record_failure(self) -> None:
        if self._failure_seconds is None:
            logger.exception("Preview frame failed at long_side_pixels=%d", self._long_side_pixels)
        self._failure_seconds = time.monotonic()
        self._drawn_view_key = None


def _get_view_key(space: bpy.types.SpaceView3D, camera: bpy.types.Object) -> tuple[object, ...]:
    """Return the inputs of a frame that can change without any of SCENE_CHANGE_EVENTS."""
    return (camera.as_pointer(), space.as_pointer(), space.shading.type)


def _is_grease_pencil_update(depsgraph: bpy.types.Depsgraph) -> bool:
    """Up to Blender 4.2, toggling overlays updates every Grease Pencil object."""
    return {update.id.type for update in depsgraph.updates if isinstance(update.id, bpy.types.Object)} == {"GPENCIL"}


def _get_visible_3d_areas() -> list[bpy.types.Area]:
    """Return the 3D views that show the current scene, largest first."""
    windows = [window for window in bpy.context.window_manager.windows if window.scene == bpy.context.scene]
    areas = [area for window in windows for area in window.screen.areas if area.type == "VIEW_3D"]
    return sorted(areas, key=lambda area: area.width * area.height, reverse=True)


def _find_shading_space() -> bpy.types.SpaceView3D | None:
    """Return the 3D view whose shading the preview uses, from another workspace if no visible one is usable."""
    visible_areas = _get_visible_3d_areas()
    if bpy.app.background or not visible_areas:
        return None
    all_areas = (area for screen in bpy.data.screens for area in screen.areas if area.type == "VIEW_3D")
    spaces = (area.spaces.active for area in chain(visible_areas, all_areas))
    return next(filter(_can_draw_whole_scene, spaces), None)


def _can_draw_whole_scene(space: bpy.types.SpaceView3D) -> bool:
    # Cycles and other external engines draw nothing offscreen.
    uses_external_engine = space.shading.type == "RENDERED" and not bpy.context.scene.render.engine.startswith(
        "BLENDER_"
    )
    return space.local_view is None and not uses_external_engine
