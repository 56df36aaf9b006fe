from dev.fee_requests import (
    build_milestone_body,
    build_payment_request,
    create_milestone,
    create_payment,
)


def reference_project(owner, project, caller):
    return {"url": "/milestones", "json": build_milestone_body(project)}


def reuse_milestone_id(owner, project, caller):
    body = build_milestone_body(caller.create_project(), id=create_milestone(owner, project)["id"])
    return {"url": "/milestones", "json": body}


def target_milestone(owner, project, caller):
    return {"url": f"/milestones/{create_milestone(owner, project)['id']}", "json": {"name": "A"}}


def pay_milestone(owner, project, caller):
    return build_payment_request(create_milestone(owner, project))


def reuse_payment_id(owner, project, caller):
    payment_id = create_payment(owner, create_milestone(owner, project))
    return build_payment_request(create_milestone(caller, caller.create_project()), id=payment_id)


def target_payment(owner, project, caller):
    payment_id = create_payment(owner, create_milestone(owner, project))
    return {"url": f"/payments/{payment_id}", "json": {"amount": "1"}}


CASES = [
    ("POST /milestones", reference_project),
    ("POST /milestones", reuse_milestone_id),
    ("PATCH /milestones/{milestone_id}", target_milestone),
    ("DELETE /milestones/{milestone_id}", target_milestone),
    ("POST /milestones/{milestone_id}/payments", pay_milestone),
    ("POST /milestones/{milestone_id}/payments", reuse_payment_id),
    ("PATCH /payments/{payment_id}", target_payment),
    ("DELETE /payments/{payment_id}", target_payment),
]

UNSCOPED_ROUTES = []
