import { API_PREFIX } from "@campfern/backend/core/apiPrefix";
import swagger from "@fastify/swagger";
import swaggerUi from "@fastify/swagger-ui";
import { jsonSchemaTransform } from "fastify-type-provider-zod";

export const REFERENCE_PATH = "/api/docs";

const TOKEN = { token: [] };
const OPEN_SECURITY = { public: [], anyone: [{}, TOKEN] };

function describeRoute(input) {
  const { schema, url } = jsonSchemaTransform(input);
  const resource = url.slice(API_PREFIX.length).split("/")[1];
  const security = OPEN_SECURITY[input.route.config?.access ?? "public"] ?? [TOKEN];
  return { url, schema: { ...schema, tags: [resource], security } };
}

/** Serves an OpenAPI reference that is made from the routes' own schemas. */
export async function serveApiReference(app) {
  const title = "Campfern API";
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title, version: "1" },
      components: { securitySchemes: { token: { type: "http", scheme: "bearer" } } },
    },
    transform: describeRoute,
  });
  await app.register(swaggerUi, {
    routePrefix: REFERENCE_PATH,
    theme: { title },
    uiConfig: { layout: "BaseLayout" },
  });
}
