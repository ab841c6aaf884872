"""The SOAP 1.2 messages of FMCSA's ELD submission service."""

from collections.abc import Mapping
from dataclasses import dataclass
from uuid import uuid4
from xml.etree import ElementTree
from xml.sax.saxutils import escape

SERVICE_NAMESPACE = "http://www.fmcsa.dot.gov/schemas/FMCSA.ELD.Infrastructure"
ENVELOPE_NAMESPACE = "http://www.w3.org/2003/05/soap-envelope"
ADDRESSING_NAMESPACE = "http://www.w3.org/2005/08/addressing"
# `ErrorCount` includes notices about a correct file, so the status decides.
ACCEPTED_STATUSES = {"Valid", "Warning", "Information"}
MAX_REPORTED_ERROR_COUNT = 3


@dataclass(frozen=True)
class SubmissionResult:
    is_accepted: bool
    submission_id: str | None
    rejection_reason: str | None


def build_action(operation: str) -> str:
    return f"{SERVICE_NAMESPACE}/IELDSubmissionService/{operation}"


def build_envelope(url: str, operation: str, fields: Mapping[str, str]) -> str:
    # An XML parser turns a literal CR into LF, which would break the output file's line ends.
    entities = {"\r": "&#13;"}
    data = "".join(f"<{name}>{escape(value, entities)}</{name}>" for name, value in fields.items())
    return (
        f'<s:Envelope xmlns:s="{ENVELOPE_NAMESPACE}" xmlns:a="{ADDRESSING_NAMESPACE}">'
        "<s:Header>"
        f'<a:Action s:mustUnderstand="1">{build_action(operation)}</a:Action>'
        f"<a:MessageID>{uuid4().urn}</a:MessageID>"
        f"<a:ReplyTo><a:Address>{ADDRESSING_NAMESPACE}/anonymous</a:Address></a:ReplyTo>"
        f'<a:To s:mustUnderstand="1">{escape(url)}</a:To>'
        "</s:Header>"
        "<s:Body>"
        f'<{operation} xmlns="{SERVICE_NAMESPACE}"><data>{data}</data></{operation}>'
        "</s:Body>"
        "</s:Envelope>"
    )


def parse_result(response_body: bytes, operation: str) -> ElementTree.Element:
    result = ElementTree.fromstring(response_body).find(
        f".//{{{SERVICE_NAMESPACE}}}{operation}Result"
    )
    if result is None:
        raise ValueError(f"the response has no {operation}Result element")
    return result


def read_submission_result(result: ElementTree.Element) -> SubmissionResult:
    is_accepted = result.findtext("{*}Status") in ACCEPTED_STATUSES
    reasons = [
        ": ".join(filter(None, [error.findtext("{*}Message"), error.findtext("{*}Detail")]))
        for error in result.iterfind("{*}Errors/{*}ValidationError")
        if error.findtext("{*}ErrorType") == "Error"
    ]
    return SubmissionResult(
        is_accepted=is_accepted,
        submission_id=result.findtext("{*}SubmissionId"),
        rejection_reason="\n".join(reasons[:MAX_REPORTED_ERROR_COUNT]) or None,
    )
