import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say the text each time it changes. VoiceOver ignores `aria-live`. */
export function useAnnouncement(text: string): void {
  const previous = useRef(text);
  useEffect(() => {
    if (text !== previous.current) AccessibilityInfo.announceForAccessibility(text);
    previous.current = text;
  }, [text]);
}
