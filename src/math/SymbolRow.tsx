import { useState } from 'react';
import { ScrollView } from 'react-native';

import { createThemedStyles, fonts, radii, sizes, spacing, Text, Touchable } from '../design';

const SYMBOLS = [
  { symbol: '^', name: 'Power' },
  { symbol: '√', name: 'Square root' },
  { symbol: 'π', name: 'Pi' },
  { symbol: '/', name: 'Divide' },
  { symbol: '(', name: 'Open bracket' },
  { symbol: ')', name: 'Close bracket' },
  { symbol: '=', name: 'Equals' },
  { symbol: '≤', name: 'Less than or equal to' },
  { symbol: '≥', name: 'Greater than or equal to' },
  { symbol: '+', name: 'Plus' },
  { symbol: '−', name: 'Minus' },
  { symbol: '×', name: 'Times' },
];

const KEY_GAP = spacing.xs;

interface SymbolRowProps {
  onInsert(symbol: string): void;
}

/** Math symbols that phone keyboards hide or lack. Pressing one leaves the keyboard open. */
export function SymbolRow({ onInsert }: SymbolRowProps) {
  const styles = useStyles();
  const [rowWidth, setRowWidth] = useState(0);
  const keyWidth = computeKeyWidth(rowWidth);
  return (
    <ScrollView
      horizontal
      role="toolbar"
      aria-label="Math symbols"
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
      onLayout={({ nativeEvent }) => setRowWidth(nativeEvent.layout.width)}
    >
      {SYMBOLS.map(({ symbol, name }) => (
        <Touchable
          key={symbol}
          aria-label={name}
          style={[styles.key, { width: keyWidth }]}
          onPress={() => onInsert(symbol)}
        >
          <Text variant="heading" maxFontSizeMultiplier={1.4} style={styles.symbol}>
            {symbol}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

/** Unless all keys fit, the row ends in half a key, which shows that it scrolls. */
function computeKeyWidth(rowWidth: number): number {
  const wholeKeyCount = Math.floor((rowWidth + KEY_GAP) / (sizes.touchTarget + KEY_GAP) - 0.5);
  const visibleKeyCount = Math.min(wholeKeyCount + 0.5, SYMBOLS.length);
  return Math.max((rowWidth + KEY_GAP) / visibleKeyCount - KEY_GAP, sizes.touchTarget);
}

const useStyles = createThemedStyles(colors => ({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { gap: KEY_GAP },
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    height: sizes.touchTarget,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceRaised,
  },
  symbol: { fontFamily: fonts.regular },
}));
