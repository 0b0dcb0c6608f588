"""A non-blocking UDP socket that is read by polling."""

import errno
import selectors
import socket
from collections.abc import Callable
from contextlib import suppress
from dataclasses import dataclass

# Holds the poses that arrive while Blender stalls. On macOS the send buffer also bounds the size of a datagram.
SOCKET_BUFFER_BYTES = 2 * 1024 * 1024
MAX_DATAGRAM_BYTES = 65_535
# Returns to Blender's event loop during a flood.
MAX_DATAGRAMS_PER_POLL = 2_000


class UdpServer:
    def __init__(self, bind_host: str, port: int) -> None:
        self._socket = socket.socket(socket.AF_INET, socket.SOCK_DGRAM)
        try:
            self._socket.setblocking(False)
            self._socket.setsockopt(socket.SOL_SOCKET, socket.SO_RCVBUF, SOCKET_BUFFER_BYTES)
            self._socket.setsockopt(socket.SOL_SOCKET, socket.SO_SNDBUF, SOCKET_BUFFER_BYTES)
            self._socket.setsockopt(socket.SOL_SOCKET, socket.SO_BROADCAST, True)
            self._socket.bind((bind_host, port))
        except OSError:
            self._socket.close()
            raise
        self._selector = selectors.DefaultSelector()
        self._selector.register(self._socket, selectors.EVENT_READ)

    def wait_for_datagram(self, timeout_seconds: float) -> None:
        self._selector.select(timeout_seconds)

    def poll(self, on_message: Callable[["UdpEndpoint", bytes], None]) -> bool:
        """Deliver the waiting datagrams, and return whether none is left."""
        for _ in range(MAX_DATAGRAMS_PER_POLL):
            try:
                data, (host, port) = self._socket.recvfrom(MAX_DATAGRAM_BYTES)
            except BlockingIOError:
                return True
            except OSError as error:
                # Windows reports here that an earlier datagram went to a closed port, or that its TTL expired.
                if error.errno in (errno.ECONNRESET, errno.ENETRESET):
                    continue
                raise
            on_message(UdpEndpoint(self, host, port), data)
        return False

    def send_datagram(self, text: str, host: str, port: int) -> None:
        # An unreachable network or a full buffer is packet loss, which the protocol tolerates.
        with suppress(OSError):
            self._socket.sendto(text.encode(), (host, port))

    def close(self) -> None:
        self._selector.close()
        self._socket.close()


@dataclass(frozen=True, slots=True)
class UdpEndpoint:
    server: UdpServer
    host: str
    port: int

    def send(self, text: str) -> None:
        self.server.send_datagram(text, self.host, self.port)
