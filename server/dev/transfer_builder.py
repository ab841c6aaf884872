"""Builds roadside transfers in the format that a phone uploads."""

import hashlib
from collections.abc import Callable, Sequence
from uuid import uuid4

from dev.fmcsa.validation import SEGMENT_FIELD_COUNTS, calculate_file_check, calculate_line_check

EVENT_FIELDS = "1,1,1,1,3,010827,141200,12,0.4,37.34,-121.89,0,1,1,0,0,00"


def join_lines(lines: Sequence[str]) -> str:
    return "".join(f"{line}\r" for line in lines)


def append_line_check(line: str) -> str:
    return f"{line},{calculate_line_check(line)}"


def build_signed_transfer(
    method: str = "web_services",
    routing_code: str = "IL 4821",
    *,
    sign_digest: Callable[[str], dict[str, str]],
    username: str,
    event_count: int = 0,
) -> dict[str, str]:
    """`sign_digest` returns the response body of `POST /roadside/authentication-values`."""
    header_fields = [
        f"Driver,Demo,{username},CA,D1234567",
        ",,",
        "214,1M8GDM9AXKP042788,5310",
        "1234567,Smith & Sons <Freight>,8,000000,08",
        "BOL 77,0",
        "010827,141200,37.34,-121.89,412078,9214.6",
    ]
    header = [append_line_check(fields) for fields in header_fields]
    events = [append_line_check(EVENT_FIELDS)] * event_count
    header_title, *body = SEGMENT_FIELD_COUNTS
    first_event_index = body.index("ELD Event List:") + 1
    body[first_event_index:first_event_index] = events

    digest = hashlib.sha256(join_lines([header_title, *header, *body]).encode()).hexdigest()
    header.append(append_line_check(",".join([*sign_digest(digest).values(), routing_code])))
    file_check = calculate_file_check([line[-2:] for line in header + events])
    return {
        "id": str(uuid4()),
        "method": method,
        "routingCode": routing_code,
        "fileName": "Drive6728010827-000000000",
        "fileContent": join_lines([header_title, *header, *body, file_check]),
    }
