import { getDocumentAsync } from 'expo-document-picker';
import { report } from '../report';
import { readPicked } from './device';
import { MEGABYTE } from './size';

export type PickedFile = { name: string; text: string } | { refused: 'tooLarge' | 'unreadable' };

/** Null if the reader chose none. Bytes that are not UTF-8 become U+FFFD. */
export async function pickTextFile(
  maxMegabytes: number,
  onPicked: () => void,
): Promise<PickedFile | null> {
  try {
    // No filter by type: Android's file providers name the same file's type in many ways.
    const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
    if (!asset) return null;
    onPicked();
    const bytes = await readPicked(asset, maxMegabytes * MEGABYTE);
    if (!bytes) return { refused: 'tooLarge' };
    return { name: asset.name, text: new TextDecoder().decode(bytes) };
  } catch (error) {
    report(error);
    return { refused: 'unreadable' };
  }
}
