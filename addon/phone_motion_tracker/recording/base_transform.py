"""The mapping from the phone's frame (+Y up, metres) to a camera's location and rotation channels."""

import math
from dataclasses import dataclass, replace
from functools import cached_property

import numpy as np

from .quaternions import FloatArray, create_axis_rotation, multiply_quaternions

_Y_UP_TO_Z_UP = create_axis_rotation(0, math.pi / 2)
_Z_UP_TO_Y_UP = create_axis_rotation(0, -math.pi / 2)


def get_phone_heading(rotation: FloatArray) -> float:
    """Return the twist about the vertical in radians, which is also defined when pointing straight up or down."""
    return 2 * math.atan2(rotation[2], rotation[0])


def get_camera_heading(world_rotation: FloatArray) -> float:
    return get_phone_heading(multiply_quaternions(_Z_UP_TO_Y_UP, world_rotation))


@dataclass(frozen=True)
class CameraAnchor:
    """A camera's location channel and world heading, with its parent's inverse transform at the same time."""

    location: FloatArray
    heading_radians: float
    world_to_local_matrix: FloatArray
    world_to_local_rotation: FloatArray


@dataclass(frozen=True)
class BaseTransform:
    """Maps phone_position and phone_heading_radians to the anchor. It turns only about the vertical."""

    anchor: CameraAnchor
    phone_position: FloatArray
    phone_heading_radians: float
    units_per_meter: float

    def transform_positions(self, positions: FloatArray) -> FloatArray:
        return self.anchor.location + (positions - self.phone_position) @ self._position_matrix.T

    def transform_rotations(self, rotations: FloatArray) -> FloatArray:
        return multiply_quaternions(self._rotation, rotations)

    def get_anchor_at(self, position: FloatArray, rotation: FloatArray) -> CameraAnchor:
        """Return the anchor from which another base transform continues at this phone pose."""
        return replace(
            self.anchor,
            location=self.transform_positions(position),
            heading_radians=self._heading_offset_radians + get_phone_heading(rotation),
        )

    @property
    def _heading_offset_radians(self) -> float:
        return self.anchor.heading_radians - self.phone_heading_radians

    @cached_property
    def _position_matrix(self) -> FloatArray:
        cosine, sine = math.cos(self._heading_offset_radians), math.sin(self._heading_offset_radians)
        heading_matrix = np.array([[cosine, -sine, 0], [sine, cosine, 0], [0, 0, 1]])
        y_up_to_z_up_matrix = np.array([[1, 0, 0], [0, 0, -1], [0, 1, 0]])
        return self.anchor.world_to_local_matrix @ heading_matrix @ y_up_to_z_up_matrix * self.units_per_meter

    @cached_property
    def _rotation(self) -> FloatArray:
        phone_to_world = multiply_quaternions(create_axis_rotation(2, self._heading_offset_radians), _Y_UP_TO_Z_UP)
        return multiply_quaternions(self.anchor.world_to_local_rotation, phone_to_world)
