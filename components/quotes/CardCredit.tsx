import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCardStyle } from '@/hooks/useCardStyle';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { CreditText } from './CardLines';

/** Above and below the credit's lines, so that one line is large enough to tap. */
export const CREDIT_PADDING = 12;

export type CreditLink = { label: string; onPress: () => void };

type Props = { author: string; notes?: string[]; size: number; link?: CreditLink; testID?: string };

/** The author, which may lead somewhere, and any notes beneath. */
export function CardCredit({ author, notes = [], size, link, testID }: Props): ReactElement {
  const { cardStyle, colors } = useCardStyle();
  const centered = cardStyle.align === 'center';
  const ink = { color: colors.accent, textAlign: cardStyle.align };
  const row = [styles.row, { justifyContent: centered ? 'center' : 'flex-start' } as const];
  const name = (
    <CreditText size={size} testID={testID} style={[ink, styles.name]}>
      {author}
    </CreditText>
  );
  return (
    <View>
      {link ? (
        <Touchable
          aria-label={link.label}
          style={[row, centered && { paddingLeft: size }]}
          onPress={link.onPress}
        >
          {name}
          <Icon name="chevron-right" size={1.3 * size} color={colors.accent} />
        </Touchable>
      ) : (
        <View style={row}>{name}</View>
      )}
      {notes.length > 0 && (
        <View style={styles.notes}>
          {notes.map((note) => (
            <CreditText key={note} note size={size} style={ink}>
              {note}
            </CreditText>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: CREDIT_PADDING },
  name: { flexShrink: 1 },
  notes: { marginTop: -8, paddingBottom: 8, pointerEvents: 'none' },
});
