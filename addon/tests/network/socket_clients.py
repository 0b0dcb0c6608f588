"""Loopback clients that poll the server themselves while they wait, since both run on one thread."""

import json
import random
import socket
import time
import uuid
from contextlib import suppress

from wsproto import ConnectionType, WSConnection, events

LOOPBACK_HOST = "127.0.0.1"
WAIT_TIMEOUT_SECONDS = 20


def are_ports_free(port):
    """Return whether a server could listen on UDP `port` and TCP `port + 1`."""
    try:
        with socket.socket(type=socket.SOCK_DGRAM) as udp_socket, socket.create_server((LOOPBACK_HOST, port + 1)):
            udp_socket.bind((LOOPBACK_HOST, port))
    except OSError:
        return False
    return True


def find_free_port():
    # Below the ephemeral range, where a client socket could take the port before the server binds it.
    return next(filter(are_ports_free, random.SystemRandom().sample(range(20_000, 30_000), 100)))


def create_hello(token="token-a", **fields):
    return {"t": "hello", "app": "2", "protocolVersion": 3, "deviceName": "iPhone", "token": token, **fields}


def create_pose(sequence_number, **fields):
    return {"t": "pose", "seq": sequence_number, "ts": sequence_number / 60, "p": [0, 0, 0], "q": [0, 0, 0, 1]} | fields


class Client:
    def __init__(self, client_socket, poll_server):
        self.socket = client_socket
        self.socket.setblocking(False)
        self.messages = []
        self._poll_server = poll_server

    def send(self, message):
        self.send_bytes(json.dumps(message).encode())

    def poll(self):
        self._poll_server()
        with suppress(BlockingIOError):
            self.read_socket()

    def wait_until(self, condition):
        deadline_seconds = time.monotonic() + WAIT_TIMEOUT_SECONDS
        while not (result := condition()):
            assert time.monotonic() < deadline_seconds, f"timed out; the last messages were {self.messages[-3:]}"
            self.poll()
        return result

    def get_messages(self, **fields):
        return [message for message in self.messages if fields.items() <= message.items()]

    def receive(self, **fields):
        """Wait for the first message that has these fields, and consume it."""
        message = self.wait_until(lambda: self.get_messages(**fields))[0]
        self.messages.remove(message)
        return message

    def request(self, message):
        """Return the first message that arrives after sending `message`."""
        self.messages.clear()
        self.send(message)
        return self.receive()

    def run_command(self, message_type, **fields):
        request_id = str(uuid.uuid4())
        self.send({"t": message_type, "requestId": request_id, **fields})
        return self.receive(requestId=request_id)

    def synchronize(self):
        """Return once the server has handled everything sent so far, and its replies have arrived."""
        self.send({"t": "ping", "n": 987_654})
        self.receive(t="pong", n=987_654)


class UdpClient(Client):
    def __init__(self, port, poll_server):
        super().__init__(socket.socket(type=socket.SOCK_DGRAM), poll_server)
        self.socket.connect((LOOPBACK_HOST, port))

    def send_bytes(self, data):
        self.socket.send(data)

    def read_socket(self):
        while True:
            self.messages.append(json.loads(self.socket.recv(65_535)))


class WebSocketClient(Client):
    def __init__(self, port, poll_server, origin=None):
        super().__init__(socket.create_connection((LOOPBACK_HOST, port + 1)), poll_server)
        self.socket.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, True)
        self.http_status = None
        self.close_code = None
        self.pong_payload = None
        self._protocol = WSConnection(ConnectionType.CLIENT)
        self._partial_text = ""
        headers = [] if origin is None else [(b"origin", origin.encode())]
        self.send_event(events.Request(LOOPBACK_HOST, "/", extra_headers=headers))
        self.wait_until(lambda: self.http_status)

    def send_event(self, event):
        data = self._protocol.send(event)
        while data:
            try:
                data = data[self.socket.send(data) :]
            except BlockingIOError:
                self.poll()

    def send(self, message):
        self.send_event(events.TextMessage(json.dumps(message)))

    def send_bytes(self, data):
        self.send_event(events.BytesMessage(data))

    def read_socket(self):
        while self.close_code is None and (data := self.socket.recv(65_535)):
            self._protocol.receive_data(data)
            for event in self._protocol.events():
                self._handle_event(event)

    def _handle_event(self, event):
        match event:
            case events.AcceptConnection():
                self.http_status = 101
            case events.RejectConnection():
                self.http_status = event.status_code
            case events.CloseConnection():
                self.close_code = event.code
            case events.Pong():
                self.pong_payload = event.payload
            case events.TextMessage():
                self._partial_text += event.data
                if event.message_finished:
                    self.messages.append(json.loads(self._partial_text))
                    self._partial_text = ""
