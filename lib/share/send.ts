import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform, Share, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { IMAGE_SIZES, type ImageShape } from './shapes';

/** Draws the view and opens the system dialog. Closing the dialog unused is no failure. */
export async function shareImage(view: View, shape: ImageShape): Promise<void> {
  // iOS counts the size in points, Android in pixels.
  const unit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  const { width, height } = IMAGE_SIZES[shape];
  const captured = await captureRef(view, {
    format: 'png',
    width: width / unit,
    height: height / unit,
  });

  const folder = new Directory(Paths.cache, 'shared-image');
  if (folder.exists) folder.delete();
  folder.create();
  // Android apps cache an image by its address, so a reused name would show the previous one.
  const image = new File(folder, `daily-quote-${randomUUID().slice(0, 8)}.png`);
  // iOS gives a bare path.
  await new File(captured.replace(/^\//, 'file:///')).move(image);
  await shareAsync(image.uri, { mimeType: 'image/png', UTI: 'public.png' });
}

export async function shareText(message: string): Promise<'shared' | 'copied'> {
  await Share.share({ message });
  return 'shared';
}
