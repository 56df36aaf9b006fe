"""The export's tables. A column that lists files also adds them to the archive."""

from uuid import UUID

from corbel.approvals.labels import format_linked_drawing
from corbel.drawings.naming import build_revision_file_name, format_drawing_name
from corbel.export.archive import ExportArchive
from corbel.export.records import IssuedRevision, ProjectRecords
from corbel.media.archives import ArchiveEntry
from corbel.media.file_names import sanitize_path_segment
from corbel.reports.approval_register import get_photo_label
from corbel.reports.scope import ProjectScope
from corbel.snags.models import Snag


def build_entries(scope: ProjectScope, records: ProjectRecords) -> list[ArchiveEntry]:
    archive = ExportArchive(scope)
    add_project(archive)
    for add_records in (add_visits, add_drawings, add_approvals, add_snags, add_fees):
        add_records(archive, records)
    if archive.missing_names:
        archive.add_table("Missing files", archive.missing_names, {"File": str})
    return archive.entries


def add_project(archive: ExportArchive) -> None:
    studio = archive.scope.studio
    archive.add_table(
        "Project",
        [archive.scope.project],
        {
            "Project": lambda project: project.name,
            "Client": lambda project: project.client_name,
            "Site address": lambda project: project.site_address,
            "Status": lambda project: project.status.name.replace("_", " ").capitalize(),
            "Created": lambda project: project.created_at,
            "Studio": lambda _: studio.name,
            "Currency": lambda _: studio.currency,
            "Time zone": lambda _: studio.time_zone,
        },
    )


def add_visits(archive: ExportArchive, records: ProjectRecords) -> None:
    archive.add_table(
        "Visits",
        records.visits,
        {
            "Date": lambda visit: visit.date,
            "Author": lambda visit: records.member_names[visit.created_by],
            "Note": lambda visit: visit.note,
            "Shown to client": lambda visit: visit.visible_to_client,
            "Logged": lambda visit: visit.logged_at,
            "Photos": lambda visit: archive.add_photos(visit.date, "Visit", visit.photo_ids),
        },
    )


def build_revision_path(item: IssuedRevision) -> str:
    directory_name = sanitize_path_segment(format_drawing_name(item.drawing))
    return f"Drawings/{directory_name}/{build_revision_file_name(*item)}"


def add_drawings(archive: ExportArchive, records: ProjectRecords) -> None:
    archive.add_table(
        "Drawings",
        records.revisions,
        {
            "Sheet": lambda item: item.drawing.sheet_number,
            "Title": lambda item: item.drawing.title,
            "Revision": lambda item: item.revision.label,
            "GFC": lambda item: item.revision.is_gfc,
            "Issued": lambda item: item.revision.uploaded_at,
            "Superseded": lambda item: item.revision.superseded_at,
            "File": lambda item: archive.add_file(
                build_revision_path(item), item.revision.media_id
            ),
        },
    )


def add_approvals(archive: ExportArchive, records: ProjectRecords) -> None:
    get_local_date = archive.scope.get_local_date
    archive.add_table(
        "Approvals",
        records.approvals,
        {
            "Request": lambda approval: approval.title,
            "Type": lambda approval: approval.type.capitalize(),
            "Description": lambda approval: approval.description,
            "Status": lambda approval: approval.status.capitalize(),
            "Asked by": lambda approval: records.member_names[approval.created_by],
            "Asked": lambda approval: approval.created_at,
            "Decided": lambda approval: approval.responded_at,
            "Withdrawn": lambda approval: approval.withdrawn_at,
            "Name": lambda approval: approval.responder_name,
            "Comment": lambda approval: approval.responder_comment,
            "Option chosen": lambda approval: approval.chosen_option_label,
            "Drawing": format_linked_drawing,
            "Drawing SHA-256": lambda approval: approval.revision_hash,
            "Photos": lambda approval: archive.add_photos(
                get_local_date(approval.created_at),
                f"Approval {approval.title}",
                approval.photo_ids,
            ),
            "Photo SHA-256": lambda approval: "\n".join(
                f"{get_photo_label(approval, photo_id)}: {approval.photo_hashes[str(photo_id)]}"
                for photo_id in approval.photo_ids
            ),
            "Reference": lambda approval: str(approval.id),
        },
    )


def describe_pin(snag: Snag, file_names: dict[UUID, str]) -> str | None:
    if snag.pin_revision_id is None:
        return None
    position = f"{snag.pin_x:.1%} across, {snag.pin_y:.1%} down"
    return f"{file_names[snag.pin_revision_id]}, page {snag.pin_page_number}, {position}"


def add_snags(archive: ExportArchive, records: ProjectRecords) -> None:
    get_local_date = archive.scope.get_local_date
    file_names = {item.revision.id: build_revision_file_name(*item) for item in records.revisions}
    archive.add_table(
        "Snags",
        records.snags,
        {
            "Number": lambda snag: snag.number,
            "Description": lambda snag: snag.description,
            "Location": lambda snag: snag.location,
            "Contractor": lambda snag: snag.contractor_name,
            "Contact": lambda snag: snag.contractor_contact,
            "Status": lambda snag: snag.status.capitalize(),
            "Due": lambda snag: snag.due_date,
            "Logged by": lambda snag: records.member_names[snag.created_by],
            "Logged": lambda snag: snag.logged_at,
            "Closed": lambda snag: snag.closed_at,
            "Pin": lambda snag: describe_pin(snag, file_names),
            "Before photos": lambda snag: archive.add_photos(
                get_local_date(snag.logged_at), f"Snag {snag.number} before", snag.photo_ids
            ),
            "After photos": lambda snag: archive.add_photos(
                get_local_date(snag.closed_at or snag.logged_at),
                f"Snag {snag.number} after",
                snag.after_photo_ids,
            ),
        },
    )


def add_fees(archive: ExportArchive, records: ProjectRecords) -> None:
    archive.add_table(
        "Milestones",
        records.milestones,
        {
            "Milestone": lambda milestone: milestone.name,
            "Billed": lambda milestone: milestone.billed_amount,
            "Billed on": lambda milestone: milestone.billed_date,
            "Received": lambda milestone: milestone.received_amount,
            "Last received on": lambda milestone: milestone.received_date,
            "Outstanding": lambda milestone: milestone.outstanding_amount,
            "Currency": lambda milestone: milestone.currency,
        },
    )
    archive.add_table(
        "Payments",
        records.received_amounts,
        {
            "Date": lambda entry: entry.date,
            "Milestone": lambda entry: entry.milestone_name,
            "Amount": lambda entry: entry.amount,
        },
    )
