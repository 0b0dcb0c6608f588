"""Accepts WebSocket connections and reads them by polling."""

import selectors
import socket
from collections.abc import Callable

from wsproto.frame_protocol import CloseReason

from .websocket_connection import WebSocketConnection

MAX_OPEN_CONNECTIONS = 8
# Includes the sockets that are in an opening or closing handshake.
MAX_SOCKETS = 32
HANDSHAKE_TIMEOUT_SECONDS = 5.0
STALE_CONNECTION_SECONDS = 30.0


class WebSocketServer:
    def __init__(self, bind_host: str, port: int) -> None:
        self._listener = socket.create_server((bind_host, port))
        self._listener.setblocking(False)
        # Accepted sockets inherit this option. Nagle's algorithm would delay replies.
        self._listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, True)
        # A failing accept() would cost as much as the rest of an idle poll.
        self._listener_selector = selectors.DefaultSelector()
        self._listener_selector.register(self._listener, selectors.EVENT_READ)
        self._connections: list[WebSocketConnection] = []

    def poll(
        self,
        now_seconds: float,
        on_message: Callable[[WebSocketConnection, bytes], None],
        on_close: Callable[[WebSocketConnection], None],
    ) -> None:
        self._accept_connections(now_seconds)
        for connection in list(self._connections):
            connection.flush()
            for data in connection.receive_messages(now_seconds, lambda: self._admit_connection(now_seconds)):
                on_message(connection, data)
            if connection.state == "open":
                continue
            is_overdue = now_seconds - connection.last_activity_seconds > HANDSHAKE_TIMEOUT_SECONDS
            if connection.state == "closed" or is_overdue:
                connection.abort()
                self._connections.remove(connection)
                on_close(connection)

    def close(self) -> None:
        self._listener_selector.close()
        self._listener.close()
        for connection in self._connections:
            connection.close(CloseReason.GOING_AWAY)
            connection.abort()
        self._connections.clear()

    def _accept_connections(self, now_seconds: float) -> None:
        while len(self._connections) < MAX_SOCKETS and self._listener_selector.select(timeout=0):
            try:
                tcp_socket, (host, _) = self._listener.accept()
            except OSError:
                # The client has already reset the connection, or no file descriptor is left.
                return
            self._connections.append(WebSocketConnection(tcp_socket, host, now_seconds))

    def _admit_connection(self, now_seconds: float) -> bool:
        """Return whether one more WebSocket may open. At the limit, a stale one is evicted for it."""
        open_connections = [connection for connection in self._connections if connection.state == "open"]
        if len(open_connections) < MAX_OPEN_CONNECTIONS:
            return True
        # A phone that leaves the network never closes its connection.
        for connection in open_connections:
            if now_seconds - connection.last_activity_seconds > STALE_CONNECTION_SECONDS:
                connection.abort()
                return True
        return False
