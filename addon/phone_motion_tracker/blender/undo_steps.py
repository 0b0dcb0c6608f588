"""Gives each change to a take its own undo step.

`ed.undo_push` would leave the artist's previous operator adjustable. Adjust Last Operation then undoes every later
step and discards the redo history, so the take would be lost. Each step therefore comes from a registered operator,
whose label is the step's name in the undo history.
"""

from typing import Literal, get_args

import bpy

from .window_operators import call_in_window

StepName = Literal[
    "Add Camera", "Record Take", "Rename Take", "Delete Take", "Set Active Take", "Smooth Keyframes", "Bake to World"
]


class UndoStepOperator(bpy.types.Operator):
    """It has no execute method, which keeps Blender from repeating or adjusting it."""

    bl_options = {"REGISTER", "UNDO", "INTERNAL"}

    def invoke(self, context: bpy.types.Context, event: bpy.types.Event) -> set[str]:
        return {"FINISHED"}


def push_undo_step(step_name: StepName) -> None:
    operator = getattr(bpy.ops.phone_motion_tracker, _get_operator_name(step_name))
    # The second positional argument enables undo, which is off for a call from Python.
    call_in_window(operator, "INVOKE_DEFAULT", True)


def _get_operator_name(step_name: StepName) -> str:
    return f"push_{step_name.lower().replace(' ', '_')}_step"


def _create_operator_class(step_name: StepName) -> type:
    name = _get_operator_name(step_name)
    attributes = {"bl_idname": f"phone_motion_tracker.{name}", "bl_label": step_name}
    return type(f"PHONE_MOTION_TRACKER_OT_{name}", (UndoStepOperator,), attributes)


CLASSES = tuple(_create_operator_class(step_name) for step_name in get_args(StepName))
