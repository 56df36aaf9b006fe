from corbel.formatting import format_weekday_date
from corbel.reports.document import Content, Document, ImageRegistry
from corbel.reports.scope import ProjectScope
from corbel.reports.snag_list import describe_snag, list_snags
from corbel.studios.models import Member
from corbel.visits.models import Visit


async def build_visit_report(scope: ProjectScope, visit: Visit, include_snags: bool) -> Document:
    images = ImageRegistry(scope)
    author = await scope.session.get_one(Member, visit.created_by)
    content: Content = {
        "date": format_weekday_date(visit.date),
        # Clients receive the report, so a sign-in email is not a fallback.
        "author": author.display_name or scope.studio.name,
        "note": visit.note.strip(),
        "photos": [images.add_photo(photo_id) for photo_id in visit.photo_ids],
        "snags": await describe_day_snags(scope, images, visit) if include_snags else None,
    }
    return Document("visit-report.typ", "Site visit report", content, images)


async def describe_day_snags(scope: ProjectScope, images: ImageRegistry, visit: Visit) -> Content:
    snags = await list_snags(scope)
    return {
        "opened": [
            describe_snag(scope, images, snag)
            for snag in snags
            if scope.get_local_date(snag.logged_at) == visit.date
        ],
        "closed": [
            describe_snag(scope, images, snag)
            for snag in snags
            if snag.closed_at and scope.get_local_date(snag.closed_at) == visit.date
        ],
    }
