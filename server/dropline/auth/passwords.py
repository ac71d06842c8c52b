"""Password hashing, in a thread because one hash takes about a quarter of a second."""

import asyncio

from passlib.hash import bcrypt_sha256

from dropline.core.runtime import Runtime


async def hash_password(runtime: Runtime, password: str) -> str:
    hasher = bcrypt_sha256.using(rounds=runtime.auth_policy.bcrypt_rounds)
    return await asyncio.to_thread(hasher.hash, password)


async def verify_password(runtime: Runtime, password: str, password_hash: str | None) -> bool:
    """Take the time of one hash even without `password_hash`, so that timing reveals no account."""
    if password_hash is None:
        await hash_password(runtime, password)
        return False
    return await asyncio.to_thread(bcrypt_sha256.verify, password, password_hash)
