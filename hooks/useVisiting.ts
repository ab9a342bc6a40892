import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Whether the reader is on this screen, with the app in the foreground. */
export function useVisiting(): boolean {
  const focused = useIsFocused();
  return useSyncExternalStore(subscribe, () => AppState.currentState !== 'background') && focused;
}
