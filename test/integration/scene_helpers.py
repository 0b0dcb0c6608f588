"""Functions that the integration tests call inside Blender. Poses are in Blender's world frame, with xyzw rotations."""

import math

import bpy
from phone_motion_tracker.blender.keyframes import get_transform_fcurves


def add_object(name, data=None):
    scene_object = bpy.data.objects.new(name, data)
    bpy.context.scene.collection.objects.link(scene_object)
    return scene_object


def add_camera(name, position, heading):
    camera = add_object(name, bpy.data.cameras.new(name))
    camera.location = position
    camera.rotation_euler = (math.pi / 2, 0, math.radians(heading))
    bpy.context.scene.camera = camera


def get_world_pose(name):
    bpy.context.view_layer.update()
    position, (w, x, y, z), _ = bpy.data.objects[name].matrix_world.decompose()
    return {"position": position, "rotation": (x, y, z, w)}


def get_keys(name):
    """Return the evaluated world pose at each key of the object's assigned action."""
    fcurve = get_transform_fcurves(bpy.data.objects[name].animation_data.action)[0]
    keys = []
    for frame in [point.co.x for point in fcurve.keyframe_points]:
        bpy.context.scene.frame_set(math.floor(frame), subframe=frame % 1)
        keys.append({"frame": frame, **get_world_pose(name)})
    return keys
