import { namingAll, splitMentions } from "../../utils/chat/mentions";
import { textDirection } from "../../utils/textDirection";
import Text from "../ui/Text";

/** Keeps a name in one piece, with its @ in front, inside text that runs the other way. */
const isolated = (text) => `\u2068${text}\u2069`;

/** What someone wrote, in its own direction, with the people `mentioned` picked out. */
export default function MessageText({ text, mentioned = [], tone, ...props }) {
  const parts = splitMentions(namingAll(text, mentioned), mentioned);
  const words = parts.filter(({ person }) => !person).map((part) => part.text);
  const direction = textDirection(words.join(""));

  return (
    <Text dir={direction} color={tone.text} {...props}>
      {parts.map((part, index) =>
        part.person ? (
          <Text key={index} variant="strong" color={tone.ink}>
            {textDirection(part.text) === direction ? part.text : isolated(part.text)}
          </Text>
        ) : (
          part.text
        ),
      )}
    </Text>
  );
}
