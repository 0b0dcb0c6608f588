import errno
import socket
from unittest.mock import patch

from .server_fixture import ServerTestCase


class UdpServerTest(ServerTestCase):
    def test_ignores_the_delivery_failures_that_windows_reports_on_receive(self):
        for error_number in (errno.ECONNRESET, errno.ENETRESET):
            errors = [OSError(error_number, "delivery failed"), BlockingIOError()]
            with (
                self.subTest(errno.errorcode[error_number]),
                patch.object(socket.socket, "recvfrom", side_effect=errors),
            ):
                self.server.poll()

                self.assertIsNone(self.server.error_log.last_error)
