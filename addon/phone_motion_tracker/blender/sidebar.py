"""What the add-on's sidebar panels share."""

import textwrap

import bpy

MAIN_PANEL_ID = "PHONE_MOTION_TRACKER_PT_main"
# At a resolution scale of 1, with the default font.
CHARACTER_WIDTH_PIXELS = 6
TEXT_MARGIN_PIXELS = 85


class SidebarPanelMixin:
    bl_space_type = "VIEW_3D"
    bl_region_type = "UI"
    bl_category = "Phone Camera"


def redraw_sidebars() -> None:
    """Tag only the sidebars, because redrawing a whole 3D view is expensive."""
    for window in bpy.context.window_manager.windows:
        for area in window.screen.areas:
            for region in area.regions:
                if area.type == "VIEW_3D" and region.type == "UI":
                    region.tag_redraw()


def draw_paragraph(layout: bpy.types.UILayout, text: str, icon: str = "NONE") -> None:
    """Draw text as several labels, because a label does not wrap."""
    width_pixels = bpy.context.region.width / bpy.context.preferences.system.ui_scale - TEXT_MARGIN_PIXELS
    column = layout.column(align=True)
    column.scale_y = 0.85
    for line in textwrap.wrap(text, max(int(width_pixels / CHARACTER_WIDTH_PIXELS), 10)):
        column.label(text=line, icon=icon, translate=False)
        icon = "NONE" if icon == "NONE" else "BLANK1"
