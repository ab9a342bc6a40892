import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useBrowserExits } from './useBrowserExits';

type LeaveGuard = { asking: boolean; leave: () => void; stay: () => void };

/** Holds back every way out of the screen, Android's back button included, until the reader decides. */
export function useLeaveGuard(unsaved: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [heldBack, setHeldBack] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved, ({ data }) => setHeldBack(data.action));
  useBrowserExits(unsaved);
  return {
    asking: heldBack !== null,
    leave: () => heldBack && navigation.dispatch(heldBack),
    stay: () => setHeldBack(null),
  };
}
