import type { ReactElement } from 'react';
import { FlexWidget, TextWidget, type WidgetRepresentation } from 'react-native-android-widget';
import type { CardColors } from '@/constants/cardStyles';
import { CORNER_RADIUS, type WidgetLayout } from '../blocks';
import type { WidgetFace } from '../timeline';

/** The launcher chooses between light and dark as the system's theme changes. */
export function drawAndroidWidget(face: WidgetFace, layout: WidgetLayout): WidgetRepresentation {
  const { paddingX, paddingY, blocks } = layout;
  const draw = (colors: CardColors): ReactElement => (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: face.link }}
      accessibilityLabel={face.label}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        paddingHorizontal: paddingX,
        paddingVertical: paddingY,
        borderRadius: CORNER_RADIUS,
        justifyContent: 'center',
        backgroundGradient: { from: colors.from, to: colors.to, orientation: 'TOP_BOTTOM' },
      }}
    >
      {blocks.map(({ role, text, tone, maxLines, gapBelow, ...font }) => (
        <TextWidget
          key={role}
          text={text}
          maxLines={maxLines}
          truncate="END"
          allowFontScaling={false}
          style={{
            ...font,
            width: 'match_parent',
            // Not a margin: Hindi's lowest marks hang below the last line.
            paddingBottom: gapBelow,
            color: colors[tone],
            textAlign: face.align,
          }}
        />
      ))}
    </FlexWidget>
  );
  return { light: draw(face.light), dark: draw(face.dark) };
}
