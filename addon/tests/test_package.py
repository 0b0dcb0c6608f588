"""Blender's rules for extensions. test/integration/installation.test.ts installs the zip."""

import re
import subprocess
import sys
import unittest
import zipfile
from pathlib import Path

import phone_motion_tracker

from .network.server_fixture import create_temporary_directory

BUILD_SCRIPT_PATH = Path(__file__).parents[2] / "scripts" / "build_addon.py"


class PackageTest(unittest.TestCase):
    def setUp(self):
        self.archive_path = create_temporary_directory(self) / "addon.zip"
        command = [sys.executable, BUILD_SCRIPT_PATH, "--output", self.archive_path]
        subprocess.run(command, check=True, stdout=subprocess.DEVNULL)

    def read_archive_file(self, name):
        with zipfile.ZipFile(self.archive_path) as archive:
            return archive.read(f"phone_motion_tracker/{name}").decode()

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
