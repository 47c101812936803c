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

/** Scrolls `list` by `pixels` in the midst of a scroll that goes on for as long as `check` runs. */
export async function scrollWithoutPause(list, pixels, check) {
  const scroll = await list.evaluateHandle((element, top) => {
    const state = { frame: 0, goesOn: true };
    (function move() {
      state.frame += 1;
      element.scrollBy({ top: state.frame === 3 ? top : (-1) ** state.frame });
      if (state.goesOn) requestAnimationFrame(move);
    })();
    return state;
  }, pixels);
  await check();
  await scroll.evaluate((state) => (state.goesOn = false));
}
