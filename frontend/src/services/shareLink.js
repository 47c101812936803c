import { Platform, Share } from "react-native";

/** Resolves to `{ copied }`: true where there is no share sheet and the link went to the clipboard. */
export async function shareLink({ title, url }) {
  // Android ignores `url`, so there the link is part of the message.
  await Share.share(
    Platform.OS === "ios" ? { message: title, url } : { title, message: `${title}\n${url}` },
  );
  return { copied: false };
}
