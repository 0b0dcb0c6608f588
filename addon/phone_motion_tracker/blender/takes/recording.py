"""A take that is held in memory until its keys are written."""

import math
import uuid

import bpy

from ...network.messages import StartTake
from ...recording.base_transform import BaseTransform, get_phone_heading
from ...recording.pose_buffer import PoseBuffer
from ...recording.quaternions import FloatArray
from ...recording.resampling import get_key_rate
from ..camera.binding import CameraBinding, get_units_per_meter
from ..camera.lens_channels import LENS_CHANNELS, LensChannel
from ..id_reference import IdReference
from ..scene_settings import get_meters_per_unit, get_scene_fps


class Recording:
    """Copies all that it needs from the scene at the start, because the camera can be deleted before the end."""

    def __init__(self, command: StartTake, camera: bpy.types.Object, binding: CameraBinding) -> None:
        scene = bpy.context.scene
        self.command = command
        self.take_id = command.take_id or str(uuid.uuid4())
        self.poses = PoseBuffer(command.first_sequence_number, command.start_timestamp_seconds)
        self.last_sequence_number: int | None = None
        self.written_key_checksum: str | None = None

        self.start_frame: int = scene.frame_current
        self.key_rate = get_key_rate(command.fps, get_scene_fps(scene))
        self.frames_per_key = get_scene_fps(scene) / self.key_rate
        range_end_frame = scene.frame_preview_end if scene.use_preview_range else scene.frame_end
        self.remaining_range_seconds: float = max(range_end_frame - self.start_frame, 0) / get_scene_fps(scene)

        self.camera_reference = IdReference(camera)
        self.rotation_mode: str = camera.rotation_mode
        self._base_transform = binding.base_transform
        self.initial_phone_position = binding.phone_position
        self._anchor = binding.anchor
        self._units_per_meter = get_units_per_meter(camera)

        self.meters_per_unit = get_meters_per_unit(scene)
        self.initial_lens_values = {channel: channel.read_value(camera) for channel in LENS_CHANNELS}
        self.ignored_lens_values = binding.lens.get_ignored_values(camera)
        self.controlled_lens_channels = set(binding.lens.controlled_values)
        self.lens_commands: dict[LensChannel, dict[int, float]] = {channel: {} for channel in LENS_CHANNELS}

    def add_lens_command(self, values: dict[LensChannel, float]) -> None:
        """A command has no capture timestamp, so it takes effect at the first key after the newest pose."""
        key_index = math.ceil(self.poses.get_elapsed_seconds() * self.key_rate)
        for channel, value in values.items():
            self.lens_commands[channel][key_index] = value

    def update_base_transform(self, binding: CameraBinding) -> None:
        """Commands and poses can overtake each other, so a Recenter before or after the take can arrive during it."""
        if self.poses.recenter_count in (None, binding.recenter_count):
            self._base_transform = binding.base_transform

    def get_base_transform(self, first_position: FloatArray, first_rotation: FloatArray) -> BaseTransform:
        """Solve the base transform from the first pose if no live pose has reached the camera."""
        return self._base_transform or BaseTransform(
            self._anchor, first_position, get_phone_heading(first_rotation), self._units_per_meter
        )
