"""How a phone finds this computer: announcements, replies to probes, and the link in the QR code."""

import socket
from collections.abc import Callable
from ipaddress import IPv4Address
from urllib.parse import quote, urlencode

import ifaddr

from .addresses import LocalAddress, list_addresses
from .encoders import encode_announcement
from .interval_timer import IntervalTimer
from .parser import MAX_NAME_LENGTH

ANNOUNCEMENT_PORT = 9002
ANNOUNCEMENT_INTERVAL_SECONDS = 2.0
ADDRESS_REFRESH_INTERVAL_SECONDS = 10.0


class Discovery:
    def __init__(
        self, bind_host: str, port: int, computer_id: str, send_datagram: Callable[[str, str, int], None]
    ) -> None:
        self.port = port
        self.computer_id = computer_id
        self.computer_name = socket.gethostname().removesuffix(".local")[:MAX_NAME_LENGTH]
        self.addresses = list_addresses(ifaddr.get_adapters(), bind_host)
        self.preferred_host: str | None = None
        self._bind_host = bind_host
        self._send_datagram = send_datagram
        self._announcement_timer = IntervalTimer(ANNOUNCEMENT_INTERVAL_SECONDS)
        self._refresh_timer = IntervalTimer(ADDRESS_REFRESH_INTERVAL_SECONDS)

    def get_selected_address(self) -> LocalAddress | None:
        """Return the artist's choice while the computer has that address, else the best one."""
        preferred_addresses = [address for address in self.addresses if address.host == self.preferred_host]
        return next(iter(preferred_addresses or self.addresses), None)

    def build_pairing_link(self, address: LocalAddress, pairing_code: str) -> str:
        parameters = {
            "host": address.host,
            "port": self.port,
            "name": self.computer_name,
            "computerId": self.computer_id,
            "code": pairing_code,
        }
        return "phonemotiontracker://pair?" + urlencode(parameters, quote_via=quote, errors="replace")

    def answer_probe(self, sender_host: str, send: Callable[[str], None]) -> None:
        subnet_addresses = (item for item in self.addresses if IPv4Address(sender_host) in item.interface.network)
        address = next(subnet_addresses, self.get_selected_address())
        if address is not None:
            send(self._encode_announcement(address))

    def refresh_addresses(self, now_seconds: float) -> None:
        if self._refresh_timer.restart_if_due(now_seconds):
            self.addresses = list_addresses(ifaddr.get_adapters(), self._bind_host)

    def send_announcements(self, now_seconds: float) -> None:
        if not self._announcement_timer.restart_if_due(now_seconds):
            return
        for address in self.addresses:
            if address.is_lan or address == self.get_selected_address():
                broadcast_host = str(address.interface.network.broadcast_address)
                self._send_datagram(self._encode_announcement(address), broadcast_host, ANNOUNCEMENT_PORT)

    def _encode_announcement(self, address: LocalAddress) -> str:
        return encode_announcement(address.host, self.port, self.computer_id, self.computer_name)
