"""The interface that a store adapter implements."""

from dataclasses import dataclass
from typing import Protocol

from corbel.studios.models import Plan


@dataclass(frozen=True)
class Purchase:
    # The same for every receipt of one subscription, renewals and restores included.
    id: str
    plan: Plan


class ReceiptVerifier(Protocol):
    async def verify_receipt(self, receipt: str) -> Purchase | None:
        """Return None for an invalid or expired `receipt`. Raise UnavailableError on an outage."""
