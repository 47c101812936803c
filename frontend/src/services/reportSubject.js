import { onAccountChange } from "./account/accountStore";

// What the Report screen is about. As parameters, a name and a text would end up in a browser's
// history, and a link could pair one person's name with another's id.
let subject = null;

onAccountChange((user, previousUser) => previousUser && (subject = null));

/** `chosen` is `{ targetId, person, post? }`. */
export function setReportSubject(chosen) {
  subject = chosen;
}

/** Empty when the screen was opened by a link. */
export const reportSubject = (targetId) => (subject?.targetId === targetId ? subject : {});
