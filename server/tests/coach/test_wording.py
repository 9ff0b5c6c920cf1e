import pytest
from hypothesis import given
from hypothesis import strategies as st
from pydantic import TypeAdapter, ValidationError

from paceful_api.coach.wording import WeekWording, create_comparison_key, parse_cue, parse_theme
from paceful_api.plans.schemas import Theme
from tests.support import create_wording_output


@pytest.mark.parametrize(
    "text", ["The long way home", "The Long Way Home", " THE  LONG\nWAY\u00a0HOME. "]
)
def test_theme_is_normalized_to_sentence_case(text):
    assert parse_theme(text) == "The long way home"


@pytest.mark.parametrize("text", ["", " ", "...", "a" * 41, "Day 1", "Walk 🚶", "**Bold**"])
def test_invalid_theme_is_rejected(text):
    with pytest.raises(ValueError, match="must contain"):
        parse_theme(text)


@pytest.mark.parametrize(
    "text",
    [
        "Put one foot in front of the other.",
        "You\u2019re doing well \u2014 don't rush!",
        "Listen often, and feel healthy at the café.",
    ],
)
def test_ordinary_cue_is_unchanged(text):
    assert parse_cue(text) == text


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("Walk for 5.", "only letters"),
        ("Walk for \u0665.", "only letters"),
        ("Walk\0on.", "only letters"),
        ("<speak>Walk.</speak>", "only letters"),
        ("Take Twenty-one steps.", "number or a unit"),
        ("A few more minutes.", "number or a unit"),
        ("This lowers your blood pressure.", "medical term"),
        ("Time for fat-burning!", "medical term"),
        ("Walk on. " * 20, "at most 140"),
    ],
)
def test_invalid_cue_is_rejected(text, expected_message):
    with pytest.raises(ValueError, match=expected_message):
        parse_cue(text)


@given(st.text(st.characters(categories=["L", "Zs"]), max_size=45) | st.text())
def test_accepted_theme_is_valid_in_the_next_request(text):
    try:
        theme = parse_theme(text)
    except ValueError:
        return
    assert TypeAdapter(Theme).validate_python(theme) == theme


@pytest.mark.parametrize("variant", ["WARM DOWN", " warm   down ", "Warmdown", "Warm-down!"])
def test_comparison_ignores_case_spacing_and_punctuation(variant):
    assert create_comparison_key(variant) == create_comparison_key("Warm down")


def test_week_with_a_duplicate_theme_is_rejected():
    second_theme = create_wording_output()["days"][1]["theme"]
    with pytest.raises(ValidationError, match="different theme"):
        WeekWording.model_validate(create_wording_output(theme=second_theme.upper()))
