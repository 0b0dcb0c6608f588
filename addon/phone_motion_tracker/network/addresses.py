"""Finds this computer's IPv4 addresses, ordered by how likely a phone is to reach them."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from ipaddress import IPv4Address, IPv4Interface, IPv4Network

import ifaddr

ALL_INTERFACES = "0.0.0.0"

# Interface name prefixes on Linux and macOS, then words in adapter descriptions on Windows.
VIRTUAL_ADAPTER_NAME = re.compile(
    r"^(utun|tun|tap|wg|ppp|ipsec|zt|feth|docker|podman|veth|virbr|lx[cd]br|br-|bridge|vmnet|vboxnet|vnic)"
    r"|virtual|vmware|vpn|tunnel|wireguard|tailscale|zerotier|hamachi|nordlynx",
    re.IGNORECASE,
)
# Most common for Wi-Fi first.
LAN_RANGES = (IPv4Network("192.168.0.0/16"), IPv4Network("10.0.0.0/8"), IPv4Network("172.16.0.0/12"))


@dataclass(frozen=True)
class LocalAddress:
    interface: IPv4Interface
    adapter_name: str

    @property
    def host(self) -> str:
        return str(self.interface.ip)

    @property
    def is_lan(self) -> bool:
        """False for a VPN, a virtual machine's network, a point-to-point link and a self-assigned address."""
        is_point_to_point = self.interface.network.prefixlen > 30
        return not (VIRTUAL_ADAPTER_NAME.search(self.adapter_name) or is_point_to_point or self.interface.is_link_local)


def get_rank(address: LocalAddress) -> tuple[bool, ...]:
    return (address.is_lan, *(address.interface.ip in lan_range for lan_range in LAN_RANGES))


def list_addresses(adapters: Iterable[ifaddr.Adapter], bind_host: str) -> list[LocalAddress]:
    """Return the addresses at which a socket bound to bind_host is reachable, best first."""
    if IPv4Address(bind_host).is_loopback:
        # The broadcast address of a /32 is the host itself, which keeps announcements on loopback.
        return [LocalAddress(IPv4Interface(f"{bind_host}/32"), "Loopback")]
    addresses = [
        LocalAddress(IPv4Interface(f"{ip.ip}/{ip.network_prefix}"), adapter.nice_name)
        for adapter in adapters
        for ip in adapter.ips
        if ip.is_IPv4 and bind_host in (ALL_INTERFACES, ip.ip)
    ]
    return sorted((address for address in addresses if not address.interface.is_loopback), key=get_rank, reverse=True)
