import asyncio
import socket
import subprocess
import sys
import threading
import time
from contextlib import contextmanager
from uuid import UUID

from sqlalchemy import text

from dev.databases import SERVER_DIRECTORY, connect_to_database
from dev.processes import LOOPBACK_HOST, PROCESS_TIMEOUT_SECONDS, create_environment
from dev.stand_in_coach import StandInCoach, select_wording
from paceful_api.coach.model import CoachBrief
from paceful_api.plans.progression import Goal

INSTALL_ID = UUID("7f0c2a9e-5b1d-4c3a-9e8f-2d6b4a1c0e57")
CLIENT_ADDRESS = "203.0.113.7"
ADDRESS_HASH_KEY = "test-address-hash-key-0123456789abcdef"
API_KEY = "test-api-key"
WAIT_TIMEOUT_SECONDS = 60

FIRST_PLAN_BODY = {
    "goal": "maintenance",
    "level": 1,
    "previousWeekIndex": None,
    "completionRate": None,
    "previousThemes": [],
}


def post_plan(client, install_id=INSTALL_ID, headers=None, **fields):
    all_headers = {"X-Install-Id": str(install_id), **(headers or {})}
    return client.post("/plans", json=FIRST_PLAN_BODY | fields, headers=all_headers)


def post_raw_body(client, content):
    headers = {"X-Install-Id": str(INSTALL_ID), "Content-Type": "application/json"}
    return client.post("/plans", content=content, headers=headers)


def assert_error(response, status, code):
    assert response.status_code == status
    assert set(response.json()) == {"code", "message"}
    assert response.json()["code"] == code


def get_themes(response):
    return [day["theme"] for day in response.json()["days"]]


def get_main_seconds(response):
    return sum(day["segments"][1]["durationSec"] for day in response.json()["days"])


def create_wording_output(**first_day_fields):
    """Return valid model output as a dict, with `first_day_fields` overriding the first day."""
    output = select_wording(CoachBrief(Goal.MAINTENANCE, 1, 1, [])).model_dump()
    output["days"][0].update(first_day_fields)
    return output


def execute_sql(url, statement, **parameters):
    with connect_to_database(url) as connection:
        result = connection.execute(text(statement), parameters)
        return result.all() if result.returns_rows else None


def wait_until(condition):
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, f"condition is false after {WAIT_TIMEOUT_SECONDS} s"
        time.sleep(0.01)


@contextmanager
def reserve_closed_port():
    """Yield a loopback port that refuses connections and that no other process can take."""
    with socket.socket() as reservation:
        reservation.bind((LOOPBACK_HOST, 0))
        yield reservation.getsockname()[1]


def run_module(arguments, settings):
    return subprocess.run(
        [sys.executable, "-m", *arguments],
        cwd=SERVER_DIRECTORY,
        env=create_environment(settings),
        capture_output=True,
        text=True,
        timeout=PROCESS_TIMEOUT_SECONDS,
    )


class BlockingCoach(StandInCoach):
    """Blocks its first call until `released` is set."""

    def __init__(self):
        self.entered = threading.Event()
        self.released = threading.Event()

    async def write_wording(self, brief):
        if not self.entered.is_set():
            self.entered.set()
            await asyncio.to_thread(self.released.wait, WAIT_TIMEOUT_SECONDS)
        return await super().write_wording(brief)
