import { useNavigationContainerRef } from 'expo-router';
import { StackActions } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { closeSheet } from '@/store/overlays';

/** Where the widget and the notifications link to: it closes whatever covers Today. */
export default function OpenToday(): null {
  const navigation = useNavigationContainerRef();
  useEffect(() => {
    closeSheet();
    // After the navigator has taken this route in. It leaves the stack first, in case unsaved
    // text in the editor holds back the second step.
    queueMicrotask(() => {
      if (navigation.canGoBack()) navigation.goBack();
      navigation.dispatch(StackActions.popTo('(tabs)', { screen: 'index' }));
    });
  }, [navigation]);
  return null;
}
