from dev.api_client import ApiClient, Json


def seed_fees(client: ApiClient, projects: dict[str, Json]) -> None:
    pass
