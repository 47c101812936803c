# Copy .env.example to .env and fill it in, then run `docker compose up -d`.
name: campfern

services:
  server:
    build: .
    init: true
    restart: unless-stopped
    env_file: .env
    environment:
      DATABASE_URL: postgres://campfern@db/campfern
      PGPASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
      DATA_DIR: /data
      HOST: 0.0.0.0
      PORT: 8000
    # For the proxy on this machine, which adds HTTPS.
    ports:
      - 127.0.0.1:${PORT:-8000}:8000
    volumes:
      - files:/data
    # The server takes up to 20 s to finish its requests.
    stop_grace_period: 25s
    depends_on:
      db:
        condition: service_healthy

  db:
    image: postgis/postgis:17-3.5
    restart: unless-stopped
    shm_size: 256mb
    environment:
      POSTGRES_DB: campfern
      POSTGRES_USER: campfern
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username campfern
      interval: 5s
      start_period: 1m

volumes:
  database:
  files:
