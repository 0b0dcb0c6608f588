"""Registers the stored properties, handlers, operators and sub-panels of camera control and takes."""

import bpy

from . import scene_handlers, stored_properties, undo_steps
from .camera import operators as camera_operators
from .camera import panel as camera_panel
from .scene_controller import get_scene_controller
from .scene_operator import cancel_jobs
from .takes import operators as take_operators
from .takes import panel as takes_panel

_register_classes, _unregister_classes = bpy.utils.register_classes_factory(
    (
        *undo_steps.CLASSES,
        *camera_operators.CLASSES,
        *take_operators.CLASSES,
        camera_panel.PHONE_MOTION_TRACKER_PT_camera,
        takes_panel.PHONE_MOTION_TRACKER_UL_takes,
        takes_panel.PHONE_MOTION_TRACKER_PT_takes,
    )
)


def register() -> None:
    stored_properties.register()
    takes_panel.register_selection()
    _register_classes()
    scene_handlers.register()


def unregister() -> None:
    cancel_jobs()
    get_scene_controller().end_control()
    get_scene_controller.cache_clear()
    scene_handlers.unregister()
    _unregister_classes()
    takes_panel.unregister_selection()
    stored_properties.unregister()
