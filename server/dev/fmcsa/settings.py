"""Settings that point the roadside transfer at the local receiver."""

import os
from datetime import UTC, datetime, timedelta
from pathlib import Path

from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from mileward.roadside.config import RoadsideSettings

RECEIVER_EMAIL_ADDRESS = "eld-receiver@example.com"


def ensure_identity(name: str) -> Path:
    """Return a PEM file with a key and its self-signed certificate, generated on first use."""
    path = Path(os.environ["MILEWARD_DATA_DIRECTORY"], f"{name}.pem")
    if not path.exists():
        path.write_bytes(generate_identity(name))
    return path


def generate_identity(name: str) -> bytes:
    key = rsa.generate_private_key(public_exponent=65537, key_size=2048)
    subject = x509.Name.from_rfc4514_string(f"CN=Mileward development {name}")
    now = datetime.now(UTC)
    certificate = (
        x509.CertificateBuilder()
        .subject_name(subject)
        .issuer_name(subject)
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(now - timedelta(days=1))
        .not_valid_after(now + timedelta(days=3650))
        .add_extension(x509.SubjectAlternativeName([x509.DNSName("localhost")]), critical=False)
        .sign(key, hashes.SHA256())
    )
    key_pem = key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    return key_pem + certificate.public_bytes(Encoding.PEM)


def build_roadside_settings(inbox_port: int) -> RoadsideSettings:
    # `model_construct` skips validation, which would refuse the loopback http:// address.
    return RoadsideSettings.model_construct(
        eld_registration_id="TEST",
        eld_identifier="MWDEV1",
        eld_private_key_path=ensure_identity("provider"),
        eld_certificate_path=ensure_identity("provider"),
        fmcsa_web_services_url=f"http://127.0.0.1:{inbox_port}/fmcsa/service",
        fmcsa_email_address=RECEIVER_EMAIL_ADDRESS,
        fmcsa_certificate_path=ensure_identity("receiver"),
        fmcsa_is_test=True,
    )
