"""The operators of the Camera panel."""

import bpy
from bpy.types import Context

from ...network.messages import CreateCamera
from ..scene_controller import get_scene_controller
from ..scene_operator import CommandOperator
from .idle_state import keep_framing


class PHONE_MOTION_TRACKER_OT_create_camera(CommandOperator):
    """Add a level camera near the 3D cursor and make it the scene camera"""

    bl_idname = "phone_motion_tracker.create_camera"
    bl_label = "Add Camera"

    def execute(self, context: Context) -> set[str]:
        return self.run_command(CreateCamera())


class LiveCameraOperator(CommandOperator):
    @classmethod
    def poll(cls, context: Context) -> bool:
        if not get_scene_controller().session.is_live():
            cls.poll_message_set("The phone is not moving the camera")
            return False
        return super().poll(context)


class PHONE_MOTION_TRACKER_OT_pause_control(LiveCameraOperator):
    """Ignore the phone's motion so that you can position the camera"""

    bl_idname = "phone_motion_tracker.pause_control"
    bl_label = "Pause Control"

    def execute(self, context: Context) -> set[str]:
        get_scene_controller().session.live.is_paused = True
        return {"FINISHED"}


class PHONE_MOTION_TRACKER_OT_resume_control(bpy.types.Operator):
    """Let the phone move the camera again, from where the camera is now"""

    bl_idname = "phone_motion_tracker.resume_control"
    bl_label = "Resume Control"

    def execute(self, context: Context) -> set[str]:
        get_scene_controller().session.live.end_pause()
        return {"FINISHED"}


class PHONE_MOTION_TRACKER_OT_keep_framing(LiveCameraOperator):
    """Leave the camera with this position and lens when the phone disconnects"""

    bl_idname = "phone_motion_tracker.keep_framing"
    bl_label = "Keep Framing"
    bl_options = {"UNDO"}

    def execute(self, context: Context) -> set[str]:
        keep_framing(get_scene_controller().session.camera_override.get_camera())
        self.report({"INFO"}, "The camera will keep this framing")
        return {"FINISHED"}


CLASSES = (
    PHONE_MOTION_TRACKER_OT_create_camera,
    PHONE_MOTION_TRACKER_OT_pause_control,
    PHONE_MOTION_TRACKER_OT_resume_control,
    PHONE_MOTION_TRACKER_OT_keep_framing,
)
