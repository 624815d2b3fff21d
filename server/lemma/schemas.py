"""The base class and field types of request and response schemas."""

from typing import Annotated, Any

import pycountry
from pydantic import AfterValidator, BaseModel, BeforeValidator, ConfigDict, Field
from pydantic.alias_generators import to_camel

from lemma.text import clean_text, collapse_whitespace, truncate_graphemes


class Schema(BaseModel):
    """Has camelCase JSON names, and validates from a model instance."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


def _clean_value(value: Any) -> Any:
    return clean_text(value) if isinstance(value, str) else value


def _validate_language_code(code: str) -> str:
    if pycountry.languages.get(alpha_2=code) is None:
        raise ValueError(f"{code!r} is not an ISO 639-1 code")
    return code


def limit_length(*, min_length: int = 0, max_length: int) -> AfterValidator:
    """Return a validator of a text's length in grapheme clusters."""

    def validate_length(text: str) -> str:
        # Counting every cluster of a long text would take quadratic time for flag emoji.
        if len(text) < min_length or truncate_graphemes(text, max_length) != text:
            raise ValueError(f"length is outside {min_length} to {max_length}")
        return text

    return AfterValidator(validate_length)


CleanText = Annotated[str, BeforeValidator(_clean_value)]
SingleLineText = Annotated[CleanText, AfterValidator(collapse_whitespace)]
LanguageCode = Annotated[str, Field(pattern="^[a-z]{2}$"), AfterValidator(_validate_language_code)]
