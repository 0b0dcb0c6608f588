"""Which of the scene's cameras the phone controls."""

import math

import bpy

from ...network.errors import ProtocolError
from ..id_reference import IdReference
from ..scene_settings import get_meters_per_unit
from .inspection import get_camera_in_scene, require_editable_camera

# Relative to the 3D cursor: at eye level, and far enough back to show what is there.
_NEW_CAMERA_OFFSET_METERS = (0, -6, 1.6)


class CameraSelection:
    """Follows the scene camera, except when a timeline marker switches it."""

    def __init__(self) -> None:
        self._camera_reference: IdReference | None = None
        self._scene_camera_name: str | None = None

    def get_camera(self, scene: bpy.types.Scene) -> bpy.types.Object | None:
        scene_camera_name = scene.camera.name if scene.camera else None
        if scene_camera_name != self._scene_camera_name and not _is_selected_by_marker(scene):
            self._camera_reference = None
        self._scene_camera_name = scene_camera_name

        pinned_camera = self._camera_reference.find_data_block(bpy.data.objects) if self._camera_reference else None
        return get_camera_in_scene(pinned_camera) or get_camera_in_scene(scene.camera)

    def pin_camera(self, scene: bpy.types.Scene, camera: bpy.types.Object) -> None:
        self._camera_reference = IdReference(camera)
        self._scene_camera_name = scene.camera.name if scene.camera else None

    def select_camera(self, scene: bpy.types.Scene, camera: bpy.types.Object) -> None:
        scene.camera = camera
        self.pin_camera(scene, camera)


def list_cameras(scene: bpy.types.Scene) -> list[bpy.types.Object]:
    return [item for item in scene.objects if item.type == "CAMERA"]


def get_camera_by_name(scene: bpy.types.Scene, camera_name: str) -> bpy.types.Object:
    camera = next((camera for camera in list_cameras(scene) if camera.name == camera_name), None)
    if camera is None:
        raise ProtocolError(f"the scene has no camera named {camera_name!r}", "camera_not_found")
    return require_editable_camera(camera)


def create_camera(scene: bpy.types.Scene) -> bpy.types.Object:
    meters_per_unit = get_meters_per_unit(scene)
    camera = bpy.data.objects.new("Phone Camera", bpy.data.cameras.new("Phone Camera"))
    camera.location = _NEW_CAMERA_OFFSET_METERS
    camera.location = scene.cursor.location + camera.location / meters_per_unit
    camera.rotation_euler = (math.pi / 2, 0, 0)
    camera.data.clip_start /= meters_per_unit
    camera.data.clip_end /= meters_per_unit
    scene.collection.objects.link(camera)
    bpy.context.view_layer.update()
    return camera


def _is_selected_by_marker(scene: bpy.types.Scene) -> bool:
    markers = [marker for marker in scene.timeline_markers if marker.camera and not marker.camera.hide_render]
    if not markers:
        return False
    # Before the first marker, Blender uses that marker's camera.
    passed_frames = (marker.frame for marker in markers if marker.frame <= scene.frame_current)
    marker_frame = max(passed_frames, default=min(marker.frame for marker in markers))
    return any(marker.frame == marker_frame and marker.camera == scene.camera for marker in markers)
