# Not the slim image: Valhalla's binaries need libbsd, which only the full one has.
FROM node:22-bookworm AS web
WORKDIR /app
COPY . .
RUN npm ci --workspace frontend --workspace common --include-workspace-root && npm run build

FROM node:22-bookworm
ENV NODE_ENV=production DATA_DIR=/data
WORKDIR /app
COPY package.json package-lock.json .npmrc ./
COPY common/package.json common/
COPY backend/package.json backend/
# Drizzle has Expo as an optional peer.
RUN npm ci --omit=dev --omit=peer --workspace backend --workspace common \
  && npm cache clean --force \
  && install -d -o node -g node /data
COPY common/src common/src
COPY common/locales common/locales
COPY backend/app backend/app
COPY backend/migrations backend/migrations
COPY --from=web /app/frontend/dist frontend/dist

USER node
VOLUME /data
EXPOSE 8000
HEALTHCHECK --start-period=1m CMD curl -fsS "http://127.0.0.1:${PORT:-8000}/api/v1/health" || exit 1
CMD ["node", "--max-old-space-size=1024", "backend/app/main.js"]
