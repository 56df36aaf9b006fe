from tests.factories import generate_email


def reuse_invitation_id(owner, project, caller):
    invitation = owner.invite_member(generate_email())
    return {"url": "/invitations", "json": {"id": invitation["id"], "email": generate_email()}}


def target_invitation(owner, project, caller):
    return {"url": f"/invitations/{owner.invite_member(generate_email())['id']}"}


def accept_invitation(owner, project, caller):
    return {"url": f"/invitations/{owner.invite_member(generate_email())['id']}/accept"}


def target_member(owner, project, caller):
    return {"url": f"/members/{owner.get_member()['id']}", "json": {"displayName": "Renamed"}}


def target_ownership(owner, project, caller):
    return {"url": f"/members/{owner.get_member()['id']}/transfer-ownership"}


CASES = [
    ("POST /invitations", reuse_invitation_id),
    ("DELETE /invitations/{invitation_id}", target_invitation),
    ("POST /invitations/{invitation_id}/accept", accept_invitation),
    ("PATCH /members/{member_id}", target_member),
    ("DELETE /members/{member_id}", target_member),
    ("POST /members/{member_id}/transfer-ownership", target_ownership),
]

UNSCOPED_ROUTES = [
    "DELETE /account",
    "GET /account/invitations",
    "DELETE /auth/other-sessions",
    "POST /projects/share/regenerate",
    "DELETE /studio",
    "POST /studio/plan",
]
