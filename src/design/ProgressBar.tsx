import { View } from 'react-native';

import { createThemedStyles, useTheme } from './theme';
import { radii, type ColorName } from './tokens';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** The accessible name. */
  label: string;
  color?: ColorName;
}

export function ProgressBar({ progress, label, color = 'accent' }: ProgressBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percentage = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.surfaceRaised },
  fill: { height: '100%', borderRadius: radii.pill },
}));
