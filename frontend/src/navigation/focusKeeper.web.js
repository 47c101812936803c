const lastControls = new Map();
let shownKey;

document.addEventListener("focusin", ({ target }) => {
  // A sheet gives the focus back itself.
  if (target.closest("[aria-modal]")) return;
  // Going back to a field would raise a phone's keyboard.
  lastControls.set(shownKey, target.matches(":focus-visible:not(input, textarea)") ? target : null);
});

/** A stack's screen listeners. Going back puts the keyboard's focus where it was on that screen. */
export const keepFocus = ({ route: { key } }) => ({
  focus() {
    shownKey = key;
    lastControls.get(key)?.focus({ preventScroll: true });
  },
  beforeRemove: () => lastControls.delete(key),
});
