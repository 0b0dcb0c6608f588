"""Keeps an unexpected exception from stopping the server."""

import logging
from types import TracebackType

from .errors import ProtocolError

logger = logging.getLogger(__name__)


class ErrorLog:
    """As a context manager, it records and suppresses any Exception."""

    def __init__(self) -> None:
        self.last_error: str | None = None

    def __enter__(self) -> None:
        pass

    def __exit__(
        self, error_type: type[BaseException] | None, error: BaseException | None, traceback: TracebackType | None
    ) -> bool:
        if not isinstance(error, Exception):
            return False
        self._record_error(error)
        return True

    def convert_to_protocol_error(self, error: Exception) -> ProtocolError:
        if isinstance(error, ProtocolError):
            return error
        return ProtocolError(self._record_error(error), "internal_error")

    def _record_error(self, error: Exception) -> str:
        description = f"{type(error).__name__}: {error}"
        # A fault in the poll path repeats 250 times a second.
        if description != self.last_error:
            logger.error("Unexpected exception in Phone Motion Tracker", exc_info=error)
        self.last_error = description
        return description
