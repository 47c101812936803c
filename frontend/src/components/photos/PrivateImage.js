import { usePrivateSource } from "../../hooks/imageSources";
import Picture from "./Picture";

/** The image at a server `path` that only some may fetch: a claim's evidence, or a hidden photo. */
export default function PrivateImage({ path, ...props }) {
  return <Picture {...usePrivateSource(path)} {...props} />;
}
