"""Opens a signed and encrypted transfer email. It does not verify the signature."""

from email import message_from_bytes, policy
from email.message import EmailMessage
from typing import Annotated

from cryptography import x509
from cryptography.hazmat import asn1
from cryptography.hazmat.primitives.serialization import pkcs7

from dev.fmcsa.settings import ensure_identity
from mileward.roadside.keys import load_private_key


# The three structures are those of RFC 5652, sections 3 and 5.
@asn1.sequence
class EncapsulatedContentInfo:
    content_type: x509.ObjectIdentifier
    content: Annotated[bytes, asn1.Explicit(0)]


@asn1.sequence
class SignedData:
    version: int
    digest_algorithms: asn1.TLV
    content_info: EncapsulatedContentInfo
    certificates: asn1.TLV
    signer_infos: asn1.TLV


@asn1.sequence
class ContentInfo:
    content_type: x509.ObjectIdentifier
    signed_data: Annotated[SignedData, asn1.Explicit(0)]


def decrypt_message(message: EmailMessage) -> EmailMessage:
    signed_data = asn1.decode_der(ContentInfo, message.get_content()).signed_data
    envelope = message_from_bytes(signed_data.content_info.content, policy=policy.default)
    identity_path = ensure_identity("receiver")
    content = pkcs7.pkcs7_decrypt_der(
        envelope.get_content(),
        x509.load_pem_x509_certificate(identity_path.read_bytes()),
        load_private_key(identity_path),
        [],
    )
    return message_from_bytes(content, policy=policy.default)
