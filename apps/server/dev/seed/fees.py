"""The demo studio's milestones and payments."""

from typing import NamedTuple

from dev.api_client import ApiClient, Json
from dev.fee_requests import create_milestone, create_payment
from dev.seed.demo_media import get_relative_date


class DemoMilestone(NamedTuple):
    name: str
    billed_amount: str
    day_offset: int
    payments_by_day_offset: dict[int, str]


MILESTONES_BY_PROJECT = {
    "Courtyard House": [
        DemoMilestone("Concept design", "150000", -220, {-209: "150000"}),
        DemoMilestone("Working drawings", "200000", -160, {-148: "120000", -129: "80000"}),
        DemoMilestone("Site supervision", "200000", -25, {-18: "40000", -5: "20000"}),
    ],
    "Hill Street Café": [
        DemoMilestone("Concept design", "90000", -60, {-52: "90000"}),
        DemoMilestone("Joinery details", "65000", -9, {}),
    ],
    "Garden Flat": [DemoMilestone("Design and supervision", "240000", -120, {-101: "240000"})],
}


def seed_fees(client: ApiClient, projects: dict[str, Json]) -> None:
    for project_name, milestones in MILESTONES_BY_PROJECT.items():
        for milestone in milestones:
            record = create_milestone(
                client,
                projects[project_name],
                name=milestone.name,
                billedAmount=milestone.billed_amount,
                billedDate=get_relative_date(milestone.day_offset),
            )
            for day_offset, amount in milestone.payments_by_day_offset.items():
                create_payment(client, record, amount=amount, date=get_relative_date(day_offset))
