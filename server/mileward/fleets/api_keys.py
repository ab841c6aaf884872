import hashlib
import secrets


def generate_api_key() -> str:
    return f"mw_{secrets.token_urlsafe(32)}"


def hash_api_key(api_key: str) -> str:
    """A key has 256 random bits, so an unsalted hash is safe and can be looked up."""
    return hashlib.sha256(api_key.encode()).hexdigest()
