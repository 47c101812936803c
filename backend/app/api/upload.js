import { PHOTO_LIMITS } from "@campfern/common/community";
import { photoUpload } from "@campfern/common/schemas/posts";

import { invalid, tooLarge } from "../core/errors.js";
import { checkInput } from "./errorReplies.js";

const limits = {
  files: PHOTO_LIMITS.perUpload,
  fileSize: PHOTO_LIMITS.bytes,
  fields: 10,
  fieldSize: 100,
};

/** The files, with room for the form around them. */
export const MAX_UPLOAD_BYTES = limits.files * limits.fileSize + 2 ** 20;

function explain(error) {
  if (error.code === "FST_REQ_FILE_TOO_LARGE") return tooLarge("A file may have up to 8 MB.");
  if (error.code === "FST_FILES_LIMIT") {
    return invalid({ file: "rules.photoCount" }, `Send up to ${limits.files} files at a time.`);
  }
  return invalid(undefined, `The multipart form could not be read: ${error.message}`);
}

async function readParts(request) {
  const [form, files] = [new URLSearchParams(), []];
  for await (const part of request.parts({ limits })) {
    if (part.file) files.push(await part.toBuffer());
    else form.append(part.fieldname, part.value);
  }
  return { input: { ...Object.fromEntries(form), id: form.getAll("id") }, files };
}

/** An upload's checked `fields`, and its `files` as buffers. */
export async function readUpload(request) {
  const { input, files } = await readParts(request).catch((error) => {
    throw explain(error);
  });
  const { value: fields, error } = checkInput(photoUpload, input, "body");
  if (error) throw error;
  return { fields, files };
}
