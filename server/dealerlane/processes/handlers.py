from collections.abc import Awaitable, Callable, Mapping
from dataclasses import dataclass
from typing import Any

from dealerlane.access_control.principals import Context
from dealerlane.core.schemas import ApiModel
from dealerlane.processes.models import Process, ProcessType
from dealerlane.processes.schemas import ApprovalInput


@dataclass(frozen=True)
class ProcessHandler:
    """What a domain supplies for one process type.

    A reviewer may be outside the record's row scope, so handlers load it without a scope filter.
    The engine calls `approve` and `decline` with the dealer and the process locked, and with
    `process.state` already set to the outcome.
    """

    load_record: Callable[[Context, Process], Awaitable[ApiModel]]
    # May raise to refuse the approval. It returns the params of the history entry, if any.
    approve: Callable[[Context, Process, ApprovalInput], Awaitable[dict[str, Any] | None]]
    # Applies a rejection or a withdrawal.
    decline: Callable[[Context, Process], Awaitable[None]]


ProcessHandlers = Mapping[ProcessType, ProcessHandler]
