"""The sidebar's Takes panel."""

import bpy
from bpy.props import IntProperty, StringProperty
from bpy.types import Context, UILayout, WindowManager

from ..camera.idle_state import get_active_take, is_active_take
from ..camera.inspection import get_camera_in_scene
from ..scene_controller import get_scene_controller
from ..sidebar import MAIN_PANEL_ID, SidebarPanelMixin, draw_paragraph
from ..stored_properties import TakeProperties
from .library import find_take, list_takes, summarize_take


def format_duration(duration_seconds: float) -> str:
    minutes, seconds = divmod(int(duration_seconds), 60)
    return f"{minutes}:{seconds:02}"


class PHONE_MOTION_TRACKER_UL_takes(bpy.types.UIList):
    """Shows the takes among bpy.data.actions, newest first."""

    def filter_items(self, context: Context, data: bpy.types.BlendData, _name: str) -> tuple[list[int], list[int]]:
        takes = (take for take in list_takes() if self.filter_name.casefold() in take.take_name.casefold())
        take_numbers = {take.id_data: take.take_number for take in takes}
        flags = [self.bitflag_filter_item if action in take_numbers else 0 for action in data.actions]
        sort_keys = [(index, -take_numbers.get(action, 0)) for index, action in enumerate(data.actions)]
        return flags, bpy.types.UI_UL_list.sort_items_helper(sort_keys, key=lambda item: item[1])

    def draw_filter(self, context: Context, layout: UILayout) -> None:
        # The default also has an Invert button, which would list the actions that are not takes.
        layout.prop(self, "filter_name", text="", icon="VIEWZOOM")

    def draw_item(
        self,
        context: Context,
        layout: UILayout,
        _data: bpy.types.BlendData,
        action: bpy.types.Action,
        _icon: int,
        _active_data: WindowManager,
        _active_property: str,
    ) -> None:
        take = action.phone_motion_tracker
        summary = summarize_take(take)
        row = layout.row(align=True)
        icon = _get_radio_icon(selected=is_active_take(take))
        row.operator("phone_motion_tracker.set_active_take", text="", icon=icon, emboss=False).take_id = take.take_id
        row.label(text=summary.name, translate=False)
        details = row.row(align=True)
        details.alignment = "RIGHT"
        if summary.smoothing_strength:
            details.label(icon="SMOOTHCURVE")
        if summary.baked:
            details.label(icon="WORLD")
        details.label(text=format_duration(max(summary.duration_seconds, 1)))


class PHONE_MOTION_TRACKER_PT_takes(SidebarPanelMixin, bpy.types.Panel):
    bl_label = "Takes"
    bl_parent_id = MAIN_PANEL_ID

    def draw(self, context: Context) -> None:
        layout, camera = self.layout, get_scene_controller().get_camera()
        if camera and camera.phone_motion_tracker.original.is_stored:
            _draw_original_row(layout, camera)
        take = _get_selected_take(context.window_manager)
        if take is None:
            draw_paragraph(layout, "No takes yet. Press the record button on the phone.")
            return
        layout.template_list(
            PHONE_MOTION_TRACKER_UL_takes.__name__,
            "",
            context.blend_data,
            "actions",
            context.window_manager,
            "phone_motion_tracker_action_index",
            rows=4,
        )
        _draw_take_controls(layout, take)


def _draw_original_row(layout: UILayout, camera: bpy.types.Object) -> None:
    is_active = get_active_take(camera) is None and not camera.phone_motion_tracker.kept_framing.is_stored
    row = layout.box().row(align=True)
    row.operator(
        "phone_motion_tracker.restore_original", text="", icon=_get_radio_icon(selected=is_active), emboss=False
    )
    row.label(text="Original")


def _draw_take_controls(layout: UILayout, take: TakeProperties) -> None:
    session, summary = get_scene_controller().session, summarize_take(take)
    is_shown = session.playback is not None and session.playback.take_id == take.take_id
    has_camera = get_camera_in_scene(take.camera) is not None
    if has_camera:
        layout.label(text=f"{summary.camera_name}, {summary.frame_count:,} frames", icon="CAMERA_DATA", translate=False)
    else:
        draw_paragraph(layout, f"This take's camera, “{summary.camera_name}”, is not in this scene.", "ERROR")

    row = layout.row(align=True)
    play_row = row.row(align=True)
    play_row.enabled = has_camera
    if is_shown and session.bake_fraction is None:
        text = "Back to Live" if session.live.stream else "Stop Playback"
        play_row.operator("phone_motion_tracker.stop_playback", text=text, icon="LOOP_BACK", depress=True)
    else:
        play_row.operator("phone_motion_tracker.play_take", icon="PLAY").take_id = take.take_id
    row.operator("phone_motion_tracker.rename_take", text="", icon="GREASEPENCIL").take_id = take.take_id
    row.operator("phone_motion_tracker.delete_take", text="", icon="TRASH").take_id = take.take_id

    column = layout.column(align=True)
    text = f"Smoothed {summary.smoothing_strength:.0%}" if summary.smoothing_strength else "Smooth Keyframes"
    column.operator("phone_motion_tracker.smooth_take", text=f"{text}…", icon="SMOOTHCURVE").take_id = take.take_id
    bake_row = column.row(align=True)
    bake_row.enabled = has_camera
    if is_shown and session.bake_fraction is not None:
        text = f"Baking {session.bake_fraction:.0%}"
    else:
        text = "Bake Again" if summary.baked else "Bake to World"
    bake_row.operator("phone_motion_tracker.bake_take", text=text, icon="WORLD").take_id = take.take_id


def _get_radio_icon(*, selected: bool) -> str:
    return "RADIOBUT_ON" if selected else "RADIOBUT_OFF"


def _get_selected_take(window_manager: WindowManager) -> TakeProperties | None:
    return find_take(window_manager.phone_motion_tracker_take_id) or next(reversed(list_takes()), None)


def _get_selected_index(window_manager: WindowManager) -> int:
    take = _get_selected_take(window_manager)
    return bpy.data.actions.find(take.id_data.name) if take else -1


def _set_selected_index(window_manager: WindowManager, index: int) -> None:
    window_manager.phone_motion_tracker_take_id = bpy.data.actions[index].phone_motion_tracker.take_id


def register_selection() -> None:
    # A list selects by index, but adding or renaming any action reorders bpy.data.actions.
    WindowManager.phone_motion_tracker_take_id = StringProperty()
    WindowManager.phone_motion_tracker_action_index = IntProperty(
        name="Take", get=_get_selected_index, set=_set_selected_index
    )


def unregister_selection() -> None:
    del WindowManager.phone_motion_tracker_action_index
    del WindowManager.phone_motion_tracker_take_id
