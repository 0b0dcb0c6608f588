"""The camera data properties that the phone controls."""

from array import array
from dataclasses import dataclass

import bpy
from mathutils import Vector


@dataclass(frozen=True)
class LensChannel:
    pose_field: str
    data_path: str
    interpolation: str = "LINEAR"

    @property
    def property_name(self) -> str:
        return self.data_path.removeprefix("dof.")

    def convert_to_scene_units(self, value: float, meters_per_unit: float) -> float:
        return value / meters_per_unit if self is FOCUS_DISTANCE else value

    def read_value(self, camera: bpy.types.Object) -> float:
        return _get_focus_distance(camera) if self is FOCUS_DISTANCE else camera.data.path_resolve(self.data_path)

    def write_value(self, camera: bpy.types.Object, value: float) -> None:
        """Skip an unchanged value, because any write restarts the viewport's render sampling."""
        owner = camera.data if self is FOCAL_LENGTH else camera.data.dof
        if array("f", [value]) != array("f", [getattr(owner, self.property_name)]):
            setattr(owner, self.property_name, bool(value) if self is DEPTH_OF_FIELD else value)


FOCAL_LENGTH = LensChannel("focal_length_mm", "lens")
FOCUS_DISTANCE = LensChannel("focus_distance_meters", "dof.focus_distance")
F_STOP = LensChannel("f_stop", "dof.aperture_fstop")
DEPTH_OF_FIELD = LensChannel("depth_of_field_enabled", "dof.use_dof", interpolation="CONSTANT")
LENS_CHANNELS = (FOCAL_LENGTH, FOCUS_DISTANCE, F_STOP, DEPTH_OF_FIELD)


def _get_focus_distance(camera: bpy.types.Object) -> float:
    """Return the distance that a render uses: a focus object takes precedence over dof.focus_distance."""
    dof = camera.data.dof
    target = dof.focus_object
    if target is None:
        return dof.focus_distance
    bone = target.pose.bones.get(dof.focus_subtarget) if target.pose else None
    target_location = target.matrix_world @ (bone.head if bone else Vector())
    view_axis = camera.matrix_world.col[2].xyz.normalized()
    return abs(view_axis.dot(target_location - camera.matrix_world.translation))
