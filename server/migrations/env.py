from alembic import context
from sqlalchemy import create_engine
from sqlalchemy.pool import NullPool

import dropline.main  # noqa: F401  Importing the application registers every model.
from dropline.core.database import Base
from dropline.core.settings import DatabaseSettings

settings = context.config.attributes.get("settings") or DatabaseSettings()

with create_engine(settings.sqlalchemy_url, poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
