"""The built zip."""

import os
import re
import subprocess
import sys
import unittest
import zipfile
from pathlib import Path

import bpy
import phone_motion_tracker

from .network.server_fixture import create_temporary_directory
from .network.socket_clients import find_free_port

BUILD_SCRIPT_PATH = Path(__file__).parents[2] / "scripts" / "build_addon.py"
INSTALL_SCRIPT = """
import bpy
bpy.ops.preferences.addon_install(filepath={archive_path!r})
bpy.ops.preferences.addon_enable(module="phone_motion_tracker")
bpy.ops.phone_motion_tracker.start_server(bind_host="127.0.0.1", port={port})
import wsproto
print(wsproto.__file__)
"""


class PackageTest(unittest.TestCase):
    def setUp(self):
        self.directory = create_temporary_directory(self)
        self.archive_path = self.directory / "addon.zip"
        command = [sys.executable, BUILD_SCRIPT_PATH, "--output", self.archive_path]
        subprocess.run(command, check=True, stdout=subprocess.DEVNULL)

    def read_archive_file(self, name):
        with zipfile.ZipFile(self.archive_path) as archive:
            return archive.read(f"phone_motion_tracker/{name}").decode()

    def test_installs_into_a_clean_profile_and_runs_on_its_own_wheels(self):
        script = INSTALL_SCRIPT.format(archive_path=str(self.archive_path), port=find_free_port())
        profile = {f"BLENDER_USER_{name}": str(self.directory) for name in ("RESOURCES", "CONFIG", "SCRIPTS")}

        blender = subprocess.run(
            [bpy.app.binary_path, "--background", "--python-exit-code", "1", "--python-expr", script],
            env=os.environ | profile,
            cwd=self.directory,
            capture_output=True,
            text=True,
        )

        self.assertEqual(blender.returncode, 0, blender.stderr)
        self.assertNotIn("Traceback", blender.stderr)
        self.assertIn(str(self.directory / "addons" / "phone_motion_tracker" / "wheels"), blender.stdout)

    def test_leaves_sys_path_alone_as_an_extension(self):
        module_globals = {
            "__name__": "bl_ext.user_default.phone_motion_tracker",
            "__file__": phone_motion_tracker.__file__,
        }
        expected_path = list(sys.path)

        exec(self.read_archive_file("__init__.py"), module_globals)

        self.assertEqual(sys.path, expected_path)

    def test_imports_itself_only_relatively_as_an_extension_must(self):
        for path in Path(phone_motion_tracker.__file__).parent.rglob("*.py"):
            with self.subTest(path.name):
                self.assertNotRegex(path.read_text(encoding="utf-8"), r"(from|import) phone_motion_tracker")

    def test_states_one_version(self):
        manifest_version = re.search(r'^version = "(.+)"', self.read_archive_file("blender_manifest.toml"), re.M)[1]

        self.assertEqual(phone_motion_tracker.VERSION, manifest_version)
        self.assertEqual(".".join(map(str, phone_motion_tracker.bl_info["version"])), manifest_version)
