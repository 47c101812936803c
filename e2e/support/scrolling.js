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

/** Scrolls `list` up for as long as `check` runs. A slight tremble keeps it moving at the top. */
export async function scrollUpWithoutPause(list, check) {
  const scroll = await list.evaluateHandle((element) => {
    const state = { frame: 0, goesOn: true };
    (function move() {
      state.frame += 1;
      element.scrollBy({ top: state.frame % 2 ? -200 : 1 });
      if (state.goesOn) requestAnimationFrame(move);
    })();
    return state;
  });
  await check();
  await scroll.evaluate((state) => (state.goesOn = false));
}
