"""Shows a take on its camera for review or baking, without making it the active take."""

import bpy

from ...network.replies import PlaybackState
from ..camera.animation import get_action
from ..camera.idle_state import assign_take
from ..camera.inspection import get_camera_in_scene
from ..camera.override import CameraOverride
from ..stored_properties import TakeProperties
from ..timeline import TimelineOverride
from ..window_operators import is_animation_playing
from .library import find_take, get_frame_range, get_take_camera


class TakePlayback:
    def __init__(self, take: TakeProperties, camera_override: CameraOverride) -> None:
        camera, frame_range = get_take_camera(take), get_frame_range(take)
        self.take_id: str = take.take_id
        self._camera_override = camera_override
        self._is_paused = True
        camera_override.acquire_camera(camera)
        assign_take(camera, take)
        self.timeline = TimelineOverride(camera, *frame_range)

    def seek_frame(self, frame: float | None, *, paused: bool) -> None:
        """A frame of None selects the take's first."""
        timeline = self.timeline
        frame = timeline.start_frame if frame is None else min(max(frame, timeline.start_frame), timeline.end_frame)
        self._is_paused = paused
        timeline.seek_frame(frame, paused=paused)

    def is_valid(self) -> bool:
        """Return False after the artist has deleted the take or its camera, or assigned another action."""
        take = find_take(self.take_id)
        return (
            take is not None
            and get_camera_in_scene(take.camera) is not None
            and get_action(take.camera) == take.id_data
        )

    def get_state(self) -> PlaybackState:
        # In a window, the artist can also play and pause with Blender's own controls.
        paused = self._is_paused if bpy.app.background else not is_animation_playing()
        return PlaybackState(self.take_id, self.timeline.start_frame, self.timeline.end_frame, paused)

    def close(self) -> None:
        self._camera_override.release_camera()
        self.timeline.close()
