"""Adjusts the OpenAPI document that APIFlask derives from the routes."""

import json
import re
from typing import Any

from pydantic.json_schema import models_json_schema

from lemma.answers.schemas import AnswerEventSchema
from lemma.errors import ErrorResponseSchema

_REFERENCE_PREFIX = "#/components/schemas/"
_ERROR_RESPONSE = {
    "description": "The request failed. `error.code` names the cause.",
    "content": {"application/json": {"schema": {"$ref": f"{_REFERENCE_PREFIX}ErrorResponse"}}},
}


def process_openapi_document(document: Any) -> dict[str, Any]:
    _, shared = models_json_schema(
        [(ErrorResponseSchema, "serialization"), (AnswerEventSchema, "serialization")],
        ref_template=_REFERENCE_PREFIX + "{model}",
    )
    schemas = document["components"]["schemas"] | shared["$defs"]
    document["components"]["schemas"] = {
        _shorten_schema_name(name): schema for name, schema in schemas.items()
    }
    for path_item in document["paths"].values():
        for operation in path_item.values():
            operation["responses"]["default"] = _ERROR_RESPONSE
            for parameter in operation["parameters"]:
                if parameter["in"] == "path" and parameter["name"].endswith("_id"):
                    parameter["schema"]["format"] = "uuid"
    processed: dict[str, Any] = json.loads(
        re.sub(
            f"(?<={_REFERENCE_PREFIX})[\\w.]+",
            lambda match: _shorten_schema_name(match[0]),
            json.dumps(document),
        )
    )
    return processed


def _shorten_schema_name(name: str) -> str:
    """APIFlask repeats a nested schema per parent, as `ChatPageSchema.ChatSchema`: use `Chat`."""
    return name.rpartition(".")[2].removesuffix("Schema")
