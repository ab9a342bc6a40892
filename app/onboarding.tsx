import { useState, type ReactElement } from 'react';
import { RestoreButton } from '@/components/backup/RestoreButton';
import { ReminderStep } from '@/components/onboarding/ReminderStep';
import { StepFrame } from '@/components/onboarding/StepFrame';
import { LanguageList } from '@/components/settings/LanguageList';
import { TopicGrid } from '@/components/settings/TopicGrid';
import { useText } from '@/hooks/useText';
import { changeSettings } from '@/store/settings';

const STEPS = ['language', 'topics', 'reminder'] as const;

const finish = (): void => void changeSettings({ onboardingDone: true });

export default function Onboarding(): ReactElement {
  const t = useText();
  const [index, setIndex] = useState(0);
  const step = STEPS[index] ?? 'language';
  return (
    <StepFrame
      step={index + 1}
      total={STEPS.length}
      title={t(`onboarding.${step}Title`)}
      hint={t(`onboarding.${step}Hint`)}
      onBack={index > 0 ? () => setIndex(index - 1) : undefined}
      onNext={step === 'reminder' ? finish : () => setIndex(index + 1)}
    >
      {step === 'language' && <LanguageList />}
      {step === 'language' && (
        <RestoreButton testID="onboarding-restore" label={t('backup.restoreLink')} />
      )}
      {step === 'topics' && <TopicGrid />}
      {step === 'reminder' && <ReminderStep moveOn={finish} />}
    </StepFrame>
  );
}
