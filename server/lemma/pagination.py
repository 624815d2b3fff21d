"""Opaque cursors for keyset pagination."""

import base64
from typing import TypeVar

from pydantic import TypeAdapter
from pydantic_core import to_json

from lemma.errors import ApiError, ErrorCode

Key = TypeVar("Key")


def encode_cursor(key: object) -> str:
    return base64.urlsafe_b64encode(to_json(key)).decode()


def decode_cursor(cursor: str, key_type: TypeAdapter[Key]) -> Key:
    try:
        return key_type.validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError as error:
        raise ApiError(422, ErrorCode.INVALID_REQUEST, "cursor is malformed") from error
