import hashlib
import json
import unittest
from pathlib import Path
from unittest.mock import patch

from phone_motion_tracker.network.device_store import DeviceStore

from .server_fixture import UNUSUAL_NAMES, create_temporary_directory


class DeviceStoreTest(unittest.TestCase):
    def setUp(self):
        self.path = create_temporary_directory(self) / "devices.json"

    def test_reads_version_1(self):
        store = DeviceStore(Path(__file__).parent / "fixtures" / "devices_version_1.json")

        self.assertEqual(store.get_computer_id(), "b3a7d1f0-52c4-4f86-8e19-7c0d9a6e4b21")
        self.assertEqual(store.get_device_names(), {hashlib.sha256(b"token-a").hexdigest(): "iPhone 17 Pro"})

    def test_keeps_names_in_any_script(self):
        for name in UNUSUAL_NAMES:
            with self.subTest(name):
                DeviceStore(self.path).add_device("hash", name)

                self.assertEqual(DeviceStore(self.path).get_device_names(), {"hash": name})

    def test_two_instances_agree_on_the_computer_id(self):
        first_store, second_store = DeviceStore(self.path), DeviceStore(self.path)

        first_store.save_computer_id()
        second_store.save_computer_id()

        self.assertEqual(first_store.get_computer_id(), second_store.get_computer_id())

    def test_two_instances_keep_each_others_changes(self):
        DeviceStore(self.path).add_device("hash-a", "A")
        first_store, second_store = DeviceStore(self.path), DeviceStore(self.path)

        first_store.add_device("hash-b", "B")
        second_store.remove_device("hash-a")
        first_store.add_device("hash-c", "C")

        self.assertEqual(DeviceStore(self.path).get_device_names(), {"hash-b": "B", "hash-c": "C"})

    def test_keeps_and_reports_a_file_that_it_cannot_use(self):
        for content, expected_issue in (
            (b'{"version": 1, "comp', "unreadable"),
            (b"\xff\x00\xfe", "unreadable"),
            (b'{"version": 1, "computerId": "a", "devices": []}', "unreadable"),
            (b'{"version": 2}', "newer_version"),
        ):
            with self.subTest(content):
                self.path.write_bytes(content)
                store = DeviceStore(self.path)

                store.save_computer_id()
                store.add_device("hash", "iPhone")

                self.assertEqual((store.issue, self.path.read_bytes()), (expected_issue, content))

    def test_an_invalid_record_does_not_cost_the_others(self):
        devices = {"hash-a": 5, "hash-b": {"name": "B"}, "hash-c": {"name": None}}
        self.path.write_text(json.dumps({"version": 1, "computerId": "a", "devices": devices}))

        self.assertEqual(DeviceStore(self.path).get_device_names(), {"hash-b": "B"})

    def test_a_failed_write_is_reported(self):
        store = DeviceStore(self.path)
        store.add_device("hash-a", "A")

        with patch("os.fsync", side_effect=OSError("no space left on device")):
            store.add_device("hash-b", "B")

        self.assertEqual(store.issue, "write_failed")

    def test_a_failed_write_keeps_the_previous_content(self):
        store = DeviceStore(self.path)
        store.add_device("hash-a", "A")

        with patch("os.fsync", side_effect=OSError("no space left on device")):
            store.add_device("hash-b", "B")

        self.assertEqual(DeviceStore(self.path).get_device_names(), {"hash-a": "A"})
