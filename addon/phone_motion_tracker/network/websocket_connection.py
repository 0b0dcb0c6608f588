"""One WebSocket over a non-blocking TCP socket, with bounded buffers."""

import socket
from collections.abc import Callable, Iterator
from http import HTTPStatus
from ipaddress import ip_address
from typing import Literal
from urllib.parse import urlsplit

from wsproto import ConnectionType, WSConnection, events
from wsproto.frame_protocol import CloseReason
from wsproto.utilities import RemoteProtocolError

from .envelope import MAX_MESSAGE_BYTES

RECEIVE_CHUNK_BYTES = 64 * 1024
MAX_CHUNKS_PER_POLL = 4
# Two preview frames of the largest size, and as much again for replies.
MAX_UNSENT_BYTES = 8 * 1024 * 1024


def is_origin_allowed(origin: bytes, local_host: str) -> bool:
    """Keep web pages out. React Native sends the address that it connects to as its origin."""
    try:
        hostname = urlsplit(origin.decode()).hostname or ""
        return hostname in (local_host, "localhost") or ip_address(hostname).is_loopback
    except ValueError:
        return False


class WebSocketConnection:
    def __init__(self, tcp_socket: socket.socket, host: str, now_seconds: float) -> None:
        tcp_socket.setblocking(False)
        self.host = host
        self.state: Literal["handshake", "open", "closing", "closed"] = "handshake"
        # Advances only while the state is "open", so that it also times the handshake and the closing state.
        self.last_activity_seconds = now_seconds
        self._socket = tcp_socket
        self._protocol = WSConnection(ConnectionType.SERVER)
        self._partial_message = bytearray()
        self._unsent_bytes = bytearray()

    def receive_messages(self, now_seconds: float, admit_connection: Callable[[], bool]) -> Iterator[bytes]:
        for event in self._receive_events(now_seconds):
            if self.state == "handshake" and isinstance(event, events.Request):
                self._answer_handshake(event, admit_connection)
            elif self.state != "open":
                continue
            elif isinstance(event, events.Message):
                self._partial_message += event.data.encode() if isinstance(event.data, str) else event.data
                if len(self._partial_message) > MAX_MESSAGE_BYTES:
                    self.close(CloseReason.MESSAGE_TOO_BIG)
                elif event.message_finished:
                    message = bytes(self._partial_message)
                    self._partial_message.clear()
                    yield message
            elif isinstance(event, events.Ping):
                self._send_event(event.response())
            elif isinstance(event, events.CloseConnection):
                self.close(event.code)

    def send(self, text: str) -> None:
        if self.state == "open":
            self._send_event(events.TextMessage(text))

    def flush(self) -> None:
        if not self._unsent_bytes:
            return
        try:
            del self._unsent_bytes[: self._socket.send(self._unsent_bytes)]
            if self.state == "closing" and not self._unsent_bytes:
                # Closing a socket with unread input resets it, and the peer could lose the close code.
                self._socket.shutdown(socket.SHUT_WR)
        except BlockingIOError:
            pass
        except OSError:
            self.abort()

    def close(self, code: int = CloseReason.NORMAL_CLOSURE) -> None:
        if self.state == "open":
            self.state = "closing"
            self._send_event(events.CloseConnection(code))

    def abort(self) -> None:
        self.state = "closed"
        self._unsent_bytes.clear()
        self._socket.close()

    def _receive_events(self, now_seconds: float) -> Iterator[events.Event]:
        for _ in range(MAX_CHUNKS_PER_POLL):
            try:
                chunk = self._socket.recv(RECEIVE_CHUNK_BYTES)
            except BlockingIOError:
                return
            except OSError:
                chunk = b""
            if not chunk:
                self.abort()
                return
            if self.state == "closing":
                continue
            if self.state == "open":
                self.last_activity_seconds = now_seconds
            try:
                self._protocol.receive_data(chunk)
            except (RemoteProtocolError, UnicodeError):
                self._reject_handshake(HTTPStatus.BAD_REQUEST)
            yield from self._protocol.events()

    def _answer_handshake(self, request: events.Request, admit_connection: Callable[[], bool]) -> None:
        origin = dict(request.extra_headers).get(b"origin")
        if origin is not None and not is_origin_allowed(origin, self._socket.getsockname()[0]):
            self._reject_handshake(HTTPStatus.FORBIDDEN)
        elif not admit_connection():
            self._reject_handshake(HTTPStatus.SERVICE_UNAVAILABLE)
        else:
            self.state = "open"
            self._send_event(events.AcceptConnection())

    def _reject_handshake(self, status: HTTPStatus) -> None:
        self.state = "closing"
        self._send_event(events.RejectConnection(status))

    def _send_event(self, event: events.Event) -> None:
        self._unsent_bytes += self._protocol.send(event)
        self.flush()
        if len(self._unsent_bytes) > MAX_UNSENT_BYTES:
            self.abort()
