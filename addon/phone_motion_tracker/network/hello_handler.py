"""Answers hello, the only message that an unapproved sender may send."""

import uuid

from .access import AccessControl, identify_device
from .discovery import Discovery
from .encoders import encode_hello_ack
from .envelope import Envelope
from .errors import ProtocolError
from .messages import Hello
from .parser import parse_hello
from .rate_counter import RateCounter
from .scene_publisher import ScenePublisher
from .sessions import Endpoint, SessionRegistry

MAX_UNAPPROVED_MESSAGES_PER_SECOND = 20


class HelloHandler:
    def __init__(
        self,
        access: AccessControl,
        sessions: SessionRegistry,
        discovery: Discovery,
        publisher: ScenePublisher,
        now_seconds: float,
    ) -> None:
        self.unapproved_rate = RateCounter(now_seconds)
        self._access = access
        self._sessions = sessions
        self._discovery = discovery
        self._publisher = publisher

    def handle_hello(self, endpoint: Endpoint, envelope: Envelope, now_seconds: float) -> None:
        """Send hello_ack or announce, or raise ProtocolError."""
        if self.unapproved_rate.is_at_limit(endpoint.host, MAX_UNAPPROVED_MESSAGES_PER_SECOND):
            return
        try:
            hello = parse_hello(envelope.fields)
            if hello.discovery_only:
                self.unapproved_rate.count_event(endpoint.host)
                self._discovery.answer_probe(endpoint.host, endpoint.send)
            else:
                self._open_session(endpoint, hello, now_seconds)
        except ProtocolError:
            self.unapproved_rate.count_event(endpoint.host)
            raise

    def _open_session(self, endpoint: Endpoint, hello: Hello, now_seconds: float) -> None:
        device = identify_device(hello, endpoint.host, now_seconds)
        self._access.authorize_device(device, hello.pairing_code)
        self._sessions.check_not_busy(device)
        session = self._sessions.attach_endpoint(device, endpoint, now_seconds)
        session.supports_extension = hello.supports_extension
        if session is self._sessions.control_owner and not hello.supports_extension:
            # A base client has no streamId to tell that it restarted, and that its seq starts again.
            self._sessions.acquire_control(session, str(uuid.uuid4()))
        scene = self._publisher.read_scene_fields(session)
        computer_id, computer_name = self._discovery.computer_id, self._discovery.computer_name
        endpoint.send(encode_hello_ack(scene, computer_id, computer_name, hello.supports_extension))
