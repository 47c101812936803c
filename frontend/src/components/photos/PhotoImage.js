import { useKeptSource } from "../../hooks/imageSources";
import { serverLink } from "../../services/api/serverLink";
import Picture from "./Picture";
import PrivateImage from "./PrivateImage";

/** Any photo: public, hidden, or still only on this device. */
export default function PhotoImage({ photo, thumbnail, ...props }) {
  const path = thumbnail ? photo.thumbnailUrl : photo.url;
  if (!path) return <KeptImage id={photo.id} {...props} />;
  if (photo.hiddenAs) return <PrivateImage path={path} {...props} />;
  return <Picture source={{ uri: serverLink(path) }} {...props} />;
}

function KeptImage({ id, ...props }) {
  return <Picture {...useKeptSource(id)} {...props} />;
}
