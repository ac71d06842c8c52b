from prometheus_client import Counter, Histogram

REQUEST_COUNT = Counter(
    "dropline_http_requests", "Answered requests.", ["method", "route", "status"]
)
REQUEST_DURATION = Histogram(
    "dropline_http_request_duration_seconds", "Time to answer a request.", ["method", "route"]
)


def observe_request(
    method: str, route: str | None, status_code: int | None, seconds: float
) -> None:
    # A request without a route can have any method, which must not become a label value.
    labels = (method, route) if route and status_code != 405 else ("other", "unmatched")
    REQUEST_COUNT.labels(*labels, status_code).inc()
    REQUEST_DURATION.labels(*labels).observe(seconds)
