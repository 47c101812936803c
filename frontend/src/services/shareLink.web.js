import { setStringAsync } from "expo-clipboard";

export async function shareLink({ title, url }) {
  try {
    await navigator.share({ title, url });
    return { copied: false };
  } catch (error) {
    // Anything but the user closing the share sheet means that this browser cannot share.
    return { copied: error.name !== "AbortError" && (await setStringAsync(url)) };
  }
}
