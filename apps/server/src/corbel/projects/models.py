import secrets
import string
from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from corbel.sync.models import StudioRecord


class ProjectStatus(StrEnum):
    ACTIVE = "active"
    HANDED_OVER = "handedOver"
    ARCHIVED = "archived"


SHARE_TOKEN_LENGTH = 32
# Letters and digits only: chat apps drop trailing punctuation from links and format `_text_`.
SHARE_TOKEN_ALPHABET = string.ascii_letters + string.digits


def generate_share_token() -> str:
    return "".join(secrets.choice(SHARE_TOKEN_ALPHABET) for _ in range(SHARE_TOKEN_LENGTH))


class Project(StudioRecord):
    __tablename__ = "projects"

    name: Mapped[str]
    client_name: Mapped[str]
    site_address: Mapped[str | None]
    status: Mapped[ProjectStatus]
    share_token: Mapped[str] = mapped_column(unique=True, default=generate_share_token)
    share_enabled: Mapped[bool] = mapped_column(default=True)
    show_fees_to_client: Mapped[bool] = mapped_column(default=False)
    # Midnight UTC on the date of the latest visit.
    last_visit_at: Mapped[datetime | None]


class ProjectRecord(StudioRecord):
    """A synced row that is deleted with its project."""

    __abstract__ = True

    project_id: Mapped[UUID] = mapped_column(
        ForeignKey("projects.id", ondelete="CASCADE"), index=True, sort_order=-1
    )
