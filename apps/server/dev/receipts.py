"""A stand-in for a store adapter. It accepts the receipts of the app's fake billing."""

import re
from uuid import uuid4

from corbel.plans.receipts import Purchase
from corbel.studios.models import Plan

RECEIPT_PATTERN = re.compile(r"fake-receipt:([0-9a-f-]{36})")


def generate_receipt() -> str:
    return f"fake-receipt:{uuid4()}"


class FakeReceiptVerifier:
    async def verify_receipt(self, receipt: str) -> Purchase | None:
        match = RECEIPT_PATTERN.fullmatch(receipt)
        return Purchase(match[1], Plan.PRO) if match else None
