import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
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
};

export function Sheet({ title, children, offScreen }: Props): ReactElement {
  const t = useText();
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheet>(null);
  const slideAway = (): void => sheet.current?.close();

  return (
    <Modal label={title} onDismiss={closeSheet}>
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: usePalette().scrim }}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={slideAway}
        />
        <BottomSheet
          ref={sheet}
          enablePanDownToClose
          animationConfigs={SLIDE}
          // By default it is one control to a screen reader, which hides the buttons inside.
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          topInset={insets.top + 16}
          activeOffsetY={[-10, 10]}
          handleComponent={Handle}
          backgroundComponent={Background}
          onClose={closeSheet}
        >
          <BottomSheetScrollView
            contentContainerStyle={{ ...styles.content, paddingBottom: insets.bottom + 16 }}
          >
            <View style={styles.header}>
              <Text role="heading" variant="heading">
                {title}
              </Text>
              <IconButton icon="close" label={t('common.close')} onPress={slideAway} />
            </View>
            {children}
          </BottomSheetScrollView>
        </BottomSheet>
        {offScreen}
        <ToastHost />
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
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
