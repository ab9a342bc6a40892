import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN } from '@/constants/layout';
import { useCardStyle } from '@/hooks/useCardStyle';
import { useText } from '@/hooks/useText';
import { useTextScale } from '@/hooks/useTextScale';
import type { Quote } from '@/lib/library/quotes';
import { CREDIT, fitToScreen, ORIGINAL_FONT } from '@/lib/typesetting/fit';
import { AfterFirstDraw } from '../ui/AfterFirstDraw';
import { CardCredit, CREDIT_PADDING, type CreditLink } from './CardCredit';
import { CreditText, QuoteText } from './CardLines';
import { BAR_HEIGHT } from './CardScreen';
import { FadingScroll } from './FadingScroll';
import { ACTIONS_HEIGHT, pillOn, QuoteActions } from './QuoteActions';

const GUTTER = 24;
const TOPIC = { padding: 3, above: 4, below: 14, largest: 15 };
const ABOVE_ACTIONS = 4;
/** For a screen reader, on a phone and in a browser. */
const IN_ENGLISH = { accessibilityLanguage: 'en', lang: 'en' };

type Props = {
  quote: Quote;
  /** Lines under the author. */
  notes?: string[];
  creditLink?: CreditLink;
  /** The height of what the screen has below the actions. */
  heightBelow: number;
  /** Goes above the words, which give way only if they must. */
  notice?: ReactNode;
  testIDs?: { text: string; original: string; author: string };
};

const topicSize = (creditSize: number): number => Math.min(creditSize, TOPIC.largest);

const topicHeight = (creditSize: number): number =>
  topicSize(creditSize) * CREDIT.lineHeight + 2 * (TOPIC.padding + 1) + TOPIC.above + TOPIC.below;

/** A quote on a CardScreen. Its author and actions stay in view; words that do not fit scroll. */
export function ReadingCard({
  quote,
  notes,
  creditLink,
  heightBelow,
  notice,
  testIDs,
}: Props): ReactElement {
  const t = useText();
  const { cardStyle, colors } = useCardStyle();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [noticeHeight, setNoticeHeight] = useState(0);

  // Worked out, not measured, so that the quote is drawn at once and at its final size.
  const chrome = BAR_HEIGHT + ABOVE_ACTIONS + ACTIONS_HEIGHT + heightBelow;
  const room = {
    width: Math.min(window.width, COLUMN.maxWidth) - 2 * GUTTER,
    height: window.height - insets.top - insets.bottom - chrome,
  };
  const type = fitToScreen(
    { ...quote, notes },
    cardStyle.fontFamily,
    room,
    useTextScale(),
    (creditSize) => 2 * CREDIT_PADDING + (quote.topicId ? topicHeight(creditSize) : 0),
  );
  const ink = { color: colors.text, textAlign: cardStyle.align };
  const alignSelf = cardStyle.align === 'left' ? 'flex-start' : 'center';

  return (
    <View style={styles.card}>
      <View style={[styles.space, { minHeight: noticeHeight }]}>
        <View
          style={styles.notice}
          onLayout={({ nativeEvent }) => setNoticeHeight(nativeEvent.layout.height)}
        >
          <AfterFirstDraw>{notice}</AfterFirstDraw>
        </View>
      </View>
      <FadingScroll key={quote.ref} colors={colors}>
        {/* The gap above the credit is in here, since large letters hang below their line. */}
        <View style={[styles.gutters, { paddingBottom: type.gap - CREDIT_PADDING / 2 }]}>
          {quote.topicId && (
            <View style={[styles.topic, pillOn(colors), { alignSelf }]}>
              <CreditText note size={topicSize(type.creditSize)} style={{ color: colors.accent }}>
                {t(`topics.${quote.topicId}`)}
              </CreditText>
            </View>
          )}
          <QuoteText
            font={cardStyle.fontFamily}
            setting={type.quote}
            testID={testIDs?.text}
            style={ink}
          >
            {quote.text}
          </QuoteText>
          {quote.original && type.original ? (
            <QuoteText
              {...IN_ENGLISH}
              font={ORIGINAL_FONT}
              setting={type.original}
              testID={testIDs?.original}
              style={[ink, { marginTop: type.gap }]}
            >
              {quote.original}
            </QuoteText>
          ) : null}
        </View>
      </FadingScroll>
      <View style={styles.gutters}>
        <CardCredit
          author={quote.author}
          notes={notes}
          size={type.creditSize}
          link={creditLink}
          testID={testIDs?.author}
        />
      </View>
      <View style={[styles.space, { minHeight: ABOVE_ACTIONS }]} />
      <View style={{ height: ACTIONS_HEIGHT }}>
        <AfterFirstDraw>
          <QuoteActions quote={quote} />
        </AfterFirstDraw>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  space: { flexGrow: 1, flexBasis: 0 },
  notice: { position: 'absolute', top: 0, left: 0, right: 0 },
  gutters: { paddingHorizontal: GUTTER },
  topic: {
    paddingHorizontal: 14,
    paddingVertical: TOPIC.padding,
    marginTop: TOPIC.above,
    marginBottom: TOPIC.below,
  },
});
