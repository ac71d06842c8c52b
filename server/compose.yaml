# One machine: copy .env.example to .env, fill it in, and run `docker compose up --detach`.
name: dropline

x-server: &server
  build: .
  env_file: .env
  environment:
    DATABASE_URL: postgresql://dropline:${POSTGRES_PASSWORD:?}@postgres/dropline
    REDIS_URL: redis://redis
  volumes:
    - files:/var/lib/dropline
  restart: unless-stopped
  stop_grace_period: 30s
  depends_on:
    migrate:
      condition: service_completed_successfully
    redis:
      condition: service_started

services:
  api:
    <<: *server
    ports:
      - 127.0.0.1:8000:8000
    healthcheck:
      test:
        - CMD
        - python
        - -c
        - import urllib.request; urllib.request.urlopen('http://127.0.0.1:8000/health/ready')

  worker:
    <<: *server
    command: dropline worker

  scheduler:
    <<: *server
    command: dropline scheduler

  migrate:
    <<: *server
    command: alembic upgrade head
    restart: 'no'
    depends_on:
      postgres:
        condition: service_healthy

  postgres:
    image: postgres:15
    environment:
      POSTGRES_USER: dropline
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes:
      - database:/var/lib/postgresql/data
    restart: unless-stopped
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username dropline
      interval: 5s

  redis:
    image: redis:7
    command: redis-server --save ''
    restart: unless-stopped

volumes:
  database:
  files:
