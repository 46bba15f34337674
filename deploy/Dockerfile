# Not Alpine: the embedded database's file lock needs glibc.
FROM node:24-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN mkdir /package && npm pack --pack-destination /package

FROM node:24-bookworm-slim
RUN --mount=type=bind,from=build,source=/package,target=/package \
  npm install --global /package/*.tgz && npm cache clean --force \
  && install --directory --owner node --group node --mode 700 /var/lib/wishlist /var/backups/wishlist
COPY --chmod=755 deploy/wishlist-backup /usr/local/bin/

USER node
ENV HOST=0.0.0.0 DATA_DIR=/var/lib/wishlist
VOLUME /var/lib/wishlist
EXPOSE 8080
HEALTHCHECK --start-period=1m \
  CMD ["node", "--eval", "fetch('http://127.0.0.1:8080/healthz').then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["group-gift-wishlist", "serve"]
