import TranslatableText from "../translation/TranslatableText";

/** What a user wrote to moderators with a report, suggestion, correction or claim, if anything. */
export default function UserNote({ of: { note, evidenceNote, language }, ...props }) {
  const text = note ?? evidenceNote;
  return text ? <TranslatableText selectable post={{ text, language }} {...props} /> : null;
}
