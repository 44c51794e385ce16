"""JSON logs that hold no token, email or coordinate."""

import logging
import sys
import traceback

import structlog
from structlog.typing import EventDict, WrappedLogger


def describe_exception(_logger: WrappedLogger, _method_name: str, event: EventDict) -> EventDict:
    """Replace `exc_info` with its type and stack frames. A message can quote a user's input."""
    if exc_info := event.pop("exc_info", None):
        _, error, error_traceback = exc_info if isinstance(exc_info, tuple) else sys.exc_info()
        event["error_type"] = type(error).__name__
        event["error_stack"] = [
            f"{frame.filename}:{frame.lineno} {frame.name}"
            for frame in traceback.extract_tb(error_traceback)
        ]
    return event


def configure_logging(level: str) -> None:
    """Write this package's records and those of the libraries to stdout, one JSON object a line."""
    processors: list[structlog.typing.Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        describe_exception,
    ]
    structlog.configure(
        processors=[*processors, structlog.processors.JSONRenderer()],
        wrapper_class=structlog.make_filtering_bound_logger(level),
        logger_factory=structlog.WriteLoggerFactory(),
        cache_logger_on_first_use=True,
    )
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processor=structlog.processors.JSONRenderer(), foreign_pre_chain=processors
        )
    )
    # Below WARNING, libraries log URLs with their query strings, and WebSocket frames.
    handler.setLevel(logging.WARNING)
    logging.basicConfig(handlers=[handler], force=True)
    for name in ("uvicorn", "uvicorn.error", "uvicorn.access"):
        uvicorn_logger = logging.getLogger(name)
        uvicorn_logger.handlers.clear()
        uvicorn_logger.propagate = True
        uvicorn_logger.setLevel(logging.WARNING)
