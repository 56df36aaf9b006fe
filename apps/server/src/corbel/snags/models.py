from corbel.projects.models import ProjectRecord


class Snag(ProjectRecord):
    __tablename__ = "snags"
