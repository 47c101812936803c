/** A phone returns the focus to a screen by itself. */
export const keepFocus = () => ({});
