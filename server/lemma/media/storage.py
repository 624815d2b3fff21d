"""Reads and writes files under `STORAGE_URL`. Paths are relative to it."""

import sys
from collections.abc import Callable
from contextlib import suppress
from functools import cache
from threading import BoundedSemaphore
from typing import TypeVar

from fsspec import AbstractFileSystem, get_filesystem_class, url_to_fs
from fsspec.core import split_protocol

from lemma.concurrency import run_in_thread
from lemma.extensions import get_settings

# gevent's pool has 10 threads, and an S3 call needs a free one to resolve the host name.
MAX_CONCURRENT_OPERATIONS = 6

Result = TypeVar("Result")

_operation_slots = BoundedSemaphore(MAX_CONCURRENT_OPERATIONS)


def check_storage_url(url: str) -> None:
    """Exit unless a file system for the scheme of `url` is installed. It connects to nothing."""
    scheme, _ = split_protocol(url)
    try:
        get_filesystem_class(scheme)
    except (ValueError, ImportError):
        sys.exit(f"STORAGE_URL: scheme {scheme!r} is unknown, or its package is not installed")


def write_file(path: str, content: bytes) -> None:
    def write(file_system: AbstractFileSystem, full_path: str) -> None:
        file_system.makedirs(full_path.rpartition("/")[0], exist_ok=True)
        file_system.pipe_file(full_path, content)

    _run_operation(path, write)


def read_file(path: str) -> bytes:
    def read(file_system: AbstractFileSystem, full_path: str) -> bytes:
        content: bytes = file_system.cat_file(full_path)
        return content

    return _run_operation(path, read)


def delete_path(path: str) -> None:
    """Delete a file, or a directory with its files. A missing `path` is not an error."""

    def delete(file_system: AbstractFileSystem, full_path: str) -> None:
        with suppress(FileNotFoundError):
            file_system.rm(full_path, recursive=True)

    _run_operation(path, delete)


def _run_operation(path: str, operation: Callable[[AbstractFileSystem, str], Result]) -> Result:
    file_system, root = _open_file_system(get_settings().storage_url)
    # Under gevent, s3fs runs its event loop in the requests' thread and refuses calls from there.
    with _operation_slots:
        return run_in_thread(operation, file_system, f"{root}/{path}")


@cache
def _open_file_system(url: str) -> tuple[AbstractFileSystem, str]:
    # Other processes write to the same storage, so a cached directory listing would be stale.
    file_system, root = url_to_fs(url, use_listings_cache=False)
    return file_system, root.rstrip("/")
