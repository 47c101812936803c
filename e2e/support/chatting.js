import { press } from "./buttons.js";

export const composerOf = ({ page, t }) => page.getByRole("textbox", { name: t("chat.message") });

/** The bubble of a message, as opposed to a quote of it. */
export const bubbleOf = ({ page, t }, text) =>
  page
    .getByRole("region", { name: t("chat.messages") })
    .locator("[aria-haspopup]")
    .filter({ has: page.getByText(text, { exact: true }) });

/** Resolves to the page once its socket has joined the room. */
export async function openRoom({ openApp }, person, country, query = "") {
  let joined;
  const isJoined = ({ payload }) => JSON.parse(payload).type === "joined";
  const page = await openApp(`/chat/${country}${query}`, {
    as: person,
    beforeLoad(opening) {
      joined = new Promise((resolve) => {
        opening.on("websocket", (socket) =>
          socket.on("framereceived", (frame) => isJoined(frame) && resolve()),
        );
      });
    },
  });
  await joined;
  return page;
}

export async function write({ page, t }, text) {
  await composerOf({ page, t }).fill(text);
  await press(page, t("chat.send"));
  await bubbleOf({ page, t }, text).waitFor();
}

/** Opens a message's menu, and takes the entry with the text `key`. */
export async function actOn({ page, t }, text, key) {
  await bubbleOf({ page, t }, text).click();
  await press(page.getByRole("dialog"), t(key));
}
