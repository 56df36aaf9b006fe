from corbel.approvals.models import Approval
from corbel.drawings.naming import format_revision_label


def format_linked_drawing(approval: Approval) -> str | None:
    """Return, for example, "A-101 Ground Floor Plan, Rev B"."""
    if approval.revision_label is None:
        return None
    name = " ".join(filter(None, [approval.sheet_number, approval.drawing_title]))
    return f"{name}, {format_revision_label(approval.revision_label)}"
