"""The demo studio's approval requests."""

from dev.api_client import ApiClient, Json
from dev.approval_requests import build_request_path, create_approval, create_choice
from dev.seed.demo_media import read_photo

# The decision and comment on the current revision of each sheet number.
DRAWING_DECISIONS = {
    "E-101": ("rejected", "Please add a light over the stair."),
    "A-101": ("approved", "Happy with the wider kitchen."),
}


def seed_approvals(client: ApiClient, projects: dict[str, Json]) -> None:
    project = projects["Courtyard House"]
    drawings = {drawing["sheetNumber"]: drawing for drawing in client.list_records("drawing")}
    labels = {record["id"]: record["label"] for record in client.list_records("drawingRevision")}
    for sheet_number, (decision, comment) in DRAWING_DECISIONS.items():
        revision_id = drawings[sheet_number]["currentRevisionId"]
        title = f"{drawings[sheet_number]['title']}, Rev {labels[revision_id]}"
        approval = create_approval(
            client, project, type="drawing", title=title, revisionId=revision_id
        )
        form = {"decision": decision, "name": project["clientName"], "comment": comment}
        path = build_request_path(project, approval)
        client.post(path, data=form, follow_redirects=True).raise_for_status()

    photos_by_label = {
        "White marble": read_photo("material-marble"),
        "Oak veneer": read_photo("material-oak-veneer"),
    }
    create_choice(client, project, photos_by_label, description="Both are within the budget.")
