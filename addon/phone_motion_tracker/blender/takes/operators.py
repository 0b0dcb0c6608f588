# mypy: disable-error-code="valid-type"
"""The operators of the Takes panel."""

from bpy.props import FloatProperty, StringProperty
from bpy.types import Context, Event

from ...network.messages import BakeTake, DeleteTake, PlayTake, RenameTake, SetActiveTake, SmoothTake, StopPlayback
from ...network.parser import MAX_NAME_LENGTH
from ..camera.idle_state import set_active_take
from ..camera.inspection import is_camera_editable
from ..scene_controller import get_scene_controller
from ..scene_operator import CommandOperator
from .library import get_take


class TakeIdMixin:
    # Operator search cannot supply a take_id.
    bl_options = {"INTERNAL"}

    take_id: StringProperty(options={"HIDDEN"})


class PHONE_MOTION_TRACKER_OT_set_active_take(TakeIdMixin, CommandOperator):
    """Use this take whenever the phone is not moving its camera"""

    bl_idname = "phone_motion_tracker.set_active_take"
    bl_label = "Set Active Take"

    def execute(self, context: Context) -> set[str]:
        return self.run_command(SetActiveTake(self.take_id))


class PHONE_MOTION_TRACKER_OT_restore_original(CommandOperator):
    """Use the camera's own position, lens and animation whenever the phone is not moving it"""

    bl_idname = "phone_motion_tracker.restore_original"
    bl_label = "Restore Original"
    bl_options = {"UNDO"}

    @classmethod
    def poll(cls, context: Context) -> bool:
        camera = get_scene_controller().get_camera()
        return camera is not None and is_camera_editable(camera) and super().poll(context)

    def execute(self, context: Context) -> set[str]:
        set_active_take(get_scene_controller().get_camera(), None)
        return self.run_command(StopPlayback())


class PHONE_MOTION_TRACKER_OT_play_take(TakeIdMixin, CommandOperator):
    """Play this take in a loop, without making it the active take"""

    bl_idname = "phone_motion_tracker.play_take"
    bl_label = "Play"

    def execute(self, context: Context) -> set[str]:
        return self.run_command(PlayTake(self.take_id))


class PHONE_MOTION_TRACKER_OT_stop_playback(CommandOperator):
    """Stop playing the take, and return the camera and the playhead to where they were"""

    bl_idname = "phone_motion_tracker.stop_playback"
    bl_label = "Stop Playback"

    def execute(self, context: Context) -> set[str]:
        return self.run_command(StopPlayback())


class PHONE_MOTION_TRACKER_OT_rename_take(TakeIdMixin, CommandOperator):
    """Rename this take and its actions"""

    bl_idname = "phone_motion_tracker.rename_take"
    bl_label = "Rename Take"
    bl_property = "take_name"

    take_name: StringProperty(name="Name")

    def invoke(self, context: Context, event: Event) -> set[str]:
        self.take_name = get_take(self.take_id).take_name
        return context.window_manager.invoke_props_dialog(self)

    def execute(self, context: Context) -> set[str]:
        name = self.take_name.strip()
        if not 1 <= len(name) <= MAX_NAME_LENGTH:
            self.report({"ERROR"}, f"Enter a name of 1 to {MAX_NAME_LENGTH} characters")
            return {"CANCELLED"}
        return self.run_command(RenameTake(self.take_id, name))


class PHONE_MOTION_TRACKER_OT_delete_take(TakeIdMixin, CommandOperator):
    """Remove this take and its keyframes from the file"""

    bl_idname = "phone_motion_tracker.delete_take"
    bl_label = "Delete Take"

    def invoke(self, context: Context, event: Event) -> set[str]:
        return context.window_manager.invoke_confirm(self, event)

    def execute(self, context: Context) -> set[str]:
        return self.run_command(DeleteTake(self.take_id))


class PHONE_MOTION_TRACKER_OT_smooth_take(TakeIdMixin, CommandOperator):
    """Remove shake from this take. Strength 0 restores the unsmoothed keyframes"""

    bl_idname = "phone_motion_tracker.smooth_take"
    bl_label = "Smooth Keyframes"

    strength: FloatProperty(name="Strength", default=0.5, min=0, max=1, precision=2, subtype="FACTOR")

    def invoke(self, context: Context, event: Event) -> set[str]:
        return context.window_manager.invoke_props_dialog(self)

    def execute(self, context: Context) -> set[str]:
        return self.run_command(SmoothTake(action_name="", strength=self.strength, take_id=self.take_id))


class PHONE_MOTION_TRACKER_OT_bake_take(TakeIdMixin, CommandOperator):
    """Copy this take's final motion and lens to a camera that has no parent and no constraints"""

    bl_idname = "phone_motion_tracker.bake_take"
    bl_label = "Bake to World"

    def execute(self, context: Context) -> set[str]:
        return self.run_command(BakeTake(action_name="", take_id=self.take_id))


CLASSES = (
    PHONE_MOTION_TRACKER_OT_set_active_take,
    PHONE_MOTION_TRACKER_OT_restore_original,
    PHONE_MOTION_TRACKER_OT_play_take,
    PHONE_MOTION_TRACKER_OT_stop_playback,
    PHONE_MOTION_TRACKER_OT_rename_take,
    PHONE_MOTION_TRACKER_OT_delete_take,
    PHONE_MOTION_TRACKER_OT_smooth_take,
    PHONE_MOTION_TRACKER_OT_bake_take,
)
