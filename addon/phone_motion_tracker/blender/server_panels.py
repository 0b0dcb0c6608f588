"""The sidebar's main panel, and its sub-panels for pairing and for known phones."""

import bpy
from bpy.types import Context, UILayout

from ..network.access import Device
from ..network.device_store import StoreIssue
from ..network.server import ConnectionStatus
from . import server_runtime
from .preferences import get_preferences
from .qr_icon import get_qr_icon_id
from .sidebar import MAIN_PANEL_ID, SidebarPanelMixin, draw_paragraph, get_content_width_units

MAX_QR_SIZE_UNITS = 14

STORE_ISSUE_TEXTS: dict[StoreIssue, str] = {
    "unreadable": "Phones can't be remembered: {name} can't be read. Repair or delete it.",
    "newer_version": "Phones can't be remembered: {name} is from a newer version. Update the add-on.",
    "write_failed": "Your change wasn't saved: {name} can't be written. Check its permissions and the disk space.",
}


def draw_connection_status(layout: UILayout, status: ConnectionStatus | None) -> None:
    if status is None:
        layout.label(text="Waiting for a phone", icon="RADIOBUT_OFF")
        return
    column = layout.column(align=True)
    column.label(text=status.device_name, icon="RADIOBUT_ON", translate=False)
    if not status.is_responding:
        draw_paragraph(column, "Not responding. Check that the app is open and on this Wi-Fi.", "ERROR")
    elif status.has_control:
        column.label(text=f"Live, {status.poses_per_second} poses/s", icon="BLANK1")
    else:
        column.label(text="Connected, not tracking", icon="BLANK1")


def draw_approval_request(layout: UILayout, device: Device) -> None:
    box = layout.box()
    column = box.column(align=True)
    column.label(text="Allow this phone?", icon="QUESTION")
    if device.name != device.host:
        column.label(text=device.name, icon="BLANK1", translate=False)
    column.label(text=device.host, icon="BLANK1")
    row = box.row()
    row.operator("phone_motion_tracker.approve_device", icon="CHECKMARK").device_key = device.key
    row.operator("phone_motion_tracker.deny_device", icon="X").device_key = device.key


def draw_device_row(layout: UILayout, name: str, icon: str, operator_id: str, device_key: str) -> None:
    row = layout.split(factor=0.7)
    row.label(text=name, icon=icon, translate=False)
    row.operator(operator_id).device_key = device_key


class PHONE_MOTION_TRACKER_PT_main(SidebarPanelMixin, bpy.types.Panel):
    bl_label = "Phone Camera"

    def draw(self, context: Context) -> None:
        layout = self.layout
        server = server_runtime.get_server()
        button_row = layout.row()
        button_row.scale_y = 1.4
        if server is None:
            button_row.operator("phone_motion_tracker.start_server", icon="PLAY")
            if preferences := get_preferences(context):
                layout.prop(preferences, "port")
            if start_error := server_runtime.get_start_error():
                draw_paragraph(layout.box(), start_error, "ERROR")
        else:
            button_row.operator("phone_motion_tracker.stop_server", icon="QUIT")
            draw_connection_status(layout, server.get_connection_status())
            for device in server.access.pending_devices.values():
                draw_approval_request(layout, device)
            if server.error_log.last_error is not None:
                advice = "Something went wrong. If the phone misbehaves, stop and start the server."
                draw_paragraph(layout.box(), f"{advice} ({server.error_log.last_error:.120})", "ERROR")
        store = server_runtime.get_device_store()
        if store.issue is not None:
            box = layout.box()
            draw_paragraph(box, STORE_ISSUE_TEXTS[store.issue].format(name=store.path.name), "ERROR")
            box.operator("wm.path_open", text="Open Folder", icon="FILE_FOLDER").filepath = str(store.path.parent)


class PHONE_MOTION_TRACKER_MT_addresses(bpy.types.Menu):
    """Choose the network that the phone is on"""

    bl_label = "Address"

    def draw(self, context: Context) -> None:
        server = server_runtime.get_server()
        for address in server.discovery.addresses if server is not None else ():
            text = f"{address.host} ({address.adapter_name})"
            self.layout.operator("phone_motion_tracker.select_address", text=text).host = address.host


class PHONE_MOTION_TRACKER_PT_pairing(SidebarPanelMixin, bpy.types.Panel):
    bl_label = "Pair a Phone"
    bl_parent_id = MAIN_PANEL_ID

    @classmethod
    def poll(cls, context: Context) -> bool:
        server = server_runtime.get_server()
        if server is None:
            return False
        # While one phone has control another would be refused, and the take list needs the space.
        status = server.get_connection_status()
        return status is None or not status.has_control

    def draw(self, context: Context) -> None:
        layout = self.layout
        server = server_runtime.get_server()
        if server is None or (address := server.discovery.get_selected_address()) is None:
            draw_paragraph(layout, "No network. Connect this computer to the same Wi-Fi as the phone.", "ERROR")
            return
        icon_id = get_qr_icon_id(server.discovery.build_pairing_link(address, server.access.pairing_code))
        layout.template_icon(icon_value=icon_id, scale=min(get_content_width_units(), MAX_QR_SIZE_UNITS))
        draw_paragraph(layout, "Scan with the iPhone's Camera, or type:")

        columns = layout.split(factor=0.3)
        names, values = columns.column(), columns.column()
        names.alignment = "RIGHT"
        names.label(text="Address")
        names.label(text="Port")
        if len(server.discovery.addresses) > 1:
            values.menu(PHONE_MOTION_TRACKER_MT_addresses.__name__, text=address.host)
        else:
            values.label(text=address.host)
        values.label(text=str(server.discovery.port))


class PHONE_MOTION_TRACKER_PT_devices(SidebarPanelMixin, bpy.types.Panel):
    bl_label = "Known Phones"
    bl_parent_id = MAIN_PANEL_ID

    def draw(self, context: Context) -> None:
        server = server_runtime.get_server()
        approved_names = server_runtime.get_device_store().get_device_names()
        denied_devices = []
        if server is not None:
            approved_names |= {key: device.name for key, device in server.access.temporary_devices.items()}
            denied_devices = list(server.access.denied_devices.values())
        for key, name in approved_names.items():
            draw_device_row(self.layout, name, "CHECKMARK", "phone_motion_tracker.forget_device", key)
        for device in denied_devices:
            draw_device_row(self.layout, device.name, "CANCEL", "phone_motion_tracker.approve_device", device.key)
        if not approved_names and not denied_devices:
            draw_paragraph(self.layout, "Phones that you allow are listed here.")
