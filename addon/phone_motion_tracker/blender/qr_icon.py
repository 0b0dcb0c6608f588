"""Renders a QR code as a custom icon, which shows an image in a panel without adding one to the .blend file."""

import bpy.utils.previews
import segno

# Blender filters an icon when it scales it. Several pixels for each module keep the edges sharp.
MODULE_SIZE_PIXELS = 8
DARK_RGBA = (0.0, 0.0, 0.0, 1.0)
LIGHT_RGBA = (1.0, 1.0, 1.0, 1.0)

_icons: bpy.utils.previews.ImagePreviewCollection


def get_qr_icon_id(text: str) -> int:
    if text not in _icons:
        code = segno.make_qr(text)
        rows = list(code.matrix_iter(scale=MODULE_SIZE_PIXELS))
        _icons.clear()
        icon = _icons.new(text)
        icon.image_size = (len(rows), len(rows))
        # Blender stores the bottom row first.
        icon.image_pixels_float = [
            channel for row in reversed(rows) for is_dark in row for channel in (DARK_RGBA if is_dark else LIGHT_RGBA)
        ]
    return _icons[text].icon_id


def register() -> None:
    global _icons
    _icons = bpy.utils.previews.new()


def unregister() -> None:
    bpy.utils.previews.remove(_icons)
