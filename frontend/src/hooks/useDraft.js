import { useEffect, useMemo } from "react";

import { accountShelf } from "../database/accountData";
import useAccount from "./useAccount";

const AS_EDITS = { keepDefaultValues: true, keepDirtyValues: false };

/** Untouched fields are left out, or an old draft would undo what has changed on the server since. */
const changedEntries = (values, defaults = {}) =>
  Object.entries(values).filter(
    ([field, value]) => JSON.stringify(value) !== JSON.stringify(defaults[field]),
  );

/**
 * Keeps what is typed into `form` on the device under `name`, and puts it back when the form opens
 * again. Returns the function that forgets it, for when the form has been sent.
 */
export default function useDraft({ subscribe, reset }, name) {
  const userId = useAccount().user?.id;
  const drafts = useMemo(() => accountShelf(userId, "drafts"), [userId]);

  useEffect(() => {
    let mayRestore = true;
    drafts.get(name).then((draft) => {
      if (draft && mayRestore) reset((values) => ({ ...values, ...draft }), AS_EDITS);
    }, console.warn);

    let lastSeen;
    const unsubscribe = subscribe({
      formState: { values: true },
      callback({ name: changedField, values, defaultValues }) {
        const seen = JSON.stringify(values);
        // A field also reports losing the focus, which must not bring a forgotten draft back.
        const isEdit = changedField && seen !== lastSeen;
        lastSeen = seen;
        if (!isEdit) return;
        mayRestore = false;
        const changed = changedEntries(values, defaultValues);
        const stored = changed.length
          ? drafts.set(name, Object.fromEntries(changed))
          : drafts.remove(name);
        stored.catch(console.warn);
      },
    });
    return () => {
      mayRestore = false;
      unsubscribe();
    };
  }, [drafts, name, reset, subscribe]);

  return () => drafts.remove(name).catch(console.warn);
}
