"""File storage on any fsspec file system, such as a local directory or S3."""

import asyncio
import posixpath
from contextlib import suppress

import fsspec


class FileStorage:
    """Keys start with the partner id, so that one prefix holds all files of a partner."""

    def __init__(self, url: str) -> None:
        self._file_system, self._root = fsspec.url_to_fs(url)

    async def write_file(self, key: str, content: bytes) -> None:
        path = posixpath.join(self._root, key)
        await asyncio.to_thread(self._file_system.makedirs, posixpath.dirname(path), exist_ok=True)
        await asyncio.to_thread(self._file_system.pipe_file, path, content)

    async def read_file(self, key: str) -> bytes:
        path = posixpath.join(self._root, key)
        content: bytes = await asyncio.to_thread(self._file_system.cat_file, path)
        return content

    async def delete_files(self, prefix: str) -> None:
        path = posixpath.join(self._root, prefix)
        with suppress(FileNotFoundError):
            await asyncio.to_thread(self._file_system.rm, path, recursive=True)
