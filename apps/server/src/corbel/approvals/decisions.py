"""Recording of the client's decision, and the mail that reports it."""

from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from corbel.approvals.decision_form import DecisionForm
from corbel.approvals.labels import format_linked_drawing
from corbel.approvals.models import Approval, ApprovalStatus
from corbel.client_page.links import ClientLink
from corbel.database import get_current_time
from corbel.formatting import format_local_time
from corbel.mail.mailer import Mail
from corbel.mail.queue import enqueue_mail
from corbel.studios.models import Member, MemberRole


async def record_decision(
    session: AsyncSession, link: ClientLink, approval: Approval, form: DecisionForm, ip_hash: str
) -> None:
    """Apply a valid `form` to a pending `approval` that was read under the studio lock."""
    approval.status = ApprovalStatus(form.decision)
    approval.responded_at = get_current_time()
    approval.responder_name = form.name or None
    approval.responder_comment = form.comment or None
    approval.responder_ip_hash = ip_hash
    if approval.status == ApprovalStatus.APPROVED and approval.option_labels:
        approval.chosen_photo_id = UUID(form.option)
    approval.studio_name = link.studio.name
    approval.project_name = link.project.name
    approval.time_zone = link.studio.time_zone

    if recipient := await find_recipient(session, approval):
        local_time = format_local_time(approval.responded_at, approval.time_zone)
        enqueue_mail(session, approval.studio_id, build_mail(recipient, approval, local_time))


async def find_recipient(session: AsyncSession, approval: Approval) -> str | None:
    """Return the requester's email, or the owner's once the requester has left the studio."""
    is_requester = Member.id == approval.created_by
    return await session.scalar(
        select(Member.email)
        .where(Member.studio_id == approval.studio_id, Member.auth_subject.is_not(None))
        .where(or_(is_requester, Member.role == MemberRole.OWNER))
        .order_by(is_requester.desc())
        .limit(1)
    )


def build_mail(recipient: str, approval: Approval, local_time: str) -> Mail:
    # The mail has no client link: whoever it is forwarded to could decide other requests.
    values_by_label = {
        "Project": approval.project_name,
        "Drawing": format_linked_drawing(approval),
        "Option chosen": approval.chosen_option_label,
        "Time": local_time,
        "Comment": approval.responder_comment,
    }
    paragraphs = [
        f"{approval.responder_name or 'Your client'} {approval.status} “{approval.title}”.",
        "\n".join(f"{label}: {value}" for label, value in values_by_label.items() if value),
        "The decision is final. Open the request in Corbel to see its receipt.",
    ]
    subject = f"{approval.status.capitalize()}: {approval.title} ({approval.project_name})"
    return Mail(recipient, subject, "\n\n".join(paragraphs))
