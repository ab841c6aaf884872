"""Decoding of text files as Windows programs save them."""

import codecs

CP1252_FALLBACK = "cp1252_fallback"


def decode_as_cp1252(error: UnicodeError) -> tuple[str, int]:
    """Codec error handler. Excel's plain CSV format is Windows-1252 in the US."""
    if not isinstance(error, UnicodeDecodeError):
        raise error
    return error.object[error.start : error.end].decode("cp1252", "replace"), error.end


codecs.register_error(CP1252_FALLBACK, decode_as_cp1252)


def detect_encoding(prefix: bytes) -> str:
    has_utf16_mark = prefix.startswith((codecs.BOM_UTF16_LE, codecs.BOM_UTF16_BE))
    return "utf-16" if has_utf16_mark else "utf-8-sig"


def decode_text(content: bytes) -> str:
    return content.decode(detect_encoding(content), CP1252_FALLBACK)
