"""The life cycle of a recording: start, stop, interruption and later completion."""

from collections.abc import Iterable

import bpy

from ...network.errors import ProtocolError
from ...network.messages import Pose, StopTake
from ...network.replies import MissingPosesReply, TakeSavedReply
from ...recording.pose_buffer import LIMIT_MARGIN_SECONDS, MAX_TAKE_SECONDS
from ..scene_settings import get_scene_fps
from ..stored_properties import TakeProperties
from ..timeline import TimelineOverride
from ..undo_steps import push_undo_step
from .library import get_take, summarize_take
from .recording import Recording
from .writer import write_take

_MAX_MISSING_RANGE_COUNT = 60
_MAX_INCOMPLETE_RECORDING_COUNT = 4


class TakeRecorder:
    def __init__(self) -> None:
        # The recording whose keys have not been written yet. After a stop command it waits for resent poses.
        self.open_recording: Recording | None = None
        self.timeline: TimelineOverride | None = None
        self.interrupted_take_id: str | None = None
        self._incomplete_recordings: dict[str, Recording] = {}
        self._last_take_id: str | None = None

    def get_running_recording(self) -> Recording | None:
        return self.open_recording if self.timeline else None

    def start_take(self, recording: Recording, recent_poses: Iterable[Pose]) -> None:
        self.interrupt_take()
        self.open_recording = self._incomplete_recordings[recording.take_id] = recording
        self._last_take_id = recording.take_id
        if len(self._incomplete_recordings) > _MAX_INCOMPLETE_RECORDING_COUNT:
            self.discard_recording(next(iter(self._incomplete_recordings)))

        camera = recording.camera_reference.find_data_block(bpy.data.objects)
        max_frame_count = (MAX_TAKE_SECONDS + LIMIT_MARGIN_SECONDS) * get_scene_fps(bpy.context.scene)
        self.timeline = TimelineOverride(camera, recording.start_frame, recording.start_frame + max_frame_count)
        self.timeline.seek_frame(recording.start_frame, paused=False)
        if recording.command.first_sequence_number is not None:
            self.add_poses(recent_poses)

    def add_poses(self, poses: Iterable[Pose]) -> None:
        for pose in poses:
            recording = self.open_recording if pose.take_id is None else self._incomplete_recordings.get(pose.take_id)
            if recording:
                recording.poses.add_pose(pose)
        if self.open_recording and self.open_recording.poses.has_reached_limit:
            self.interrupt_take()

    def stop_take(self, command: StopTake) -> TakeSavedReply | MissingPosesReply:
        take_id = command.take_id or self._last_take_id
        if take_id is None:
            raise ProtocolError("no take is recording", "take_not_found")
        recording = self._incomplete_recordings.get(take_id)
        if recording is None:
            return TakeSavedReply(summarize_take(get_take(take_id)))

        if recording is self.open_recording:
            self._close_timeline()
        if command.last_sequence_number is not None:
            recording.last_sequence_number = command.last_sequence_number
            if ranges := recording.poses.get_missing_ranges(command.last_sequence_number, _MAX_MISSING_RANGE_COUNT):
                return MissingPosesReply(ranges)

        take = self._save_recording(recording)
        self.discard_recording(take_id)
        if take is None:
            raise ProtocolError("no keyframes", "no_keyframes")
        return TakeSavedReply(summarize_take(take))

    def interrupt_take(self) -> None:
        """Write the open recording, and keep its poses so that a later stop command can complete it."""
        if recording := self.open_recording:
            self.interrupted_take_id = recording.take_id
            self._close_timeline()
            self._save_recording(recording)

    def discard_recording(self, take_id: str) -> None:
        self._incomplete_recordings.pop(take_id, None)

    def discard_all_recordings(self) -> None:
        self._incomplete_recordings.clear()

    def _close_timeline(self) -> None:
        timeline, self.timeline = self.timeline, None
        if timeline:
            timeline.close()

    def _save_recording(self, recording: Recording) -> TakeProperties | None:
        if recording is self.open_recording:
            self.open_recording = None
        take = write_take(recording)
        if take:
            push_undo_step("Record Take")
        return take
