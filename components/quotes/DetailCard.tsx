import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCardStyle } from '@/hooks/useCardStyle';
import { useCredits } from '@/hooks/useCredits';
import { useText } from '@/hooks/useText';
import { workTitle, type Credits } from '@/lib/library/credits';
import { lifeYears } from '@/lib/library/lifeYears';
import { LIBRARY, type Quote } from '@/lib/library/quotes';
import { goBack } from '../layout/Screen';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { CardScreen } from './CardScreen';
import { OWN_ACTIONS_HEIGHT, OwnQuoteActions } from './OwnQuoteActions';
import { ReadingCard } from './ReadingCard';

const MARGIN = 24;

function DetailBar(): ReactElement {
  const t = useText();
  const color = useCardStyle().colors.text;
  return (
    <>
      <IconButton
        icon="chevron-left"
        label={t('common.back')}
        color={color}
        style={{ marginLeft: 4 }}
        onPress={goBack}
      />
      <Text role="heading" variant="strong" maxScale={1.45} style={{ color }}>
        {t('quote.title')}
      </Text>
    </>
  );
}

type LibraryProps = { quote: Quote; englishAuthor: string; credits: Credits };

function LibraryCard({ quote, englishAuthor, credits }: LibraryProps): ReactElement {
  const t = useText();
  const notes = [lifeYears(credits.authors[englishAuthor], t), workTitle(quote.work, credits)];
  return (
    <ReadingCard
      quote={quote}
      notes={notes.filter((note) => note !== undefined)}
      creditLink={{
        label: t('quote.showAuthor', { author: quote.author }),
        onPress: () => router.dismissTo({ pathname: '/browse', params: { author: englishAuthor } }),
      }}
      heightBelow={MARGIN}
    />
  );
}

type Props = { quote: Quote; ownId?: string; onDeleting: () => void };

/** A library quote with its author's years and its work, or an own quote with Edit and Delete. */
export function DetailCard({ quote, ownId, onDeleting }: Props): ReactElement {
  const credits = useCredits();
  const entry = LIBRARY.get(quote.ref);
  return (
    <CardScreen bar={<DetailBar />}>
      {/* The notes take room from the quote, so it waits for them and is drawn once. */}
      {entry && credits && (
        <LibraryCard quote={quote} englishAuthor={entry.author} credits={credits} />
      )}
      {ownId && (
        <>
          <ReadingCard quote={quote} heightBelow={OWN_ACTIONS_HEIGHT + MARGIN} />
          <OwnQuoteActions id={ownId} onDeleting={onDeleting} />
        </>
      )}
      <View style={{ height: MARGIN }} />
    </CardScreen>
  );
}
