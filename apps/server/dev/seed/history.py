"""Backdating of the demo studio. The server stamps these times itself, so this uses SQL."""

from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

import psycopg

from dev.api_client import Json

# Each time is an offset from the start of today in the studio's time zone.
STUDIO_TIME = timedelta(days=-240, hours=10)
PROJECT_TIMES = {
    "Courtyard House": timedelta(days=-236, hours=11),
    "Garden Flat": timedelta(days=-228, hours=15),
    "Hill Street Café": timedelta(days=-74, hours=12),
    "Orchard Pavilion": timedelta(days=-48, hours=16),
}
REVISION_TIMES = {
    ("A-101", "A"): timedelta(days=-161, hours=17, minutes=20),
    ("A-201", "A"): timedelta(days=-38, hours=12, minutes=5),
    ("E-101", "A"): timedelta(days=-12, hours=15, minutes=48),
    ("A-101", "B"): timedelta(days=-3, hours=11, minutes=12),
}
# The request's time and the decision's, by status.
APPROVAL_TIMES = {
    "rejected": (
        timedelta(days=-12, hours=16, minutes=3),
        timedelta(days=-10, hours=9, minutes=17),
    ),
    "approved": (
        timedelta(days=-3, hours=11, minutes=26),
        timedelta(days=-2, hours=18, minutes=42),
    ),
    "pending": (timedelta(days=-1, hours=10, minutes=35), None),
}

DERIVED_TIME_STATEMENTS = (
    "UPDATE members SET created_at = (SELECT created_at FROM studios WHERE id = studio_id)",
    "UPDATE visits SET created_at = logged_at",
    "UPDATE snags SET created_at = logged_at",
    "UPDATE milestones SET created_at = billed_date",
    "UPDATE payments SET created_at = date",
    """UPDATE drawings SET created_at = (
        SELECT min(created_at) FROM drawing_revisions WHERE drawing_id = drawings.id
    )""",
    """UPDATE drawing_revisions AS revision SET superseded_at = (
        SELECT min(created_at) FROM drawing_revisions
        WHERE drawing_id = revision.drawing_id AND created_at > revision.created_at
    )""",
)


def backdate_records(database_url: str, studio: Json) -> None:
    """Bypasses the change feed, so it must run before any phone has pulled `studio`."""
    now = datetime.now(ZoneInfo(studio["timeZone"]))
    midnight = now.replace(hour=0, minute=0, second=0, microsecond=0)
    studio_id = studio["id"]
    with psycopg.connect(database_url) as connection:
        # This takes the studio lock first, as the preview job does.
        connection.execute(
            "UPDATE studios SET created_at = %s WHERE id = %s", [midnight + STUDIO_TIME, studio_id]
        )
        for name, offset in PROJECT_TIMES.items():
            connection.execute(
                "UPDATE projects SET created_at = %s WHERE studio_id = %s AND name = %s",
                [midnight + offset, studio_id, name],
            )
        for (sheet_number, label), offset in REVISION_TIMES.items():
            connection.execute(
                """UPDATE drawing_revisions SET created_at = %s WHERE label = %s AND drawing_id IN (
                    SELECT id FROM drawings WHERE studio_id = %s AND sheet_number = %s
                )""",
                [midnight + offset, label, studio_id, sheet_number],
            )
        for status, (request_offset, decision_offset) in APPROVAL_TIMES.items():
            responded_at = midnight + decision_offset if decision_offset else None
            connection.execute(
                """UPDATE approvals SET created_at = %s, responded_at = %s
                WHERE studio_id = %s AND upper(status) = upper(%s)""",
                [midnight + request_offset, responded_at, studio_id, status],
            )
        for statement in DERIVED_TIME_STATEMENTS:
            connection.execute(f"{statement} WHERE studio_id = %s", [studio_id])
