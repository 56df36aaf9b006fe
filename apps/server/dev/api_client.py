"""A signed-in API client, for the demo seed and the tests."""

from datetime import UTC, datetime
from typing import Any
from uuid import uuid4

import httpx

from dev.mailers import Inbox
from dev.receipts import generate_receipt

Json = dict[str, Any]

# Shared, because loading the CA bundle takes 30 ms for each client.
SSL_CONTEXT = httpx.create_ssl_context(trust_env=False)


def generate_id() -> str:
    return str(uuid4())


class ApiClient(httpx.Client):
    email: str
    token: str
    studio: Json

    def __init__(self, base_url: str) -> None:
        # Each client states its own documentation-range address, as a proxy on loopback would,
        # so that clients do not share the hourly code limit of one IP address.
        suffix = uuid4().hex
        headers = {"X-Forwarded-For": f"2001:db8::{suffix[:4]}:{suffix[4:8]}"}
        super().__init__(
            base_url=base_url, headers=headers, timeout=60, trust_env=False, verify=SSL_CONTEXT
        )

    def sign_in(self, inbox: Inbox, email: str) -> Json:
        self.post_json("/auth/request-code", email=email)
        session = self.post_json("/auth/verify", email=email, code=inbox.get_latest_code(email))
        self.email = email
        self.token = session["token"]
        self.headers["Authorization"] = f"Bearer {self.token}"
        return session

    def post_json(self, path: str, **body: object) -> Json:
        return read_success(self.post(path, json=body))

    def patch_json(self, path: str, **body: object) -> Json:
        return read_success(self.patch(path, json=body))

    def create_studio(self, **fields: object) -> Json:
        defaults = {"name": "Studio Verandah", "currency": "INR", "timeZone": "Asia/Kolkata"}
        self.studio = self.post_json("/studio", id=generate_id(), **defaults | fields)
        return self.studio

    def upgrade_to_pro(self) -> None:
        """Needs a server with the fake receipt verifier."""
        self.studio = self.post_json("/studio/plan", receipt=generate_receipt())

    def invite_member(self, email: str) -> Json:
        return self.post_json("/invitations", id=generate_id(), email=email)

    def join_studio(self, owner: "ApiClient") -> Json:
        """Accept a new invitation from `owner`, and return the member."""
        member = self.post_json(f"/invitations/{owner.invite_member(self.email)['id']}/accept")
        self.studio = owner.studio
        return member

    def get_member(self) -> Json:
        member: Json = read_success(self.get("/auth/session"))["member"]
        return member

    def set_display_name(self, display_name: str) -> Json:
        return self.patch_json(f"/members/{self.get_member()['id']}", displayName=display_name)

    def create_project(self, **fields: object) -> Json:
        defaults = {
            "id": generate_id(),
            "name": "Courtyard House",
            "clientName": "Lake Road Estates",
        }
        return self.post_json("/projects", **defaults | fields)

    def post_media(
        self, owner_type: str, owner_id: str, content: bytes, media_id: str | None = None
    ) -> httpx.Response:
        fields = {"id": media_id or generate_id(), "ownerType": owner_type, "ownerId": owner_id}
        return self.post("/media", data=fields, files={"file": ("upload", content)})

    def upload_media(self, owner_type: str, owner_id: str, content: bytes) -> str:
        """Upload `content` and return its media id."""
        media_id: str = read_success(self.post_media(owner_type, owner_id, content))["id"]
        return media_id

    def create_visit(
        self, project: Json, photos: list[bytes] | None = None, **fields: object
    ) -> Json:
        body = build_visit_body(project, **fields)
        body["photoIds"] = [self.upload_media("visit", body["id"], photo) for photo in photos or []]
        return self.post_json("/visits", **body)

    def list_records(self, record_type: str) -> list[Json]:
        """Return the studio's current records of `record_type`, from the change feed."""
        records: list[Json] = []
        page: Json = {"cursor": "", "hasMore": True}
        while page["hasMore"]:
            page = read_success(self.get("/sync", params={"cursor": page["cursor"]}))
            changes = [change for change in page["changes"] if change["type"] == record_type]
            records.extend(change["record"] for change in changes if change["record"])
        return records


def build_visit_body(project: Json, **fields: object) -> Json:
    return {
        "id": generate_id(),
        "projectId": project["id"],
        "date": datetime.now(UTC).date().isoformat(),
        "note": "Second coat done.",
        "photoIds": [],
        **fields,
    }


def read_success(response: httpx.Response) -> Json:
    if not response.is_success:
        raise RuntimeError(f"{response.url.path} answered {response.status_code}: {response.text}")
    body: Json = response.json()
    return body
