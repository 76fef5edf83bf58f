import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Hands `text` to the user as a file: through the share sheet, or on the web as a download. */
export async function exportFile({ fileName, mimeType, text }) {
  const file = new File(Paths.cache, fileName);
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}
