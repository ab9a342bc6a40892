import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, Text, View, type TextStyle } from 'react-native';
import { TYPEFACES, type Typeface } from '@/constants/typography';
import { usePalette, useScheme } from '@/hooks/usePalette';
import { useText } from '@/hooks/useText';
import { layOutFace } from '@/lib/widget/layout';
import { CORNER_RADIUS, type TextBlock } from '@/widgets/blocks';
import { WIDGET_SIZES, type HomeSize } from '@/widgets/sizes';
import type { WidgetFace } from '@/widgets/timeline';

const IOS_FAMILIES = {
  default: 'system-ui',
  serif: 'ui-serif',
  rounded: 'ui-rounded',
  monospaced: 'ui-monospace',
};

/** The iOS widget has no bundled fonts: it draws in the system's nearest design, at one size. */
function fontOf({ role, fontFamily, fontSize }: TextBlock, face: WidgetFace): TextStyle {
  if (Platform.OS !== 'ios') return { fontFamily, fontSize };
  const typeface: Typeface =
    role === 'quote' ? face.typeface : TYPEFACES[fontFamily ?? 'Inter_400Regular'];
  return {
    fontFamily: IOS_FAMILIES[typeface.design],
    fontSize,
    fontStyle: typeface.italic ? 'italic' : 'normal',
    fontWeight: typeface.bold ? '600' : '400',
  };
}

/** Platform text, not the app's: the widget follows neither the reader's text size nor the system's. */
export function WidgetPreview({ face, size }: { face: WidgetFace; size: HomeSize }): ReactElement {
  const t = useText();
  const { border } = usePalette();
  const colors = face[useScheme()];
  const [room, setRoom] = useState(Infinity);
  const { width, height } = WIDGET_SIZES[size].frame;
  const frame = { width: Math.min(width, room), height };
  const typeface = { ...face.typeface, ...(Platform.OS === 'ios' && { sizeFactor: 1 }) };
  const { paddingX, paddingY, blocks } = layOutFace({ ...face, typeface }, frame);
  return (
    <View
      accessible
      role="img"
      aria-label={t('widget.preview', { quote: face.label })}
      style={styles.stage}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width || Infinity)}
    >
      <LinearGradient
        testID="widget-preview"
        colors={[colors.from, colors.to]}
        style={[
          styles.face,
          frame,
          { paddingHorizontal: paddingX, paddingVertical: paddingY, outlineColor: border },
        ]}
      >
        {blocks.map((block) => (
          <Text
            key={block.role}
            numberOfLines={block.maxLines}
            allowFontScaling={false}
            style={{
              ...fontOf(block, face),
              lineHeight: block.lineHeight,
              marginBottom: block.gapBelow,
              color: colors[block.tone],
              textAlign: face.align,
            }}
          >
            {block.text}
          </Text>
        ))}
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center' },
  face: {
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS,
    outlineWidth: 1,
    outlineStyle: 'solid',
  },
});
