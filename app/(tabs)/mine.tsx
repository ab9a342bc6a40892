import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { QuoteList } from '@/components/quotes/QuoteList';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Toggle } from '@/components/ui/Toggle';
import { usePalette } from '@/hooks/usePalette';
import { useText } from '@/hooks/useText';
import { useOwnQuotes } from '@/store/ownQuotes';
import { changeSettings, useSettings } from '@/store/settings';

export default function Mine(): ReactElement {
  const t = useText();
  const { button, onButton } = usePalette();
  const ownQuotes = useOwnQuotes();
  const included = useSettings((settings) => settings.includeUserQuotes);

  return (
    <Screen
      inTabs
      title={t('mine.title')}
      action={
        <IconButton
          testID="editor-open"
          icon="plus"
          label={t('mine.add')}
          color={onButton}
          style={{ backgroundColor: button, borderRadius: 22 }}
          onPress={() => router.navigate('/editor')}
        />
      }
    >
      <QuoteList
        keys={[...ownQuotes.keys()]}
        ListHeaderComponent={
          <Row label={t('mine.include')}>
            <Toggle
              label={t('mine.include')}
              on={included}
              onChange={(includeUserQuotes) => void changeSettings({ includeUserQuotes })}
            />
          </Row>
        }
        ListEmptyComponent={<EmptyState icon="feather" message={t('mine.empty')} />}
      />
    </Screen>
  );
}
