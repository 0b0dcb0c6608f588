"""Routes each received message to the part that handles it, or drops it."""

import math
import uuid

from .access import AccessControl
from .command_runner import CommandRunner, Request
from .encoders import encode_error, encode_pong
from .envelope import Envelope, decode_envelope
from .error_log import ErrorLog
from .fields import Fields
from .hello_handler import HelloHandler
from .messages import Ping, Pose, PreviewAck, StartTake
from .parser import parse_message
from .rate_counter import RateCounter
from .scene_handler import SceneHandler
from .sessions import Endpoint, Session, SessionRegistry

MAX_SESSION_MESSAGES_PER_SECOND = 3_000
UNDECODABLE_ENVELOPE = Envelope("unknown", None, Fields())
# Another add-on sends these. Answering them with err would start an endless exchange.
IGNORED_MESSAGE_TYPES = ("announce", "err")


class Dispatcher:
    def __init__(
        self,
        scene: SceneHandler,
        access: AccessControl,
        sessions: SessionRegistry,
        hello_handler: HelloHandler,
        commands: CommandRunner,
        error_log: ErrorLog,
        now_seconds: float,
    ) -> None:
        self.pose_rate = RateCounter(now_seconds)
        self.last_command_seconds = -math.inf
        self._message_rate = RateCounter(now_seconds)
        self._scene = scene
        self._access = access
        self._sessions = sessions
        self._hello_handler = hello_handler
        self._commands = commands
        self._error_log = error_log
        self._now_seconds = now_seconds
        self._pending_poses: list[Pose] = []

    def begin_poll(self, now_seconds: float) -> None:
        self._now_seconds = now_seconds
        self._message_rate.advance_window(now_seconds)
        self._hello_handler.unapproved_rate.advance_window(now_seconds)

    def end_poll(self) -> None:
        self._flush_poses()
        # The poses of this poll were sent before it, so they belong to the window that ends now.
        self.pose_rate.advance_window(self._now_seconds)

    def handle_message(self, endpoint: Endpoint, data: bytes) -> None:
        session = self._sessions.find_session(endpoint)
        # A device without a token is approved by host, whichever port it sends from.
        device = session.device if session is not None else self._access.temporary_devices.get(endpoint.host)
        if device is not None:
            if self._message_rate.is_at_limit(device.key, MAX_SESSION_MESSAGES_PER_SECOND):
                return
            self._message_rate.count_event(device.key)
        envelope = UNDECODABLE_ENVELOPE
        try:
            envelope = decode_envelope(data)
            if envelope.message_type != "pose":
                self._flush_poses()
            if envelope.message_type == "hello":
                self._hello_handler.handle_hello(endpoint, envelope, self._now_seconds)
            elif device is not None and envelope.message_type not in IGNORED_MESSAGE_TYPES:
                session = session or self._sessions.attach_endpoint(device, endpoint, self._now_seconds)
                self._handle_session_message(session, endpoint, envelope)
        except Exception as error:
            protocol_error = self._error_log.convert_to_protocol_error(error)
            if device is not None or envelope.message_type == "hello":
                endpoint.send(encode_error(envelope, protocol_error))

    def handle_close(self, endpoint: Endpoint) -> None:
        self._flush_poses()
        self._sessions.detach_endpoint(endpoint)

    def _flush_poses(self) -> None:
        """Hand consecutive poses to the scene in one call, so that a backlog moves the camera once."""
        if self._pending_poses:
            poses, self._pending_poses = self._pending_poses, []
            with self._error_log:
                self._scene.apply_poses(poses)

    def _handle_session_message(self, session: Session, endpoint: Endpoint, envelope: Envelope) -> None:
        session.last_message_seconds = self._now_seconds
        message = parse_message(envelope, session.supports_extension)
        takes_control = not session.supports_extension and isinstance(message, Pose | StartTake)
        if takes_control and self._sessions.control_owner is None:
            self._sessions.acquire_control(session, str(uuid.uuid4()))
        match message:
            case Pose():
                # A resent pose needs no control, because a take can still be saving after its release.
                if message.take_id is not None:
                    self._pending_poses.append(message)
                elif session is self._sessions.control_owner:
                    self._pending_poses.append(message)
                    self.pose_rate.count_event(session.device.key)
            case Ping():
                endpoint.send(encode_pong(message.ping_number))
            case PreviewAck():
                self._sessions.acknowledge_preview_frame(session, message.frame_id)
            case _:
                self.last_command_seconds = self._now_seconds
                self._commands.handle_request(Request(session, endpoint, envelope, message))
