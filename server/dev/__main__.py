"""The dev entry point: `python -m dev`."""

import sys

try:
    from dev.server import main
except ModuleNotFoundError as error:
    sys.exit(
        f"The Python package {error.name} is missing. From the repository root, run: "
        "python3 -m venv server/.venv && "
        "server/.venv/bin/pip install -r server/requirements-dev.txt"
    )

main()
