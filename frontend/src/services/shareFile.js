import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** The file stays in the cache: on Android, the chosen app may read it after the sheet has closed. */
export async function shareFile({ name, type, text }) {
  const file = new File(Paths.cache, name);
  await file.write(text);
  await shareAsync(file.uri, { mimeType: type, dialogTitle: name });
}
