from typing import Annotated

from pydantic import StringConstraints

from corbel.schemas import RequestModel


class ReceiptSubmission(RequestModel):
    receipt: Annotated[str, StringConstraints(min_length=1)]
