"""The sidebar's Camera panel."""

import bpy
from bpy.types import Context, UILayout

from ..scene_controller import get_scene_controller
from ..scene_session import SceneSession
from ..sidebar import MAIN_PANEL_ID, SidebarPanelMixin, draw_paragraph
from ..takes.panel import format_duration
from .animation import is_nla_suspended
from .inspection import find_overriding_constraint_name, get_camera_issue

_ISSUE_TEXTS = {
    "hidden": "This camera is hidden. Show it in the Outliner.",
    "not_editable": "This camera is linked from another file. Make it local, or choose another.",
}


class PHONE_MOTION_TRACKER_PT_camera(SidebarPanelMixin, bpy.types.Panel):
    bl_label = "Camera"
    bl_parent_id = MAIN_PANEL_ID

    def draw(self, context: Context) -> None:
        layout, session = self.layout, get_scene_controller().session
        camera = session.get_camera()
        if camera is None:
            draw_paragraph(layout, "This scene has no active camera for the phone to move.", "INFO")
            layout.prop(context.scene, "camera", text="")
            layout.operator("phone_motion_tracker.create_camera", icon="ADD")
            return

        layout.label(text=camera.name, icon="OUTLINER_OB_CAMERA", translate=False)
        _draw_recording_state(layout, session)
        if issue := get_camera_issue(camera):
            draw_paragraph(layout.box(), _ISSUE_TEXTS[issue], "ERROR")
        if constraint_name := find_overriding_constraint_name(camera):
            text = f"“{constraint_name}” overrides the phone. Disable it to move the camera freely."
            draw_paragraph(layout.box(), text, "ERROR")
        if session.is_live() and is_nla_suspended(camera):
            draw_paragraph(layout, "This camera's NLA tracks are off while the phone moves it.", "INFO")

        scale_row = layout.row()
        scale_row.enabled = session.recorder.get_running_recording() is None
        scale_row.prop(camera.phone_motion_tracker, "world_scale")

        buttons = layout.column(align=True)
        if session.live.is_paused:
            buttons.operator("phone_motion_tracker.resume_control", icon="PLAY", depress=True)
            draw_paragraph(layout, "Paused. Position the camera, then resume.", "INFO")
        else:
            buttons.operator("phone_motion_tracker.pause_control", icon="PAUSE")
        is_framing_kept = session.is_live() and camera.phone_motion_tracker.kept_framing.is_stored
        buttons.operator("phone_motion_tracker.keep_framing", icon="PINNED" if is_framing_kept else "UNPINNED")


def _draw_recording_state(layout: UILayout, session: SceneSession) -> None:
    recording = session.recorder.open_recording
    if recording is None:
        return
    is_running = recording is session.recorder.get_running_recording()
    duration = format_duration(recording.poses.get_elapsed_seconds())
    column = layout.box().column(align=True)
    state_row = column.row()
    state_row.alert = is_running
    state_row.label(text=f"Recording {duration}" if is_running else "Saving…", icon="REC")
    column.label(text=recording.command.name, icon="BLANK1", translate=False)
