from corbel.drawings.client_view import list_current_drawings
from corbel.reports.approval_register import describe_approvals
from corbel.reports.document import Content, Document, ImageRegistry
from corbel.reports.fee_statement import describe_fees
from corbel.reports.scope import ProjectScope
from corbel.reports.snag_list import count_snags, describe_locations, list_snags
from corbel.visits.client_view import find_cover_photo_id


async def build_handover_pack(scope: ProjectScope) -> Document:
    images = ImageRegistry(scope)
    snags = await list_snags(scope)
    cover_photo_id = await find_cover_photo_id(scope.session, scope.project)
    content: Content = {
        "cover": images.add_full_size("cover", cover_photo_id),
        "drawings": await describe_drawings(scope),
        "approvals": await describe_approvals(scope, images),
        "snag_counts": count_snags(scope, snags),
        "locations": describe_locations(scope, images, snags),
        "fees": await describe_fees(scope) if scope.project.show_fees_to_client else None,
    }
    return Document("handover-pack.typ", "Handover pack", content, images)


async def describe_drawings(scope: ProjectScope) -> list[Content]:
    return [
        {
            "sheet_number": current.drawing.sheet_number or "–",
            "title": current.drawing.title,
            "revision": current.revision_label,
            "is_gfc": current.revision.is_gfc,
            "issue_date": scope.format_local_date(current.revision.uploaded_at),
        }
        for current in await list_current_drawings(scope.session, scope.project)
    ]
