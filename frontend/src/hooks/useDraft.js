import { useEffect, useMemo } from "react";

import { accountShelf } from "../database/accountData";
import useAccount from "./useAccount";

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
      if (draft && mayRestore)
        reset((values) => ({ ...values, ...draft }), { keepDefaultValues: true });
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
        const isUntouched = seen === JSON.stringify(defaultValues);
        (isUntouched ? drafts.remove(name) : drafts.set(name, values)).catch(console.warn);
      },
    });
    return () => {
      mayRestore = false;
      unsubscribe();
    };
  }, [drafts, name, reset, subscribe]);

  return () => drafts.remove(name).catch(console.warn);
}
