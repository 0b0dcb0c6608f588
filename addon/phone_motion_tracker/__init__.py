"""Use an iPhone as a wireless virtual camera."""

import sys
from pathlib import Path

bl_info = {
    "name": "Phone Motion Tracker",
    "description": "Use an iPhone as a wireless virtual camera",
    "author": "Phone Motion Tracker contributors",
    "version": (1, 0, 0),
    "blender": (3, 4, 0),
    "location": "3D Viewport > Sidebar > Phone Camera",
    "category": "Camera",
}
# Blender deletes bl_info from an extension after importing it.
VERSION = "1.0.0"

# Blender installs the wheels of an extension itself. A legacy add-on imports them in place.
if not __name__.startswith("bl_ext."):
    sys.path.extend(str(path) for path in (Path(__file__).parent / "wheels").glob("*.whl"))


# The imports are deferred so that the network and recording packages can be imported without bpy.
def register() -> None:
    from .blender import registration

    registration.register()


def unregister() -> None:
    from .blender import registration

    registration.unregister()
