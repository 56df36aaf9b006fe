"""Resolution of a share token to its project."""

import re
from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from corbel.context import Snapshot
from corbel.errors import NotFoundError
from corbel.media.models import Media
from corbel.media.variants import VariantWidth
from corbel.projects.models import SHARE_TOKEN_LENGTH, Project
from corbel.studios.models import Studio
from corbel.sync.sequencing import lock_studio

SHARE_TOKEN_PATTERN = re.compile(f"[A-Za-z0-9]{{{SHARE_TOKEN_LENGTH}}}")


@dataclass(frozen=True)
class ClientLink:
    studio: Studio
    project: Project
    logo: Media | None

    @property
    def path(self) -> str:
        return f"/c/{self.project.share_token}"

    def build_media_url(
        self, media_id: UUID, width: int | None = None, is_cropped: bool = False
    ) -> str:
        query = f"?width={width}{'&crop=1' if is_cropped else ''}" if width else ""
        return f"{self.path}/media/{media_id}{query}"

    def build_approval_url(self, approval_id: UUID) -> str:
        return f"{self.path}/approvals/{approval_id}"

    def build_srcset(self, media_id: UUID, is_cropped: bool) -> str:
        return ", ".join(
            f"{self.build_media_url(media_id, width, is_cropped)} {width}w"
            for width in VariantWidth
        )


class LinkInactiveError(Exception):
    """The token is unknown, replaced or disabled. All three get the same page."""


class ContentUnavailableError(Exception):
    """The link is active, but the requested record does not exist or is not visible."""

    def __init__(self, link: ClientLink) -> None:
        super().__init__(f"project_id={link.project.id} does not show the requested record")
        self.link = link


async def resolve_link(session: AsyncSession, token: str) -> ClientLink:
    if not SHARE_TOKEN_PATTERN.fullmatch(token):
        raise LinkInactiveError
    result = await session.execute(
        select(Studio, Project, Media)
        .join(Project, Project.studio_id == Studio.id)
        .outerjoin(Media, Media.id == Studio.logo_id)
        .where(Project.share_token == token, Project.share_enabled)
        .execution_options(populate_existing=True)
    )
    row = result.one_or_none()
    if row is None:
        raise LinkInactiveError
    return ClientLink(*row)


async def lock_link(session: AsyncSession, token: str) -> ClientLink:
    """Take the studio lock for a client's write. The link can be revoked while this waits."""
    link = await resolve_link(session, token)
    try:
        await lock_studio(session, link.studio.id)
    except NotFoundError as error:
        raise LinkInactiveError from error
    return await resolve_link(session, token)


async def get_active_link(token: str, session: Snapshot) -> ClientLink:
    return await resolve_link(session, token)


ActiveLink = Annotated[ClientLink, Depends(get_active_link)]
