import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { BackupSettings } from '@/components/backup/BackupSettings';
import { Screen, ScrollBody } from '@/components/layout/Screen';
import { ReminderSettings } from '@/components/reminders/ReminderSettings';
import { Section } from '@/components/settings/Section';
import { TextSizeSlider } from '@/components/settings/TextSizeSlider';
import { ThemeChoices } from '@/components/settings/ThemeChoices';
import { DailyQuoteSettings } from '@/components/steering/DailyQuoteSettings';
import { Row } from '@/components/ui/Row';
import { WidgetSettings } from '@/components/widget/WidgetSettings';
import { LANGUAGES } from '@/constants/languages';
import { useText } from '@/hooks/useText';
import { useSettings } from '@/store/settings';

export default function Settings(): ReactElement {
  const t = useText();
  const language = useSettings((settings) => settings.language);
  return (
    <Screen inTabs title={t('settings.title')}>
      <ScrollBody>
        <Section title={t('settings.reading')}>
          <Row
            icon="translate"
            label={t('settings.language')}
            detail={LANGUAGES[language].name}
            onPress={() => router.navigate('/language')}
          />
          <ThemeChoices />
          <TextSizeSlider />
        </Section>
        <Section title={t('daily.title')}>
          <DailyQuoteSettings />
        </Section>
        <Section title={t('reminders.title')}>
          <ReminderSettings />
        </Section>
        <Section title={t('widget.title')}>
          <WidgetSettings />
        </Section>
        <Section title={t('backup.title')}>
          <BackupSettings />
        </Section>
        <Row
          icon="information-outline"
          label={t('about.title')}
          onPress={() => router.navigate('/about')}
        />
      </ScrollBody>
    </Screen>
  );
}
