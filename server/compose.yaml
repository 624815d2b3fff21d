# The server on one machine, with its settings in server/.env. See docs/deployment.md.
name: lemma

x-server: &server
  build: .
  env_file: .env
  environment:
    DATABASE_URL: postgresql://lemma:${POSTGRES_PASSWORD:?set it in server/.env}@postgres/lemma
    REDIS_URL: redis://redis:6379/0
    STORAGE_URL: ${STORAGE_URL:-file:///var/lib/lemma}
    TRUSTED_PROXY_COUNT: ${TRUSTED_PROXY_COUNT:-1}
    WEB_CONCURRENCY: ${WEB_CONCURRENCY:-2}
    # Reachable on the compose network only: the port is not published.
    METRICS_HOST: 0.0.0.0
    METRICS_PORT: 9100
  volumes:
    - storage:/var/lib/lemma
  depends_on:
    migrate: { condition: service_completed_successfully }
    redis: { condition: service_healthy }
  init: true
  ulimits:
    nofile: 8192
  restart: unless-stopped
  # A terminated worker finishes its answers first.
  stop_grace_period: 5m

services:
  migrate:
    <<: *server
    command: flask db upgrade
    depends_on:
      postgres: { condition: service_healthy }
    restart: 'no'

  web:
    <<: *server
    ports:
      - 127.0.0.1:8000:8000
    healthcheck:
      test:
        - CMD
        - python
        - -c
        - from urllib.request import urlopen; urlopen('http://127.0.0.1:8000/health')
      start_period: 30s

  premium-worker:
    <<: *server
    command: python -m lemma.worker premium

  free-worker:
    <<: *server
    command: python -m lemma.worker free

  maintenance-worker:
    <<: *server
    command: python -m lemma.worker maintenance

  beat:
    <<: *server
    command: python -m lemma.beat

  postgres:
    image: postgres:15
    environment:
      POSTGRES_USER: lemma
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    volumes:
      - postgres:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username lemma
      interval: 2s
      retries: 30
    restart: unless-stopped

  redis:
    image: redis:7
    command: redis-server --appendonly yes
    volumes:
      - redis:/data
    healthcheck:
      test: redis-cli ping
      interval: 2s
      retries: 30
    restart: unless-stopped

volumes:
  postgres:
  redis:
  storage:
