"""Substitution of real ids and valid values into generated requests, so that they pass lookups."""

from functools import cached_property

from dev.api_client import generate_id
from dev.approval_requests import create_approval
from dev.drawing_requests import create_drawing, create_revision
from dev.fee_requests import create_milestone, create_payment
from dev.receipts import generate_receipt
from dev.snag_requests import create_snag
from tests.factories import build_photo, generate_email

SUBSTITUTION_PROBABILITY = 0.9
PHOTO = build_photo()
NON_MEMBER_OPERATIONS = {
    "POST /studio",
    "POST /invitations/{invitation_id}/accept",
    "DELETE /account",
}
# By the last literal segment of the route.
OWNER_TYPES = {
    "visits": "visit",
    "approvals": "approval",
    "snags": "snagBefore",
    "close": "snagAfter",
    "revisions": "drawingRevision",
}
# Values whose rules the OpenAPI file cannot express, by the end of their field's name.
VALID_VALUES = {
    "amount": ["0", "0.01", "300", "1000.50", "9999999999.99"],
    "date": ["1900-01-01", "2026-12-08", "2026-12-09"],
    "edat": ["1970-01-01T00:00:00Z", "2026-12-08T10:00:00+05:30", "2199-12-31T23:59:59Z"],
    "currency": ["INR", "JPY", "KWD", "XXX"],
    "timezone": ["UTC", "Pacific/Kiritimati", "Etc/GMT+12"],
    "decision": ["approved", "rejected"],
    "phone": ["+91 80 5550 0142"],
    "file": [PHOTO],
}


class CaseBinder:
    """Creates each of a studio's records when a request first refers to it."""

    def __init__(self, operation, owner, sign_in, random):
        self.owner = owner
        self.sign_in = sign_in
        self.random = random
        self.project = owner.create_project(showFeesToClient=True)
        self.path_values = {"project_id": self.project["id"], "token": self.project["shareToken"]}
        self.case_count = 0
        self.caller = sign_in() if operation.label in NON_MEMBER_OPERATIONS else owner
        if operation.label == "PATCH /members/{member_id}":
            self.path_values["member_id"] = owner.get_member()["id"]

    @cached_property
    def drawing(self):
        return create_drawing(self.owner, self.project)

    @cached_property
    def revision(self):
        return create_revision(self.owner, self.drawing, PHOTO, label="Initial")

    def create_record(self, parameter_name):
        owner, project = self.owner, self.project
        invited_email = generate_email() if self.caller is owner else self.caller.email
        factories = {
            "visit_id": lambda: owner.create_visit(project, [PHOTO])["id"],
            "media_id": lambda: self.revision["mediaId"],
            "drawing_id": lambda: self.drawing["id"],
            "revision_id": lambda: self.revision["id"],
            "approval_id": lambda: create_approval(owner, project)["id"],
            "snag_id": lambda: create_snag(owner, project, PHOTO)["id"],
            "milestone_id": lambda: create_milestone(owner, project)["id"],
            "payment_id": lambda: create_payment(owner, create_milestone(owner, project)),
            "invitation_id": lambda: owner.invite_member(invited_email)["id"],
            "member_id": lambda: self.sign_in().join_studio(owner)["id"],
        }
        return factories[parameter_name]()

    def should_substitute(self):
        return self.case_count == 1 or self.random.random() < SUBSTITUTION_PROBABILITY

    def bind_case(self, case):
        self.case_count += 1
        parameters = dict(case.path_parameters or {})
        for name in parameters:
            if name.endswith("_id") and name not in self.path_values:
                self.path_values[name] = self.create_record(name)
            if name in self.path_values and self.should_substitute():
                parameters[name] = self.path_values[name]
        case.path_parameters = parameters
        if isinstance(case.body, dict):
            segment = [segment for segment in case.path.split("/") if "{" not in segment][-1]
            path_ids = [self.path_values[name] for name in parameters if name.endswith("_id")]
            record_id = path_ids[0] if path_ids and "id" not in case.body else generate_id()
            case.body = self.bind_object(case.body, OWNER_TYPES.get(segment), record_id)

    def bind_object(self, fields, owner_type, record_id):
        bound_fields = {
            name: self.bind_value(name, value, owner_type, record_id)
            if value is not None and self.should_substitute()
            else value
            for name, value in fields.items()
        }
        labels, photo_ids = bound_fields.get("optionLabels"), bound_fields.get("photoIds")
        if isinstance(labels, dict) and isinstance(photo_ids, list):
            entries = zip(map(str, photo_ids), labels.values(), strict=False)
            bound_fields["optionLabels"] = dict(entries)
        return bound_fields

    def bind_value(self, name, value, owner_type, record_id):
        if isinstance(value, dict):
            return self.bind_object(value, owner_type, record_id)
        if name in ("photoIds", "addPhotoIds") and isinstance(value, list) and owner_type:
            indexes = range(2 if value else 1)
            return [self.owner.upload_media(owner_type, record_id, PHOTO) for _ in indexes]
        if name == "mediaId" and owner_type:
            return self.owner.upload_media(owner_type, record_id, PHOTO)
        if name in ("revisionId", "expectedRevisionId"):
            return self.revision["id"]
        if name.lower().endswith("email") and isinstance(value, str):
            return f"{value.partition('@')[0]}@{generate_id()}.example.com"
        for suffix, values in VALID_VALUES.items():
            if name.lower().endswith(suffix):
                return self.random.choice(values)
        values = {"id": record_id, "projectId": self.project["id"], "receipt": generate_receipt()}
        return values.get(name, value)
