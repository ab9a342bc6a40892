import { router, useLocalSearchParams, useNavigationContainerRef } from 'expo-router';
import { StackActions } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { now } from '@/lib/clock';
import { dismissOverlays } from '@/store/overlays';

/**
 * Where the widget and the reminders link to: it closes whatever covers Today. An earlier day's
 * reminder opens its own quote above it.
 */
export default function OpenToday(): null {
  const navigation = useNavigationContainerRef();
  const { date, quoteRef } = useLocalSearchParams<{ date?: string; quoteRef?: string }>();
  useEffect(() => {
    dismissOverlays();
    // After the navigator has taken this route in. It leaves the stack first, in case unsaved
    // text in the editor holds back the second step.
    queueMicrotask(() => {
      if (navigation.canGoBack()) navigation.goBack();
      navigation.dispatch(StackActions.popTo('(tabs)', { screen: 'index' }));
      if (quoteRef && date !== now().date)
        router.push({ pathname: '/quote/[ref]', params: { ref: quoteRef } });
    });
  }, [navigation, date, quoteRef]);
  return null;
}
