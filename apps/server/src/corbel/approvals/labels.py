from corbel.approvals.models import Approval
from corbel.drawings.naming import format_revision_label, join_drawing_name


def format_linked_drawing(approval: Approval) -> str | None:
    """Return, for example, "A-101 Ground Floor Plan, Rev B"."""
    if approval.drawing_title is None or approval.revision_label is None:
        return None
    name = join_drawing_name(approval.sheet_number, approval.drawing_title)
    return f"{name}, {format_revision_label(approval.revision_label)}"
