"""Password hashing. Never call it inside a write transaction: it is slow by design."""

from passlib.context import CryptContext

# Plain bcrypt ignores every byte after the 72nd; bcrypt_sha256 hashes the password first.
SCHEMES = ["bcrypt_sha256"]


def hash_password(password: str, rounds: int) -> str:
    return CryptContext(SCHEMES, bcrypt_sha256__rounds=rounds).hash(password)


def verify_password(password: str, password_hash: str) -> bool:
    return CryptContext(SCHEMES).verify(password, password_hash)
