import { createWidget } from 'expo-widgets';
import { IosLayout } from './IosLayout';

export const iosWidget = createWidget('DailyQuote', IosLayout);
