import re

from corbel.approvals.models import Approval


def format_linked_drawing(approval: Approval) -> str | None:
    """Return, for example, "A-101 Ground Floor Plan, Rev B"."""
    label = approval.revision_label
    if label is None:
        return None
    name = " ".join(filter(None, [approval.sheet_number, approval.drawing_title]))
    return f"{name}, {label if re.match('rev', label, re.IGNORECASE) else f'Rev {label}'}"
