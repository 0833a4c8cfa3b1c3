import asyncio
import secrets
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

from dealerlane.core.clock import get_current_time
from dealerlane.master_data.organisation import User

TEMPORARY_PASSWORD_LIFETIME = timedelta(days=7)
# No look-alike characters, because a temporary password is read out or retyped.
TEMPORARY_PASSWORD_ALPHABET = "abcdefghjkmnpqrstuvwxyz23456789"

# Argon2id with 19 MiB a hash. Two threads bound the memory that a burst of sign-ins takes.
_hasher = PasswordHasher(time_cost=2, memory_cost=19 * 1024, parallelism=1)
_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="argon2")


async def hash_password(password: str) -> str:
    return await asyncio.wrap_future(_executor.submit(_hasher.hash, password))


async def verify_password(user: User | None, password: str) -> bool:
    """Takes as long for a missing `user`, so that timing does not reveal which accounts exist."""
    if user is None:
        await hash_password(password)
        return False
    try:
        return await asyncio.wrap_future(
            _executor.submit(_hasher.verify, user.password_hash, password)
        )
    except VerifyMismatchError:
        return False


async def set_password(user: User, password: str) -> None:
    user.password_hash = await hash_password(password)
    user.password_expires_at = None


async def set_temporary_password(user: User) -> str:
    password = "".join(secrets.choice(TEMPORARY_PASSWORD_ALPHABET) for _ in range(12))
    user.password_hash = await hash_password(password)
    user.password_expires_at = get_current_time() + TEMPORARY_PASSWORD_LIFETIME
    return password
