"""Operator commands: `corbel <command>`."""

import argparse
import asyncio

from sqlalchemy import NullPool, create_engine, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession, create_async_engine
from sqlalchemy.orm import Session

from corbel.auth.models import Account
from corbel.database import PURGE_LOCK_KEY, acquire_advisory_lock, build_driver_url
from corbel.settings import DatabaseSettings, load_settings
from corbel.studios.models import Member, Plan, Studio
from corbel.sync.sequencing import lock_studio


def rotate_sync_epoch(database_url: str) -> None:
    engine = create_engine(build_driver_url(database_url), poolclass=NullPool)
    with Session(engine) as session, session.begin():
        session.execute(update(Studio).values(sync_epoch=func.gen_random_uuid()))


async def set_plan(database_url: str, email: str, plan: Plan) -> Studio:
    engine = create_async_engine(build_driver_url(database_url), poolclass=NullPool)
    async with AsyncSession(engine, expire_on_commit=False) as session, session.begin():
        studio_id = await session.scalar(
            select(Member.studio_id).join(Account).where(Account.email == email.strip().lower())
        )
        if studio_id is None:
            raise SystemExit(f"email={email!r} is not a member of any studio")
        studio = await lock_studio(session, studio_id)
        studio.plan = plan
    return studio


async def run_with_purges_paused(database_url: str, command: list[str]) -> int:
    """Run `command` while no job removes media files, and return its exit status."""
    engine = create_async_engine(build_driver_url(database_url), poolclass=NullPool)
    # If the connection and its lock are lost meanwhile, the commit raises.
    async with AsyncSession(engine) as session, session.begin():
        await acquire_advisory_lock(session, PURGE_LOCK_KEY)
        process = await asyncio.create_subprocess_exec(*command)
        return await process.wait()


def run_command() -> None:
    parser = argparse.ArgumentParser(prog="corbel")
    commands = parser.add_subparsers(dest="command", required=True)
    commands.add_parser("rotate-sync-epoch", help="make phones download again after a restore")
    plan_parser = commands.add_parser("set-plan", help="set the plan of a member's studio")
    plan_parser.add_argument("email", help="the sign-in email of the owner or another member")
    plan_parser.add_argument("plan", type=str.lower, choices=[plan.value for plan in Plan])
    pause_parser = commands.add_parser("pause-purges", help="keep media files during a backup")
    pause_parser.add_argument("program", help="the program that makes the backup")
    pause_parser.add_argument("program_arguments", nargs=argparse.REMAINDER)
    arguments = parser.parse_args()

    database_url = load_settings(DatabaseSettings).database_url
    if arguments.command == "set-plan":
        studio = asyncio.run(set_plan(database_url, arguments.email, Plan(arguments.plan)))
        print(f"studio_id={studio.id} name={studio.name!r} has plan={studio.plan}")
    elif arguments.command == "pause-purges":
        command = [arguments.program, *arguments.program_arguments]
        raise SystemExit(asyncio.run(run_with_purges_paused(database_url, command)))
    else:
        rotate_sync_epoch(database_url)
