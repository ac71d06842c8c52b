FROM python:3.11-slim-bookworm AS build
RUN pip install --no-cache-dir "poetry>=2.2,<3"
ENV POETRY_VIRTUALENVS_IN_PROJECT=true
WORKDIR /app
COPY pyproject.toml poetry.lock ./
RUN poetry install --only main --no-root
COPY dropline dropline
RUN poetry install --only-root

FROM python:3.11-slim-bookworm
# osmium links against libexpat.
RUN apt-get update \
    && apt-get install --yes --no-install-recommends libexpat1 \
    && rm -rf /var/lib/apt/lists/* \
    && useradd --system dropline \
    && install --directory --owner dropline /var/lib/dropline
WORKDIR /app
COPY --from=build /app /app
COPY alembic.ini ./
COPY migrations migrations
ENV PATH=/app/.venv/bin:$PATH STORAGE_URL=/var/lib/dropline PYTHONUNBUFFERED=1
USER dropline
EXPOSE 8000
CMD ["dropline", "serve", "--host", "0.0.0.0"]
