"""Removal of share tokens from the request paths that uvicorn logs."""

import logging
import re

SHARE_PATH_PATTERN = re.compile(r"/c/[^/?\s\"]+", re.IGNORECASE)


def redact_share_tokens(record: logging.LogRecord) -> bool:
    if isinstance(record.args, tuple):
        record.args = tuple(
            SHARE_PATH_PATTERN.sub("/c/[redacted]", value) if isinstance(value, str) else value
            for value in record.args
        )
    return True


def install_log_redaction() -> None:
    for logger_name in ("uvicorn.access", "uvicorn.error"):
        logging.getLogger(logger_name).addFilter(redact_share_tokens)
