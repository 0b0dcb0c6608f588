"""Validated messages from the app. docs/protocol.md describes their wire format."""

from dataclasses import dataclass

Vector3 = tuple[float, float, float]
QuaternionXyzw = tuple[float, float, float, float]


@dataclass(frozen=True, slots=True)
class Pose:
    """One tracker sample. A value of None was absent from the message; rotation has unit length."""

    sequence_number: int
    timestamp_seconds: float
    position: Vector3 | None
    rotation: QuaternionXyzw
    focal_length_mm: float | None = None
    recenter_count: int = 0
    focus_distance_meters: float | None = None
    f_stop: float | None = None
    depth_of_field_enabled: bool | None = None
    take_id: str | None = None


@dataclass(frozen=True)
class StartTake:
    """A base client supplies only fps and name."""

    fps: int
    name: str
    take_id: str | None = None
    first_sequence_number: int | None = None
    start_timestamp_seconds: float | None = None


@dataclass(frozen=True)
class StopTake:
    """Without take_id, this addresses the take that is recording."""

    take_id: str | None = None
    last_sequence_number: int | None = None


@dataclass(frozen=True)
class Focus:
    focus_distance_meters: float
    normalized_point: tuple[float, float] | None = None
    measure_only: bool = False


@dataclass(frozen=True)
class SmoothTake:
    """take_id takes precedence over action_name."""

    action_name: str
    strength: float
    take_id: str | None = None


@dataclass(frozen=True)
class BakeTake:
    """take_id takes precedence over action_name."""

    action_name: str
    take_id: str | None = None


@dataclass(frozen=True)
class GetTake:
    take_id: str


@dataclass(frozen=True)
class SetActiveTake:
    take_id: str


@dataclass(frozen=True)
class RenameTake:
    take_id: str
    name: str


@dataclass(frozen=True)
class DeleteTake:
    take_id: str


@dataclass(frozen=True)
class PlayTake:
    take_id: str
    paused: bool = False
    frame: float | None = None


@dataclass(frozen=True)
class StopPlayback:
    pass


@dataclass(frozen=True)
class SelectCamera:
    camera_name: str


@dataclass(frozen=True)
class CreateCamera:
    pass


SceneCommand = (
    StartTake
    | StopTake
    | Focus
    | SmoothTake
    | BakeTake
    | GetTake
    | SetActiveTake
    | RenameTake
    | DeleteTake
    | PlayTake
    | StopPlayback
    | SelectCamera
    | CreateCamera
)


@dataclass(frozen=True)
class AcquireControl:
    stream_id: str


@dataclass(frozen=True)
class ReleaseControl:
    pass


@dataclass(frozen=True)
class StartPreview:
    long_side_pixels: int


@dataclass(frozen=True)
class StopPreview:
    pass


Command = SceneCommand | AcquireControl | ReleaseControl | StartPreview | StopPreview


@dataclass(frozen=True)
class Hello:
    supports_extension: bool
    device_name: str | None = None
    token: str | None = None
    pairing_code: str | None = None
    discovery_only: bool = False


@dataclass(frozen=True)
class Ping:
    ping_number: int


@dataclass(frozen=True)
class PreviewAck:
    frame_id: int


SessionMessage = Pose | Command | Ping | PreviewAck
