"""Milestone and payment requests, for the demo seed, the benchmark and the tests."""

from dev.api_client import ApiClient, Json, generate_id


def build_milestone_body(project: Json, **fields: object) -> Json:
    return {
        "id": generate_id(),
        "projectId": project["id"],
        "name": "Concept design",
        "billedAmount": "1000",
        "receivedAmount": "0",
        **fields,
    }


def create_milestone(client: ApiClient, project: Json, **fields: object) -> Json:
    return client.post_json("/milestones", **build_milestone_body(project, **fields))


def build_payment_request(milestone: Json, **fields: object) -> Json:
    body = {"amount": "300", "date": "2026-12-08", **fields}
    return {"url": f"/milestones/{milestone['id']}/payments", "json": body}


def create_payment(client: ApiClient, milestone: Json, **fields: object) -> str:
    """Return the payment's id."""
    payment_id = generate_id()
    client.post(**build_payment_request(milestone, id=payment_id, **fields)).raise_for_status()
    return payment_id
