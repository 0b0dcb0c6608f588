"""What the add-on's sidebar panels share."""

import textwrap

import bpy

MAIN_PANEL_ID = "PHONE_MOTION_TRACKER_PT_main"
# Blender's layout unit is the size of an icon button, here at a resolution scale of 1.
UNIT_PIXELS = 20
TABS_AND_MARGINS_UNITS = 2.25
ICON_AND_BOX_UNITS = 1.75
CHARACTERS_PER_UNIT = 3.1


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


def get_content_width_units() -> float:
    return bpy.context.region.width / bpy.context.preferences.system.ui_scale / UNIT_PIXELS - TABS_AND_MARGINS_UNITS


def draw_paragraph(layout: bpy.types.UILayout, text: str, icon: str = "NONE") -> None:
    """Draw text as several labels, because a label does not wrap."""
    width_units = get_content_width_units() - (0 if icon == "NONE" else ICON_AND_BOX_UNITS)
    column = layout.column(align=True)
    column.scale_y = 0.85
    for line in textwrap.wrap(text, max(int(width_units * CHARACTERS_PER_UNIT), 10)):
        column.label(text=line, icon=icon, translate=False)
        icon = "NONE" if icon == "NONE" else "BLANK1"
