"""Reads what the phone shows about the scene."""

import bpy

from ..network.replies import PlaybackState, SceneState
from .camera.idle_state import get_active_take
from .camera.inspection import find_overriding_constraint_name, get_camera_issue
from .camera.lens_channels import FOCUS_DISTANCE
from .camera.selection import list_cameras
from .scene_settings import get_meters_per_unit, get_render_aspect, get_scene_fps

_MAX_CAMERA_NAME_COUNT = 100
# A new Blender camera's values, reported while the scene has none.
_DEFAULT_FOCUS_DISTANCE = 10.0
_DEFAULT_F_STOP = 2.8


def read_scene_state(
    camera: bpy.types.Object | None,
    *,
    control_paused: bool,
    interrupted_take_id: str | None,
    playback: PlaybackState | None,
) -> SceneState:
    scene = bpy.context.scene
    active_take = get_active_take(camera) if camera else None
    focus_distance = FOCUS_DISTANCE.read_value(camera) if camera else _DEFAULT_FOCUS_DISTANCE
    return SceneState(
        file_name=bpy.path.basename(bpy.data.filepath) or None,
        scene_fps=get_scene_fps(scene),
        render_aspect=get_render_aspect(scene),
        current_frame=scene.frame_current,
        camera_name=camera.name if camera else None,
        camera_names=tuple(sorted(item.name for item in list_cameras(scene))[:_MAX_CAMERA_NAME_COUNT]),
        camera_issue=get_camera_issue(camera) if camera else None,
        overriding_constraint_name=find_overriding_constraint_name(camera) if camera else None,
        focus_distance_meters=focus_distance * get_meters_per_unit(scene),
        f_stop=camera.data.dof.aperture_fstop if camera else _DEFAULT_F_STOP,
        depth_of_field_enabled=camera.data.dof.use_dof if camera else False,
        control_paused=control_paused,
        active_take_id=active_take.take_id if active_take else None,
        interrupted_take_id=interrupted_take_id,
        playback=playback,
    )
