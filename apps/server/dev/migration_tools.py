"""Compares the models with the migrations, on a temporary database.

`check` fails if they differ. `generate <revision> <message>` writes the missing migration.
"""

import sys

from alembic import command

from dev.databases import build_alembic_config, create_temporary_database

if __name__ == "__main__":
    with create_temporary_database() as database_url:
        config = build_alembic_config(database_url)
        match sys.argv[1:]:
            case ["check"]:
                command.check(config)
            case ["generate", revision, message]:
                command.revision(config, message, autogenerate=True, rev_id=revision)
            case _:
                raise SystemExit(__doc__)
