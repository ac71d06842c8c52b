"""Password hashing, in a thread because one hash takes about a quarter of a second."""

import asyncio

from passlib.context import CryptContext

from dropline.core.runtime import Runtime


async def hash_password(runtime: Runtime, password: str) -> str:
    return await asyncio.to_thread(_create_context(runtime).hash, password)


async def verify_password(runtime: Runtime, password: str, password_hash: str | None) -> bool:
    """Take the time of one hash even without `password_hash`, so that timing reveals no account."""
    if password_hash is None:
        await hash_password(runtime, password)
        return False
    return await asyncio.to_thread(_create_context(runtime).verify, password, password_hash)


def _create_context(runtime: Runtime) -> CryptContext:
    # Plain bcrypt ignores everything after 72 bytes.
    return CryptContext(["bcrypt_sha256"], bcrypt_sha256__rounds=runtime.auth_policy.bcrypt_rounds)
