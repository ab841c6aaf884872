"""Verifies an output file's structure and check values, sharing no code with the app."""

SEGMENT_FIELD_COUNTS = {
    "ELD File Header Segment:": None,
    "User List:": 4,
    "CMV List:": 3,
    "ELD Event List:": 17,
    "ELD Event Annotations or Comments:": 6,
    "Driver's Certification/Recertification Actions:": 6,
    "Malfunctions and Data Diagnostic Events:": 8,
    "ELD Login/Logout Report:": 7,
    "CMV Engine Power-Up and Shut Down Activity:": 12,
    "Unidentified Driver Profile Records:": 15,
    "End of File:": None,
}
HEADER_FIELD_COUNTS = [5, 3, 3, 5, 2, 6, 4]

# The rows of each segment by title. A row's last field is its line check value.
Segments = dict[str, list[list[str]]]


def sum_characters(text: str) -> int:
    return sum(ord(character) - 48 for character in text if character.isalnum())


def rotate_low_byte(value: int) -> int:
    return (value << 3 | (value & 0xFF) >> 5) & 0xFF


def calculate_line_check(line: str) -> str:
    return f"{rotate_low_byte(sum_characters(line)) ^ 0x96:02X}"


def calculate_file_check(line_checks: list[str]) -> str:
    total = sum(int(line_check, 16) for line_check in line_checks)
    return f"{(rotate_low_byte(total >> 8) << 8 | rotate_low_byte(total)) ^ 0x969C:04X}"


def find_errors(content: str) -> list[str]:
    *lines, file_check = content.removesuffix("\r").split("\r")
    titles = list(SEGMENT_FIELD_COUNTS)
    if [line for line in lines if line in titles] != titles or lines[0] != titles[0]:
        return ["The segment titles are missing or out of order"]

    segments: Segments = {}
    for line in lines:
        if line in titles:
            rows = segments.setdefault(line, [])
        else:
            rows.append(line.split(","))
    return find_field_count_errors(segments) or [
        *find_line_and_file_check_errors(segments, file_check),
        *find_event_check_errors(segments),
    ]


def find_field_count_errors(segments: Segments) -> list[str]:
    if [len(row) - 1 for row in segments["ELD File Header Segment:"]] != HEADER_FIELD_COUNTS:
        return ["The header has the wrong number of lines or fields"]
    return [
        f"{title} row {row[0]} has {len(row) - 1} fields, expected {field_count}"
        for title, field_count in SEGMENT_FIELD_COUNTS.items()
        for row in segments[title]
        if field_count not in (None, len(row) - 1)
    ]


def find_line_and_file_check_errors(segments: Segments, file_check: str) -> list[str]:
    rows = [row for segment_rows in segments.values() for row in segment_rows]
    line_checks = [calculate_line_check(",".join(row[:-1])) for row in rows]
    errors = [
        f"The line check value of row {row[0]} is wrong"
        for row, expected in zip(rows, line_checks, strict=True)
        if row[-1] != expected
    ]
    if file_check != calculate_file_check(line_checks):
        errors.append("The file check value is wrong")
    return errors


def find_event_check_errors(segments: Segments) -> list[str]:
    """The unidentified profile's username is not in the file, so its events are not checked."""
    username = segments["ELD File Header Segment:"][0][2]
    unit_numbers = {row[0]: row[1] for row in segments["CMV List:"]}
    errors = []
    for row in segments["ELD Event List:"]:
        event_fields, cmv_order_number, event_check = row[3:11], row[12], row[16]
        text = "".join([*event_fields, unit_numbers.get(cmv_order_number, ""), username])
        if event_check != f"{rotate_low_byte(sum_characters(text)) ^ 0xC3:02X}":
            errors.append(f"The event check value of event {row[0]} is wrong")
    return errors
