/** Presses `control` while `list` still moves, and waits until the list has said where it stopped. */
export const pressWhileScrolling = async (list, control) =>
  list.evaluate(
    async (element, pressed) => {
      element.addEventListener("scroll", () => pressed.click(), { once: true });
      element.scrollBy({ top: -1 });
      await new Promise((resolve) => setTimeout(resolve, 500));
    },
    await control.elementHandle(),
  );
