const SIGNATURE = Buffer.from("89504e470d0a1a0a", "hex");
const END_CHUNK = Buffer.from("0000000049454e44ae426082", "hex");

/** False for an error page that came with status 200, and for a picture that was cut short. */
export const isWholePng = (bytes) =>
  SIGNATURE.equals(bytes.subarray(0, SIGNATURE.length)) &&
  END_CHUNK.equals(bytes.subarray(-END_CHUNK.length));
