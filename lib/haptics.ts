import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { report } from './report';

export const feelChoice = (): void => void impactAsync(ImpactFeedbackStyle.Light).catch(report);
export const feelHeart = (): void => void impactAsync(ImpactFeedbackStyle.Medium).catch(report);
