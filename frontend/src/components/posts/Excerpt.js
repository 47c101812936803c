import { textDirection } from "../../utils/textDirection";
import Text from "../ui/Text";

/** The first lines of what someone wrote, running the way that it was written. */
export default function Excerpt({ text, ...props }) {
  if (!text) return null;
  return (
    <Text variant="small" numberOfLines={3} dir={textDirection(text)} {...props}>
      {text}
    </Text>
  );
}
