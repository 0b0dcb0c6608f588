"""Read-only queries about a camera object."""

from typing import Literal

import bpy
import numpy as np
from mathutils import Matrix, Quaternion

from ...network.errors import ProtocolError
from ...recording.base_transform import CameraAnchor, get_camera_heading
from ...recording.rotation_channels import convert_to_quaternions
from ..keyframes import TRANSFORM_PATHS, get_rotation_path

# These constraints act like a parent or change only the scale, so the phone's motion adds to them.
_ADDITIVE_CONSTRAINT_TYPES = {"ARMATURE", "CHILD_OF", "FOLLOW_PATH", "COPY_SCALE", "LIMIT_SCALE", "MAINTAIN_VOLUME"}


def get_camera_in_scene(camera: bpy.types.Object | None) -> bpy.types.Object | None:
    """Return the argument if it is a camera in the current scene.

    A deleted camera stays in the file while a take refers to it, and scene.camera can be any type of object.
    """
    if camera is None or camera.type != "CAMERA":
        return None
    # visible_get takes constant time; the search by name takes 0.5 ms among 2,000 objects.
    return camera if camera.visible_get() or camera.name in bpy.context.scene.objects else None


def is_camera_editable(camera: bpy.types.Object) -> bool:
    return not any(
        data_block.library or (data_block.override_library and data_block.override_library.is_system_override)
        for data_block in (camera, camera.data)
    )


def require_editable_camera(camera: bpy.types.Object | None) -> bpy.types.Object:
    if camera is None:
        raise ProtocolError("the scene has no active camera", "no_camera")
    if not is_camera_editable(camera):
        raise ProtocolError(f"camera {camera.name!r} is linked from a library", "camera_not_editable")
    return camera


def get_camera_issue(camera: bpy.types.Object) -> Literal["hidden", "not_editable"] | None:
    if not is_camera_editable(camera):
        return "not_editable"
    return "hidden" if _is_hidden(camera) else None


def _is_hidden(camera: bpy.types.Object) -> bool:
    """In a panel, visible_get is also False when only that 3D view omits the camera, as in Local View."""
    if camera.visible_get():
        return False
    is_in_visible_collection = _is_in_visible_collection(camera, bpy.context.view_layer.layer_collection)
    return not is_in_visible_collection or camera.hide_viewport or camera.hide_get()


def _is_in_visible_collection(camera: bpy.types.Object, layer_collection: bpy.types.LayerCollection) -> bool:
    if layer_collection.is_visible and camera.name in layer_collection.collection.objects:
        return True
    return any(_is_in_visible_collection(camera, child) for child in layer_collection.children)


def find_overriding_constraint_name(camera: bpy.types.Object) -> str | None:
    """Return the name of a constraint, or the description of a driver, that replaces the phone's motion."""
    for constraint in camera.constraints:
        is_effective = constraint.enabled and constraint.is_valid and constraint.influence > 0
        if is_effective and constraint.type not in _ADDITIVE_CONSTRAINT_TYPES:
            return constraint.name
    for driver in camera.animation_data.drivers if camera.animation_data else ():
        if driver.data_path in TRANSFORM_PATHS and not driver.mute:
            return f"{camera.bl_rna.properties[driver.data_path].name} Driver"
    return None


def measure_anchor(camera: bpy.types.Object) -> CameraAnchor:
    parent_matrix = _get_parent_matrix(camera.evaluated_get(bpy.context.evaluated_depsgraph_get()))
    world_rotation = (parent_matrix @ camera.matrix_basis).decompose()[1]
    channels = np.array([getattr(camera, get_rotation_path(camera.rotation_mode))[:]])
    channel_rotation = Quaternion(convert_to_quaternions(channels, camera.rotation_mode)[0])
    return CameraAnchor(
        location=np.array(camera.location[:]),
        heading_radians=get_camera_heading(np.array(world_rotation[:])),
        world_to_local_matrix=np.array([row[:] for row in parent_matrix.to_3x3().inverted_safe()]),
        # Unlike the parent's inverse alone, this also cancels the camera's delta rotation.
        world_to_local_rotation=np.array((channel_rotation @ world_rotation.inverted())[:]),
    )


def _get_parent_matrix(camera: bpy.types.Object) -> Matrix:
    has_parent_transform = camera.parent or camera.constraints
    if has_parent_transform and find_overriding_constraint_name(camera) is None:
        # This covers bone, vertex and path parents, and constraints that act like a parent.
        return camera.matrix_world @ camera.matrix_basis.inverted_safe()
    return camera.parent.matrix_world @ camera.matrix_parent_inverse if camera.parent else Matrix()
