import { useRef, useState, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useText } from '@/hooks/useText';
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

async function shareAsText({ text, author }: Quote): Promise<void> {
  try {
    if ((await shareText(withCredit(text, author))) === 'copied') showMessage('share.copied');
  } catch (error) {
    report(error);
    showMessage('share.textFailed');
  }
}

export function ShareSheet({ quote }: { quote: Quote }): ReactElement {
  const t = useText();
  const [shape, setShape] = useState<ImageShape>('story');
  const [sharing, setSharing] = useState(false);
  const image = useRef<View>(null);
  const sending = useRef(false);
  const window = useWindowDimensions();
  const previewHeight = Math.min(window.width - 32, window.height * 0.42, 360);
  const pixels = IMAGE_SIZES[shape];

  async function send(): Promise<void> {
    if (!image.current || sending.current) return;
    sending.current = true;
    try {
      await shareImage(image.current, shape);
    } catch (error) {
      report(error);
      showMessage('share.failed', { key: 'share.asText', run: () => void shareAsText(quote) });
    }
    sending.current = false;
    setSharing(false);
  }

  // Only a view of the image's full size is captured sharply.
  const fullSize = sharing && (
    <View aria-hidden style={styles.offScreen}>
      <ShareImage
        ref={image}
        quote={quote}
        shape={shape}
        width={pixels.width / PixelRatio.get()}
        onFitted={() => void send()}
      />
    </View>
  );

  return (
    <Sheet title={t('share.title')} offScreen={fullSize}>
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
            onPress={() => !sharing && setShape(choice)}
          />
        ))}
      </ChipGroup>
      <Button label={t('share.send')} disabled={sharing} onPress={() => setSharing(true)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  offScreen: { position: 'absolute', top: 0, left: -4000 },
  preview: { alignSelf: 'center', overflow: 'hidden', borderRadius: 12 },
  shapes: { justifyContent: 'center' },
});
