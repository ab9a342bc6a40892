import { LinearGradient } from 'expo-linear-gradient';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { CardColors } from '@/constants/cardStyles';
import { mix, withOpacity } from '@/lib/color';
import { Icon } from '../ui/Icon';

const FADE_HEIGHT = { top: 28, bottom: 56 };
/** Less than this out of view is only the space around the letters. */
const SLACK = 2;

type Props = { colors: CardColors; children: ReactNode };

/** As high as its content if there is room. If not it scrolls, and fades where there is more. */
export function FadingScroll({ colors, children }: Props): ReactElement {
  const window = useWindowDimensions();
  const frame = useRef<View>(null);
  const [top, setTop] = useState(0);
  const [height, setHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const [offset, setOffset] = useState(0);
  const hidden = contentHeight - height;

  /** From clear to the screen's colour at this edge. */
  function fade(edge: 'top' | 'bottom', y: number): ReactElement {
    const ground = mix(colors.from, colors.to, Math.min(y / window.height, 1));
    const [clear, solid] = [withOpacity(ground, 0), ground];
    return (
      <LinearGradient
        testID={`fade-${edge}`}
        colors={edge === 'top' ? [solid, clear] : [clear, solid]}
        style={[styles.overlay, { [edge]: -1, height: FADE_HEIGHT[edge] }]}
      />
    );
  }

  return (
    <View
      ref={frame}
      style={styles.shrink}
      onLayout={({ nativeEvent }) => {
        setHeight(nativeEvent.layout.height);
        frame.current?.measureInWindow((_x, y) => setTop(y));
      }}
    >
      <ScrollView
        testID="quote-scroll"
        tabIndex={hidden > 0 ? 0 : undefined}
        style={styles.shrink}
        alwaysBounceVertical={false}
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={50}
        onContentSizeChange={(_width, newHeight) => setContentHeight(newHeight)}
        onScroll={({ nativeEvent }) => setOffset(nativeEvent.contentOffset.y)}
      >
        {children}
      </ScrollView>
      {offset > SLACK && hidden > SLACK && fade('top', top)}
      {hidden - offset > SLACK && (
        <>
          {fade('bottom', top + height)}
          {/* A fade alone can fall between two lines, and the quote would look complete. */}
          <View style={[styles.overlay, styles.more]}>
            <Icon name="chevron-down" size={20} color={colors.accent} />
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  shrink: { flexGrow: 0, flexShrink: 1 },
  overlay: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  more: { bottom: -10, alignItems: 'center' },
});
