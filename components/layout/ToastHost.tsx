import { toast, Toasts, ToastPosition } from '@backpackapp-io/react-native-toast';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { useText } from '@/hooks/useText';
import { clearMessage, useOverlays, type Message } from '@/store/overlays';
import { Touchable } from '../ui/Touchable';
import { Text } from '../ui/Text';

const SHOWN_FOR_MS = 5000;
/** Clears the tab bar and the main button. */
const LIFT = { bottom: 64 };

function ToastBody({
  message: { key, action },
  width,
}: {
  message: Message;
  width?: number;
}): ReactElement {
  const t = useText();
  return (
    <View role="alert" style={[styles.toast, { width, backgroundColor: usePalette().text }]}>
      <Text tone="background" style={styles.words}>
        {t(key)}
      </Text>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            clearMessage();
            action.run();
          }}
        >
          <Text variant="strong" tone="background" style={styles.underlined}>
            {t(action.key)}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

export function ToastHost(): ReactElement {
  const t = useText();
  const message = useOverlays((overlays) => overlays.message);

  useEffect(() => {
    if (!message) return;
    const id = toast(t(message.key), {
      duration: SHOWN_FOR_MS,
      position: ToastPosition.BOTTOM,
      customToast: ({ width }) => <ToastBody message={message} width={width} />,
      onHide: () => useOverlays.getState().message === message && clearMessage(),
    });
    return () => toast.remove(id);
  }, [message, t]);

  return <Toasts preventScreenReaderFromHiding extraInsets={LIFT} />;
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: 14,
  },
  words: { flex: 1 },
  action: { maxWidth: '45%' },
  underlined: { textDecorationLine: 'underline' },
});
