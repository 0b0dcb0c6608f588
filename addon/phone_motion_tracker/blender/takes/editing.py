"""Commands that change a stored take. Each is one undo step."""

from ...network.messages import DeleteTake, RenameTake, SetActiveTake, SmoothTake
from ...network.replies import OkReply
from ..camera.idle_state import is_active_take, set_active_take
from ..undo_steps import push_undo_step
from .library import get_take, get_take_camera, list_takes, remove_take, rename_take, summarize_take
from .smoothing import smooth_take


def run_rename_command(command: RenameTake) -> OkReply:
    take = get_take(command.take_id)
    rename_take(take, command.name)
    push_undo_step("Rename Take")
    return OkReply(take=summarize_take(take))


def run_set_active_command(command: SetActiveTake) -> OkReply:
    take = get_take(command.take_id)
    set_active_take(get_take_camera(take), take)
    push_undo_step("Set Active Take")
    return OkReply(take=summarize_take(take))


def run_smooth_command(command: SmoothTake) -> OkReply:
    take = get_take(command.take_id, command.action_name)
    smooth_take(take, command.strength)
    push_undo_step("Smooth Keyframes")
    return OkReply(take=summarize_take(take))


def run_delete_command(command: DeleteTake) -> OkReply:
    take = get_take(command.take_id)
    if is_active_take(take):
        other_takes = [other for other in list_takes() if other.camera == take.camera and other != take]
        set_active_take(take.camera, other_takes[-1] if other_takes else None)
    remove_take(take)
    push_undo_step("Delete Take")
    return OkReply()
