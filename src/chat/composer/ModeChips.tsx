import { useCallback, useEffect, useRef, memo, type ComponentRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Mode } from '../../api';
import { Chip, spacing, useIsReducedMotion } from '../../design';
import { MODE_ICONS } from '../../history';
import { MODES } from '../modes';

interface ModeChipsProps {
  selectedMode: Mode;
  onSelect(mode: Mode): void;
}

/** The row of modes. It scrolls the selected one to its centre. */
export const ModeChips = memo(function ModeChipRow({ selectedMode, onSelect }: ModeChipsProps) {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const layout = useRef({ rowWidth: 0, chipCenters: new Map<Mode, number>() });
  const isReducedMotion = useIsReducedMotion();

  const revealSelectedChip = useCallback(
    (isAnimated: boolean) => {
      const { rowWidth, chipCenters } = layout.current;
      const x = Math.max((chipCenters.get(selectedMode) ?? 0) - rowWidth / 2, 0);
      scrollRef.current?.scrollTo({ x, animated: isAnimated });
    },
    [selectedMode]
  );
  useEffect(() => revealSelectedChip(!isReducedMotion), [revealSelectedChip, isReducedMotion]);

  return (
    <ScrollView
      ref={scrollRef}
      role="radiogroup"
      aria-label="Mode"
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.chips}
      onLayout={({ nativeEvent }) => {
        layout.current.rowWidth = nativeEvent.layout.width;
        revealSelectedChip(false);
      }}
    >
      {(Object.keys(MODES) as Mode[]).map(mode => (
        <View
          key={mode}
          onLayout={({ nativeEvent }) => {
            const { x, width } = nativeEvent.layout;
            layout.current.chipCenters.set(mode, x + width / 2);
            revealSelectedChip(false);
          }}
        >
          <Chip
            label={MODES[mode].label}
            icon={MODE_ICONS[mode]}
            isSelected={mode === selectedMode}
            onPress={() => onSelect(mode)}
          />
        </View>
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
