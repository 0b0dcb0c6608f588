"""The steps from a camera to a JPEG: draw, read back, encode."""

from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from functools import lru_cache
from pathlib import Path
from typing import TYPE_CHECKING

import bpy
import gpu
import numpy as np
from numpy.typing import NDArray

from .scene_settings import get_render_aspect

if TYPE_CHECKING:
    import OpenImageIO

JPEG_QUALITY = 80


def compute_preview_size(scene: bpy.types.Scene, long_side_pixels: int) -> tuple[int, int]:
    """Return the width and height, in square pixels, that have the scene's render aspect."""
    aspect = get_render_aspect(scene)
    short_side_pixels = max(1, round(long_side_pixels * min(aspect, 1 / aspect)))
    return (long_side_pixels, short_side_pixels) if aspect >= 1 else (short_side_pixels, long_side_pixels)


def draw_camera_view(
    offscreen: gpu.types.GPUOffScreen,
    context: bpy.types.Context,
    space: bpy.types.SpaceView3D,
    camera: bpy.types.Object,
) -> None:
    """Draw with the shading of space. context must be that of a 3D view's POST_PIXEL draw handler."""
    # evaluated_depsgraph_get() would evaluate pending changes, which deadlocks inside a draw handler.
    depsgraph = context.view_layer.depsgraph
    view_matrix = camera.evaluated_get(depsgraph).matrix_world.normalized().inverted_safe()
    projection_matrix = camera.calc_matrix_camera(depsgraph, x=offscreen.width, y=offscreen.height)
    with _override_view(space, context.region_data, camera):
        offscreen.draw_view3d(
            context.scene,
            context.view_layer,
            space,
            context.region,
            view_matrix,
            projection_matrix,
            do_color_management=True,
        )


@contextmanager
def _override_view(
    space: bpy.types.SpaceView3D, region_data: bpy.types.RegionView3D, camera: bpy.types.Object
) -> Iterator[None]:
    """Make the artist's view a clean camera view; engines apply depth of field only in a camera view."""
    with ExitStack() as stack:

        def override_property(owner: bpy.types.bpy_struct, name: str, value: object) -> None:
            if getattr(owner, name) != value:
                stack.callback(setattr, owner, name, getattr(owner, name))
                setattr(owner, name, value)

        if space.camera != camera:
            # Without a local camera, assigning space.camera would change the scene camera.
            override_property(space, "use_local_camera", True)
            override_property(space, "camera", camera)
        override_property(region_data, "view_perspective", "CAMERA")
        override_property(region_data, "use_clip_planes", False)
        override_property(space.overlay, "show_overlays", False)
        override_property(space.shading, "use_dof", True)
        yield


def read_rgb_pixels(offscreen: gpu.types.GPUOffScreen) -> NDArray[np.uint8]:
    """Return a contiguous array of shape (height, width, 3), top row first."""
    buffer = offscreen.texture_color.read()
    # Before Blender 5.2, a multidimensional buffer reports its strides in reverse order.
    buffer.dimensions = offscreen.height * offscreen.width * 4
    rgba = np.frombuffer(buffer, dtype=np.uint8).reshape(offscreen.height, offscreen.width, 4)[::-1]
    # Copying whole channels is about four times faster than copying rgba[..., :3].
    return np.dstack([rgba[..., channel] for channel in range(3)])


@lru_cache(maxsize=1)
def _create_jpeg_encoder(width: int, height: int) -> "tuple[OpenImageIO.ImageOutput, OpenImageIO.ImageSpec]":
    # Linux distributions package this module apart from Blender, and only the preview needs it.
    import OpenImageIO

    spec = OpenImageIO.ImageSpec(width, height, 3, "uint8")
    spec.attribute("Compression", f"jpeg:{JPEG_QUALITY}")
    return OpenImageIO.ImageOutput.create("jpeg"), spec


def encode_jpeg(rgb_pixels: NDArray[np.uint8], temporary_path: Path) -> bytes:
    """Encode through temporary_path, because OpenImageIO's Python module cannot write to memory."""
    height, width, _ = rgb_pixels.shape
    output, spec = _create_jpeg_encoder(width, height)
    if not (output.open(str(temporary_path), spec) and output.write_image(rgb_pixels) and output.close()):
        raise OSError(f"cannot write {temporary_path}: {output.geterror()}")
    jpeg = temporary_path.read_bytes()
    # Overwriting the file for the next frame would make ext4 flush it to disk.
    temporary_path.unlink()
    return jpeg
