"""These tests use invented adapters and a recording send function, so nothing reaches a socket."""

import json
import unittest
from unittest.mock import Mock, patch

from ifaddr import IP, Adapter
from phone_motion_tracker.network.addresses import list_addresses
from phone_motion_tracker.network.discovery import Discovery


def create_adapter(name, host, prefix_length=24):
    return Adapter(name, name, [IP(("fe80::1", 0, 1), 64, name), IP(host, prefix_length, name)])


def list_hosts(adapters, bind_host="0.0.0.0"):
    return [address.host for address in list_addresses(adapters, bind_host)]


ADAPTERS = [
    create_adapter("lo0", "127.0.0.1", 8),
    create_adapter("utun3", "10.8.0.2"),
    create_adapter("vboxnet0", "192.168.56.1"),
    create_adapter("en0", "192.168.1.20"),
]


class AddressRankingTest(unittest.TestCase):
    def test_ranks_the_lan_above_other_adapters(self):
        for other_adapter in (
            create_adapter("utun4", "10.8.0.2"),
            create_adapter("wg0", "192.168.2.2"),
            create_adapter("office", "192.168.2.2", 32),
            create_adapter("docker0", "172.17.0.1", 16),
            create_adapter("virbr0", "192.168.122.1"),
            create_adapter("bridge100", "192.168.64.1"),
            create_adapter("VirtualBox Host-Only Ethernet Adapter", "192.168.56.1"),
            create_adapter("Hyper-V Virtual Ethernet Adapter", "172.28.0.1", 20),
            create_adapter("TAP-Windows Adapter V9", "10.8.0.6"),
            create_adapter("Tailscale Tunnel", "100.101.102.103"),
            create_adapter("en5", "169.254.3.4", 16),
        ):
            with self.subTest(other_adapter.name):
                wifi_adapter = create_adapter("Intel(R) Wi-Fi 6 AX201", "172.20.10.2", 28)

                self.assertEqual(list_hosts([other_adapter, wifi_adapter])[0], "172.20.10.2")

    def test_lists_every_ipv4_address_except_loopback(self):
        self.assertEqual(list_hosts(ADAPTERS), ["192.168.1.20", "192.168.56.1", "10.8.0.2"])

    def test_lists_only_the_bound_address(self):
        self.assertEqual(list_hosts(ADAPTERS, bind_host="10.8.0.2"), ["10.8.0.2"])


class DiscoveryTest(unittest.TestCase):
    def setUp(self):
        self.addCleanup(patch.stopall)
        self.get_adapters = patch("ifaddr.get_adapters", return_value=ADAPTERS).start()
        patch("socket.gethostname", return_value="Édit & Grade.local").start()
        self.send_datagram = Mock()
        self.discovery = Discovery("0.0.0.0", 9000, "computer-1", self.send_datagram)

    def get_destinations(self):
        return [call.args[1:] for call in self.send_datagram.call_args_list]

    def test_the_pairing_link_holds_the_lan_address(self):
        link = self.discovery.build_pairing_link(self.discovery.get_selected_address(), "abc")

        self.assertEqual(
            link,
            "phonemotiontracker://pair?host=192.168.1.20&port=9000"
            "&name=%C3%89dit%20%26%20Grade&computerId=computer-1&code=abc",
        )

    def test_selects_the_preferred_address(self):
        self.discovery.preferred_host = "10.8.0.2"

        self.assertEqual(self.discovery.get_selected_address().host, "10.8.0.2")

    def test_follows_the_computer_to_another_network(self):
        self.discovery.preferred_host = "10.8.0.2"
        self.get_adapters.return_value = [create_adapter("en0", "172.20.10.2")]

        self.discovery.refresh_addresses(10)

        self.assertEqual(self.discovery.get_selected_address().host, "172.20.10.2")

    def test_has_no_address_without_a_network(self):
        self.get_adapters.return_value = ADAPTERS[:1]

        self.discovery.refresh_addresses(10)

        self.assertIsNone(self.discovery.get_selected_address())

    def test_announces_on_the_lan_every_two_seconds(self):
        for now_seconds in (0, 1.9, 2, 3.9, 4):
            self.discovery.send_announcements(now_seconds)

        self.assertEqual(self.get_destinations(), [("192.168.1.255", 9002)] * 3)

    def test_a_loopback_server_announces_on_loopback_only(self):
        Discovery("127.0.0.1", 9000, "computer-1", self.send_datagram).send_announcements(0)

        self.assertEqual(self.get_destinations(), [("127.0.0.1", 9002)])

    def test_answers_a_probe_with_its_address_on_the_senders_subnet(self):
        replies = []

        self.discovery.answer_probe("192.168.56.7", replies.append)

        self.assertEqual([json.loads(reply)["host"] for reply in replies], ["192.168.56.1"])
