from uuid import UUID

from pydantic import Field

from mileward.roadside.models import TransferMethod, TransferStatus
from mileward.schemas import ApiModel

MAX_FILE_LENGTH = 900_000


class TransferConfiguration(ApiModel):
    registration_id: str | None
    eld_identifier: str | None
    methods: list[TransferMethod]
    is_operational: bool = Field(description="The server's last self-check is recent and passed.")


class AuthenticationRequest(ApiModel):
    digest: str = Field(
        pattern=r"^[0-9a-f]{64}$",
        description="SHA-256 of the output file without header line 7 and the file check value.",
    )


class AuthenticationResponse(ApiModel):
    registration_id: str
    eld_identifier: str
    authentication_value: str


class TransferRequest(ApiModel):
    id: UUID = Field(description="Chosen by the client, so that a repeated request sends once.")
    method: TransferMethod
    routing_code: str = Field(max_length=60, description="The comment of header line 7.")
    file_name: str = Field(pattern=r"^[A-Za-z_]{5}[0-9]{10}-[0-9A-Z]{9}$")
    file_content: str = Field(max_length=MAX_FILE_LENGTH, pattern=r"^[ -~\r]*\r$")


class TransferResponse(ApiModel):
    id: UUID
    status: TransferStatus
    rejection_reason: str | None
