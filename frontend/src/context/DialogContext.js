import { createContext, use, useEffect, useMemo, useRef, useState } from "react";

import Question from "../components/ui/Question";
import Toast from "../components/ui/Toast";

const DialogContext = createContext(null);

const readingMs = (text) => 3000 + text.length * 50;

export function DialogProvider({ children }) {
  const [question, setQuestion] = useState(null);
  const [toast, setToast] = useState(null);
  const settle = useRef(null);

  const dialogs = useMemo(() => {
    function choose(asked) {
      // A newer question dismisses one that is still open, so no caller waits for ever.
      settle.current?.(null);
      setQuestion({ ...asked, visible: true });
      return new Promise((resolve) => {
        settle.current = resolve;
      });
    }

    async function confirm({ confirmLabel, danger, ...asked }) {
      const yes = { value: true, label: confirmLabel, variant: danger ? "danger" : "primary" };
      return Boolean(await choose({ ...asked, options: [yes] }));
    }

    async function offer({ actions, ...asked }) {
      const options = actions.map(({ label, icon, variant }, value) => ({
        value,
        label,
        icon,
        variant,
      }));
      actions[await choose({ ...asked, options })]?.onPress();
    }

    return { choose, confirm, offer, toast: (text) => setToast({ text }) };
  }, []);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(setToast, readingMs(toast.text), null);
    return () => clearTimeout(timer);
  }, [toast]);

  function answer(value) {
    setQuestion({ ...question, visible: false });
    settle.current(value);
  }

  return (
    <DialogContext value={dialogs}>
      {children}
      {question && <Question {...question} onAnswer={answer} />}
      {toast && <Toast text={toast.text} />}
    </DialogContext>
  );
}

/**
 * - `confirm({ title, text?, confirmLabel, cancelLabel?, danger? })` resolves to true or false.
 * - `choose({ title, text?, quote?, options })` resolves to an option's `value`, or null.
 * - `offer({ title, actions })` runs the `onPress` of the action that is chosen.
 * - `toast(text)` says in passing that something happened.
 */
export const useDialogs = () => use(DialogContext);
