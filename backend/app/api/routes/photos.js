import { idParams, pageQuery } from "@campfern/common/schemas/fields";
import multipart from "@fastify/multipart";
import * as z from "zod";

import { PHOTO_SIZES } from "../../services/photos/files.js";
import { listPhotos, readPhotoFile } from "../../services/photos/reading.js";
import { uploadPhotos } from "../../services/photos/uploading.js";
import { deleteOwnPost } from "../../services/posts/deletion.js";
import { listOwnPosts } from "../../services/posts/reading.js";
import { noContent } from "../noContent.js";
import { MAX_UPLOAD_BYTES, readUpload } from "../upload.js";

export default async function photoRoutes(api, { ctx }) {
  await api.register(multipart);

  api.post("/photos", {
    config: { access: "poster", creates: true },
    bodyLimit: MAX_UPLOAD_BYTES,
    schema: {
      summary: "Upload photos of a campsite, or a claim's evidence",
      consumes: ["multipart/form-data"],
    },
    async handler(request) {
      const { fields, files } = await readUpload(request);
      return uploadPhotos(ctx, request.user, fields, files);
    },
  });

  api.get("/photos/:id/:size.jpg", {
    config: { access: "anyone" },
    schema: { summary: "A photo's file", params: idParams.extend({ size: z.enum(PHOTO_SIZES) }) },
    async handler({ user, params }, reply) {
      const { jpeg, isPublic } = await readPhotoFile(ctx, user, params);
      // Never a shared cache, which would go on serving a photo that has been hidden.
      reply.header("Cache-Control", isPublic ? "private, max-age=86400" : "no-store");
      return reply.type("image/jpeg").send(jpeg);
    },
  });

  api.get("/campsites/:id/photos", {
    config: { access: "anyone" },
    schema: { summary: "A campsite's photos", params: idParams, querystring: pageQuery },
    handler: ({ user, params, query }) => listPhotos(ctx, user, params.id, query),
  });

  api.get("/me/photos", {
    config: { access: "signedIn" },
    schema: { summary: "One's own photos", querystring: pageQuery },
    handler: ({ user, query }) => listOwnPosts(ctx, user, "photo", query),
  });

  api.delete("/photos/:id", {
    config: { access: "signedIn" },
    schema: { summary: "Delete one's photo", params: idParams },
    handler: noContent(({ user, params }) => deleteOwnPost(ctx, user, "photo", params.id)),
  });
}
