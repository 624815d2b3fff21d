"""Adjusts the OpenAPI document that APIFlask derives from the routes."""

import json
import re
from typing import Any

from pydantic.json_schema import models_json_schema

from lemma.answers.schemas import AnswerEventSchema
from lemma.errors import ErrorResponseSchema

_REFERENCE_PREFIX = "#/components/schemas/"
_REFERENCED_NAME = re.compile(rf"(?<={_REFERENCE_PREFIX})[\w.]+")
_ERROR_RESPONSE = {
    "description": "The request failed. `error.code` names the cause.",
    "content": {"application/json": {"schema": {"$ref": f"{_REFERENCE_PREFIX}ErrorResponse"}}},
}


def process_openapi_document(document: Any) -> dict[str, Any]:
    document["components"]["schemas"] |= _create_undeclared_schemas()
    for path_item in document["paths"].values():
        for operation in path_item.values():
            _complete_operation(operation)
    return _shorten_schema_names(document)


def _create_undeclared_schemas() -> dict[str, Any]:
    """Return the schemas that no route declares as its output: errors and stream events."""
    _, root_schema = models_json_schema(
        [(ErrorResponseSchema, "serialization"), (AnswerEventSchema, "serialization")],
        ref_template=_REFERENCE_PREFIX + "{model}",
    )
    return dict(root_schema["$defs"])


def _complete_operation(operation: dict[str, Any]) -> None:
    operation["responses"]["default"] = _ERROR_RESPONSE
    for parameter in operation["parameters"]:
        if parameter["in"] == "path" and parameter["name"].endswith("_id"):
            parameter["schema"]["format"] = "uuid"


def _shorten_schema_names(document: dict[str, Any]) -> dict[str, Any]:
    """Rename each schema, and every reference to it."""
    components = document["components"]
    components["schemas"] = {
        _shorten_schema_name(name): schema for name, schema in components["schemas"].items()
    }
    text = _REFERENCED_NAME.sub(lambda match: _shorten_schema_name(match[0]), json.dumps(document))
    return dict(json.loads(text))


def _shorten_schema_name(name: str) -> str:
    """APIFlask repeats a nested schema per parent, as `ChatPageSchema.ChatSchema`: use `Chat`."""
    return name.rpartition(".")[2].removesuffix("Schema")
