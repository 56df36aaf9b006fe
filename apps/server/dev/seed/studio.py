"""The demo studio, created through the public API."""

from concurrent.futures import ThreadPoolExecutor

import psycopg

from dev.api_client import ApiClient, Json
from dev.mailers import RecordingMailer
from dev.seed.approvals import seed_approvals
from dev.seed.demo_media import DEMO_MEDIA_DIRECTORY
from dev.seed.drawings import seed_drawings
from dev.seed.fees import seed_fees
from dev.seed.history import backdate_records
from dev.seed.snags import pin_snags, seed_snags
from dev.seed.visits import seed_visits

DEMO_EMAIL = "demo@example.com"

PROJECTS = [
    ("Courtyard House", "Lake Road Estates", "Plot 14, Lake Road", "active"),
    ("Hill Street Café", "Hill Street Coffee Co.", "22 Hill Street", "active"),
    ("Orchard Pavilion", "Orchard Trust", "North Orchard, Mill Lane", "active"),
    ("Garden Flat", "Banyan Court Homes", "2B Banyan Court", "handedOver"),
]


def seed_demo_studio(server_url: str, mailer: RecordingMailer, database_url: str) -> list[Json]:
    """Create the demo studio unless it exists, and return its projects."""
    with ApiClient(server_url) as client:
        session = client.sign_in(mailer, DEMO_EMAIL)
        if session["member"] is None:
            client.create_studio()
            create_demo_team(client, mailer)
            create_demo_records(client)
            backdate_records(database_url, client.studio)
            discard_queued_mail(database_url, client.studio)
        projects: list[Json] = client.get("/projects").json()
        return projects


def discard_queued_mail(database_url: str, studio: Json) -> None:
    """Keep the seed's mail out of the console. The row locks wait for a send in progress."""
    with psycopg.connect(database_url) as connection:
        connection.execute("DELETE FROM queued_mail WHERE studio_id = %s", [studio["id"]])


def create_demo_records(client: ApiClient) -> None:
    client.upgrade_to_pro()
    client.patch_json("/studio", contactPhone="+91 80 5550 0142", contactEmail="studio@example.com")
    logo = (DEMO_MEDIA_DIRECTORY / "studio-logo.png").read_bytes()
    client.upload_media("studioLogo", client.studio["id"], logo)
    projects = {
        name: client.create_project(
            name=name, clientName=client_name, siteAddress=site_address, status=status
        )
        for name, client_name, site_address, status in PROJECTS
    }
    with ThreadPoolExecutor() as executor:
        independent_seeds = (seed_visits, seed_drawings, seed_snags, seed_fees)
        list(executor.map(lambda seed: seed(client, projects), independent_seeds))
    seed_approvals(client, projects)
    pin_snags(client)


def create_demo_team(owner: ApiClient, mailer: RecordingMailer) -> None:
    owner.set_display_name("Meera Rao")
    with ApiClient(str(owner.base_url)) as teammate:
        # The teammate is still in an earlier demo studio if its ownership was transferred.
        if teammate.sign_in(mailer, "teammate@example.com")["member"] is None:
            teammate.join_studio(owner)
            teammate.set_display_name("Arjun Nair")
    owner.invite_member("invitee@example.com")
