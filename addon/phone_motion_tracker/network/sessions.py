"""The approved devices that are connected, their endpoints, and which of them has control."""

from dataclasses import dataclass, field

from .access import Device
from .errors import ProtocolError
from .preview_stream import PreviewStream
from .scene_handler import SceneHandler
from .udp_server import UdpEndpoint
from .websocket_connection import WebSocketConnection

CONTROL_TIMEOUT_SECONDS = 10.0
# UDP has no close event, so a session without a WebSocket ends by timeout.
SESSION_TIMEOUT_SECONDS = 30.0

Endpoint = UdpEndpoint | WebSocketConnection


@dataclass(eq=False)
class Session:
    device: Device
    last_message_seconds: float
    supports_extension: bool = False
    websocket: WebSocketConnection | None = None
    udp_endpoint: UdpEndpoint | None = None
    # Sent the newest start command. The close of an older WebSocket must not end that take.
    take_endpoint: Endpoint | None = None
    # Encoded replies by requestId, oldest first.
    cached_replies: dict[str, str] = field(default_factory=dict)
    published_revision: int | None = None


class SessionRegistry:
    def __init__(self, scene: SceneHandler, preview: PreviewStream) -> None:
        self.control_owner: Session | None = None
        self.preview_owner: Session | None = None
        self._scene = scene
        self._preview = preview
        self._sessions_by_device_key: dict[str, Session] = {}
        self._sessions_by_endpoint: dict[Endpoint, Session] = {}

    def list_sessions(self) -> list[Session]:
        return list(self._sessions_by_device_key.values())

    def find_session(self, endpoint: Endpoint) -> Session | None:
        return self._sessions_by_endpoint.get(endpoint)

    def attach_endpoint(self, device: Device, endpoint: Endpoint, now_seconds: float) -> Session:
        """Make endpoint the only one that the device's session has on its transport."""
        session = self._sessions_by_device_key.setdefault(device.key, Session(device, now_seconds))
        session.device = device
        session.last_message_seconds = now_seconds
        if self.find_session(endpoint) is session:
            return session
        self.detach_endpoint(endpoint)
        if isinstance(endpoint, WebSocketConnection):
            self._close_endpoint(session.websocket)
            session.websocket = endpoint
        else:
            self._close_endpoint(session.udp_endpoint)
            session.udp_endpoint = endpoint
        self._sessions_by_endpoint[endpoint] = session
        return session

    def detach_endpoint(self, endpoint: Endpoint) -> None:
        session = self._sessions_by_endpoint.pop(endpoint, None)
        if session is None:
            return
        if isinstance(endpoint, UdpEndpoint):
            session.udp_endpoint = None
            return
        session.websocket = None
        self.stop_preview(session)
        # Control outlasts the WebSocket, so that a quick reconnect leaves the camera where it is.
        if session is self.control_owner and endpoint is session.take_endpoint:
            self._scene.interrupt_take()

    def end_session(self, device_key: str) -> None:
        session = self._sessions_by_device_key.pop(device_key, None)
        if session is not None:
            self._close_endpoint(session.udp_endpoint)
            self._close_endpoint(session.websocket)
            self.release_control(session)

    def expire_sessions(self, now_seconds: float) -> None:
        owner = self.control_owner
        if owner is not None and now_seconds - owner.last_message_seconds >= CONTROL_TIMEOUT_SECONDS:
            self.release_control(owner)
        for session in self.list_sessions():
            if session.websocket is None and now_seconds - session.last_message_seconds >= SESSION_TIMEOUT_SECONDS:
                self.end_session(session.device.key)

    def check_not_busy(self, device: Device) -> None:
        if self.control_owner is not None and self.control_owner.device.key != device.key:
            raise ProtocolError("another device has control of the camera", "busy")

    def acquire_control(self, session: Session, stream_id: str) -> None:
        self._scene.begin_control(stream_id)
        self.control_owner = session

    def release_control(self, session: Session) -> None:
        if session is self.control_owner:
            self.control_owner = None
            self._scene.end_control()

    def start_preview(self, session: Session, websocket: WebSocketConnection, long_side_pixels: int) -> None:
        self.preview_owner = session
        self._preview.start(long_side_pixels, websocket.send)

    def acknowledge_preview_frame(self, session: Session, frame_id: int) -> None:
        if session is self.preview_owner:
            self._preview.acknowledge_frame(frame_id)

    def stop_preview(self, session: Session) -> None:
        if session is self.preview_owner:
            self.preview_owner = None
            self._preview.stop()

    def _close_endpoint(self, endpoint: Endpoint | None) -> None:
        if isinstance(endpoint, WebSocketConnection):
            endpoint.close()
        if endpoint is not None:
            self.detach_endpoint(endpoint)
