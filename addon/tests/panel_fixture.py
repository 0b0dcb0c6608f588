"""Runs a panel's draw method against a recording layout. No API selects a sidebar tab in Blender 3.4."""

from unittest.mock import Mock, patch

import bpy


def draw_panel(panel_class):
    panel, context = Mock(), Mock()
    for name in ("scene", "view_layer", "window_manager"):
        setattr(context, name, getattr(bpy.context, name))
    context.region.width, context.preferences.system.ui_scale = 2000, 1
    with patch.object(bpy, "context", context):
        panel_class.draw(panel, context)
    return panel.layout


def get_text(layout):
    return "\n".join(call.kwargs["text"] for call in layout.mock_calls if "text" in call.kwargs)
