import json

from dev.databases import SERVER_DIRECTORY
from dev.stand_in_coach import StandInCoach
from paceful_api.openapi import render_openapi
from tests.support import FIRST_PLAN_BODY, assert_error, post_plan, post_raw_body

BODY_AT_LIMIT = json.dumps(FIRST_PLAN_BODY).ljust(16 * 1024).encode()


class CrashingCoach(StandInCoach):
    async def write_wording(self, brief):
        raise RuntimeError("internal detail")


def test_unknown_path_gives_404(client):
    assert_error(client.get("/unknown"), 404, "not_found")


def test_wrong_method_gives_405(client):
    response = client.get("/plans")
    assert_error(response, 405, "method_not_allowed")
    assert response.headers["Allow"] == "POST"


def test_unhandled_exception_gives_500_without_details(start_app):
    response = post_plan(start_app(CrashingCoach()))
    assert_error(response, 500, "internal_error")
    assert "internal detail" not in response.text


def test_body_at_the_limit_is_accepted(client):
    assert post_raw_body(client, BODY_AT_LIMIT).status_code == 200


def test_body_over_the_limit_gives_413(client):
    assert_error(post_raw_body(client, BODY_AT_LIMIT + b" "), 413, "body_too_large")


def test_each_response_has_a_unique_request_id(client):
    responses = [client.get("/health"), client.get("/unknown"), post_plan(client, level=9)]
    assert len({response.headers["X-Request-Id"] for response in responses}) == 3


def test_dev_outcome_header_has_no_effect(client):
    assert post_plan(client, headers={"X-Dev-Outcome": "error"}).status_code == 200


def test_cross_origin_requests_are_not_allowed(client):
    response = post_plan(client, headers={"Origin": "http://localhost:8081"})
    assert "Access-Control-Allow-Origin" not in response.headers


def test_openapi_file_is_current():
    committed = (SERVER_DIRECTORY / "openapi.json").read_text()
    assert committed == f"{render_openapi()}\n", "Run: npm run generate:api"
