"""A fake of FMCSA's web service and mailbox."""

from typing import Annotated
from uuid import uuid4
from xml.etree import ElementTree
from xml.sax.saxutils import escape

from fastapi import APIRouter, Header, HTTPException, Request, Response

from dev.fmcsa.mail import decrypt_message
from dev.fmcsa.settings import RECEIVER_EMAIL_ADDRESS
from dev.fmcsa.validation import find_errors
from dev.smtp_server import Mailbox, read_plain_text
from mileward.roadside.models import TransferMethod
from mileward.roadside.soap import ENVELOPE_NAMESPACE, SERVICE_NAMESPACE, build_action
from mileward.schemas import ApiModel

MODELS_NAMESPACE = "http://www.fmcsa.dot.gov/schemas/FMCSA.ELD.Models"
PING_FIELDS = ["ELDIdentifier", "ELDRegistrationId"]
SUBMIT_FIELDS = [
    *PING_FIELDS,
    *("OutputFileBody", "OutputFileComment", "OutputFilename", "Test", "Version"),
]


class Submission(ApiModel):
    method: TransferMethod
    comment: str
    file_name: str
    errors: list[str]
    file_content: str


def create_fmcsa_router(mailbox: Mailbox) -> APIRouter:
    router = APIRouter(prefix="/fmcsa")
    web_submissions: list[Submission] = []

    @router.post("/service")
    async def call_service(request: Request, content_type: Annotated[str, Header()]) -> Response:
        envelope = ElementTree.fromstring(await request.body())
        if build_action("Ping") in content_type:
            read_fields(envelope, "Ping", PING_FIELDS)
            return build_response("Ping", "<Status>Success</Status>")
        fields = read_fields(envelope, "Submit", SUBMIT_FIELDS)
        submission = Submission(
            method="web_services",
            comment=fields["OutputFileComment"],
            file_name=fields["OutputFilename"],
            errors=find_errors(fields["OutputFileBody"]),
            file_content=fields["OutputFileBody"],
        )
        web_submissions.append(submission)
        return build_response("Submit", build_submit_result(submission.errors))

    @router.get("/submissions")
    async def list_submissions() -> list[Submission]:
        return web_submissions + read_email_submissions(mailbox)

    return router


def read_fields(envelope: ElementTree.Element, operation: str, names: list[str]) -> dict[str, str]:
    namespaces = {"s": ENVELOPE_NAMESPACE, "eld": SERVICE_NAMESPACE}
    elements = envelope.findall(f"s:Body/eld:{operation}/eld:data/*", namespaces)
    expected_tags = [f"{{{SERVICE_NAMESPACE}}}{name}" for name in names]
    if [element.tag for element in elements] != expected_tags:
        raise HTTPException(400, f"{operation} data must have the elements {names}, in this order")
    return {name: element.text or "" for name, element in zip(names, elements, strict=True)}


def build_submit_result(errors: list[str]) -> str:
    items = "".join(
        "<m:ValidationError><m:Detail/><m:End>0</m:End><m:ErrorType>Error</m:ErrorType>"
        f"<m:Line>0</m:Line><m:Message>{escape(error)}</m:Message><m:Start>0</m:Start>"
        "</m:ValidationError>"
        for error in errors
    )
    return (
        f"<ErrorCount>{len(errors)}</ErrorCount>"
        f'<Errors xmlns:m="{MODELS_NAMESPACE}">{items}</Errors>'
        f"<Status>{'Error' if errors else 'Valid'}</Status>"
        f"<SubmissionId>{uuid4()}</SubmissionId>"
    )


def build_response(operation: str, result: str) -> Response:
    return Response(
        f'<s:Envelope xmlns:s="{ENVELOPE_NAMESPACE}"><s:Body>'
        f'<{operation}Response xmlns="{SERVICE_NAMESPACE}">'
        f"<{operation}Result>{result}</{operation}Result>"
        f"</{operation}Response></s:Body></s:Envelope>",
        media_type="application/soap+xml",
    )


def read_email_submissions(mailbox: Mailbox) -> list[Submission]:
    submissions = []
    for message in mailbox.messages:
        if message["To"] != RECEIVER_EMAIL_ADDRESS:
            continue
        content = decrypt_message(message)
        [attachment] = content.iter_attachments()
        file_content = attachment.get_content().decode("ascii")
        submissions.append(
            Submission(
                method="email",
                comment=read_plain_text(content).strip(),
                file_name=attachment.get_filename(""),
                errors=find_errors(file_content),
                file_content=file_content,
            )
        )
    return submissions
