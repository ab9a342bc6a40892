import type { DocumentPickerAsset } from 'expo-document-picker';

export async function readPicked(
  { file, uri }: DocumentPickerAsset,
  maxBytes: number,
): Promise<Uint8Array | null> {
  URL.revokeObjectURL(uri);
  return file!.size > maxBytes ? null : new Uint8Array(await file!.arrayBuffer());
}

/** A browser downloads the file. */
export async function sendJsonFile(name: string, json: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}
