"""Opens a crash file as text, whatever its compression and encoding."""

import gzip
import io
from pathlib import PurePosixPath
from typing import IO
from zipfile import ZipFile

from mileward.importing.encoding import CP1252_FALLBACK, detect_encoding
from mileward.importing.report import ImportInputError

GZIP_SIGNATURE = b"\x1f\x8b"
ZIP_SIGNATURE = b"PK\x03\x04"
TABLE_SUFFIXES = (".csv", ".tsv", ".txt")
FARS_TABLE_NAME = "accident.csv"


def read_signature(file: IO[bytes] | gzip.GzipFile) -> bytes:
    signature = file.read(len(ZIP_SIGNATURE))
    file.seek(0)
    return signature


def choose_zip_member(names: list[str]) -> str:
    """Return the FARS accident table, or else the archive's only table."""
    if "xl/workbook.xml" in names:
        raise ImportInputError("the file is an Excel workbook. Save it as CSV")
    paths = {name: PurePosixPath(name.lower()) for name in names if not name.startswith("__MACOSX")}
    candidates = [name for name, path in paths.items() if path.name == FARS_TABLE_NAME]
    for suffix in TABLE_SUFFIXES:
        candidates = candidates or [name for name, path in paths.items() if path.suffix == suffix]
    if len(candidates) != 1:
        raise ImportInputError(
            f"the archive must hold one {FARS_TABLE_NAME} or one CSV file, "
            f"got {', '.join(candidates or paths)}"
        )
    return candidates[0]


def decompress_file(file: IO[bytes]) -> IO[bytes] | gzip.GzipFile:
    """Go by the content, because browsers decompress a download without renaming it."""
    signature = read_signature(file)
    if signature == ZIP_SIGNATURE:
        archive = ZipFile(file)
        member_name = choose_zip_member(archive.namelist())
        try:
            return archive.open(member_name)
        except RuntimeError as error:  # An encrypted member or an unsupported compression method.
            raise ImportInputError(f"{error}. Extract {member_name} first") from None
    return gzip.GzipFile(fileobj=file, mode="rb") if signature.startswith(GZIP_SIGNATURE) else file


def open_as_text(file: IO[bytes], encoding: str | None) -> IO[str]:
    content = decompress_file(file)
    encoding = encoding or detect_encoding(read_signature(content))
    return io.TextIOWrapper(content, encoding, CP1252_FALLBACK, newline="")
