"""The API application."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from pydantic.alias_generators import to_camel

from dropline.analytics.router import router as analytics_router
from dropline.api_docs.router import outgoing_router
from dropline.api_docs.router import router as api_docs_router
from dropline.api_keys.middleware import RateLimitMiddleware, RequestLogMiddleware
from dropline.api_keys.rate_limit import RateLimiter
from dropline.api_keys.request_log import RequestLogWriter
from dropline.api_keys.router import router as api_keys_router
from dropline.audit.router import router as audit_router
from dropline.auth.router import router as auth_router
from dropline.billing.router import router as billing_router
from dropline.cash_settlements.router import router as cash_settlements_router
from dropline.core.error_handlers import PROBLEM_MEDIA_TYPE, add_error_handlers
from dropline.core.errors import Problem
from dropline.core.health import router as health_router
from dropline.core.middleware import BodyLimitMiddleware, RequestContextMiddleware
from dropline.core.runtime import Runtime
from dropline.couriers.router import router as couriers_router
from dropline.deliveries.router import router as deliveries_router
from dropline.geo.router import router as geo_router
from dropline.locations.router import router as locations_router
from dropline.members.router import router as members_router
from dropline.notifications.router import router as notifications_router
from dropline.order_imports.router import router as order_imports_router
from dropline.partners.router import router as partners_router
from dropline.riders.router import router as riders_router
from dropline.tracking.router import router as tracking_router
from dropline.webhooks.router import router as webhooks_router

ROUTERS = [
    deliveries_router,
    auth_router,
    partners_router,
    members_router,
    locations_router,
    riders_router,
    couriers_router,
    tracking_router,
    geo_router,
    api_keys_router,
    webhooks_router,
    api_docs_router,
    order_imports_router,
    cash_settlements_router,
    analytics_router,
    billing_router,
    audit_router,
    notifications_router,
    health_router,
]


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    yield
    await app.state.rate_limiter.close()
    await app.state.runtime.close()


def create_routed_app() -> FastAPI:
    """Return the application without a runtime, which is enough to describe the API."""
    app = FastAPI(
        title="Dropline API",
        version=version("dropline"),
        lifespan=lifespan,
        docs=None,
        webhooks=outgoing_router,
        generate_unique_id_function=lambda route: to_camel(route.name),
        responses={
            "default": {
                "model": Problem,
                "description": "A problem document.",
                "content": {
                    PROBLEM_MEDIA_TYPE: {"schema": {"$ref": "#/components/schemas/Problem"}}
                },
            }
        },
    )
    for router in ROUTERS:
        app.include_router(router)
    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RateLimitMiddleware)
    app.add_middleware(RequestContextMiddleware)
    app.add_middleware(RequestLogMiddleware)
    return app


def create_app(runtime: Runtime) -> FastAPI:
    app = create_routed_app()
    app.state.runtime = runtime
    app.state.rate_limiter = RateLimiter(runtime)
    app.state.request_log_writer = RequestLogWriter(runtime)
    return app
