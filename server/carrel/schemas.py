import re
from typing import Annotated

from pydantic import BaseModel, BeforeValidator, ConfigDict
from pydantic.alias_generators import to_camel

# PostgreSQL stores neither NUL characters nor unpaired surrogates.
UNSTORABLE_CHARACTERS = re.compile("[\x00\ud800-\udfff]")


def remove_unstorable_characters(value: object) -> object:
    return UNSTORABLE_CHARACTERS.sub("", value) if isinstance(value, str) else value


# Place after the length constraints in Annotated, so that they stay in the JSON schema.
CLEAN_TEXT = BeforeValidator(remove_unstorable_characters)
CleanText = Annotated[str, CLEAN_TEXT]


class ApiModel(BaseModel):
    """Base of every request and response body: snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class ErrorBody(ApiModel):
    code: str
    message: str
