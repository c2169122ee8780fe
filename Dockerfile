# The production server. This image has not been built: no Docker engine was at hand.
FROM node:22-bookworm-slim AS build
WORKDIR /app
COPY . .
RUN npm ci --ignore-scripts --include-workspace-root --workspace domain --workspace server --workspace sandbox \
    && node scripts/bundle.js

FROM node:22-bookworm-slim
ENV NODE_ENV=production HOST=0.0.0.0 DATA_DIR=/data
WORKDIR /app
COPY package.json package-lock.json ./
RUN npm ci --ignore-scripts --omit=dev --workspaces=false \
    && npm cache clean --force \
    && ln -s /app/bin/electricity-bill.js /usr/local/bin/electricity-bill \
    && install -d -o node -g node /data
COPY bin/electricity-bill.js bin/
COPY server/migrations server/migrations
COPY --from=build /app/dist dist

USER node
VOLUME /data
EXPOSE 4000
HEALTHCHECK --start-period=60s CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT || 4000}/health`).then(reply => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["electricity-bill"]
CMD ["serve"]
