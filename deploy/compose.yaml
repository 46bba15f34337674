# Copy wishlist.env to .env and fill it in, then: docker compose up --detach --build
name: wishlist

x-wishlist: &wishlist
  build:
    context: ..
    dockerfile: deploy/Dockerfile
  env_file: .env
  init: true
  restart: unless-stopped
  volumes:
    - data:/var/lib/wishlist
    - backups:/var/backups/wishlist

services:
  server:
    <<: *wishlist
    environment:
      # It publishes no port, so only Caddy can reach it from outside.
      TRUST_PROXY: uniquelocal

  backup:
    <<: *wishlist
    healthcheck:
      disable: true
    # Each night at 03:00 UTC.
    command:
      - sh
      - -c
      - while sleep $$((86400 - ($$(date +%s) - 10800) % 86400)); do wishlist-backup; done

  caddy:
    image: caddy:2
    command: caddy reverse-proxy --from ${PUBLIC_URL:?} --to server:8080
    restart: unless-stopped
    ports:
      - "80:80"
      - "443:443"
    volumes:
      - certificates:/data

volumes:
  data:
  backups:
  certificates:
