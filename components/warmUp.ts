import { LinearGradient } from 'expo-linear-gradient';
import { Stack } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { Animated, Pressable, ScrollView, Text } from 'react-native';
import { now } from '@/lib/clock';
import { formatDate } from '@/lib/formatDates';
import { deviceLanguage } from '@/lib/i18n';
import { LIBRARY } from '@/lib/library/quotes';
import { Screen } from './layout/Screen';
import { ReadingCard } from './quotes/ReadingCard';
import { TodayBar } from './quotes/TodayBar';
import { TodayCard } from './quotes/TodayCard';

/** A module is evaluated when first named. Naming Today's while the database opens uses that wait. */
export function warmUp(): unknown[] {
  const libraries = [Stack, Tabs, Animated, Pressable, ScrollView, Text, LinearGradient];
  const ours = [Screen, TodayBar, TodayCard, ReadingCard, LIBRARY];
  return [libraries, ours, formatDate(now().date, deviceLanguage())];
}
