# mypy: disable-error-code="valid-type"
"""Everything that the add-on stores in the .blend file, as `phone_motion_tracker` on actions, objects and scenes."""

import bpy
from bpy.props import BoolProperty, FloatProperty, FloatVectorProperty, IntProperty, PointerProperty, StringProperty

FORMAT_VERSION = 1


class TakeProperties(bpy.types.PropertyGroup):
    """Stored on the action that has the take's transform keys. take_id is empty on every other action."""

    format_version: IntProperty()
    take_id: StringProperty()
    take_name: StringProperty()
    take_number: IntProperty()
    action_name: StringProperty()
    camera: PointerProperty(type=bpy.types.Object)
    camera_name: StringProperty()
    data_action: PointerProperty(type=bpy.types.Action)
    rotation_mode: StringProperty()
    overrides_focus_object: BoolProperty()
    frame_count: IntProperty()
    key_rate: FloatProperty()
    frames_per_key: FloatProperty()
    key_checksum: StringProperty()
    smoothing_strength: FloatProperty()
    unsmoothed_action: PointerProperty(type=bpy.types.Action)
    is_baked: BoolProperty()
    baked_camera: PointerProperty(type=bpy.types.Object)
    baked_action: PointerProperty(type=bpy.types.Action)
    baked_data_action: PointerProperty(type=bpy.types.Action)
    # Set only on a temporary copy of the artist's action, which lacks the channels that the phone controls.
    live_copy_checksum: StringProperty()


class AnimationSnapshot(bpy.types.PropertyGroup):
    action: PointerProperty(type=bpy.types.Action)
    slot_handle: IntProperty()
    use_nla: BoolProperty(default=True)
    action_blend_type: StringProperty(default="REPLACE")
    action_extrapolation: StringProperty(default="HOLD")
    action_influence: FloatProperty(default=1)


class CameraSnapshot(bpy.types.PropertyGroup):
    is_stored: BoolProperty()
    rotation_mode: StringProperty()
    location: FloatVectorProperty(size=3)
    rotation_euler: FloatVectorProperty(size=3)
    rotation_quaternion: FloatVectorProperty(size=4)
    rotation_axis_angle: FloatVectorProperty(size=4)
    lens: FloatProperty()
    use_dof: BoolProperty()
    focus_distance: FloatProperty()
    aperture_fstop: FloatProperty()
    focus_object: PointerProperty(type=bpy.types.Object)
    object_animation: PointerProperty(type=AnimationSnapshot)
    data_animation: PointerProperty(type=AnimationSnapshot)


class CameraProperties(bpy.types.PropertyGroup):
    format_version: IntProperty()
    world_scale: FloatProperty(
        name="World Scale",
        description="Meters that this camera travels for each meter that the phone moves",
        default=1,
        min=0.0001,
        max=100_000,
        soft_min=0.01,
        soft_max=1000,
        precision=3,
        options=set(),
    )
    # True while the camera is live or plays a take for review, instead of showing its active take or original.
    is_overridden: BoolProperty()
    active_take_id: StringProperty()
    original: PointerProperty(type=CameraSnapshot)
    kept_framing: PointerProperty(type=CameraSnapshot)


class TimelineSnapshot(bpy.types.PropertyGroup):
    """The artist's playback settings during a take. An undo step or autosave from that time can restore them."""

    format_version: IntProperty()
    is_stored: BoolProperty()
    camera: PointerProperty(type=bpy.types.Object)
    sync_mode: StringProperty()
    use_preview_range: BoolProperty()
    frame_preview_start: IntProperty()
    frame_preview_end: IntProperty()


_register_classes, _unregister_classes = bpy.utils.register_classes_factory(
    (TakeProperties, AnimationSnapshot, CameraSnapshot, CameraProperties, TimelineSnapshot)
)


def register() -> None:
    _register_classes()
    bpy.types.Action.phone_motion_tracker = PointerProperty(type=TakeProperties)
    bpy.types.Object.phone_motion_tracker = PointerProperty(type=CameraProperties)
    bpy.types.Scene.phone_motion_tracker = PointerProperty(type=TimelineSnapshot)


def unregister() -> None:
    del bpy.types.Scene.phone_motion_tracker
    del bpy.types.Object.phone_motion_tracker
    del bpy.types.Action.phone_motion_tracker
    _unregister_classes()
