const SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const END_CHUNK = [0, 0, 0, 0, 0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82];

const holdsAt = (bytes, start, wanted) =>
  wanted.every((byte, index) => bytes[start + index] === byte);

/** False for an error page that came with status 200, and for a picture that was cut short. */
export const isWholePng = (bytes) =>
  holdsAt(bytes, 0, SIGNATURE) && holdsAt(bytes, bytes.length - END_CHUNK.length, END_CHUNK);
