"""Build the add-on as one zip that installs both as a legacy add-on and as an extension."""

import argparse
import re
import subprocess
import sys
import tempfile
import zipfile
from pathlib import Path

REPOSITORY_DIRECTORY = Path(__file__).resolve().parent.parent
PACKAGE_DIRECTORY = REPOSITORY_DIRECTORY / "addon" / "phone_motion_tracker"
MANIFEST_PATH = PACKAGE_DIRECTORY / "blender_manifest.toml"
OLDEST_BLENDER_PYTHON_VERSION = "3.10"


def read_wheel_paths() -> list[Path]:
    # tomllib needs Python 3.11, and macOS ships 3.9.
    relative_paths = re.findall(r'"\./(wheels/.+\.whl)"', MANIFEST_PATH.read_text(encoding="utf-8"))
    return [PACKAGE_DIRECTORY / relative_path for relative_path in relative_paths]


def download_wheel(wheel_path: Path) -> None:
    name, version = wheel_path.name.split("-")[:2]
    wheel_path.parent.mkdir(exist_ok=True)
    # The rename keeps a concurrent build from reading a partial file.
    with tempfile.TemporaryDirectory(dir=wheel_path.parent) as download_directory:
        command = [sys.executable, "-m", "pip", "download", "--quiet", "--no-deps", "--only-binary=:all:"]
        command += ["--python-version", OLDEST_BLENDER_PYTHON_VERSION, "--dest", download_directory]
        if subprocess.run([*command, f"{name}=={version}"]).returncode != 0:
            sys.exit(f"pip could not download {name}=={version}")
        Path(download_directory, wheel_path.name).replace(wheel_path)


def write_archive(output_path: Path, wheel_paths: list[Path]) -> None:
    output_path.parent.mkdir(parents=True, exist_ok=True)
    with zipfile.ZipFile(output_path, "w", zipfile.ZIP_DEFLATED) as archive:
        for path in [MANIFEST_PATH, *sorted(PACKAGE_DIRECTORY.rglob("*.py")), *wheel_paths]:
            archive.write(path, path.relative_to(PACKAGE_DIRECTORY.parent))


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--output", type=Path, default=REPOSITORY_DIRECTORY / "dist" / "phone_motion_tracker.zip")
    parser.add_argument("--wheels-only", action="store_true", help="make the source directory loadable; write no zip")
    arguments = parser.parse_args()

    wheel_paths = read_wheel_paths()
    for wheel_path in wheel_paths:
        if not wheel_path.exists():
            download_wheel(wheel_path)
    if not arguments.wheels_only:
        write_archive(arguments.output, wheel_paths)
        print(f"Wrote {arguments.output}")


if __name__ == "__main__":
    main()
