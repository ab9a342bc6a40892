import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LICENCES } from '@/constants/licences';
import { useText } from '@/hooks/useText';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';
import { Section } from './Section';

const STATEMENTS = {
  privacy: ['noAccount', 'onDevice', 'backup', 'visible'],
  quotes: ['checked', 'judged', 'translated'],
} as const;

export function AboutSections(): ReactElement {
  const t = useText();
  return (
    <>
      <View style={styles.masthead}>
        <Text variant="title" centered>
          {t('appName')}
        </Text>
        <Text tone="muted" centered>
          {t('about.version', { version: Constants.expoConfig?.version })}
        </Text>
      </View>
      {(['privacy', 'quotes'] as const).map((subject) => (
        <Section key={subject} title={t(`about.${subject}`)}>
          <Panel style={styles.paragraphs}>
            {STATEMENTS[subject].map((key) => (
              <Text key={key}>{t(`about.${key}`)}</Text>
            ))}
          </Panel>
        </Section>
      ))}
      <Section title={t('about.credits')}>
        <Panel style={styles.paragraphs}>
          <Text>{t('about.editions')}</Text>
          {(['fonts', 'software'] as const).map((kind) => (
            <View key={kind} style={styles.licences}>
              <Text role="heading" aria-level={3} variant="strong">
                {t(`about.${kind}`)}
              </Text>
              {Object.entries(LICENCES[kind]).map(([licence, names]) => (
                <Text key={licence} variant="small" tone="muted" accessibilityLanguage="en">
                  {`${licence}: ${names}`}
                </Text>
              ))}
            </View>
          ))}
        </Panel>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  masthead: { gap: 4, marginTop: 8, marginBottom: 24 },
  paragraphs: { gap: 14 },
  licences: { gap: 4 },
});
