"""Reads and writes files under `STORAGE_URL`. Paths are relative to it."""

from contextlib import suppress

import fsspec
from fsspec.implementations.dirfs import DirFileSystem

from lemma.extensions import get_settings


def write_file(path: str, content: bytes) -> None:
    file_system = _get_file_system()
    file_system.makedirs(path.rpartition("/")[0], exist_ok=True)
    file_system.pipe_file(path, content)


def read_file(path: str) -> bytes:
    content: bytes = _get_file_system().cat_file(path)
    return content


def delete_path(path: str) -> None:
    """Delete a file, or a directory with its files. A missing `path` is not an error."""
    with suppress(FileNotFoundError):
        _get_file_system().rm(path, recursive=True)


def _get_file_system() -> DirFileSystem:
    # Other processes write to the same storage, so a cached directory listing would be stale.
    file_system, root = fsspec.url_to_fs(get_settings().storage_url, use_listings_cache=False)
    return DirFileSystem(root, file_system)
