"""Operators that start the server and manage access, for the panel and for scripts."""

from ipaddress import AddressValueError, IPv4Address

import bpy
from bpy.props import IntProperty, StringProperty

from ..network.access import Device
from ..network.addresses import ALL_INTERFACES
from ..network.server import Server
from . import server_runtime
from .preferences import PORT_PROPERTY_OPTIONS, get_preferences
from .sidebar import redraw_sidebars


class PHONE_MOTION_TRACKER_OT_start_server(bpy.types.Operator):
    """Let phones on this network find Blender and ask to control the camera"""

    bl_idname = "phone_motion_tracker.start_server"
    bl_label = "Start Server"

    bind_host: StringProperty(name="Address", default=ALL_INTERFACES, options={"SKIP_SAVE"})  # type: ignore[valid-type]
    port: IntProperty(options={"SKIP_SAVE"}, **PORT_PROPERTY_OPTIONS)  # type: ignore[valid-type]

    def execute(self, context: bpy.types.Context) -> set[str]:
        try:
            IPv4Address(self.bind_host)
        except AddressValueError:
            self.report({"ERROR"}, f"bind_host must be an IPv4 address, got {self.bind_host!r}")
            return {"CANCELLED"}
        preferences = get_preferences(context)
        if preferences is not None and not self.properties.is_property_set("port"):
            self.port = preferences.port
        server_runtime.start_server(self.bind_host, self.port)
        redraw_sidebars()
        if server_runtime.get_server() is None:
            self.report({"ERROR"}, server_runtime.get_start_error())
            return {"CANCELLED"}
        return {"FINISHED"}


class PHONE_MOTION_TRACKER_OT_stop_server(bpy.types.Operator):
    """Disconnect every phone and close the ports. A take that is recording is saved"""

    bl_idname = "phone_motion_tracker.stop_server"
    bl_label = "Stop Server"

    def execute(self, context: bpy.types.Context) -> set[str]:
        server_runtime.stop_server()
        redraw_sidebars()
        return {"FINISHED"}


class DeviceOperatorMixin:
    bl_options = {"INTERNAL"}

    device_key: StringProperty(options={"SKIP_SAVE"})  # type: ignore[valid-type]

    def find_unapproved_device(self, server: Server) -> Device | None:
        """An empty device_key selects the oldest pending request."""
        if not self.device_key:
            return next(iter(server.access.pending_devices.values()), None)
        return (server.access.pending_devices | server.access.denied_devices).get(self.device_key)


class PHONE_MOTION_TRACKER_OT_approve_device(DeviceOperatorMixin, bpy.types.Operator):
    """Let this phone see the camera view, move the camera and record takes"""

    bl_idname = "phone_motion_tracker.approve_device"
    bl_label = "Allow"

    def execute(self, context: bpy.types.Context) -> set[str]:
        server = server_runtime.get_server()
        if server is None or (device := self.find_unapproved_device(server)) is None:
            return {"CANCELLED"}
        server.access.approve_device(device)
        return {"FINISHED"}


class PHONE_MOTION_TRACKER_OT_deny_device(DeviceOperatorMixin, bpy.types.Operator):
    """Refuse this phone until the server stops"""

    bl_idname = "phone_motion_tracker.deny_device"
    bl_label = "Deny"

    def execute(self, context: bpy.types.Context) -> set[str]:
        server = server_runtime.get_server()
        if server is None or (device := self.find_unapproved_device(server)) is None:
            return {"CANCELLED"}
        server.access.deny_device(device)
        return {"FINISHED"}


class PHONE_MOTION_TRACKER_OT_forget_device(DeviceOperatorMixin, bpy.types.Operator):
    """Disconnect this phone. It must be allowed again before it can connect"""

    bl_idname = "phone_motion_tracker.forget_device"
    bl_label = "Forget"

    def execute(self, context: bpy.types.Context) -> set[str]:
        server_runtime.get_device_store().remove_device(self.device_key)
        server = server_runtime.get_server()
        if server is not None:
            server.revoke_device(self.device_key)
        return {"FINISHED"}


class PHONE_MOTION_TRACKER_OT_select_address(bpy.types.Operator):
    """Put this address in the QR code"""

    bl_idname = "phone_motion_tracker.select_address"
    bl_label = "Select Address"
    bl_options = {"INTERNAL"}

    host: StringProperty()  # type: ignore[valid-type]

    def execute(self, context: bpy.types.Context) -> set[str]:
        server = server_runtime.get_server()
        if server is None:
            return {"CANCELLED"}
        server.discovery.preferred_host = self.host
        redraw_sidebars()
        return {"FINISHED"}


CLASSES = (
    PHONE_MOTION_TRACKER_OT_start_server,
    PHONE_MOTION_TRACKER_OT_stop_server,
    PHONE_MOTION_TRACKER_OT_approve_device,
    PHONE_MOTION_TRACKER_OT_deny_device,
    PHONE_MOTION_TRACKER_OT_forget_device,
    PHONE_MOTION_TRACKER_OT_select_address,
)
