import { enqueue } from "./outbox/outbox";
import { outboxRows } from "./outbox/rows";

function queue(kind, { id, displayName }) {
  const lane = `blocks.${id}`;
  // Only the last wish about a person counts.
  const replaces = outboxRows().find((row) => row.lane === lane && row.state !== "sent")?.id;
  return enqueue({ kind, lane, label: displayName, payload: { id, displayName }, replaces });
}

export const block = (person) => queue("block", person);

export const unblock = (person) => queue("unblock", person);
