"""S/MIME layers (RFC 5751). Each function wraps a MIME entity in a new one."""

from email import policy
from email.message import EmailMessage
from pathlib import Path

from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.ciphers.algorithms import AES256
from cryptography.hazmat.primitives.serialization import Encoding, pkcs7
from cryptography.x509 import load_pem_x509_certificate

from mileward.roadside.keys import load_private_key


def encrypt_entity(entity: EmailMessage, recipient_certificate_path: Path) -> EmailMessage:
    enveloped_data = (
        pkcs7.PKCS7EnvelopeBuilder()
        .set_data(entity.as_bytes(policy=policy.SMTP))
        .set_content_encryption_algorithm(AES256)
        .add_recipient(load_pem_x509_certificate(recipient_certificate_path.read_bytes()))
        .encrypt(Encoding.DER, [pkcs7.PKCS7Options.Binary])
    )
    return build_pkcs7_entity(enveloped_data, "enveloped-data")


def sign_entity(entity: EmailMessage, certificate_path: Path, key_path: Path) -> EmailMessage:
    certificate = load_pem_x509_certificate(certificate_path.read_bytes())
    signed_data = (
        pkcs7.PKCS7SignatureBuilder()
        .set_data(entity.as_bytes(policy=policy.SMTP))
        .add_signer(certificate, load_private_key(key_path), hashes.SHA256())
        .sign(Encoding.DER, [pkcs7.PKCS7Options.Binary])
    )
    return build_pkcs7_entity(signed_data, "signed-data")


def build_pkcs7_entity(content: bytes, smime_type: str) -> EmailMessage:
    entity = EmailMessage()
    entity.set_content(
        content,
        "application",
        "pkcs7-mime",
        filename="smime.p7m",
        params={"smime-type": smime_type},
    )
    return entity
