import { setStringAsync } from 'expo-clipboard';
import type { ParseKeys } from 'i18next';
import { useRef, useState, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useRoomForText } from '@/hooks/useRoomForText';
import { useText } from '@/hooks/useText';
import { useTextScale } from '@/hooks/useTextScale';
import { withCredit, type Quote } from '@/lib/library/quotes';
import { report } from '@/lib/report';
import { shareImage, shareText } from '@/lib/share/send';
import { IMAGE_SIZES, type ImageShape } from '@/lib/share/shapes';
import { showMessage } from '@/store/overlays';
import { Button } from '../ui/Button';
import { Chip, ChipGroup } from '../ui/Chip';
import { usePanelStyle } from '../ui/Panel';
import { ShareImage } from './ShareImage';
import { Sheet } from './Sheet';

const SHAPES: ImageShape[] = ['story', 'square'];

/** The height of all but the preview: a fixed part, and a part that grows with the text. */
const CONTROLS_HEIGHT = { fixed: 216, scaled: 120 };

export function ShareSheet({ quote }: { quote: Quote }): ReactElement {
  const t = useText();
  const [shape, setShape] = useState<ImageShape>('story');
  const [sharing, setSharing] = useState<'image' | 'text'>();
  const image = useRef<View>(null);
  const sending = useRef(false);
  const window = useWindowDimensions();
  const room = window.height - CONTROLS_HEIGHT.fixed - CONTROLS_HEIGHT.scaled * useTextScale();
  const previewHeight = Math.max(120, Math.min(window.width - 32, room, 360));
  const textAction = useRoomForText() === 'ample' ? styles.beside : styles.stacked;
  const pixels = IMAGE_SIZES[shape];
  const drawing = sharing === 'image';
  const text = withCredit(quote.text, quote.author);

  async function attempt(task: () => Promise<void>, failure: ParseKeys): Promise<void> {
    try {
      await task();
    } catch (error) {
      report(error);
      showMessage(failure);
    }
    setSharing(undefined);
  }

  async function sendImage(): Promise<void> {
    const view = image.current;
    if (!view || sending.current) return;
    sending.current = true;
    await attempt(() => shareImage(view, shape), 'share.failed');
    sending.current = false;
  }

  async function sendText(): Promise<void> {
    setSharing('text');
    if ((await shareText(text)) === 'copied') showMessage('share.copied');
  }

  async function copyText(): Promise<void> {
    showMessage((await setStringAsync(text)) ? 'share.copied' : 'share.copyFailed');
  }

  // Only a view of the image's full size is captured sharply.
  const fullSize = drawing && (
    <View aria-hidden style={styles.offScreen}>
      <ShareImage
        ref={image}
        quote={quote}
        shape={shape}
        width={pixels.width / PixelRatio.get()}
        onFitted={() => void sendImage()}
      />
    </View>
  );

  return (
    <Sheet
      title={t('share.title')}
      offScreen={fullSize}
      systemDialog={sharing && (drawing ? 'opening' : 'open')}
    >
      <View aria-hidden style={[usePanelStyle(), styles.preview]}>
        <ShareImage
          key={shape}
          quote={quote}
          shape={shape}
          width={(previewHeight * pixels.width) / pixels.height}
        />
      </View>
      <ChipGroup role="radiogroup" aria-label={t('share.title')} style={styles.shapes}>
        {SHAPES.map((choice) => (
          <Chip
            key={choice}
            role="radio"
            label={t(`share.${choice}`)}
            chosen={choice === shape}
            onPress={() => !drawing && setShape(choice)}
          />
        ))}
      </ChipGroup>
      <Button label={t('share.send')} disabled={drawing} onPress={() => setSharing('image')} />
      <View style={styles.textActions}>
        <Button
          kind="plain"
          label={t('share.copy')}
          disabled={drawing}
          style={textAction}
          onPress={() => void attempt(copyText, 'share.copyFailed')}
        />
        <Button
          kind="plain"
          label={t('share.asText')}
          disabled={drawing}
          style={textAction}
          onPress={() => void attempt(sendText, 'share.textFailed')}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  offScreen: { position: 'absolute', top: 0, left: -4000 },
  preview: { alignSelf: 'center', overflow: 'hidden', borderRadius: 12 },
  textActions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  beside: { flex: 1, paddingHorizontal: 12 },
  stacked: { width: '100%', paddingHorizontal: 12 },
  shapes: { justifyContent: 'center' },
});
