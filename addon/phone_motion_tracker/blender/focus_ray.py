"""Focus distance from a ray through a point of the camera frame."""

from collections.abc import Iterator

import bpy
from mathutils import Matrix, Vector

# A ray resumes this far behind a skipped surface, relative to the coordinates' magnitude: they are float32.
RELATIVE_RAY_OFFSET = 1e-5


def measure_focus_distance(
    scene: bpy.types.Scene,
    depsgraph: bpy.types.Depsgraph,
    camera: bpy.types.Object,
    normalized_point: tuple[float, float],
) -> float | None:
    """Return the depth along the view axis, in Blender units, of the first rendered surface under normalized_point.

    normalized_point is in [0, 1] from the frame's top left. Return None when the clip range holds no such surface.
    """
    evaluated_camera = camera.evaluated_get(depsgraph)
    camera_data = evaluated_camera.data
    # A render ignores the camera's scale.
    camera_to_world = evaluated_camera.matrix_world.normalized()
    local_origin, local_direction = _compute_local_ray(scene, camera_data, normalized_point)
    origin = camera_to_world @ local_origin
    direction = camera_to_world.to_3x3() @ local_direction
    rendered_objects = set(_iterate_rendered_objects(depsgraph.view_layer.layer_collection))

    depth = camera_data.clip_start
    while depth < camera_data.clip_end:
        start = origin + direction * depth
        is_hit, location, _, _, hit_object, hit_matrix = scene.ray_cast(
            depsgraph, start, direction, distance=(camera_data.clip_end - depth) * direction.length
        )
        if not is_hit:
            break
        depth += (location - start).length / direction.length
        if not rendered_objects.isdisjoint(_iterate_owners(depsgraph, hit_object, hit_matrix)):
            return depth
        depth += RELATIVE_RAY_OFFSET * max(depth, location.length)
    return None


def _compute_local_ray(
    scene: bpy.types.Scene, camera_data: bpy.types.Camera, normalized_point: tuple[float, float]
) -> tuple[Vector, Vector]:
    """Return an origin at depth 0 and a direction that advances by one unit of depth, in camera space."""
    x, y = normalized_point
    top_right, bottom_right, bottom_left, top_left = camera_data.view_frame(scene=scene)
    frame_point = top_left.lerp(top_right, x).lerp(bottom_left.lerp(bottom_right, x), y)
    if camera_data.type == "ORTHO":
        return Vector((frame_point.x, frame_point.y, 0)), Vector((0, 0, -1))
    return Vector(), frame_point / -frame_point.z


def _iterate_rendered_objects(layer_collection: bpy.types.LayerCollection) -> Iterator[bpy.types.Object]:
    if layer_collection.exclude or layer_collection.collection.hide_render:
        return
    for scene_object in layer_collection.collection.objects:
        if scene_object.visible_camera and not scene_object.hide_render:
            yield scene_object
    for child in layer_collection.children:
        yield from _iterate_rendered_objects(child)


def _iterate_owners(
    depsgraph: bpy.types.Depsgraph, hit_object: bpy.types.Object, hit_matrix: Matrix
) -> Iterator[bpy.types.Object]:
    """Yield the objects whose visibility applies to a hit. For an instance, ray_cast names only its source."""
    if hit_object.evaluated_get(depsgraph).matrix_world == hit_matrix:
        yield hit_object
    for instance in depsgraph.object_instances:
        if instance.is_instance and instance.matrix_world == hit_matrix and instance.object.original == hit_object:
            yield instance.parent.original
