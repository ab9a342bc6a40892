import { Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  italic,
  layoutPriority,
  lineLimit,
  multilineTextAlignment,
  padding,
  truncationMode,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';
import type { WidgetFace } from '../timeline';

/**
 * Compiled to a string and run inside the extension, so it can use nothing from outside itself.
 * The widget gallery calls it with no props at all.
 */
export function IosLayout(face: Partial<WidgetFace>, environment: WidgetEnvironment): ReactElement {
  'widget';
  const text = face.text ?? 'Open Daily Quotes for today’s quote.';
  const colors = (environment.colorScheme === 'dark' ? face.dark : face.light) ?? {
    from: '#1C1A18',
    to: '#141210',
    text: '#E8E0D0',
    accent: '#B8975A',
  };
  const typeface = face.typeface ?? { design: 'serif' };
  const small = environment.widgetFamily === 'systemSmall';
  const alignment = face.align === 'left' ? 'leading' : 'center';
  const gradient = {
    type: 'linearGradient' as const,
    colors: [colors.from, colors.to],
    startPoint: { x: 0, y: 0 },
    endPoint: { x: 1, y: 1 },
  };
  // iOS 16 has no container background, and is the only version that reports no content margins.
  const fill = environment.widgetContentMargins
    ? containerBackground(gradient, 'widget')
    : background(gradient);

  return (
    <VStack
      alignment={alignment}
      spacing={8}
      modifiers={[
        padding({ all: 14 }),
        frame({ maxWidth: 10000, maxHeight: 10000, alignment }),
        fill,
        widgetURL(face.link ?? 'dailyquotes://today'),
        accessibilityElement('ignore'),
        accessibilityLabel(face.label ?? text),
      ]}
    >
      <Text
        modifiers={[
          font({
            size: small ? 14 : 16,
            design: typeface.design,
            weight: typeface.bold ? 'semibold' : 'regular',
          }),
          ...(typeface.italic ? [italic()] : []),
          foregroundStyle(colors.text),
          multilineTextAlignment(alignment),
          lineLimit(small ? 6 : 5),
          truncationMode('tail'),
        ]}
      >
        {text}
      </Text>
      {face.author ? (
        <Text
          modifiers={[
            font({ size: 11, weight: 'semibold' }),
            foregroundStyle(colors.accent),
            lineLimit(1),
            layoutPriority(1),
          ]}
        >
          {face.author}
        </Text>
      ) : null}
    </VStack>
  );
}
