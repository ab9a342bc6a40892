import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useQuote } from '@/hooks/useQuote';
import { useText } from '@/hooks/useText';
import type { QuoteRef } from '@/lib/library/quotes';
import { useSettings } from '@/store/settings';
import { usePanelStyle } from '../ui/Panel';
import { Tappable } from '../ui/Tappable';
import { Words } from '../ui/Words';

type Props = {
  quoteRef: QuoteRef;
  /** A line above the quote, such as its date. */
  heading?: string;
  maxLines?: number;
  /** Lets a swipe that ends on the row pass without opening it. */
  ignoresPress?: () => boolean;
  /** A control at the row's end. */
  children?: ReactNode;
};

export function QuoteRow({
  quoteRef,
  heading,
  maxLines = 5,
  ignoresPress,
  children,
}: Props): ReactElement {
  const t = useText();
  const quote = useQuote(quoteRef);
  const scale = useSettings((settings) => settings.textScale);

  function open(): void {
    if (!ignoresPress?.()) router.navigate({ pathname: '/quote/[ref]', params: { ref: quoteRef } });
  }

  return (
    <View style={[usePanelStyle(), styles.row]}>
      <Tappable testID="quote-row" style={styles.words} onPress={open}>
        {heading ? (
          <Words variant="small" tone="gold" scale={scale}>
            {heading}
          </Words>
        ) : null}
        <Words
          variant="listQuote"
          tone={quote ? 'text' : 'muted'}
          scale={scale}
          numberOfLines={maxLines}
        >
          {quote?.text ?? t('quote.deleted')}
        </Words>
        {quote && (
          <Words variant="author" tone="muted" scale={scale}>
            {quote.author}
          </Words>
        )}
      </Tappable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  words: { flex: 1, gap: 8, padding: 20 },
});
