"""Registers every class, property and handler of the add-on."""

import bpy

from . import scene_registration


class PHONE_MOTION_TRACKER_PT_main(bpy.types.Panel):
    bl_label = "Phone Camera"
    bl_category = "Phone Camera"
    bl_space_type = "VIEW_3D"
    bl_region_type = "UI"

    def draw(self, context: bpy.types.Context) -> None:
        pass


def register() -> None:
    bpy.utils.register_class(PHONE_MOTION_TRACKER_PT_main)
    scene_registration.register()


def unregister() -> None:
    scene_registration.unregister()
    bpy.utils.unregister_class(PHONE_MOTION_TRACKER_PT_main)
