import unicodedata
from typing import Annotated, Any

from pydantic import BaseModel, BeforeValidator, StringConstraints, model_validator

from framewalk.framies.models import Category
from framewalk.framies.schemas import Description
from framewalk.schemas import Latitude, Longitude, PrintableText, Title

# A coordinate has no thousands separator, so a comma in one is always the decimal mark.
NUMBER_REPLACEMENTS = str.maketrans({",": ".", "−": "-"})


def normalize_number(value: object) -> object:
    return value.translate(NUMBER_REPLACEMENTS) if isinstance(value, str) else value


def normalize_category(value: object) -> object:
    return value.lower() if isinstance(value, str) else value


class ImportRow(BaseModel):
    title: Title
    description: Description = ""
    category: Annotated[Category, BeforeValidator(normalize_category)] = Category.OTHER
    lat: Annotated[Latitude, BeforeValidator(normalize_number)]
    lng: Annotated[Longitude, BeforeValidator(normalize_number)]
    cover: str
    credit: Annotated[str, StringConstraints(max_length=200), PrintableText]

    @model_validator(mode="before")
    @classmethod
    def clean_values(cls, values: dict[str, Any]) -> dict[str, Any]:
        """Trim text, and treat an empty value as a missing one."""
        trimmed_values = {
            name: unicodedata.normalize("NFC", value).strip() if isinstance(value, str) else value
            for name, value in values.items()
        }
        return {name: value for name, value in trimmed_values.items() if value not in ("", None)}
