"""Prometheus metrics, on a port of their own so that the public proxy never reaches them."""

from collections.abc import Iterator

from prometheus_client import REGISTRY, start_http_server
from prometheus_client.core import GaugeMetricFamily
from prometheus_client.registry import Collector
from sqlalchemy import NullPool, create_engine, func, select
from sqlalchemy.exc import OperationalError

from dropline.core.clock import Clock, SystemClock
from dropline.core.settings import Settings
from dropline.notifications.models import OutgoingMail
from dropline.webhooks.models import WebhookMessage

# A webhook counts from when its attempt became due, so that a waiting retry is no backlog.
OUTBOX_TIME_COLUMNS = {"webhooks": WebhookMessage.next_attempt_at, "mail": OutgoingMail.created_at}


class OutboxCollector(Collector):
    def __init__(self, settings: Settings, clock: Clock) -> None:
        self._clock = clock
        self._engine = create_engine(
            settings.sqlalchemy_url, poolclass=NullPool, connect_args={"connect_timeout": 2}
        )

    def collect(self) -> Iterator[GaugeMetricFamily]:
        now = self._clock.now()
        size = GaugeMetricFamily(
            "dropline_outbox_size", "Messages that are due.", labels=["outbox"]
        )
        age = GaugeMetricFamily(
            "dropline_outbox_age_seconds", "Wait of the oldest due message.", labels=["outbox"]
        )
        is_up = True
        try:
            with self._engine.connect() as connection:
                for outbox, column in OUTBOX_TIME_COLUMNS.items():
                    statement = select(func.count(), func.min(column)).where(column <= now)
                    due_count, oldest_time = connection.execute(statement).one()
                    size.add_metric([outbox], due_count)
                    age.add_metric([outbox], (now - (oldest_time or now)).total_seconds())
        except OperationalError:
            is_up = False
        yield GaugeMetricFamily("dropline_database_up", "Whether PostgreSQL answers.", int(is_up))
        yield from (size, age)


def start_metrics_server(settings: Settings, port: int) -> None:
    REGISTRY.register(OutboxCollector(settings, SystemClock()))
    start_http_server(port, settings.metrics_host)
