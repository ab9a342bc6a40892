import { router, useScrollToTop } from 'expo-router';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN } from '@/constants/layout';
import { usePalette } from '@/hooks/usePalette';
import { useText } from '@/hooks/useText';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

type Props = {
  title?: string;
  /** Above the tab bar, which clears the home bar itself. */
  inTabs?: boolean;
  back?: 'back' | 'cancel';
  /** A control at the end of the header. */
  action?: ReactNode;
  children: ReactNode;
};

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function Screen({ title, inTabs, back, action, children }: Props): ReactElement {
  const t = useText();
  const insets = useSafeAreaInsets();
  const frame = {
    backgroundColor: usePalette().background,
    paddingTop: insets.top,
    paddingBottom: inTabs ? 0 : insets.bottom,
  };
  return (
    <View role="main" style={[styles.fill, frame]}>
      <View style={styles.column}>
        {title ? (
          <View style={styles.header}>
            {back && (
              <IconButton
                icon={back === 'back' ? 'chevron-left' : 'close'}
                label={t(`common.${back}`)}
                style={styles.back}
                onPress={goBack}
              />
            )}
            <Text
              role="heading"
              variant={back ? 'heading' : 'title'}
              maxScale={back && action ? 1 : undefined}
              style={styles.fill}
            >
              {title}
            </Text>
            {action}
          </View>
        ) : null}
        {children}
      </View>
    </View>
  );
}

type BodyProps = {
  /** It holds no control, so it takes the keyboard's focus itself in order to scroll. */
  textOnly?: boolean;
  children: ReactNode;
};

/** A screen's body, with its gutters. A second tap on its tab scrolls it to the top. */
export function ScrollBody({ textOnly, children }: BodyProps): ReactElement {
  const scroll = useRef<ScrollView>(null);
  useScrollToTop(scroll);
  return (
    <ScrollView
      ref={scroll}
      tabIndex={textOnly ? 0 : undefined}
      contentContainerStyle={styles.body}
      keyboardShouldPersistTaps="handled"
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { ...COLUMN, flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: 64,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  back: { marginLeft: -12 },
  body: { flexGrow: 1, gap: 8, padding: 16, paddingTop: 4 },
});
