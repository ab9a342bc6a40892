import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useQuote } from '@/hooks/useQuote';
import { useText } from '@/hooks/useText';
import type { QuoteRef } from '@/lib/library/quotes';
import { usePanelStyle } from '../ui/Panel';
import { Touchable } from '../ui/Touchable';
import { Text } from '../ui/Text';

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

  function open(): void {
    if (!ignoresPress?.()) router.navigate({ pathname: '/quote/[ref]', params: { ref: quoteRef } });
  }

  return (
    <View style={[usePanelStyle(), styles.row]}>
      <Touchable testID="quote-row" style={styles.text} onPress={open}>
        {heading ? (
          <Text variant="small" tone="gold">
            {heading}
          </Text>
        ) : null}
        <Text variant="listQuote" tone={quote ? 'text' : 'muted'} numberOfLines={maxLines}>
          {quote?.text ?? t('quote.deleted')}
        </Text>
        {quote && (
          <Text variant="author" tone="muted">
            {quote.author}
          </Text>
        )}
      </Touchable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  text: { flex: 1, gap: 8, padding: 20 },
});
