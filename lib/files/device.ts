import type { DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Null for a file past the limit. Removes the copy that the picker left in the cache. */
export async function readPicked(
  { uri }: DocumentPickerAsset,
  maxBytes: number,
): Promise<Uint8Array | null> {
  const copy = new File(uri);
  try {
    return copy.size > maxBytes ? null : await copy.bytes();
  } finally {
    copy.delete();
  }
}

/** Opens the system's share dialog, which does not tell whether the file went anywhere. */
export async function sendJsonFile(name: string, json: string): Promise<void> {
  // The receiving app may read the file after the dialog has closed, so it stays until the next.
  const folder = new Directory(Paths.cache, 'outgoing');
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder.uri, name);
  file.write(json);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}
