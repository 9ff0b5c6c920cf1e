"""Prints the OpenAPI document: `python -m paceful_api.openapi > openapi.json`."""

import json

from paceful_api.app import create_api


def render_openapi() -> str:
    return json.dumps(create_api().openapi(), indent=2)


if __name__ == "__main__":
    print(render_openapi())
