"""Every router of the application."""

from corbel.approvals.client_router import router as client_approvals_router
from corbel.approvals.router import router as approvals_router
from corbel.auth.router import router as auth_router
from corbel.client_page.router import router as client_page_router
from corbel.data_deletion.router import router as data_deletion_router
from corbel.drawings.client_router import router as client_drawings_router
from corbel.drawings.router import router as drawings_router
from corbel.export.router import router as export_router
from corbel.feed.router import router as feed_router
from corbel.fees.client_router import router as client_fees_router
from corbel.fees.router import router as fees_router
from corbel.health.router import router as health_router
from corbel.media.router import router as media_router
from corbel.plans.router import router as plans_router
from corbel.privacy.client_router import router as client_privacy_router
from corbel.projects.router import router as projects_router
from corbel.reports.router import router as reports_router
from corbel.snags.router import router as snags_router
from corbel.studios.router import router as studios_router
from corbel.team.router import router as team_router
from corbel.visits.client_router import router as client_visits_router
from corbel.visits.router import router as visits_router

ROUTERS = [
    health_router,
    auth_router,
    studios_router,
    projects_router,
    visits_router,
    drawings_router,
    approvals_router,
    snags_router,
    fees_router,
    reports_router,
    export_router,
    team_router,
    plans_router,
    data_deletion_router,
    media_router,
    feed_router,
    client_page_router,
    client_visits_router,
    client_drawings_router,
    client_approvals_router,
    client_fees_router,
    client_privacy_router,
]
