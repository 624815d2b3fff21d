import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { type ColorName, Icon, useTheme } from '../design';

const CUE_WIDTH = 44;
/** Layout rounds to whole pixels, so content that fits can measure slightly wider than its frame. */
const TOLERANCE = 2;

interface HorizontalScrollProps {
  /** The colour behind the content. */
  backgroundColor: ColorName;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Scrolls content that is too wide, and shows a cue while more lies beyond the right edge. */
export function HorizontalScroll({
  backgroundColor,
  contentStyle,
  children,
}: HorizontalScrollProps) {
  const [frameWidth, setFrameWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  const [isAtEnd, setIsAtEnd] = useState(false);
  const maxOffset = contentWidth - frameWidth - TOLERANCE;

  return (
    <View>
      <ScrollView
        horizontal
        testID="horizontal-scroll"
        tabIndex={maxOffset > 0 ? 0 : undefined}
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        contentContainerStyle={[styles.content, contentStyle]}
        onLayout={({ nativeEvent }) => setFrameWidth(nativeEvent.layout.width)}
        onContentSizeChange={setContentWidth}
        onScroll={({ nativeEvent }) => setIsAtEnd(nativeEvent.contentOffset.x >= maxOffset)}
      >
        {children}
      </ScrollView>
      {maxOffset > 0 && !isAtEnd && <OverflowCue backgroundColor={backgroundColor} />}
    </View>
  );
}

function OverflowCue({ backgroundColor }: { backgroundColor: ColorName }) {
  const { colors, scheme } = useTheme();
  const gradientId = `fade_${scheme}_${backgroundColor}`;
  return (
    <View testID="overflow-cue" style={styles.cue}>
      <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId}>
            <Stop offset={0} stopColor={colors[backgroundColor]} stopOpacity={0} />
            <Stop offset={0.65} stopColor={colors[backgroundColor]} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <Icon icon={ChevronRight} color="accent" size={18} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  cue: {
    position: 'absolute',
    top: 0,
    // Covers the last pixel of the content when the frame's width is fractional.
    right: -1,
    bottom: 0,
    width: CUE_WIDTH,
    alignItems: 'flex-end',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
