"""Password hashing. Never call it inside a write transaction: it is slow by design."""

# Plain bcrypt ignores every byte after the 72nd; bcrypt_sha256 hashes the password first.
from passlib.hash import bcrypt_sha256


def hash_password(password: str, rounds: int) -> str:
    return bcrypt_sha256.using(rounds=rounds).hash(password)


def verify_password(password: str, password_hash: str) -> bool:
    return bcrypt_sha256.verify(password, password_hash)
