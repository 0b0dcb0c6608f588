"""Owns the running server and polls it from a timer.

Blender does not support long-lived threads, and a running modal operator suspends autosave.
"""

import errno
import time
from functools import cache
from pathlib import Path

import bpy

from ..network.device_store import DeviceStore
from ..network.interval_timer import IntervalTimer
from ..network.preview_stream import PreviewStream
from ..network.server import ListenError, Server
from .compatibility import ignore_sigpipe
from .preview_renderer import PreviewRenderer
from .scene_controller import get_scene_controller
from .sidebar import redraw_sidebars

# Just below the 5 ms for which Blender's idle event loop sleeps, so that every iteration polls.
POLL_INTERVAL_SECONDS = 0.004
IDLE_POLL_INTERVAL_SECONDS = 0.1
# A pose that arrives during Blender's sleep is delayed, and one that arrives during this wait is not. It is about as
# long as that sleep, which halves the median latency and delays Blender's own input by at most this much.
POSE_WAIT_SECONDS = 0.004
PANEL_REFRESH_INTERVAL_SECONDS = 0.25

_server: Server | None = None
_start_error: str | None = None
_panel_state: object = None
_panel_timer = IntervalTimer(PANEL_REFRESH_INTERVAL_SECONDS)


def get_server() -> Server | None:
    return _server


def get_start_error() -> str | None:
    return _start_error


@cache
def get_device_store() -> DeviceStore:
    return DeviceStore(Path(bpy.utils.user_resource("CONFIG"), "phone_motion_tracker", "devices.json"))


def start_server(bind_host: str, port: int) -> None:
    """Replace any running server. After a failure, get_start_error() describes it."""
    global _server, _start_error
    stop_server()
    ignore_sigpipe()
    controller = get_scene_controller()
    preview = PreviewStream(PreviewRenderer(controller.get_camera))
    try:
        _server = Server(bind_host, port, controller, preview, get_device_store())
    except ListenError as error:
        _start_error = describe_listen_error(error, bind_host)
    else:
        bpy.app.timers.register(poll_server, persistent=True)


def stop_server() -> None:
    global _server, _start_error
    if bpy.app.timers.is_registered(poll_server):
        bpy.app.timers.unregister(poll_server)
    if _server is not None:
        _server.close()
    _server = None
    _start_error = None


def poll_server() -> float | None:
    """The timer function. Timers do not run in background mode, where a script calls this in a loop."""
    if _server is None:
        return None
    _server.wait_for_pose(POSE_WAIT_SECONDS)
    _server.poll()
    # Blender unregisters a timer that raises.
    with _server.error_log:
        get_scene_controller().update()
    if _panel_timer.restart_if_due(time.monotonic()):
        with _server.error_log:
            redraw_panel_on_change(_server)
    return IDLE_POLL_INTERVAL_SECONDS if _server.is_idle() else POLL_INTERVAL_SECONDS


def redraw_panel_on_change(server: Server) -> None:
    global _panel_state
    panel_state = (
        server.get_connection_status(),
        list(server.access.pending_devices),
        server.access.pairing_code,
        server.discovery.addresses,
        server.error_log.last_error,
        get_device_store().issue,
    )
    if panel_state != _panel_state:
        _panel_state = panel_state
        redraw_sidebars()


def describe_listen_error(error: ListenError, bind_host: str) -> str:
    if error.errno == errno.EADDRINUSE:
        return f"Port {error.port} is in use. Stop the server in the other Blender, or choose another port."
    if error.errno == errno.EADDRNOTAVAIL:
        return f"{bind_host} is not an address of this computer. Choose another address."
    return f"The system refused port {error.port}. Choose another port, or allow Blender in your security software."
