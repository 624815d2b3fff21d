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

interface SymbolRowProps {
  onInsert(symbol: string): void;
}

/** Math symbols that phone keyboards hide or lack. Pressing one leaves the keyboard open. */
export function SymbolRow({ onInsert }: SymbolRowProps) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="toolbar"
      aria-label="Math symbols"
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {SYMBOLS.map(({ symbol, name }) => (
        <Touchable
          key={symbol}
          aria-label={name}
          style={styles.key}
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

const useStyles = createThemedStyles(colors => ({
  row: {
    flexGrow: 0,
    flexShrink: 0,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
  },
  content: { flexGrow: 1, paddingHorizontal: spacing.xs },
  key: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.tile,
  },
  symbol: { fontFamily: fonts.regular },
}));
