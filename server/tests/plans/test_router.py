import json

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.support import FIRST_PLAN_BODY, assert_error, post_plan, post_raw_body

LATER_PLAN_BODY = FIRST_PLAN_BODY | {"previousWeekIndex": 1, "completionRate": 1}

json_values = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | st.text(st.characters()),
    lambda children: st.lists(children, max_size=3) | st.dictionaries(st.text(), children),
    max_leaves=5,
)


def post_later_plan(client, fields):
    """Encode with the json module, which can write NaN and lone surrogates."""
    return post_raw_body(client, json.dumps(LATER_PLAN_BODY | fields))


def test_plan_has_seven_days_of_three_segments(client):
    days = post_plan(client).json()["days"]
    assert [day["dayNumber"] for day in days] == [1, 2, 3, 4, 5, 6, 7]
    for day in days:
        assert [segment["kind"] for segment in day["segments"]] == ["warmup", "main", "cooldown"]


def test_plan_has_exactly_the_contract_fields(client):
    plan = post_plan(client).json()
    day = plan["days"][0]
    assert set(plan) == {"days"}
    assert set(day) == {"dayNumber", "theme", "segments"}
    assert set(day["segments"][0]) == {"kind", "durationSec", "targetPaceSecPerKm", "cue"}


@pytest.mark.parametrize(
    "fields",
    [
        {"level": 5},
        {"completionRate": 0},
        {"previousWeekIndex": 1_000_000},
        {"previousThemes": ["é" * 80] * 7},
        {"previousThemes": ["'); DROP TABLE plan_progressions; --", "🚶"]},
    ],
)
def test_boundary_values_are_accepted(client, fields):
    assert post_later_plan(client, fields).status_code == 200


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("goal", "marathon"),
        ("goal", "\ud800"),
        ("goal", None),
        ("level", 0),
        ("level", 6),
        ("level", "3"),
        ("level", 2.5),
        ("level", True),
        ("previousWeekIndex", 0),
        ("previousWeekIndex", 2**63),
        ("previousWeekIndex", "1"),
        ("previousWeekIndex", None),
        ("completionRate", -0.01),
        ("completionRate", 1.01),
        ("completionRate", float("nan")),
        ("completionRate", float("inf")),
        ("completionRate", 10**400),
        ("completionRate", "0.5"),
        ("completionRate", True),
        ("completionRate", None),
        ("previousThemes", ["Theme"] * 8),
        ("previousThemes", ["a" * 81]),
        ("previousThemes", ["a\0b"]),
        ("previousThemes", ["a\ud800"]),
        ("previousThemes", [7]),
        ("previousThemes", "Theme"),
        ("previousThemes", None),
    ],
    ids=lambda value: ascii(value)[:24],
)
def test_invalid_value_is_rejected_and_its_field_is_named(client, field, value):
    response = post_later_plan(client, {field: value})
    assert_error(response, 422, "invalid_request")
    assert field in response.json()["message"]


@pytest.mark.parametrize("field", FIRST_PLAN_BODY)
def test_every_field_is_required(client, field):
    body = {name: value for name, value in FIRST_PLAN_BODY.items() if name != field}
    assert_error(post_raw_body(client, json.dumps(body)), 422, "invalid_request")


def test_first_plan_cannot_have_previous_themes(client):
    assert_error(post_plan(client, previousThemes=["Walk tall"]), 422, "invalid_request")


@pytest.mark.parametrize("name", ["weightKg", "previous_themes", "\ud800", "\0"], ids=ascii)
def test_unknown_field_is_rejected(client, name):
    assert_error(post_later_plan(client, {name: []}), 422, "invalid_request")


@pytest.mark.parametrize(
    "fields", [{"private": 1}, {"goal": "private"}, {"previousThemes": ["private" * 20]}]
)
def test_error_does_not_echo_the_body(client, fields):
    response = post_later_plan(client, fields)
    assert response.status_code == 422
    assert "private" not in response.text


@pytest.mark.parametrize(
    "content",
    [b"", b"{", b"null", b"[]", b'{"goal": "\xff"}', b"[" * 16000, b"9" * 5000],
    ids=lambda content: repr(content[:12]),
)
def test_body_that_is_not_a_json_object_is_rejected(client, content):
    assert_error(post_raw_body(client, content), 422, "invalid_request")


@pytest.mark.parametrize("headers", [{}, {"X-Install-Id": ""}, {"X-Install-Id": "phone-1"}])
def test_install_id_must_be_a_uuid(client, headers):
    response = client.post("/plans", json=FIRST_PLAN_BODY, headers=headers)
    assert_error(response, 422, "invalid_request")
    assert "X-Install-Id" in response.json()["message"]


def test_arbitrary_json_value_never_causes_a_server_error(start_app):
    client = start_app(plans_per_install_per_hour=10**6, plans_per_address_per_hour=10**6)

    @given(st.sampled_from(list(FIRST_PLAN_BODY)), json_values)
    def check_value(field, value):
        assert post_later_plan(client, {field: value}).status_code in {200, 422}

    check_value()
