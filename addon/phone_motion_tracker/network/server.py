"""The add-on's server. It has no thread: the caller polls it."""

import time
from collections.abc import Callable
from contextlib import ExitStack, closing
from dataclasses import dataclass

from .access import AccessControl
from .command_runner import CommandRunner
from .device_store import DeviceStore
from .discovery import Discovery
from .dispatcher import Dispatcher
from .error_log import ErrorLog
from .hello_handler import HelloHandler
from .interval_timer import IntervalTimer
from .preview_stream import PreviewStream
from .scene_handler import SceneHandler
from .scene_publisher import ScenePublisher
from .sessions import SessionRegistry
from .udp_server import UdpServer
from .websocket_server import WebSocketServer

DEFAULT_PORT = 9000
# Bounds the rate of scene_state.
MAINTENANCE_INTERVAL_SECONDS = 0.1
# Reading the state takes milliseconds in a large scene.
IDLE_PUBLISH_INTERVAL_SECONDS = 1.0
# One command is usually followed by more.
IDLE_DELAY_SECONDS = 1.0
# The app pings every second.
RESPONSE_TIMEOUT_SECONDS = 3.0


class ListenError(Exception):
    def __init__(self, port: int, cause: OSError) -> None:
        super().__init__(f"cannot listen on port {port}: {cause}")
        self.port = port
        self.errno = cause.errno


@dataclass(frozen=True)
class ConnectionStatus:
    device_name: str
    has_control: bool
    is_responding: bool
    poses_per_second: int


class Server:
    """Listens on UDP `port` and TCP `port + 1`. If construction fails, no socket stays open."""

    def __init__(
        self,
        bind_host: str,
        port: int,
        scene: SceneHandler,
        preview: PreviewStream,
        store: DeviceStore,
        get_time_seconds: Callable[[], float] = time.monotonic,
    ) -> None:
        with ExitStack() as sockets:
            try:
                self._udp_server = sockets.enter_context(closing(UdpServer(bind_host, port)))
            except OSError as error:
                raise ListenError(port, error) from error
            try:
                self._websocket_server = sockets.enter_context(closing(WebSocketServer(bind_host, port + 1)))
            except OSError as error:
                raise ListenError(port + 1, error) from error
            store.save_computer_id()
            self.discovery = Discovery(bind_host, port, store.get_computer_id(), self._udp_server.send_datagram)
            self._sockets = sockets.pop_all()

        now_seconds = get_time_seconds()
        self.access = AccessControl(store)
        self.error_log = ErrorLog()
        self._get_time_seconds = get_time_seconds
        self._preview = preview
        self._sessions = SessionRegistry(scene, preview)
        self._publisher = ScenePublisher(scene, preview, self._sessions)
        self._commands = CommandRunner(scene, self._sessions, self.error_log)
        hello_handler = HelloHandler(self.access, self._sessions, self.discovery, self._publisher, now_seconds)
        self._dispatcher = Dispatcher(
            scene, self.access, self._sessions, hello_handler, self._commands, self.error_log, now_seconds
        )
        self._maintenance_timer = IntervalTimer(MAINTENANCE_INTERVAL_SECONDS)
        self._idle_publish_timer = IntervalTimer(IDLE_PUBLISH_INTERVAL_SECONDS)
        self._last_poll_seconds = now_seconds

    def is_idle(self) -> bool:
        return (
            self._sessions.control_owner is None
            and self._sessions.preview_owner is None
            and not self._commands.has_running_jobs()
            and self._last_poll_seconds - self._dispatcher.last_command_seconds >= IDLE_DELAY_SECONDS
        )

    def wait_for_pose(self, timeout_seconds: float) -> None:
        """Block until a datagram is ready, but only while the device that has control uses UDP."""
        owner = self._sessions.control_owner
        if owner is not None and owner.udp_endpoint is not None and not self._commands.has_running_jobs():
            self._udp_server.wait_for_datagram(timeout_seconds)

    def poll(self) -> None:
        """Never raises. Each stage is guarded by itself, so that one that keeps failing does not starve the others."""
        now_seconds = self._last_poll_seconds = self._get_time_seconds()
        self._dispatcher.begin_poll(now_seconds)
        is_drained = False
        # UDP is first so that a stop command on the WebSocket finds the poses that were sent before it.
        with self.error_log:
            is_drained = self._udp_server.poll(self._dispatcher.handle_message)
        with self.error_log:
            self._websocket_server.poll(now_seconds, self._dispatcher.handle_message, self._dispatcher.handle_close)
        self._dispatcher.end_poll()
        with self.error_log:
            self._commands.advance_jobs(now_seconds)
        with self.error_log:
            self._preview.poll(now_seconds)
        if self._maintenance_timer.restart_if_due(now_seconds):
            self._run_maintenance(now_seconds, is_drained)

    def get_connection_status(self) -> ConnectionStatus | None:
        """Describe the device that has control, or else one that is connected."""
        responding_sessions = [
            session
            for session in self._sessions.list_sessions()
            if self._last_poll_seconds - session.last_message_seconds < RESPONSE_TIMEOUT_SECONDS
        ]
        session = self._sessions.control_owner or next(iter(responding_sessions), None)
        if session is None:
            return None
        return ConnectionStatus(
            device_name=session.device.name,
            has_control=session is self._sessions.control_owner,
            is_responding=session in responding_sessions,
            poses_per_second=round(self._dispatcher.pose_rate.get_rate_per_second(session.device.key)),
        )

    def revoke_device(self, device_key: str) -> None:
        """End the device's session and any approval that lasts until the server stops."""
        self.access.temporary_devices.pop(device_key, None)
        with self.error_log:
            self._sessions.end_session(device_key)

    def close(self) -> None:
        self._sockets.close()
        self._commands.cancel_jobs()
        for session in self._sessions.list_sessions():
            self.revoke_device(session.device.key)

    def _run_maintenance(self, now_seconds: float, is_drained: bool) -> None:
        # After a Blender stall, the messages that prove a phone alive can still be in the socket.
        if is_drained:
            with self.error_log:
                self.access.expire_requests(now_seconds)
                self._sessions.expire_sessions(now_seconds)
        if not self.is_idle() or self._idle_publish_timer.restart_if_due(now_seconds):
            with self.error_log:
                self._publisher.publish_changes(now_seconds)
        with self.error_log:
            # Listing adapters is a blocking system call, which would delay a pose.
            if self._sessions.control_owner is None:
                self.discovery.refresh_addresses(now_seconds)
            self.discovery.send_announcements(now_seconds)
