"""Operator commands: `corbel <command>`."""

import argparse

from sqlalchemy import NullPool, create_engine, func, update
from sqlalchemy.orm import Session

from corbel.database import build_driver_url
from corbel.settings import DatabaseSettings, load_settings
from corbel.studios.models import Studio


def rotate_sync_epoch(database_url: str) -> None:
    engine = create_engine(build_driver_url(database_url), poolclass=NullPool)
    with Session(engine) as session, session.begin():
        session.execute(update(Studio).values(sync_epoch=func.gen_random_uuid()))


def run_command() -> None:
    parser = argparse.ArgumentParser(prog="corbel")
    commands = parser.add_subparsers(dest="command", required=True)
    commands.add_parser("rotate-sync-epoch", help="make phones download again after a restore")
    parser.parse_args()
    rotate_sync_epoch(load_settings(DatabaseSettings).database_url)
