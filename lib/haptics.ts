import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { report } from './report';

export const selectionHaptic = (): void =>
  void impactAsync(ImpactFeedbackStyle.Light).catch(report);
export const heartHaptic = (): void => void impactAsync(ImpactFeedbackStyle.Medium).catch(report);
