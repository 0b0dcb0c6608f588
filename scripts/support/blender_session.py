"""Run Python code that blenderSession.ts sends over a loopback socket, one JSON line per request and reply."""

import ast
import json
import os
import select
import socket
import sys
import traceback
from typing import Any

import bpy

BACKGROUND_POLL_INTERVAL_SECONDS = 0.004
WINDOWED_POLL_INTERVAL_SECONDS = 0.05

connection = socket.create_connection(("127.0.0.1", int(sys.argv[-1])))
request_lines = connection.makefile(encoding="utf-8")
namespace: dict[str, Any] = {"bpy": bpy}


def run_code(code: str) -> object:
    """Return the value of the last statement of `code` if it is an expression."""
    module = ast.parse(code)
    last_statement = module.body[-1]
    if not isinstance(last_statement, ast.Expr):
        exec(compile(module, "<request>", "exec"), namespace)
        return None
    module.body.pop()
    exec(compile(module, "<request>", "exec"), namespace)
    return eval(compile(ast.Expression(last_statement.value), "<request>", "eval"), namespace)


def serve_request(timeout_seconds: float) -> None:
    readable_sockets, _, _ = select.select([connection], [], [], timeout_seconds)
    if not readable_sockets:
        return
    line = request_lines.readline()
    if not line:
        # The parent process has exited, and nothing else would end this Blender.
        os._exit(0)
    request = json.loads(line)
    namespace.update(request["variables"])
    try:
        reply = json.dumps({"value": run_code(request["code"])}, default=list)
    except Exception:
        reply = json.dumps({"error": traceback.format_exc()})
    connection.sendall(f"{reply}\n".encode())


def poll_requests() -> float:
    serve_request(0)
    return WINDOWED_POLL_INTERVAL_SECONDS


def run_background_loop() -> None:
    """Poll the add-on's server too, because timers do not run without a window."""
    while True:
        serve_request(BACKGROUND_POLL_INTERVAL_SECONDS)
        if "server_runtime" in namespace:
            namespace["server_runtime"].poll_server()


if bpy.app.background:
    run_background_loop()
else:
    bpy.context.preferences.view.show_splash = False
    bpy.app.timers.register(poll_requests, persistent=True)
