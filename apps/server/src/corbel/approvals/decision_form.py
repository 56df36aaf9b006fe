"""The client's decision form. Any text parses, so an invalid form can be shown again as typed."""

import re
from typing import Annotated

from pydantic import AfterValidator, BaseModel, Field

from corbel.approvals.models import DECIDED_STATUSES, Approval, ApprovalStatus

MAX_FIELD_LENGTHS = {"name": 120, "comment": 4000}


def normalize_text(text: str) -> str:
    # A browser submits a line break as CRLF, but counts it as one character for `maxlength`.
    return re.sub(r"\r\n?", "\n", text).strip()


FormText = Annotated[str, AfterValidator(normalize_text)]


class DecisionForm(BaseModel):
    decision: str = Field("", description="`approved` or `rejected`.")
    option: str = Field("", description="The chosen photo's id, when the request has options.")
    name: FormText = ""
    comment: FormText = ""


def validate_form(form: DecisionForm, approval: Approval) -> dict[str, str]:
    """Return a message for the client under the name of each invalid field."""
    errors = {}
    if form.decision not in DECIDED_STATUSES:
        errors["decision"] = "Choose Approve or Reject."
    needs_option = form.decision == ApprovalStatus.APPROVED and approval.option_labels
    if needs_option and form.option not in approval.option_labels:
        errors["option"] = "Choose one option to approve."
    for field_name, max_length in MAX_FIELD_LENGTHS.items():
        text = getattr(form, field_name)
        if len(text) > max_length:
            errors[field_name] = (
                f"Shorten your {field_name} to {max_length:,} characters. It has {len(text):,}."
            )
        elif "\0" in text:
            errors[field_name] = (
                f"Your {field_name} had a hidden character, now removed. Check it and try again."
            )
    return errors
