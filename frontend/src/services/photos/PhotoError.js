/** A photo that the device cannot use. Like a refusal by the server, it names its own text. */
export class PhotoError extends Error {
  name = "PhotoError";

  constructor(reason, cause) {
    super(reason, { cause });
    this.fields = { reason };
  }
}

export const failAs = (reason) => (cause) => {
  throw new PhotoError(reason, cause);
};
