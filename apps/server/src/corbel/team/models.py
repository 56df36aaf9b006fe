from corbel.sync.models import StudioRecord


class Invitation(StudioRecord):
    __tablename__ = "invitations"
