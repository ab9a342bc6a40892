import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { IMAGE_SIZES, type ImageShape } from './shapes';

const FILE_NAME = 'daily-quote.png';

function unlessCancelled(error: Error): void {
  if (error.name !== 'AbortError') throw error;
}

/** A browser that cannot share files downloads the image. */
export async function shareImage(view: View, shape: ImageShape): Promise<void> {
  const dataUri = await captureRef(view, {
    format: 'png',
    result: 'data-uri',
    ...IMAGE_SIZES[shape],
  });
  const files = [new File([await (await fetch(dataUri)).blob()], FILE_NAME, { type: 'image/png' })];
  if (navigator.canShare?.({ files })) return navigator.share({ files }).catch(unlessCancelled);
  Object.assign(document.createElement('a'), { href: dataUri, download: FILE_NAME }).click();
}

export async function shareText(text: string): Promise<'shared' | 'copied'> {
  if (navigator.share) {
    await navigator.share({ text }).catch(unlessCancelled);
    return 'shared';
  }
  await navigator.clipboard.writeText(text);
  return 'copied';
}
