"""The text that the coach model writes, and the rules that it must satisfy."""

import re
import unicodedata
from typing import Annotated, Self

from pydantic import AfterValidator, BaseModel, ConfigDict, Field, model_validator

from paceful_api.coach.banned_words import MEDICAL_WORDS, NUMBER_AND_UNIT_WORDS
from paceful_api.plans.progression import DAY_COUNT

MAX_THEME_LENGTH = 40
MAX_CUE_LENGTH = 140

# A run of anything but spaces and sentence punctuation, typographic apostrophe and dashes included.
WORD_PATTERN = re.compile(r"[^ .,!?;:'\u2019\u2013\u2014-]+")


def create_comparison_key(theme: str) -> str:
    """Themes have equal keys when they differ only in case, spacing or punctuation."""
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKC", theme).casefold()))


def normalize_spacing(text: str) -> str:
    return " ".join(unicodedata.normalize("NFKC", text).split())


def check_text(text: str, max_length: int) -> str:
    words = WORD_PATTERN.findall(text.lower())
    if not words or len(text) > max_length:
        raise ValueError(f"must contain words and at most {max_length} characters")
    if not "".join(words).isalpha():
        raise ValueError("must contain only letters and sentence punctuation")
    if not NUMBER_AND_UNIT_WORDS.isdisjoint(words):
        raise ValueError("must not contain a number or a unit")
    if not MEDICAL_WORDS.isdisjoint(words):
        raise ValueError("must not contain a medical term")
    return text


def parse_theme(text: str) -> str:
    """Return the theme in sentence case, without a final period."""
    return check_text(normalize_spacing(text).rstrip(". ").capitalize(), MAX_THEME_LENGTH)


def parse_cue(text: str) -> str:
    return check_text(normalize_spacing(text), MAX_CUE_LENGTH)


Cue = Annotated[str, AfterValidator(parse_cue)]


class DayWording(BaseModel):
    model_config = ConfigDict(extra="forbid")

    theme: Annotated[str, AfterValidator(parse_theme)]
    warmup_cue: Cue
    main_cue: Cue
    cooldown_cue: Cue


class WeekWording(BaseModel):
    """The themes and cues of a week's walks, in day order."""

    model_config = ConfigDict(extra="forbid")

    days: list[DayWording] = Field(min_length=DAY_COUNT, max_length=DAY_COUNT)

    @model_validator(mode="after")
    def check_distinct_themes(self) -> Self:
        if len({create_comparison_key(day.theme) for day in self.days}) < len(self.days):
            raise ValueError("every day must have a different theme")
        return self
