"""Opaque cursors for keyset pagination."""

import base64
from collections.abc import Callable, Sequence
from typing import TypeVar

from pydantic import TypeAdapter
from pydantic_core import to_json

from lemma.errors import ApiError, ErrorCode

Item = TypeVar("Item")
Key = TypeVar("Key")


def split_page(
    items: Sequence[Item], page_size: int, get_key: Callable[[Item], object]
) -> tuple[Sequence[Item], str | None]:
    """Return the page and the next page's cursor. Query `page_size + 1` items to detect one."""
    page = items[:page_size]
    if len(items) <= page_size:
        return page, None
    return page, base64.urlsafe_b64encode(to_json(get_key(page[-1]))).decode()


def decode_cursor(cursor: str, key_type: TypeAdapter[Key]) -> Key:
    try:
        return key_type.validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError as error:
        raise ApiError(422, ErrorCode.INVALID_REQUEST, "cursor is malformed") from error
