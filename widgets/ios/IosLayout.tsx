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
  lineSpacing,
  multilineTextAlignment,
  padding,
  privacySensitive,
  truncationMode,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ComponentProps, ReactElement } from 'react';
import type { IosProps } from './entries';

/** The extension sends `showsContainerBackground`, though the library's types lack it. */
type Environment = WidgetEnvironment & { showsContainerBackground?: boolean };
type Modifiers = NonNullable<ComponentProps<typeof Text>['modifiers']>;

/**
 * Compiled to a string and run inside the extension, so it can use nothing from outside itself.
 * The system's placeholder calls it with no props at all.
 */
export function IosLayout(props: Partial<IosProps>, environment: Environment): ReactElement {
  'widget';
  // An entry starts at midnight in the zone it was made in. Far enough west of there, most of its
  // 24 hours fall on the date before.
  const hoursEarly = (Date.parse(props.date + 'T00:00') - Number(environment.date)) / 3600000;
  const face = hoursEarly > 12 && props.dayBefore ? props.dayBefore : props;
  const metrics = props.metrics?.[environment.widgetFamily];
  const onLockScreen = environment.widgetFamily === 'accessoryRectangular';
  const showsDetails = metrics?.details ?? false;

  // iOS redacts private text only for those who have turned lock screen widgets off, so the lock
  // screen never gets an own quote's words.
  const lockedText = onLockScreen ? face.lockedText : undefined;
  const isPrivate = Boolean(face.lockedText) && !onLockScreen;
  const text = lockedText ?? face.text ?? 'Open Daily Quotes for today’s quote.';
  const author = lockedText ? '' : face.author;

  const classic = { from: '#1C1A18', to: '#141210', text: '#E8E0D0', accent: '#B8975A' };
  const themed = (environment.colorScheme === 'dark' ? face.dark : face.light) ?? classic;
  // StandBy takes the background away, and the tinted modes keep only a colour's brightness.
  const onBlack =
    environment.showsContainerBackground === false ||
    (environment.widgetRenderingMode ?? 'fullColor') !== 'fullColor';
  const onHomeScreen = onBlack ? (face.onBlack ?? classic) : themed;
  const colors = onLockScreen ? { text: '#FFFFFF', accent: '#FFFFFF' } : onHomeScreen;

  const fill = onLockScreen
    ? '#00000000'
    : {
        type: 'linearGradient' as const,
        colors: [themed.from, themed.to],
        startPoint: { x: 0, y: 0 },
        endPoint: { x: 0, y: 1 },
      };
  const typeface = face.typeface ?? { design: 'serif' };
  const alignment = onLockScreen || face.align === 'left' ? 'leading' : 'center';
  const creditSize = metrics?.credit ?? 11;

  // SwiftUI hands out the height by priority, and ends what is left over in an ellipsis.
  const block = (words: string | undefined, color: string, look: Modifiers): ReactElement | null =>
    words ? (
      <Text
        modifiers={[
          ...look,
          foregroundStyle(color),
          multilineTextAlignment(alignment),
          truncationMode('tail'),
          privacySensitive(isPrivate),
        ]}
      >
        {words}
      </Text>
    ) : null;

  return (
    <VStack
      alignment={alignment}
      spacing={metrics?.gap ?? 0}
      modifiers={[
        padding({
          horizontal: metrics?.paddingX ?? (onLockScreen ? 0 : 12),
          vertical: metrics?.paddingY ?? 0,
        }),
        frame({ maxWidth: 10000, maxHeight: 10000, alignment }),
        // iOS 16 has no container background, and is the only version that reports no margins.
        environment.widgetContentMargins ? containerBackground(fill, 'widget') : background(fill),
        widgetURL(face.link ?? 'dailyquotes://today'),
        // A label of our own would be spoken even while the words are redacted.
        ...(isPrivate
          ? [accessibilityElement('combine')]
          : [accessibilityElement('ignore'), accessibilityLabel(lockedText ?? face.label ?? text)]),
      ]}
    >
      {block(text, colors.text, [
        font({
          size: metrics?.text ?? 13,
          design: onLockScreen ? 'default' : typeface.design,
          weight: typeface.bold && !onLockScreen ? 'semibold' : 'regular',
        }),
        ...(typeface.italic && !onLockScreen ? [italic()] : []),
        lineSpacing(showsDetails ? 3 : 0),
        layoutPriority(1),
      ])}
      {block(showsDetails ? face.original : '', colors.text, [
        font({ size: creditSize, design: 'serif' }),
        italic(),
      ])}
      {author ? (
        <VStack alignment={alignment} spacing={2} modifiers={[layoutPriority(2)]}>
          {block(author, colors.accent, [font({ size: creditSize, weight: 'semibold' })])}
          {block(showsDetails ? face.work : '', colors.accent, [
            font({ size: creditSize }),
            lineLimit(2),
          ])}
        </VStack>
      ) : null}
    </VStack>
  );
}
