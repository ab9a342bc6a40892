import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN } from '@/constants/layout';
import { usePalette } from '@/hooks/usePalette';
import { useText } from '@/hooks/useText';
import { closeSheet } from '@/store/overlays';
import { ToastHost } from '../layout/ToastHost';
import { IconButton } from '../ui/IconButton';
import { Modal } from '../ui/Modal';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const SLIDE = { duration: 220 };

function Handle(): ReactElement {
  return <View style={[styles.handle, { backgroundColor: usePalette().muted }]} />;
}

function Background({ style }: { style?: View['props']['style'] }): ReactElement {
  const { background, border } = usePalette();
  return (
    <View
      style={[style, styles.background, { backgroundColor: background, borderColor: border }]}
    />
  );
}

type Props = {
  title: string;
  children: ReactNode;
  /** Drawn out of sight. */
  offScreen?: ReactNode;
  /** A system dialog is about to open above the sheet, or is open. */
  systemDialog?: 'opening' | 'open';
};

export function Sheet({ title, children, offScreen, systemDialog }: Props): ReactElement {
  const t = useText();
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheet>(null);
  const slideAway = (): void => sheet.current?.close();
  const [closing, setClosing] = useState<'byReader' | 'dismissed'>();

  // On iOS, a modal that is removed from under a system dialog leaves a layer that takes every
  // touch, so closing waits for the dialog. If the reader can reach the sheet, an open one has gone.
  const mustWait =
    Platform.OS === 'ios' &&
    (systemDialog === 'opening' || (systemDialog === 'open' && closing === 'dismissed'));
  useEffect(() => {
    if (closing && !mustWait) closeSheet();
  }, [closing, mustWait]);

  return (
    <Modal label={title} onDismiss={() => setClosing('dismissed')}>
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: usePalette().scrim }}>
        <Touchable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={slideAway}
        />
        <BottomSheet
          ref={sheet}
          enablePanDownToClose
          overDragResistanceFactor={0}
          animationConfigs={SLIDE}
          // By default it is one control to a screen reader, which hides the buttons inside.
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          topInset={insets.top + 16}
          activeOffsetY={[-10, 10]}
          handleComponent={Handle}
          backgroundComponent={Background}
          onClose={() => setClosing('byReader')}
        >
          <BottomSheetScrollView
            contentContainerStyle={{ ...styles.content, paddingBottom: insets.bottom + 16 }}
          >
            <View style={styles.header}>
              <Text role="heading" variant="heading" style={styles.title}>
                {title}
              </Text>
              <IconButton icon="close" label={t('common.close')} onPress={slideAway} />
            </View>
            {children}
          </BottomSheetScrollView>
          <ToastHost inSheet />
        </BottomSheet>
        {offScreen}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  handle: { width: 36, height: 4, borderRadius: 2, marginVertical: 10, alignSelf: 'center' },
  background: {
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
  },
  content: { ...COLUMN, gap: 12, paddingHorizontal: 16 },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
