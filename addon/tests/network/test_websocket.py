import random
import socket
import unittest
from contextlib import suppress

from phone_motion_tracker.network.errors import ProtocolError
from phone_motion_tracker.network.websocket_connection import is_origin_allowed
from wsproto import events

from .server_fixture import ServerTestCase
from .socket_clients import LOOPBACK_HOST, Client, WebSocketClient

HANDSHAKE_REQUEST = (
    b"GET / HTTP/1.1\r\nHost: localhost\r\nOrigin: http://localhost\r\nConnection: Upgrade\r\nUpgrade: websocket\r\n"
    b"Sec-WebSocket-Version: 13\r\nSec-WebSocket-Key: AAAAAAAAAAAAAAAAAAAAAA==\r\n\r\n"
)


class TcpClient(Client):
    def __init__(self, port, poll_server):
        super().__init__(socket.create_connection((LOOPBACK_HOST, port + 1)), poll_server)
        self.received_bytes = b""
        self.is_closed = False

    def read_socket(self):
        with suppress(ConnectionResetError):
            while data := self.socket.recv(65_535):
                self.received_bytes += data
        self.is_closed = True


class OriginTest(unittest.TestCase):
    def test_allows_only_its_own_address_and_loopback(self):
        for origin, expected in (
            (b"http://192.168.1.20:9001", True),
            (b"http://localhost:8081", True),
            (b"http://127.0.0.1:8081", True),
            (b"http://[::1]:8081", True),
            (b"http://192.168.1.21:9001", False),
            (b"https://example.com", False),
            (b"http://localhost.example.com", False),
            (b"http://127.0.0.1@example.com", False),
            (b"null", False),
            (b"http://[", False),
            (b"\xff", False),
        ):
            with self.subTest(origin):
                self.assertEqual(is_origin_allowed(origin, "192.168.1.20"), expected)


class HandshakeTest(ServerTestCase):
    def test_refuses_a_foreign_origin_with_403(self):
        self.assertEqual(self.create_client(WebSocketClient, origin="https://example.com").http_status, 403)

    def test_refuses_a_ninth_connection_with_503(self):
        statuses = [self.create_client(WebSocketClient).http_status for _ in range(9)]

        self.assertEqual(statuses, [101] * 8 + [503])

    def test_evicts_a_stale_connection_at_the_limit(self):
        for _ in range(8):
            self.create_client(WebSocketClient)

        self.advance_time(31)

        self.assertEqual(self.create_client(WebSocketClient).http_status, 101)

    def test_answers_a_request_that_is_no_handshake_with_400(self):
        for data in (
            b"GET / HTTP/1.1\r\nHost: localhost\r\n\r\n",
            b"GET / HTTP/1.1\r\nHost: \xff\r\n\r\n",
            b"\x16\x03\x01\r\n\r\n",
            b"GET /" + b"x" * 20_000,
        ):
            with self.subTest(data[:30]):
                client = self.create_client(TcpClient)

                client.socket.sendall(data)
                client.wait_until(lambda client=client: client.is_closed)

                self.assertEqual(client.received_bytes[:12], b"HTTP/1.1 400")

    def test_a_corrupted_handshake_raises_no_exception(self):
        generator = random.Random(5)

        for _ in range(1000):
            data = bytearray(HANDSHAKE_REQUEST)
            data[generator.randrange(len(data))] = generator.choice(b"\x00\r\n :.,0x\xff")
            with socket.create_connection((LOOPBACK_HOST, self.port + 1)) as tcp_socket:
                tcp_socket.sendall(data)
                self.server.poll()

        self.assertIsNone(self.server.error_log.last_error)
        self.assertEqual(self.create_client(WebSocketClient).http_status, 101)

    def test_closes_a_connection_whose_handshake_takes_over_5_seconds(self):
        client = self.create_client(TcpClient)

        for _ in range(7):
            client.socket.send(b"G")
            self.advance_time(1)

        self.assertTrue(client.wait_until(lambda: client.is_closed))


class FramingTest(ServerTestCase):
    def setUp(self):
        super().setUp()
        self.client = self.connect_controlling_client(WebSocketClient)

    def wait_for_close_code(self):
        return self.client.wait_until(lambda: self.client.close_code)

    def test_joins_a_fragmented_message(self):
        self.client.send_event(events.TextMessage('{"t":"ping",', message_finished=False))
        self.client.poll()

        self.client.send_event(events.TextMessage('"n":5}'))

        self.assertEqual(self.client.receive(), {"t": "pong", "n": 5})

    def test_answers_a_ping_frame(self):
        self.client.send_event(events.Ping(b"abc"))

        self.assertEqual(self.client.wait_until(lambda: self.client.pong_payload), b"abc")

    def test_answers_a_close_frame(self):
        self.client.send_event(events.CloseConnection(1000))

        self.assertEqual(self.wait_for_close_code(), 1000)

    def test_closes_with_1009_before_an_oversized_message_is_complete(self):
        self.client.send_event(events.TextMessage("x" * 500_000, message_finished=False))

        self.assertEqual(self.wait_for_close_code(), 1009)

    def test_closes_with_1002_on_an_invalid_frame(self):
        self.client.socket.send(b"\xff" * 20)

        self.assertEqual(self.wait_for_close_code(), 1002)

    def test_drops_a_client_that_stops_reading(self):
        self.client.run_command("rec", on=True, fps=24, name="Take 1")
        self.scene.run_command.side_effect = ProtocolError("x" * 1_000_000)

        for _ in range(40):
            self.client.send({"t": "create_camera"})
        self.create_client().wait_until(lambda: self.scene.interrupt_take.called)

        self.assertIsNone(self.server.error_log.last_error)
