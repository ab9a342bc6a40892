import type { ReactElement } from 'react';
import {
  FlexWidget,
  TextWidget,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';
import type { CardColors } from '@/constants/cardStyles';
import type { WidgetFace } from '../timeline';

type Size = Pick<WidgetInfo, 'width' | 'height'>;

const PADDING = 14;
const AUTHOR_GAP = 6;
const AUTHOR_HEIGHT = 18;
const MEDIUM_FROM_WIDTH = 220;
/** For launchers that report 0×0. The patched library draws at the same size. */
const FALLBACK_SIDE = 150;

function draw(face: WidgetFace, colors: CardColors, size: Size): ReactElement {
  const { fontFamily, authorFontFamily, typeface, align } = face;
  const baseSize = size.width >= MEDIUM_FROM_WIDTH ? 16 : 14;
  const lineHeight = Math.round(baseSize * (fontFamily ? 1.35 : 1.55));
  // The first and last line keep the font's own padding, which half a line more allows for.
  const room =
    (size.height || FALLBACK_SIDE) - 2 * PADDING - AUTHOR_GAP - AUTHOR_HEIGHT - lineHeight / 2;

  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: face.link }}
      accessibilityLabel={face.label}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: PADDING,
        borderRadius: 20,
        justifyContent: 'center',
        backgroundGradient: { from: colors.from, to: colors.to, orientation: 'TL_BR' },
      }}
    >
      <TextWidget
        text={face.text}
        maxLines={Math.max(1, Math.floor(room / lineHeight))}
        truncate="END"
        allowFontScaling={false}
        style={{
          width: 'match_parent',
          color: colors.text,
          textAlign: align,
          fontFamily,
          fontSize: Math.round(baseSize * (typeface.sizeFactor ?? 1)),
          lineHeight,
        }}
      />
      {face.author ? (
        <TextWidget
          text={face.author}
          maxLines={1}
          truncate="END"
          allowFontScaling={false}
          style={{
            width: 'match_parent',
            marginTop: AUTHOR_GAP,
            color: colors.accent,
            textAlign: align,
            fontFamily: authorFontFamily,
            fontSize: 11,
          }}
        />
      ) : null}
    </FlexWidget>
  );
}

/** The launcher chooses between the two as the system's theme changes. */
export function drawAndroidWidget(face: WidgetFace, size: Size): WidgetRepresentation {
  return { light: draw(face, face.light, size), dark: draw(face, face.dark, size) };
}
