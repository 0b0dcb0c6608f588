"""The link between one pose stream and one camera."""

from array import array
from collections.abc import Sequence

import bpy
import numpy as np
from mathutils import Euler

from ...network.messages import Pose
from ...recording.base_transform import BaseTransform, CameraAnchor, get_phone_heading
from ...recording.quaternions import FloatArray
from ...recording.rotation_channels import convert_to_channels
from ..id_reference import IdReference
from ..keyframes import TRANSFORM_PATHS, get_rotation_path
from ..scene_settings import get_meters_per_unit
from .animation import assign_live_animation, remove_unused_live_copies
from .artist_edits import store_artist_edits
from .inspection import measure_anchor
from .lens_control import LensControl


class CameraBinding:
    def __init__(self, camera: bpy.types.Object) -> None:
        self.camera_reference = IdReference(camera)
        self.lens = LensControl()
        self.base_transform: BaseTransform | None = None
        # Where the next base transform starts, and where Recenter returns to.
        self.anchor = self._initial_anchor = measure_anchor(camera)
        self.phone_position: FloatArray = np.zeros(3)
        self._phone_rotation: FloatArray = np.array([1.0, 0, 0, 0])
        self.recenter_count = 0

    def attach_camera(self, camera: bpy.types.Object) -> None:
        store_artist_edits(camera)
        assign_live_animation(camera, camera.phone_motion_tracker.original.object_animation, TRANSFORM_PATHS)
        self.lens.attach_camera(camera)
        remove_unused_live_copies()
        self._write_transform(camera)

    def hold_position(self) -> None:
        """Make the next pose continue from the last one, wherever the phone is by then."""
        if self.base_transform:
            self.anchor = self.base_transform.get_anchor_at(self.phone_position, self._phone_rotation)
            self.base_transform = None

    def restart_from(self, anchor: CameraAnchor) -> None:
        self.anchor = self._initial_anchor = anchor
        self.base_transform = None

    def update_scale(self, camera: bpy.types.Object) -> None:
        """Adopt a changed World Scale or unit scale from the last pose on, so that the camera does not jump."""
        if self.base_transform and self.base_transform.units_per_meter != get_units_per_meter(camera):
            self.hold_position()
            self._solve_base_transform(camera)

    def apply_poses(self, camera: bpy.types.Object, poses: Sequence[Pose]) -> None:
        for pose in poses:
            x, y, z, w = pose.rotation
            self._phone_rotation = np.array([w, x, y, z])
            if pose.position is not None:
                self.phone_position = np.array(pose.position)
            if self.base_transform is None:
                self._solve_base_transform(camera)
            elif pose.recenter_count != self.recenter_count:
                self.base_transform = BaseTransform(self._initial_anchor, np.zeros(3), 0, get_units_per_meter(camera))
            self.recenter_count = pose.recenter_count
            self.lens.apply_pose(camera, pose)
        self._write_transform(camera)

    def _solve_base_transform(self, camera: bpy.types.Object) -> None:
        heading_radians = get_phone_heading(self._phone_rotation)
        self.base_transform = BaseTransform(
            self.anchor, self.phone_position, heading_radians, get_units_per_meter(camera)
        )

    def _write_transform(self, camera: bpy.types.Object) -> None:
        base = self.base_transform
        if base is None:
            return
        _write_vector(camera, "location", base.transform_positions(self.phone_position).tolist())
        rotation = base.transform_rotations(self._phone_rotation)
        channels = convert_to_channels(rotation[np.newaxis], camera.rotation_mode)[0].tolist()
        rotation_path = get_rotation_path(camera.rotation_mode)
        if rotation_path == "rotation_euler":
            channels = Euler(channels, camera.rotation_mode)
            channels.make_compatible(camera.rotation_euler)
        _write_vector(camera, rotation_path, channels[:])


def _write_vector(camera: bpy.types.Object, name: str, values: Sequence[float]) -> None:
    """Skip an unchanged value, because any write restarts the viewport's render sampling."""
    if array("f", values) != array("f", getattr(camera, name)):
        setattr(camera, name, values)


def get_units_per_meter(camera: bpy.types.Object) -> float:
    """Return the world units that the camera travels for each metre of a pose."""
    return camera.phone_motion_tracker.world_scale / get_meters_per_unit(bpy.context.scene)
