from alembic import context
from sqlalchemy import NullPool, create_engine

import corbel.app  # noqa: F401 (the import registers every model on Base.metadata)
from corbel.database import Base, build_driver_url
from corbel.settings import DatabaseSettings, load_settings

database_url = (
    context.config.attributes.get("database_url") or load_settings(DatabaseSettings).database_url
)
engine = create_engine(build_driver_url(database_url), poolclass=NullPool)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
