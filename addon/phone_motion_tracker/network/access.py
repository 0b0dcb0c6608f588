"""Decides which devices may connect."""

import hashlib
import secrets
from dataclasses import dataclass

from .device_store import DeviceStore
from .errors import ProtocolError
from .messages import Hello

MAX_PENDING_DEVICES = 4
# A waiting app repeats hello every second, so an older request was abandoned.
PENDING_TIMEOUT_SECONDS = 60.0


@dataclass(frozen=True)
class Device:
    # The SHA-256 hash of its token, or its host if it has no token.
    key: str
    name: str
    host: str
    hello_seconds: float


def identify_device(hello: Hello, host: str, now_seconds: float) -> Device:
    key = host if hello.token is None else hashlib.sha256(hello.token.encode()).hexdigest()
    return Device(key, (hello.device_name or "").strip() or host, host, now_seconds)


def generate_pairing_code() -> str:
    return secrets.token_hex(8)


class AccessControl:
    """Lives as long as the server. Only what it writes to the DeviceStore lasts longer."""

    def __init__(self, store: DeviceStore) -> None:
        self.pairing_code = generate_pairing_code()
        # Each dictionary is indexed by Device.key, oldest first.
        self.pending_devices: dict[str, Device] = {}
        self.denied_devices: dict[str, Device] = {}
        # Approved devices that have no token, or whose token could not be saved.
        self.temporary_devices: dict[str, Device] = {}
        self._store = store

    def authorize_device(self, device: Device, pairing_code: str | None) -> None:
        """Return if the device is approved. Otherwise request approval if possible, and raise ProtocolError."""
        if device.key in self.denied_devices:
            raise ProtocolError("the device was denied in Blender", "approval_denied")
        if pairing_code is not None and secrets.compare_digest(pairing_code.encode(), self.pairing_code.encode()):
            self.pairing_code = generate_pairing_code()
            self.approve_device(device)
        self._store.reload_file()
        if device.key in self.temporary_devices or device.key in self._store.get_device_names():
            self.pending_devices.pop(device.key, None)
            return
        if device.key not in self.pending_devices and len(self.pending_devices) >= MAX_PENDING_DEVICES:
            raise ProtocolError(f"{MAX_PENDING_DEVICES} devices are already waiting for approval", "limit_exceeded")
        self.pending_devices[device.key] = device
        raise ProtocolError("approval_required: press Allow in Blender's Phone Camera panel", "approval_required")

    def approve_device(self, device: Device) -> None:
        self.pending_devices.pop(device.key, None)
        self.denied_devices.pop(device.key, None)
        has_token = device.key != device.host
        if not (has_token and self._store.add_device(device.key, device.name)):
            self.temporary_devices[device.key] = device

    def deny_device(self, device: Device) -> None:
        self.pending_devices.pop(device.key, None)
        self.denied_devices[device.key] = device

    def expire_requests(self, now_seconds: float) -> None:
        for device in list(self.pending_devices.values()):
            if now_seconds - device.hello_seconds > PENDING_TIMEOUT_SECONDS:
                del self.pending_devices[device.key]
