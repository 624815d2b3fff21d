import { useEffect, useState, type ReactNode } from 'react';
import { Animated, View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';

import { useIsReducedMotion } from './motion';
import { useTheme } from './theme';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

/** A placeholder block. Put the blocks of one layout in a SkeletonGroup. */
export function Skeleton({ width = '100%', height = 14, radius = 7, style }: SkeletonProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.border }, style]}
    />
  );
}

interface SkeletonGroupProps {
  /** The accessible name, such as "Loading chats". */
  label: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Pulses its children and presents them to screen readers as one progress indicator. */
export function SkeletonGroup({ label, style, children }: SkeletonGroupProps) {
  const isReducedMotion = useIsReducedMotion();
  const [opacity] = useState(() => new Animated.Value(0.8));

  useEffect(() => {
    if (isReducedMotion) {
      return;
    }
    const fadeTo = (toValue: number) =>
      Animated.timing(opacity, { toValue, duration: PULSE_DURATION_MS, useNativeDriver: true });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.4), fadeTo(0.8)]));
    pulse.start();
    return () => pulse.stop();
  }, [isReducedMotion, opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={label} style={[{ opacity }, style]}>
      {children}
    </Animated.View>
  );
}
