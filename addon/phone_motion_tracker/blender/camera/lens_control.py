"""Applies the phone's lens values to one live camera."""

from collections.abc import Mapping

import bpy

from ...network.messages import Pose
from ..scene_settings import get_meters_per_unit
from .animation import assign_live_animation, get_animated_paths
from .artist_edits import mark_lens_replaced
from .idle_state import set_focus_object_enabled
from .lens_channels import FOCUS_DISTANCE, LENS_CHANNELS, LensChannel


class LensControl:
    """The phone controls a channel that the artist animated only after the operator changes its value."""

    def __init__(self) -> None:
        self._pose_values: dict[LensChannel, float] | None = None
        self.controlled_values: dict[LensChannel, float] = {}

    def attach_camera(self, camera: bpy.types.Object) -> None:
        """Suspend whatever overrides the controlled channels, and write their values."""
        mark_lens_replaced(camera, self.controlled_values)
        controlled_paths = {channel.data_path for channel in self.controlled_values}
        assign_live_animation(camera.data, camera.phone_motion_tracker.original.data_animation, controlled_paths)
        set_focus_object_enabled(camera, enabled=FOCUS_DISTANCE not in self.controlled_values)
        write_lens_values(camera, self.controlled_values)

    def apply_pose(self, camera: bpy.types.Object, pose: Pose) -> None:
        previous_values = self._pose_values or {}
        changed_values = {
            channel: value
            for channel in LENS_CHANNELS
            if (value := getattr(pose, channel.pose_field)) not in (None, previous_values.get(channel))
        }
        ignored_channels = _get_animated_channels(camera) if self._pose_values is None else set()
        self._pose_values = previous_values | changed_values
        self.set_values(
            camera, {channel: changed_values[channel] for channel in changed_values.keys() - ignored_channels}
        )

    def set_values(self, camera: bpy.types.Object, values: dict[LensChannel, float]) -> None:
        has_new_channel = not values.keys() <= self.controlled_values.keys()
        self.controlled_values |= values
        if has_new_channel:
            self.attach_camera(camera)
        else:
            # A take records the phone's values, so they also replace an edit that the artist has made meanwhile.
            write_lens_values(camera, self.controlled_values)

    def get_ignored_values(self, camera: bpy.types.Object) -> Mapping[LensChannel, float | None]:
        """Return the values that poses repeat but the camera does not show. None stands for the first to arrive."""
        if self._pose_values is None:
            return dict.fromkeys(_get_animated_channels(camera))
        return dict(self._pose_values.items() - self.controlled_values.items())


def write_lens_values(camera: bpy.types.Object, values: dict[LensChannel, float]) -> None:
    for channel, value in values.items():
        channel.write_value(camera, channel.convert_to_scene_units(value, get_meters_per_unit(bpy.context.scene)))


def _get_animated_channels(camera: bpy.types.Object) -> set[LensChannel]:
    animated_paths = get_animated_paths(camera.data, camera.phone_motion_tracker.original.data_animation)
    return {channel for channel in LENS_CHANNELS if channel.data_path in animated_paths}
