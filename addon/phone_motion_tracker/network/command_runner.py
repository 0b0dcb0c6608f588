"""Runs each command once, however often it is resent, and advances long work."""

from collections.abc import Generator
from dataclasses import dataclass, field

from . import messages
from .encoders import encode_error, encode_progress, encode_reply
from .envelope import Envelope
from .error_log import ErrorLog
from .errors import ProtocolError
from .interval_timer import IntervalTimer
from .replies import Job, OkReply, Reply
from .scene_handler import SceneHandler
from .sessions import Endpoint, Session, SessionRegistry
from .websocket_connection import WebSocketConnection

MAX_CACHED_REPLIES = 512
PROGRESS_INTERVAL_SECONDS = 0.1
COMMANDS_WITHOUT_BASE_REPLY = (messages.StartTake, messages.Focus)


@dataclass
class Request:
    session: Session
    endpoint: Endpoint
    envelope: Envelope
    command: messages.Command

    def is_repeat_of(self, other: "Request") -> bool:
        # Comparing commands covers the base protocol, which has no requestId.
        same_id = self.envelope.request_id == other.envelope.request_id
        return self.session is other.session and same_id and self.command == other.command


@dataclass(eq=False)
class RunningJob:
    request: Request
    steps: Job
    progress_timer: IntervalTimer = field(default_factory=lambda: IntervalTimer(PROGRESS_INTERVAL_SECONDS))


class CommandRunner:
    def __init__(self, scene: SceneHandler, sessions: SessionRegistry, error_log: ErrorLog) -> None:
        self._scene = scene
        self._sessions = sessions
        self._error_log = error_log
        self._jobs: list[RunningJob] = []

    def handle_request(self, request: Request) -> None:
        request_id = request.envelope.request_id
        if request_id is not None and request_id in request.session.cached_replies:
            request.endpoint.send(request.session.cached_replies[request_id])
            return
        for job in self._jobs:
            if request.is_repeat_of(job.request):
                job.request.endpoint = request.endpoint
                return
        try:
            result = self._run_command(request)
            if isinstance(result, Generator):
                self._jobs.append(RunningJob(request, result))
            else:
                self._send_reply(request, result)
        except Exception as error:
            self._send_error(request, error)

    def has_running_jobs(self) -> bool:
        return bool(self._jobs)

    def advance_jobs(self, now_seconds: float) -> None:
        for job in list(self._jobs):
            try:
                fraction = next(job.steps)
            except StopIteration as completion:
                self._jobs.remove(job)
                self._send_reply(job.request, completion.value)
            except Exception as error:
                self._jobs.remove(job)
                self._send_error(job.request, error)
            else:
                if job.request.session.supports_extension and job.progress_timer.restart_if_due(now_seconds):
                    job.request.endpoint.send(encode_progress(job.request.envelope, fraction))

    def cancel_jobs(self) -> None:
        while self._jobs:
            with self._error_log:
                self._jobs.pop().steps.close()

    def _run_command(self, request: Request) -> Reply | Job:
        session, command = request.session, request.command
        if not isinstance(command, messages.StopPreview):
            self._sessions.check_not_busy(session.device)
        if isinstance(command, messages.StartTake):
            if session is not self._sessions.control_owner:
                raise ProtocolError("starting a take needs acquire_control first", "control_required")
            session.take_endpoint = request.endpoint
        match command:
            case messages.AcquireControl():
                self._sessions.acquire_control(session, command.stream_id)
            case messages.ReleaseControl():
                self._sessions.release_control(session)
            case messages.StartPreview():
                if not isinstance(request.endpoint, WebSocketConnection):
                    raise ProtocolError("start_preview must be sent on the WebSocket", "websocket_required")
                self._sessions.start_preview(session, request.endpoint, command.long_side_pixels)
            case messages.StopPreview():
                self._sessions.stop_preview(session)
            case _:
                return self._scene.run_command(command)
        return OkReply()

    def _send_reply(self, request: Request, reply: Reply) -> None:
        supports_extension = request.session.supports_extension
        if supports_extension or not isinstance(request.command, COMMANDS_WITHOUT_BASE_REPLY):
            send_and_cache_reply(request, encode_reply(request.envelope, reply, supports_extension))

    def _send_error(self, request: Request, error: Exception) -> None:
        send_and_cache_reply(request, encode_error(request.envelope, self._error_log.convert_to_protocol_error(error)))


def send_and_cache_reply(request: Request, text: str) -> None:
    request.endpoint.send(text)
    cached_replies = request.session.cached_replies
    if request.envelope.request_id is not None:
        cached_replies[request.envelope.request_id] = text
    if len(cached_replies) > MAX_CACHED_REPLIES:
        del cached_replies[next(iter(cached_replies))]
