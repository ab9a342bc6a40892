import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen, Scrolling } from '@/components/layout/Screen';
import { ReminderSettings } from '@/components/reminders/ReminderSettings';
import { Section } from '@/components/settings/Section';
import { TextSizeSlider } from '@/components/settings/TextSizeSlider';
import { ThemeChoices } from '@/components/settings/ThemeChoices';
import { WidgetHelp } from '@/components/settings/WidgetHelp';
import { Row } from '@/components/ui/Row';
import { LANGUAGES } from '@/constants/languages';
import { useText } from '@/hooks/useText';
import { useSettings } from '@/store/settings';

export default function Settings(): ReactElement {
  const t = useText();
  const language = useSettings((settings) => settings.language);
  const count = useSettings((settings) => settings.selectedTopicIds.length);
  return (
    <Screen inTabs title={t('settings.title')}>
      <Scrolling>
        <Section title={t('settings.reading')}>
          <Row
            icon="translate"
            label={t('settings.language')}
            detail={LANGUAGES[language].name}
            onPress={() => router.navigate('/language')}
          />
          <Row
            icon="shape-outline"
            label={t('settings.topics')}
            detail={t('settings.topicCount', { count })}
            onPress={() => router.navigate('/topics')}
          />
          <ThemeChoices />
          <TextSizeSlider />
        </Section>
        <Section title={t('reminders.title')}>
          <ReminderSettings />
        </Section>
        <Section title={t('widget.title')}>
          <WidgetHelp />
        </Section>
      </Scrolling>
    </Screen>
  );
}
