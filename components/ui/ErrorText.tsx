import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text } from './Text';

/** A field's error. It is announced, since VoiceOver ignores the alert role. */
export function ErrorText({ children }: { children: string }): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(children), [children]);
  return (
    <Text role="alert" variant="small" tone="danger">
      {children}
    </Text>
  );
}
