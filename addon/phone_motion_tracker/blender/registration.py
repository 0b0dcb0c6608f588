"""Registers every class, property and handler of the add-on."""

import bpy

from . import qr_icon, scene_registration, server_operators, server_panels, server_runtime
from .preferences import ServerPreferences

register_server_classes, unregister_server_classes = bpy.utils.register_classes_factory(
    (
        ServerPreferences,
        *server_operators.CLASSES,
        server_panels.PHONE_MOTION_TRACKER_MT_addresses,
        server_panels.PHONE_MOTION_TRACKER_PT_main,
        server_panels.PHONE_MOTION_TRACKER_PT_pairing,
    )
)


def register() -> None:
    qr_icon.register()
    # Sub-panels appear in the order of their registration.
    register_server_classes()
    scene_registration.register()
    bpy.utils.register_class(server_panels.PHONE_MOTION_TRACKER_PT_devices)


def unregister() -> None:
    # Stopping writes an open take, which needs the scene's properties.
    server_runtime.stop_server()
    bpy.utils.unregister_class(server_panels.PHONE_MOTION_TRACKER_PT_devices)
    scene_registration.unregister()
    unregister_server_classes()
    qr_icon.unregister()
