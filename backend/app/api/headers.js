import compress from "@fastify/compress";
import cors from "@fastify/cors";
import helmet from "@fastify/helmet";

export async function setResponseHeaders(app, { publicUrl }) {
  const secure = publicUrl.startsWith("https:");
  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        // Picked photos, private photos and cached tiles reach the page as blobs.
        imgSrc: ["'self'", "data:", "blob:"],
        connectSrc: ["'self'", "data:", "blob:"],
        upgradeInsecureRequests: secure ? [] : null,
      },
    },
    crossOriginResourcePolicy: { policy: "cross-origin" },
    strictTransportSecurity: secure,
  });
  // Any origin may call: a bearer token, unlike a cookie, is never sent on another page's behalf.
  await app.register(cors, {
    methods: ["GET", "HEAD", "POST", "PUT", "PATCH", "DELETE"],
    exposedHeaders: ["Retry-After"],
    maxAge: 7200,
  });
  await app.register(compress, {
    encodings: ["br", "gzip"],
    globalDecompression: false,
    // Packing most answers at once is quicker than waiting for threads that Valhalla and sharp use.
    syncThreshold: 64 * 1024,
    // Twice as quick as the default, for a few more bytes in a hundred.
    zlibOptions: { level: 4 },
  });
}
