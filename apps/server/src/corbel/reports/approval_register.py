from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from corbel.approvals.labels import format_linked_drawing
from corbel.approvals.models import DECIDED_STATUSES, Approval, ApprovalStatus
from corbel.drawings.models import DrawingRevision
from corbel.formatting import format_local_time
from corbel.reports.document import Content, Document, ImageRegistry
from corbel.reports.scope import ProjectScope


async def build_approval_register(scope: ProjectScope) -> Document:
    images = ImageRegistry(scope)
    content: Content = {"approvals": await describe_approvals(scope, images)}
    return Document("approval-register.typ", "Approval register", content, images)


async def list_approvals(scope: ProjectScope) -> Sequence[Approval]:
    """Return the requests in the order of their decisions, with the undecided ones last."""
    query = (
        select(Approval)
        .filter_by(project_id=scope.project.id)
        .order_by(Approval.responded_at, Approval.created_at, Approval.id)
    )
    return (await scope.session.scalars(query)).all()


async def describe_approvals(scope: ProjectScope, images: ImageRegistry) -> Content:
    approvals = await list_approvals(scope)
    revision_ids = select(Approval.revision_id).filter_by(project_id=scope.project.id)
    revisions = await scope.session.scalars(
        select(DrawingRevision).where(DrawingRevision.id.in_(revision_ids))
    )
    media_ids = {revision.id: revision.media_id for revision in revisions}
    return {
        "decisions": [
            describe_decision(scope, approval, describe_files(images, approval, media_ids))
            for approval in approvals
            if approval.status in DECIDED_STATUSES
        ],
        "pending": [
            {
                "title": approval.title,
                "type": approval.type.capitalize(),
                "asked_date": scope.format_local_date(approval.created_at),
            }
            for approval in approvals
            if approval.status == ApprovalStatus.PENDING
        ],
    }


def describe_decision(scope: ProjectScope, approval: Approval, files: list[Content]) -> Content:
    # The zone at the time of the decision, so that the register agrees with the client's receipt.
    time_zone = approval.time_zone or scope.studio.time_zone
    responded_at = approval.responded_at
    return {
        "reference": str(approval.id),
        "title": approval.title,
        "description": approval.description.strip(),
        "status": approval.status,
        "asked_time": format_local_time(approval.created_at, time_zone),
        "decided_time": responded_at and format_local_time(responded_at, time_zone),
        "responder_name": approval.responder_name or "Not given",
        "comment": approval.responder_comment,
        "chosen_option": approval.chosen_option_label,
        "files": files,
    }


def describe_files(
    images: ImageRegistry, approval: Approval, media_ids_by_revision: dict[UUID, UUID]
) -> list[Content]:
    photos: list[Content] = [
        {
            "name": get_photo_label(approval, photo_id),
            "image": images.add_photo(photo_id),
            "sha256": approval.photo_hashes[str(photo_id)],
            "is_chosen": photo_id == approval.chosen_photo_id,
        }
        for photo_id in approval.photo_ids
    ]
    if approval.revision_id is None:
        return photos
    drawing: Content = {
        "name": format_linked_drawing(approval),
        "image": images.add_photo(media_ids_by_revision[approval.revision_id]),
        "sha256": approval.revision_hash,
        "is_chosen": False,
    }
    return [drawing, *photos]


def get_photo_label(approval: Approval, photo_id: UUID) -> str:
    photo_number = approval.photo_ids.index(photo_id) + 1
    return approval.option_labels.get(str(photo_id), f"Photo {photo_number}")
