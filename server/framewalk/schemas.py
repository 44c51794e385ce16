"""Base classes and field types that several domains' API schemas share."""

import enum
import unicodedata
from typing import Annotated

from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

XML_NONCHARACTERS = "\ufffe\uffff"
# The Unicode categories of letters, numbers, punctuation and symbols.
VISIBLE_CATEGORIES = ("L", "N", "P", "S")
# The Hangul fillers and the blank Braille pattern are in those categories, but draw nothing.
BLANK_CHARACTERS = "\u115f\u1160\u2800\u3164\uffa0"
# Zero-width spaces, direction marks and the emoji selector, which often surround copied text.
INVISIBLE_MARKS = "\u200b\u200e\u200f\u202a\u202b\u202c\u2066\u2067\u2068\u2069\ufe0f\ufeff"


class ResponseModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
        # Trying the alias first would raise and catch an AttributeError for each field of a row.
        validate_by_alias=False,
        validate_by_name=True,
    )


class RequestModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, allow_inf_nan=False, validate_by_name=True)


def reject_control_characters(text: str) -> str:
    """PostgreSQL cannot store NUL, and XML exports cannot hold the other control characters."""
    for char in text:
        is_control = unicodedata.category(char) == "Cc" and char not in "\t\n\r"
        if is_control or char in XML_NONCHARACTERS:
            raise ValueError(f"text contains the control character U+{ord(char):04X}")
    return text


def is_visible_character(char: str) -> bool:
    return (
        unicodedata.category(char).startswith(VISIBLE_CATEGORIES) and char not in BLANK_CHARACTERS
    )


def reject_invisible_text(text: str) -> str:
    if not any(map(is_visible_character, text)):
        raise ValueError("text has no visible character")
    return text


def strip_invisible_marks(text: str) -> str:
    return text.strip(INVISIBLE_MARKS)


def normalize_spaces(value: object) -> object:
    return " ".join(value.split()) if isinstance(value, str) else value


PrintableText = AfterValidator(reject_control_characters)
SingleLineText = BeforeValidator(normalize_spaces)
VisibleText = AfterValidator(reject_invisible_text)

Title = Annotated[
    str, StringConstraints(min_length=3, max_length=60), SingleLineText, PrintableText, VisibleText
]
SearchText = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=100),
    PrintableText,
    AfterValidator(strip_invisible_marks),
]
MediaPath = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_.-]{1,64}$")]
Latitude = Annotated[float, Field(ge=-90, le=90, allow_inf_nan=False)]
Longitude = Annotated[float, Field(ge=-180, le=180, allow_inf_nan=False)]


class Visibility(enum.StrEnum):
    PRIVATE = "private"
    PUBLIC = "public"
