# mypy: disable-error-code="valid-type"
"""Everything that the add-on stores in the .blend file, as `phone_motion_tracker` on actions, objects and scenes."""

import bpy
from bpy.props import (
    BoolProperty,
    EnumProperty,
    FloatProperty,
    FloatVectorProperty,
    IntProperty,
    PointerProperty,
    StringProperty,
)

FORMAT_VERSION = 1

# Opening a file resets every other property of a library override to the library's value.
_OVERRIDABLE = {"LIBRARY_OVERRIDABLE"}
# The file stores each as a bit, in this order.
_LENS_PROPERTY_ITEMS = [(name, name, "") for name in ("lens", "focus_distance", "aperture_fstop", "use_dof")]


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
    action: PointerProperty(type=bpy.types.Action, override=_OVERRIDABLE)
    slot_handle: IntProperty(override=_OVERRIDABLE)
    use_nla: BoolProperty(default=True, override=_OVERRIDABLE)
    action_blend_type: StringProperty(default="REPLACE", override=_OVERRIDABLE)
    action_extrapolation: StringProperty(default="HOLD", override=_OVERRIDABLE)
    action_influence: FloatProperty(default=1, override=_OVERRIDABLE)


class CameraSnapshot(bpy.types.PropertyGroup):
    is_stored: BoolProperty(override=_OVERRIDABLE)
    rotation_mode: StringProperty(override=_OVERRIDABLE)
    location: FloatVectorProperty(size=3, override=_OVERRIDABLE)
    rotation_euler: FloatVectorProperty(size=3, override=_OVERRIDABLE)
    rotation_quaternion: FloatVectorProperty(size=4, override=_OVERRIDABLE)
    rotation_axis_angle: FloatVectorProperty(size=4, override=_OVERRIDABLE)
    lens: FloatProperty(override=_OVERRIDABLE)
    use_dof: BoolProperty(override=_OVERRIDABLE)
    focus_distance: FloatProperty(override=_OVERRIDABLE)
    aperture_fstop: FloatProperty(override=_OVERRIDABLE)
    focus_object: PointerProperty(type=bpy.types.Object, override=_OVERRIDABLE)
    object_animation: PointerProperty(type=AnimationSnapshot, override=_OVERRIDABLE)
    data_animation: PointerProperty(type=AnimationSnapshot, override=_OVERRIDABLE)


class CameraProperties(bpy.types.PropertyGroup):
    format_version: IntProperty(override=_OVERRIDABLE)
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
        override=_OVERRIDABLE,
    )
    # True while the camera is live or plays a take for review, instead of showing its active take or original.
    is_overridden: BoolProperty(override=_OVERRIDABLE)
    # Differs from the camera's name on a duplicate, which inherits is_overridden.
    overridden_camera_name: StringProperty(override=_OVERRIDABLE)
    # The lens properties that the phone or a take has set since the original was stored.
    replaced_lens_properties: EnumProperty(items=_LENS_PROPERTY_ITEMS, options={"ENUM_FLAG"}, override=_OVERRIDABLE)
    active_take_id: StringProperty(override=_OVERRIDABLE)
    original: PointerProperty(type=CameraSnapshot, override=_OVERRIDABLE)
    kept_framing: PointerProperty(type=CameraSnapshot, override=_OVERRIDABLE)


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
    bpy.types.Object.phone_motion_tracker = PointerProperty(type=CameraProperties, override=_OVERRIDABLE)
    bpy.types.Scene.phone_motion_tracker = PointerProperty(type=TimelineSnapshot)


def unregister() -> None:
    del bpy.types.Scene.phone_motion_tracker
    del bpy.types.Object.phone_motion_tracker
    del bpy.types.Action.phone_motion_tracker
    _unregister_classes()
