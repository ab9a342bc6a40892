import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, Scrolling } from '@/components/layout/Screen';
import { LanguageList } from '@/components/settings/LanguageList';

export default function Language(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.language')} back="back">
      <Scrolling>
        <LanguageList />
      </Scrolling>
    </Screen>
  );
}
