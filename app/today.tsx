import { router } from 'expo-router';
import { useEffect } from 'react';
import { closeSheet } from '@/store/overlays';

/** Where the widget and the notifications link to: it closes whatever covers Today. */
export default function OpenToday(): null {
  useEffect(() => {
    closeSheet();
    // Leaves the stack first, in case unsaved text in the editor holds back the second step.
    if (router.canGoBack()) router.back();
    router.dismissTo('/');
  }, []);
  return null;
}
