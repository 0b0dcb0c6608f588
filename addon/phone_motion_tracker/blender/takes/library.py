"""The takes in the open file. A take is the property group on its transform action, which is `take.id_data`."""

import bpy

from ...network.errors import ProtocolError
from ...network.replies import TakeSummary
from ..camera.inspection import get_camera_in_scene, require_editable_camera
from ..keyframes import get_transform_fcurves
from ..stored_properties import FORMAT_VERSION, TakeProperties

# Blender's 63 bytes, less the ".001" that it appends to a name that is in use.
_MAX_ID_NAME_BYTES = 59


def list_takes() -> list[TakeProperties]:
    """Return the takes in recording order. Those in a newer format are left alone, as ordinary actions."""
    # A duplicate of the action has the same take_id, but another name and no fake user. The last candidate wins.
    candidates = sorted(
        _list_take_properties(), key=lambda take: (take.action_name == take.id_data.name, take.id_data.use_fake_user)
    )
    takes_by_id = {take.take_id: take for take in candidates}
    return sorted(takes_by_id.values(), key=lambda take: take.take_number)


def _list_take_properties() -> list[TakeProperties]:
    """Include duplicates, in descending name order, so that "Take" follows "Take.001"."""
    actions = (action for action in bpy.data.actions if not action.library)
    groups = [action.phone_motion_tracker for action in actions if action.is_property_set("phone_motion_tracker")]
    return [group for group in reversed(groups) if group.format_version == FORMAT_VERSION]


def find_take(take_id: str | None) -> TakeProperties | None:
    return next((take for take in list_takes() if take.take_id == take_id), None)


def get_take(take_id: str | None, action_name: str | None = None) -> TakeProperties:
    """Look the take up by take_id, or by action_name if take_id is None."""
    for take in list_takes():
        if take.take_id == take_id or (take_id is None and take.id_data.name == action_name):
            return take
    raise ProtocolError(f"the open file has no take {take_id or action_name!r}", "take_not_found")


def get_take_camera(take: TakeProperties) -> bpy.types.Object:
    if get_camera_in_scene(take.camera) is None:
        message = f"camera {get_camera_name(take)!r} of take {take.take_name!r} is not in the scene"
        raise ProtocolError(message, "camera_not_found")
    return require_editable_camera(take.camera)


def get_camera_name(take: TakeProperties) -> str:
    return take.camera.name if take.camera else take.camera_name


def get_frame_range(take: TakeProperties) -> tuple[float, float]:
    """Return the frames of the first and last transform key, which the artist may have moved."""
    fcurves = get_transform_fcurves(take.id_data)
    if not fcurves:
        raise ProtocolError("no keyframes", "no_keyframes")
    end_frames = [fcurve.keyframe_points[index].co.x for fcurve in fcurves for index in (0, -1)]
    return min(end_frames), max(end_frames)


def summarize_take(take: TakeProperties) -> TakeSummary:
    return TakeSummary(
        take_id=take.take_id,
        name=take.take_name,
        action_name=take.id_data.name,
        camera_name=get_camera_name(take),
        frame_count=take.frame_count,
        # Properties have single precision, in which 0.3 reads as 0.30000001.
        duration_seconds=round((take.frame_count - 1) / take.key_rate, 6),
        smoothing_strength=round(take.smoothing_strength, 6),
        baked=take.is_baked and take.baked_camera is not None and bool(take.baked_camera.users_scene),
    )


def format_id_name(take_name: str, suffix: str = "") -> str:
    """Truncate take_name at a character boundary so that it fits a data-block name together with the ASCII suffix."""
    return take_name.encode()[: _MAX_ID_NAME_BYTES - len(suffix)].decode(errors="ignore") + suffix


def rename_take(take: TakeProperties, name: str) -> None:
    take.take_name = name
    if take.data_action:
        take.data_action.name = format_id_name(name, " Lens")
    take.id_data.name = format_id_name(name)
    take.action_name = take.id_data.name


def remove_take(take: TakeProperties) -> None:
    """The baked camera remains, and so does an action that the artist uses elsewhere, as in an NLA strip."""
    actions = [action for action in (take.id_data, take.data_action, take.unsmoothed_action) if action]
    # A duplicate of the action would otherwise become the take.
    for action in [other.id_data for other in _list_take_properties() if other.take_id == take.take_id]:
        action.property_unset("phone_motion_tracker")
    for action in actions:
        action.use_fake_user = False
        if action.users == 0:
            bpy.data.actions.remove(action)
