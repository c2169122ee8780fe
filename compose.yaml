# The server with PostgreSQL. It has not been run: no Docker engine was at hand.
# Copy .env.example to .env, fill it in, and run `docker compose up --build`.
services:
  server:
    build: .
    init: true
    restart: unless-stopped
    env_file: .env
    environment:
      DATABASE_URL: postgres://electricity:${POSTGRES_PASSWORD:?set it in .env}@database/electricity
      FILES_DIR: /data/files
    # Loopback only: put a proxy with HTTPS in front of it.
    ports:
      - 127.0.0.1:4000:4000
    volumes:
      - files:/data
    stop_grace_period: 45s
    depends_on:
      database:
        condition: service_healthy

  database:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: electricity
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set it in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username electricity
      interval: 5s
      retries: 12

volumes:
  database:
  files:
