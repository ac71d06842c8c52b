from datetime import timedelta

from dropline.core.runtime import Job
from dropline.order_imports.conversion import CONVERT_JOB_NAME, convert_pending_orders
from dropline.order_imports.stores.events import apply_due_events, purge_applied_events

JOBS = [
    Job(CONVERT_JOB_NAME, convert_pending_orders, timedelta(seconds=30)),
    Job("order_imports.apply_due_events", apply_due_events, timedelta(seconds=15)),
    Job("order_imports.purge_applied_events", purge_applied_events, timedelta(hours=1)),
]
