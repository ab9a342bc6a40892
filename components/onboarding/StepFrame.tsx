import { useEffect, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { useText } from '@/hooks/useText';
import { Screen, ScrollBody } from '../layout/Screen';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { ProgressLine } from '../ui/ProgressLine';
import { Text } from '../ui/Text';

type Props = {
  step: number;
  total: number;
  title: string;
  hint: string;
  onBack?: () => void;
  onNext: () => void;
  children: ReactNode;
};

export function StepFrame({
  step,
  total,
  title,
  hint,
  onBack,
  onNext,
  children,
}: Props): ReactElement {
  const t = useText();

  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);

  return (
    <Screen>
      <View style={styles.top}>
        {onBack && (
          <IconButton
            icon="chevron-left"
            label={t('common.back')}
            style={styles.back}
            onPress={onBack}
          />
        )}
        <ProgressLine label={t('onboarding.step', { step, total })} value={step} total={total} />
      </View>
      <ScrollBody key={step}>
        <View style={styles.content}>
          <Text role="heading" variant="title" centered>
            {title}
          </Text>
          <Text tone="muted" centered style={styles.hint}>
            {hint}
          </Text>
          {children}
        </View>
      </ScrollBody>
      <Button
        testID="onboarding-next"
        label={t(step === total ? 'onboarding.finish' : 'onboarding.next')}
        maxScale={1.45}
        style={styles.next}
        onPress={onNext}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', height: 52, paddingHorizontal: 24 },
  back: { marginLeft: -20 },
  content: { flexGrow: 1, justifyContent: 'center', gap: 12 },
  hint: { marginBottom: 12, paddingHorizontal: 8 },
  next: { margin: 24, marginTop: 8 },
});
