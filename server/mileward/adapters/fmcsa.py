"""FMCSA's two telematics transfer methods (49 CFR 395 subpart B, appendix A, 4.10.1)."""

import ssl
from email.message import EmailMessage
from typing import TypeVar
from xml.etree.ElementTree import Element

import httpx2

from mileward.adapters.mail import Mailer
from mileward.roadside import smime, soap
from mileward.roadside.config import RoadsideSettings
from mileward.roadside.models import RoadsideTransfer, TransferMethod

REQUEST_TIMEOUT_SEC = 20

ValueT = TypeVar("ValueT")


def require_setting(value: ValueT | None, name: str) -> ValueT:
    if value is None:
        raise ValueError(f"{name} is not set")
    return value


class FmcsaClient:
    def __init__(self, settings: RoadsideSettings, mailer: Mailer) -> None:
        self._settings = settings
        self._mailer = mailer

    def get_configured_methods(self) -> list[TransferMethod]:
        if self._settings.eld_registration_id is None:
            return []
        destinations: dict[TransferMethod, str | None] = {
            "web_services": self._settings.fmcsa_web_services_url,
            "email": self._settings.fmcsa_email_address,
        }
        return [method for method, destination in destinations.items() if destination]

    async def ping_service(self) -> None:
        """Raise unless the web service confirms the registration and the client certificate."""
        status = (await self._call_operation("Ping", {})).findtext("{*}Status")
        if status != "Success":
            raise ValueError(f"Ping returned the status {status}")

    async def submit_file(self, transfer: RoadsideTransfer) -> soap.SubmissionResult:
        fields = {
            "OutputFileBody": transfer.file_content,
            "OutputFileComment": transfer.routing_code,
            "OutputFilename": transfer.file_name,
            "Test": "true" if self._settings.fmcsa_is_test else "false",
            "Version": "V1",
        }
        return soap.read_submission_result(await self._call_operation("Submit", fields))

    async def email_file(self, transfer: RoadsideTransfer) -> None:
        settings = self._settings
        content = EmailMessage()
        content.set_content(transfer.routing_code)
        content.add_attachment(
            transfer.file_content.encode("ascii"),
            maintype="application",
            subtype="octet-stream",
            filename=f"{transfer.file_name}.{transfer.created_at:%Y%m%d}.{transfer.id.hex[:8]}.aes",
        )
        fmcsa_certificate_path = require_setting(
            settings.fmcsa_certificate_path, "FMCSA_CERTIFICATE_PATH"
        )
        message = smime.sign_entity(
            smime.encrypt_entity(content, fmcsa_certificate_path),
            require_setting(settings.eld_certificate_path, "ELD_CERTIFICATE_PATH"),
            require_setting(settings.eld_private_key_path, "ELD_PRIVATE_KEY_PATH"),
        )
        subject = f"ELD records from {settings.eld_registration_id}:{settings.eld_identifier}"
        message["Subject"] = f"TEST: {subject}" if settings.fmcsa_is_test else subject
        message["To"] = require_setting(settings.fmcsa_email_address, "FMCSA_EMAIL_ADDRESS")
        await self._mailer.send_message(message)

    async def _call_operation(self, operation: str, fields: dict[str, str]) -> Element:
        settings = self._settings
        url = require_setting(settings.fmcsa_web_services_url, "FMCSA_WEB_SERVICES_URL")
        # The service's schema fixes the order of the fields.
        data = {
            "ELDIdentifier": require_setting(settings.eld_identifier, "ELD_IDENTIFIER"),
            "ELDRegistrationId": require_setting(
                settings.eld_registration_id, "ELD_REGISTRATION_ID"
            ),
            **fields,
        }
        ssl_context = ssl.create_default_context()
        ssl_context.load_cert_chain(
            require_setting(settings.eld_certificate_path, "ELD_CERTIFICATE_PATH"),
            settings.eld_private_key_path,
        )
        action = soap.build_action(operation)
        async with httpx2.AsyncClient(verify=ssl_context, timeout=REQUEST_TIMEOUT_SEC) as client:
            response = await client.post(
                url,
                content=soap.build_envelope(url, operation, data),
                headers={"Content-Type": f'application/soap+xml; charset=utf-8; action="{action}"'},
            )
        return soap.parse_result(response.raise_for_status().content, operation)
