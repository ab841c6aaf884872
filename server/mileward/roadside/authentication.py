"""The ELD authentication value (49 CFR 395 subpart B, appendix A, 7.14).

It is the hexadecimal RSA PKCS #1 v1.5 signature, with SHA-256, of `<ELD username>:<digest>`.
`digest` is the hexadecimal SHA-256 of the file without header line 7 and the file check value.
"""

import hashlib
import hmac

from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import padding

from mileward.errors import ApiError, InvalidInputError
from mileward.roadside.config import RoadsideSettings
from mileward.roadside.keys import load_private_key
from mileward.roadside.schemas import AuthenticationResponse, TransferRequest

# The segment title is at index 0, so header line N is at index N.
DRIVER_LINE_INDEX = 1
AUTHENTICATION_LINE_INDEX = 7


class TransferNotConfiguredError(ApiError):
    status_code = 409
    code = "transfer_not_configured"


def sign_digest(
    settings: RoadsideSettings, eld_username: str, digest: str
) -> AuthenticationResponse:
    key_path = settings.eld_private_key_path
    if not (settings.eld_registration_id and settings.eld_identifier and key_path):
        raise TransferNotConfiguredError("the server has no ELD registration and private key")
    signature = load_private_key(key_path).sign(
        f"{eld_username}:{digest}".encode(), padding.PKCS1v15(), hashes.SHA256()
    )
    return AuthenticationResponse(
        registration_id=settings.eld_registration_id,
        eld_identifier=settings.eld_identifier,
        authentication_value=signature.hex().upper(),
    )


def verify_output_file(
    settings: RoadsideSettings, eld_username: str, request: TransferRequest
) -> None:
    """Raise `InvalidInputError` unless the file is the one that was signed for `eld_username`."""
    lines = request.file_content.splitlines(keepends=True)
    try:
        _, _, file_username, *_ = lines[DRIVER_LINE_INDEX].split(",")
        registration_id, eld_identifier, authentication_value, comment, _ = lines[
            AUTHENTICATION_LINE_INDEX
        ].split(",")
    except (IndexError, ValueError):
        raise InvalidInputError("fileContent has no complete header segment") from None
    if file_username != eld_username:
        raise InvalidInputError(f"fileContent must have the ELD username {eld_username}")
    if comment != request.routing_code:
        raise InvalidInputError("routingCode differs from the comment in header line 7")

    signed_lines = lines[:AUTHENTICATION_LINE_INDEX] + lines[AUTHENTICATION_LINE_INDEX + 1 : -1]
    digest = hashlib.sha256("".join(signed_lines).encode()).hexdigest()
    # PKCS #1 v1.5 is deterministic, so signing again reproduces a valid value.
    expected = sign_digest(settings, eld_username, digest)
    if (registration_id, eld_identifier) != (expected.registration_id, expected.eld_identifier):
        raise InvalidInputError("fileContent has another registration ID or ELD identifier")
    if not hmac.compare_digest(authentication_value, expected.authentication_value):
        raise InvalidInputError("the authentication value does not match fileContent")
