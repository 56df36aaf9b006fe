from enum import StrEnum

from sqlalchemy.orm import Mapped

from corbel.projects.models import ProjectRecord


class ApprovalStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    WITHDRAWN = "withdrawn"


class Approval(ProjectRecord):
    __tablename__ = "approvals"

    status: Mapped[ApprovalStatus]
