"""The settings that belong to the computer and not to a .blend file."""

import bpy

from .. import __name__ as ADDON_MODULE_NAME
from ..network.server import DEFAULT_PORT

# The WebSocket takes the next port.
PORT_PROPERTY_OPTIONS = {"name": "Port", "default": DEFAULT_PORT, "min": 1024, "max": 65534}


class ServerPreferences(bpy.types.AddonPreferences):
    bl_idname = ADDON_MODULE_NAME

    port: bpy.props.IntProperty(  # type: ignore[valid-type]
        description="The port to enter in the app. The server also uses the next one", **PORT_PROPERTY_OPTIONS
    )

    def draw(self, context: bpy.types.Context) -> None:
        self.layout.label(text="In the 3D Viewport, press N and open the Phone Camera tab.")


def get_preferences(context: bpy.types.Context) -> ServerPreferences | None:
    """Return None if the add-on was enabled for one run only, as `blender --addons` does."""
    addon = context.preferences.addons.get(ADDON_MODULE_NAME)
    return None if addon is None else addon.preferences
