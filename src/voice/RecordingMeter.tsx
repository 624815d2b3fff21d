import { View } from 'react-native';

import { createThemedStyles, fonts, radii, spacing, Text, useTheme } from '../design';
import { MAX_DURATION_MS } from './VoiceSession';

const BAR_COUNT = 40;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 56;
const WARNING_REMAINING_MS = 10_000;

interface RecordingMeterProps {
  elapsedMs: number;
  /** Input levels from 0 to 1, oldest first. */
  levels: number[];
  isLive: boolean;
}

function formatDuration(durationMs: number): string {
  const seconds = Math.floor(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** The timer, and a waveform of the last few seconds. */
export function RecordingMeter({ elapsedMs, levels, isLive }: RecordingMeterProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const elapsed = formatDuration(elapsedMs);
  const limit = formatDuration(MAX_DURATION_MS);
  const liveColor = MAX_DURATION_MS - elapsedMs <= WARNING_REMAINING_MS ? 'warning' : 'text';
  const recentLevels = levels.slice(-BAR_COUNT);
  const barColor = isLive ? colors.accent : colors.textSubtle;

  return (
    <View style={styles.meter}>
      <View accessible role="timer" aria-label={`${elapsed} of ${limit}`} style={styles.timer}>
        <Text color={isLive ? liveColor : 'textSubtle'} style={styles.elapsed}>
          {elapsed}
        </Text>
        <Text color="textSubtle">/ {limit}</Text>
      </View>
      <View aria-hidden style={styles.waveform}>
        {Array.from({ length: BAR_COUNT }, (_, index) => {
          const level = recentLevels[index];
          const levelStyle = level !== undefined && {
            height: Math.max(MIN_BAR_HEIGHT, level * MAX_BAR_HEIGHT),
            backgroundColor: barColor,
          };
          return <View key={index} style={[styles.bar, levelStyle]} />;
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  meter: { alignItems: 'center', gap: spacing.lg, paddingTop: spacing.sm },
  timer: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  elapsed: { fontFamily: fonts.bold, fontSize: 36, lineHeight: 44, fontVariant: ['tabular-nums'] },
  waveform: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    width: '100%',
    maxWidth: 316,
    height: MAX_BAR_HEIGHT,
  },
  bar: {
    width: MIN_BAR_HEIGHT,
    height: MIN_BAR_HEIGHT,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
}));
