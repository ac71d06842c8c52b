from contextlib import contextmanager

from sqlalchemy import event, func, select, update

from dropline.billing.models import Subscription
from dropline.partners.models import Partner


async def count_rows(runtime, model, *conditions):
    async with runtime.begin() as uow:
        return await uow.session.scalar(select(func.count()).select_from(model).where(*conditions))


async def read_rows(runtime, model, *conditions):
    async with runtime.begin() as uow:
        statement = select(model).where(*conditions).order_by(*model.__table__.primary_key)
        return list(await uow.session.scalars(statement))


async def update_partner(runtime, business, **values):
    async with runtime.begin() as uow:
        await uow.session.execute(
            update(Partner).where(Partner.id == business.partner.id).values(**values)
        )


async def update_subscription(runtime, business, **values):
    async with runtime.begin() as uow:
        await uow.session.execute(
            update(Subscription)
            .where(Subscription.partner_id == business.partner.id)
            .values(**values)
        )


@contextmanager
def record_statements(runtime):
    statements = []

    def record(connection, cursor, statement, *arguments):
        statements.append(statement)

    event.listen(runtime.engine.sync_engine, "before_cursor_execute", record)
    try:
        yield statements
    finally:
        event.remove(runtime.engine.sync_engine, "before_cursor_execute", record)


def record_connection_counts(runtime, monkeypatch, module, function_name):
    """Return a list that receives the number of connections in use at each call of the function."""
    function, connection_counts = getattr(module, function_name), []

    def record_and_call(*arguments, **options):
        connection_counts.append(runtime.engine.pool.checkedout())
        return function(*arguments, **options)

    monkeypatch.setattr(module, function_name, record_and_call)
    return connection_counts
