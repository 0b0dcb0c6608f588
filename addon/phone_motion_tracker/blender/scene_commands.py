"""Commands that change what the session is doing."""

import bpy

from ..network.errors import ProtocolError
from ..network.messages import BakeTake, CreateCamera, DeleteTake, Focus, PlayTake, SelectCamera, StartTake
from ..network.replies import Job, OkReply
from .camera.artist_edits import mark_lens_replaced
from .camera.idle_state import keep_framing, set_focus_object_enabled, store_idle_state
from .camera.inspection import require_editable_camera
from .camera.lens_channels import DEPTH_OF_FIELD, FOCUS_DISTANCE
from .camera.lens_control import write_lens_values
from .camera.selection import create_camera, get_camera_by_name
from .focus_ray import measure_focus_distance
from .scene_session import SceneSession
from .scene_settings import get_meters_per_unit
from .takes.baking import TakeBaker
from .takes.editing import run_delete_command
from .takes.library import find_take, get_frame_range, get_take, get_take_camera, summarize_take
from .takes.recording import Recording
from .undo_steps import push_undo_step


def start_take(session: SceneSession, command: StartTake) -> OkReply:
    recording = session.recorder.get_running_recording()
    if recording and recording.command.take_id == command.take_id:
        return OkReply(remaining_range_seconds=recording.remaining_range_seconds)
    stream = session.live.require_stream()
    session.require_no_operation()
    if find_take(command.take_id):
        raise ProtocolError(f"takeId {command.take_id!r} has already been recorded")

    session.close_playback()
    camera = require_editable_camera(session.get_camera())
    session.live.invalidate_attachment()
    recording = Recording(command, camera, session.attach_camera(camera))
    session.recorder.start_take(recording, stream.recent_poses)
    return OkReply(remaining_range_seconds=recording.remaining_range_seconds)


def set_focus(session: SceneSession, command: Focus) -> OkReply:
    distance_meters = command.focus_distance_meters
    if command.normalized_point is not None:
        scene, camera = bpy.context.scene, require_editable_camera(session.get_camera())
        distance = measure_focus_distance(
            scene, bpy.context.evaluated_depsgraph_get(), camera, command.normalized_point
        )
        if distance is None:
            raise ProtocolError(f"no surface at normalizedPoint {list(command.normalized_point)}", "no_surface")
        distance_meters = distance * get_meters_per_unit(scene)
    if not command.measure_only:
        _apply_focus(session, require_editable_camera(session.get_camera()), distance_meters)
    return OkReply(focus_distance_meters=distance_meters)


def _apply_focus(session: SceneSession, camera: bpy.types.Object, distance_meters: float) -> None:
    if session.playback or session.render_guard.is_active():
        raise ProtocolError("the camera is playing a take or rendering", "operation_in_progress")
    values = {FOCUS_DISTANCE: distance_meters, DEPTH_OF_FIELD: True}
    if session.live.stream:
        session.attach_camera(camera).lens.set_values(camera, values)
    else:
        store_idle_state(camera)
        mark_lens_replaced(camera, values)
        set_focus_object_enabled(camera, enabled=False)
        write_lens_values(camera, values)
        keep_framing(camera)
    if recording := session.recorder.get_running_recording():
        recording.add_lens_command(values)


def switch_camera(session: SceneSession, command: SelectCamera | CreateCamera) -> OkReply:
    scene = bpy.context.scene
    camera = (
        create_camera(scene) if isinstance(command, CreateCamera) else get_camera_by_name(scene, command.camera_name)
    )
    session.close_playback()
    session.selection.select_camera(scene, camera)
    if isinstance(command, CreateCamera):
        push_undo_step("Add Camera")
    session.return_to_live()
    return OkReply()


def play_take(session: SceneSession, command: PlayTake) -> OkReply:
    take = get_take(command.take_id)
    session.start_playback(take).seek_frame(command.frame, paused=command.paused)
    return OkReply(take=summarize_take(take))


def stop_playback(session: SceneSession) -> OkReply:
    if session.get_operation_in_progress() is None:
        session.return_to_live()
    return OkReply()


def delete_take(session: SceneSession, command: DeleteTake) -> OkReply:
    if session.playback and session.playback.take_id == command.take_id:
        session.return_to_live()
    session.recorder.discard_recording(command.take_id)
    return run_delete_command(command)


def bake_take(session: SceneSession, command: BakeTake) -> Job:
    """Raise here for a take that cannot be baked, because a generator runs nothing before its first step."""
    take = get_take(command.take_id, command.action_name)
    get_take_camera(take)
    get_frame_range(take)
    return _run_bake(session, take.take_id)


def _run_bake(session: SceneSession, take_id: str) -> Job:
    """Look the take up at each step: undo and file loading between steps invalidate references."""
    session.require_no_operation()
    baker = TakeBaker(get_take(take_id))
    playback = session.start_playback(get_take(take_id))
    try:
        playback.seek_frame(None, paused=True)
        while True:
            baker.sample_chunk(get_take_camera(get_take(take_id)))
            session.bake_fraction = baker.get_fraction()
            if session.bake_fraction == 1:
                break
            yield session.bake_fraction
            while session.render_guard.is_active():
                yield baker.get_fraction()
            if session.playback is not playback or not playback.is_valid():
                raise ProtocolError(f"take {take_id!r} was changed or closed during the bake", "take_not_found")
        baker.write_camera(get_take(take_id))
    finally:
        if session.playback is playback:
            session.return_to_live()
    push_undo_step("Bake to World")
    return OkReply(take=summarize_take(get_take(take_id)))
