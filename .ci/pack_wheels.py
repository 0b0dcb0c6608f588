"""Repack installed pure-Python distributions as wheels, for a machine that reaches conda-forge but not PyPI.

Usage: python3 .ci/pack_wheels.py OUTPUT_DIRECTORY DISTRIBUTION...
"""

import shutil
import subprocess
import sys
import tempfile
from importlib import metadata
from pathlib import Path

INSTALLER_FILE_NAMES = {"INSTALLER", "REQUESTED", "direct_url.json"}


def pack_wheel(distribution_name: str, output_directory: Path) -> None:
    with tempfile.TemporaryDirectory() as staging_directory:
        for file in metadata.files(distribution_name) or []:
            # Paths that start with ".." are scripts and manual pages outside site-packages.
            if file.parts[0] == ".." or file.suffix == ".pyc" or file.name in INSTALLER_FILE_NAMES:
                continue
            staged_path = Path(staging_directory, file)
            staged_path.parent.mkdir(parents=True, exist_ok=True)
            shutil.copyfile(file.locate(), staged_path)
        subprocess.run([sys.executable, "-m", "wheel", "pack", staging_directory, "-d", output_directory], check=True)


if __name__ == "__main__":
    wheel_directory = Path(sys.argv[1])
    wheel_directory.mkdir(parents=True, exist_ok=True)
    for name in sys.argv[2:]:
        pack_wheel(name, wheel_directory)
