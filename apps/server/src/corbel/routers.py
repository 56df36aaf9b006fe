"""Every router of the application."""

from corbel.auth.router import router as auth_router
from corbel.client_page.router import router as client_page_router
from corbel.feed.router import router as feed_router
from corbel.health.router import router as health_router
from corbel.media.router import router as media_router
from corbel.projects.router import router as projects_router
from corbel.studios.router import router as studios_router
from corbel.visits.client_router import router as client_visits_router
from corbel.visits.router import router as visits_router

ROUTERS = [
    health_router,
    auth_router,
    studios_router,
    projects_router,
    visits_router,
    media_router,
    feed_router,
    client_page_router,
    client_visits_router,
]
