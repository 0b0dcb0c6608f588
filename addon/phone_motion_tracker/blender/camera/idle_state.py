"""What a camera shows when it is not overridden: its active take, else the kept framing, else its original."""

import bpy

from ..stored_properties import FORMAT_VERSION, TakeProperties
from ..takes.library import find_take, list_takes
from .animation import assign_take_animation, get_action
from .artist_edits import mark_lens_replaced, store_artist_edits
from .lens_channels import LENS_CHANNELS
from .snapshot import restore_snapshot, store_snapshot


def is_active_take(take: TakeProperties) -> bool:
    if take.camera is None:
        return False
    settings = take.camera.phone_motion_tracker
    # The artist can also assign or unassign a take in the Action Editor.
    return (
        settings.active_take_id == take.take_id if settings.is_overridden else get_action(take.camera) == take.id_data
    )


def get_active_take(camera: bpy.types.Object) -> TakeProperties | None:
    return next((take for take in list_takes() if take.camera == camera and is_active_take(take)), None)


def store_idle_state(camera: bpy.types.Object) -> None:
    """Record what the camera shows before the add-on replaces it. Anything but a take is the new original."""
    settings = camera.phone_motion_tracker
    if settings.is_overridden:
        return
    take = get_active_take(camera)
    settings.format_version = FORMAT_VERSION
    settings.active_take_id = take.take_id if take else ""
    settings.property_unset("kept_framing")
    if take is None or not settings.original.is_stored:
        store_snapshot(camera, settings.original)
        settings.replaced_lens_properties = set()


def restore_idle_state(camera: bpy.types.Object) -> None:
    settings = camera.phone_motion_tracker
    store_artist_edits(camera)
    settings.is_overridden = False
    take = find_take(settings.active_take_id)
    if take and take.camera == camera:
        assign_take(camera, take)
    else:
        restore_snapshot(camera, settings.kept_framing if settings.kept_framing.is_stored else settings.original)


def set_active_take(camera: bpy.types.Object, take: TakeProperties | None) -> None:
    """A take of None selects the original. An overridden camera shows the selection when it is released."""
    settings = camera.phone_motion_tracker
    if not settings.kept_framing.is_stored:
        store_idle_state(camera)
    settings.property_unset("kept_framing")
    settings.active_take_id = take.take_id if take else ""
    if not settings.is_overridden:
        restore_idle_state(camera)


def keep_framing(camera: bpy.types.Object) -> None:
    """Make the camera's current transform and lens its idle state. The original remains selectable."""
    settings = camera.phone_motion_tracker
    store_snapshot(camera, settings.kept_framing)
    settings.active_take_id = ""
    for action in filter(None, (get_action(camera), get_action(camera.data))):
        action.phone_motion_tracker.live_copy_checksum = ""


def assign_take(camera: bpy.types.Object, take: TakeProperties) -> None:
    mark_lens_replaced(camera, LENS_CHANNELS)
    original = camera.phone_motion_tracker.original
    if camera.data.users - camera.data.use_fake_user > 1:
        # On shared data, the take's lens keys would also animate the other cameras.
        restore_snapshot(camera, original)
        camera.data = camera.data.copy()
    camera.rotation_mode = take.rotation_mode
    assign_take_animation(camera, original.object_animation, take.id_data)
    assign_take_animation(camera.data, original.data_animation, take.data_action)
    set_focus_object_enabled(camera, enabled=not take.overrides_focus_object)


def set_focus_object_enabled(camera: bpy.types.Object, *, enabled: bool) -> None:
    """Blender ignores dof.focus_distance while a focus object is set, so the original holds it in the meantime."""
    original, dof = camera.phone_motion_tracker.original, camera.data.dof
    original.focus_object = dof.focus_object or original.focus_object
    dof.focus_object = original.focus_object if enabled else None
