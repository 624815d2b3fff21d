import { useEffect, useState } from 'react';
import { Animated, Easing, View } from 'react-native';

import { createThemedStyles, radii, useIsReducedMotion } from '../../design';

const CYCLE_DURATION_MS = 1200;
/** When in the cycle each dot is brightest. */
const DOT_PEAKS = [0.25, 0.45, 0.65];

export function TypingIndicator() {
  const styles = useStyles();
  const isReducedMotion = useIsReducedMotion();
  const [progress] = useState(() => new Animated.Value(0.3));

  useEffect(() => {
    if (isReducedMotion) {
      return;
    }
    progress.setValue(0);
    const animation = Animated.loop(
      Animated.timing(progress, {
        toValue: 1,
        duration: CYCLE_DURATION_MS,
        easing: Easing.linear,
        useNativeDriver: true,
      })
    );
    animation.start();
    return () => animation.stop();
  }, [progress, isReducedMotion]);

  return (
    <View accessible role="progressbar" aria-label="Lemma is answering" style={styles.dots}>
      {DOT_PEAKS.map(peak => {
        const opacity = progress.interpolate({
          inputRange: [peak - 0.25, peak, peak + 0.25],
          outputRange: [0.3, 1, 0.3],
          extrapolate: 'clamp',
        });
        return <Animated.View key={peak} style={[styles.dot, { opacity }]} />;
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  dots: { flexDirection: 'row', alignItems: 'center', gap: 6, height: 24 },
  dot: { width: 9, height: 9, borderRadius: radii.pill, backgroundColor: colors.accent },
}));
