"""The demo studio's site visits."""

from typing import NamedTuple

from dev.api_client import ApiClient, Json
from dev.seed.demo_media import get_relative_date, get_relative_time, read_photo


class DemoVisit(NamedTuple):
    day_offset: int
    note: str
    photo_names: list[str]
    is_visible: bool = True


VISITS_BY_PROJECT = {
    "Courtyard House": [
        DemoVisit(
            -142,
            "Ground floor slab shuttered and propped. Reinforcement checked before the pour.",
            ["structure-01", "structure-02", "structure-03"],
        ),
        DemoVisit(
            -79,
            "Brickwork is up to the ground floor slab. Openings checked against the drawings.",
            ["brickwork-01", "brickwork-02", "structure-03", "structure-02"],
        ),
        DemoVisit(
            -46, "First coat of plaster is on. Conduits are in.", ["plaster-02", "plaster-01"]
        ),
        DemoVisit(
            -32,
            "Second coat done. The stair wall is 6 mm out of plumb; raise it with the contractor.",
            ["plaster-01", "plaster-02", "brickwork-02"],
            is_visible=False,
        ),
        DemoVisit(
            -2,
            "Island top fitted and slat wall oiled. Pendants go live on Monday.",
            ["finished-01", "finished-03", "finished-02", "plaster-01"],
        ),
    ],
    "Hill Street Café": [
        DemoVisit(-18, "Counter and service points set out with the plumber.", []),
        DemoVisit(
            -4,
            "Back wall rebuilt in reclaimed brick. It stays exposed, with a clear sealer.",
            ["brickwork-01", "brickwork-02"],
        ),
    ],
    "Orchard Pavilion": [
        DemoVisit(
            -21, "Roof formwork is ready for the engineer.", ["structure-01", "structure-02"]
        ),
    ],
    "Garden Flat": [DemoVisit(-120, "Keys handed over.", ["finished-02"])],
}


def seed_visits(client: ApiClient, projects: dict[str, Json]) -> None:
    for project_name, visits in VISITS_BY_PROJECT.items():
        for visit in visits:
            client.create_visit(
                projects[project_name],
                photos=[read_photo(f"visit-{name}") for name in visit.photo_names],
                date=get_relative_date(visit.day_offset),
                loggedAt=get_relative_time(visit.day_offset).isoformat(),
                note=visit.note,
                visibleToClient=visit.is_visible,
            )
