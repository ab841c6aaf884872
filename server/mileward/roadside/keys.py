from functools import cache
from pathlib import Path

from cryptography.hazmat.primitives.asymmetric.rsa import RSAPrivateKey
from cryptography.hazmat.primitives.serialization import load_pem_private_key


@cache
def load_private_key(path: Path) -> RSAPrivateKey:
    """Read an unencrypted PEM key once, because validating it takes far longer than signing."""
    key = load_pem_private_key(path.read_bytes(), password=None)
    if not isinstance(key, RSAPrivateKey):
        raise TypeError(f"{path} must hold an RSA key, got {type(key).__name__}")
    return key
