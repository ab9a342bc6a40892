import { toast, useToaster } from '@backpackapp-io/react-native-toast';
import { usePathname } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Keyboard, Platform, StyleSheet, View } from 'react-native';
import Animated, { useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '@/hooks/usePalette';
import { useText } from '@/hooks/useText';
import { dismissMessage, useOverlays, type Message } from '@/store/overlays';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const FADE_IN = { duration: 150 };
const DURATION_MS = 5000;
/** Time enough to find the toast's button by swiping. */
const SCREEN_READER_DURATION_MS = 30_000;

/** Distances from an edge that leave the controls there uncovered. */
const CLEARANCE = { sheetHeader: 52, header: 72, tabBarOrButton: 96, cardActionsAndBanner: 232 };

async function durationOf({ undo }: Message): Promise<number> {
  // A browser cannot tell, and always answers yes.
  const screenReader = Platform.OS !== 'web' && (await AccessibilityInfo.isScreenReaderEnabled());
  return undo && screenReader ? SCREEN_READER_DURATION_MS : DURATION_MS;
}

function usePlacement(inSheet: boolean): { top: number } | { bottom: number } {
  const insets = useSafeAreaInsets();
  const path = usePathname();
  if (inSheet) return { top: CLEARANCE.sheetHeader };
  if (Keyboard.isVisible()) return { top: insets.top + CLEARANCE.header };
  const showsCard = path === '/' || path.startsWith('/quote/');
  return {
    bottom: insets.bottom + CLEARANCE[showsCard ? 'cardActionsAndBanner' : 'tabBarOrButton'],
  };
}

/** The library times and announces it. Its own view would hide the button from VoiceOver. */
function Toast({ message, inSheet }: { message: Message; inSheet: boolean }): ReactElement {
  const t = useText();
  const { toasts } = useToaster();
  const { id, key, undo, count } = message;
  const text = count > 1 ? `${t(key)} (${count})` : t(key);
  const spoken = undo ? `${text}. ${t('common.undo')}` : text;
  const expired = toasts.some((shown) => shown.id === id && !shown.visible);

  const opacity = useSharedValue(0);

  useEffect(() => opacity.set(withTiming(1, FADE_IN)), [opacity]);

  useEffect(() => {
    const shown = durationOf(message).then((duration) =>
      toast(spoken, { id: message.id, duration, accessabilityMessage: spoken }),
    );
    return () => void shown.then(toast.remove);
  }, [message, spoken]);

  useEffect(() => {
    if (expired) dismissMessage(message);
  }, [expired, message]);

  return (
    <View style={[styles.strip, usePlacement(inSheet)]}>
      <Animated.View
        role="alert"
        testID="toast-pressable"
        style={[styles.toast, { backgroundColor: usePalette().text, opacity }]}
      >
        <Text tone="background" style={styles.text}>
          {text}
        </Text>
        {undo && (
          <Touchable
            style={styles.undo}
            onPress={() => {
              dismissMessage(message);
              undo();
            }}
          >
            <Text variant="strong" tone="background" style={styles.underlined}>
              {t('common.undo')}
            </Text>
          </Touchable>
        )}
      </Animated.View>
    </View>
  );
}

export function ToastHost({ inSheet = false }: { inSheet?: boolean }): ReactElement | null {
  const message = useOverlays((overlays) => overlays.message);
  return message && <Toast message={message} inSheet={inSheet} />;
}

const styles = StyleSheet.create({
  strip: { position: 'absolute', left: 16, right: 16, pointerEvents: 'box-none' },
  toast: {
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 12,
    minHeight: 52,
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: 14,
  },
  // At a large text size the button drops to a line of its own.
  text: { flexGrow: 1, flexBasis: '55%', paddingVertical: 8 },
  undo: { marginLeft: 'auto' },
  underlined: { textDecorationLine: 'underline' },
});
