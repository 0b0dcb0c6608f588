"""Pushes scene_state to the sessions that support the extension."""

from .encoders import ControlOwner, WireFields, build_scene_fields, encode_scene_state
from .interval_timer import IntervalTimer
from .preview_stream import PreviewStream
from .replies import SceneState
from .scene_handler import SceneHandler
from .sessions import Session, SessionRegistry

UDP_REPEAT_INTERVAL_SECONDS = 1.0


class ScenePublisher:
    def __init__(self, scene: SceneHandler, preview: PreviewStream, sessions: SessionRegistry) -> None:
        self._scene = scene
        self._preview = preview
        self._sessions = sessions
        self._revision = 0
        self._snapshot: object = None
        self._repeat_timer = IntervalTimer(UDP_REPEAT_INTERVAL_SECONDS)

    def read_scene_fields(self, session: Session) -> WireFields:
        """Return the current state for hello_ack."""
        fields = self._build_fields(self._read_state(), session)
        # A later hello_ack does not replace a push: it can be lost, or ignored by an app that is already live.
        if session.published_revision is None:
            session.published_revision = self._revision
        return fields

    def publish_changes(self, now_seconds: float) -> None:
        sessions = [session for session in self._sessions.list_sessions() if session.supports_extension]
        if not sessions:
            return
        state = self._read_state()
        is_repeat_due = self._repeat_timer.restart_if_due(now_seconds)
        for session in sessions:
            endpoint = session.websocket or session.udp_endpoint
            is_due = session.published_revision != self._revision or (is_repeat_due and session.websocket is None)
            if endpoint is not None and is_due:
                endpoint.send(encode_scene_state(self._build_fields(state, session)))
                session.published_revision = self._revision

    def _read_state(self) -> SceneState:
        state = self._scene.get_scene_state()
        snapshot = (state, self._sessions.control_owner, self._preview.get_issue())
        if snapshot != self._snapshot:
            self._snapshot = snapshot
            self._revision += 1
        return state

    def _build_fields(self, state: SceneState, session: Session) -> WireFields:
        control_owner: ControlOwner = "none"
        if self._sessions.control_owner is not None:
            control_owner = "self" if self._sessions.control_owner is session else "other"
        return build_scene_fields(state, self._revision, control_owner, self._preview.get_issue())
