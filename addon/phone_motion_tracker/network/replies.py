"""What the scene reports to the server, before it is encoded for the wire."""

from collections.abc import Generator
from dataclasses import dataclass
from typing import Literal


@dataclass(frozen=True)
class TakeSummary:
    take_id: str
    name: str
    action_name: str
    camera_name: str
    frame_count: int
    duration_seconds: float
    smoothing_strength: float
    baked: bool


@dataclass(frozen=True)
class OkReply:
    take: TakeSummary | None = None
    remaining_range_seconds: float | None = None
    focus_distance_meters: float | None = None


@dataclass(frozen=True)
class TakeSavedReply:
    take: TakeSummary


@dataclass(frozen=True)
class MissingPosesReply:
    missing_ranges: list[tuple[int, int]]


Reply = OkReply | TakeSavedReply | MissingPosesReply

# Long work: each step runs one chunk and yields the completed fraction. close() cancels it.
Job = Generator[float, None, Reply]


@dataclass(frozen=True)
class PlaybackState:
    take_id: str
    start_frame: float
    end_frame: float
    paused: bool


@dataclass(frozen=True)
class SceneState:
    """The server adds revision, controlOwner and previewIssue."""

    file_name: str | None
    scene_fps: float
    render_aspect: float
    current_frame: int
    camera_name: str | None
    camera_names: tuple[str, ...]
    camera_issue: Literal["hidden", "not_editable"] | None
    overriding_constraint_name: str | None
    focus_distance_meters: float
    f_stop: float
    depth_of_field_enabled: bool
    control_paused: bool
    active_take_id: str | None
    interrupted_take_id: str | None
    playback: PlaybackState | None
