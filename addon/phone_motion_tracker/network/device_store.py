"""The file that holds this computer's ID and the token hashes of remembered devices."""

import json
import os
import uuid
from pathlib import Path
from typing import Any, Literal

FORMAT_VERSION = 1

StoreIssue = Literal["unreadable", "newer_version", "write_failed"]


class DeviceStore:
    """Each change starts from the file's current content, because several Blenders can share the file."""

    def __init__(self, path: Path) -> None:
        self.path = path
        self.issue: StoreIssue | None = None
        self._document: dict[str, Any] = {"version": FORMAT_VERSION, "computerId": str(uuid.uuid4()), "devices": {}}
        self.reload_file()

    def get_computer_id(self) -> str:
        return self._document["computerId"]

    def get_device_names(self) -> dict[str, str]:
        """Return the names by token hash. An invalid record is skipped here and stays in the file."""
        return {
            token_hash: record["name"]
            for token_hash, record in self._document["devices"].items()
            if isinstance(record, dict) and isinstance(record.get("name"), str)
        }

    def reload_file(self) -> bool:
        """Read the file, and return whether it may be overwritten."""
        try:
            document = json.loads(self.path.read_bytes())
        except FileNotFoundError:
            document = self._document | {"devices": {}}
        except (OSError, ValueError, RecursionError):
            document = None
        read_issue = find_document_issue(document)
        if read_issue is not None or self.issue != "write_failed":
            self.issue = read_issue
        if read_issue is None:
            self._document = document
        return read_issue is None

    def save_computer_id(self) -> None:
        if self.reload_file() and not self.path.exists():
            self._write_devices({})

    def add_device(self, token_hash: str, name: str) -> bool:
        """Return whether the device was saved."""
        return self.reload_file() and self._write_devices(self._document["devices"] | {token_hash: {"name": name}})

    def remove_device(self, token_hash: str) -> None:
        is_writable = self.reload_file()
        if self._document["devices"].pop(token_hash, None) is not None and is_writable:
            self._write_devices(self._document["devices"])

    def _write_devices(self, devices: dict[str, Any]) -> bool:
        document = self._document | {"devices": devices}
        temporary_path = self.path.with_suffix(f".{os.getpid()}.tmp")
        try:
            self.path.parent.mkdir(parents=True, exist_ok=True)
            with temporary_path.open("w", encoding="utf-8") as file:
                json.dump(document, file, indent=2)
                file.flush()
                os.fsync(file.fileno())
            temporary_path.replace(self.path)
        except OSError:
            self.issue = "write_failed"
            return False
        self._document = document
        self.issue = None
        return True


def find_document_issue(document: object) -> StoreIssue | None:
    match document:
        case {"version": int(version)} if version > FORMAT_VERSION:
            return "newer_version"
        case {"version": version, "computerId": str(), "devices": dict()} if version == FORMAT_VERSION:
            return None
        case _:
            return "unreadable"
