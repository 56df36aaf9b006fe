from dev.api_client import ApiClient, Json


def seed_approvals(client: ApiClient, projects: dict[str, Json]) -> None:
    pass
