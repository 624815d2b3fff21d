import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { createThemedStyles, fonts, spacing, Text } from '../design';
import { type Appearance, AppearanceContext, useAppearance, useFontScale } from './appearance';
import { getDirectionStyle, isAgainstLayout } from './direction';

const LIST_MARKER_WIDTH = 24;
const QUOTE_APPEARANCE = { color: 'textMuted' } as const;
const MINOR_HEADING_APPEARANCE = { fontFamily: fonts.semiBold, color: 'text' } as const;
const HEADING_APPEARANCES: Record<number, Partial<Appearance>> = {
  1: { ...MINOR_HEADING_APPEARANCE, fontFamily: fonts.bold, fontSize: 22, lineHeight: 30 },
  2: { ...MINOR_HEADING_APPEARANCE, fontSize: 20, lineHeight: 28 },
  3: { ...MINOR_HEADING_APPEARANCE, fontSize: 17, lineHeight: 24 },
};

interface ContainerProps {
  children: ReactNode;
}

/** Changes part of the appearance for `children`. `override` must keep its identity. */
export function AppearanceOverride({
  override,
  children,
}: ContainerProps & { override: Partial<Appearance> }) {
  const appearance = useAppearance();
  const value = useMemo(() => ({ ...appearance, ...override }), [appearance, override]);
  return <AppearanceContext value={value}>{children}</AppearanceContext>;
}

/** A column of blocks, or of the text runs and display formulas of one paragraph. */
export function Stack({ children }: ContainerProps) {
  return <View style={useStyles().stack}>{children}</View>;
}

export function Heading({ level, children }: ContainerProps & { level: number }) {
  return (
    <View accessible role="heading">
      <AppearanceOverride override={HEADING_APPEARANCES[level] ?? MINOR_HEADING_APPEARANCE}>
        {children}
      </AppearanceOverride>
    </View>
  );
}

export function Quote({ prose, children }: ContainerProps & { prose: string }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, isAgainstLayout(prose) && styles.reversed]}>
      <View style={styles.quoteBar} />
      <View style={[styles.stack, styles.fill]}>
        <AppearanceOverride override={QUOTE_APPEARANCE}>{children}</AppearanceOverride>
      </View>
    </View>
  );
}

export function ListItem({
  marker,
  prose,
  children,
}: ContainerProps & { marker: string; prose: string }) {
  const styles = useStyles();
  const { fontSize, lineHeight } = useAppearance();
  const minWidth = LIST_MARKER_WIDTH * useFontScale();
  return (
    <View style={[styles.row, styles.listItem, isAgainstLayout(prose) && styles.reversed]}>
      <Text
        color="textSubtle"
        align="center"
        style={{
          minWidth,
          fontSize,
          lineHeight,
          writingDirection: getDirectionStyle(prose).writingDirection,
        }}
      >
        {marker}
      </Text>
      <View style={[styles.stack, styles.fill]}>{children}</View>
    </View>
  );
}

export function HorizontalRule() {
  return <View style={useStyles().rule} />;
}

const useStyles = createThemedStyles(colors => ({
  stack: { gap: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.md },
  listItem: { gap: spacing.xs },
  reversed: { flexDirection: 'row-reverse' },
  fill: { flex: 1 },
  quoteBar: { width: 3, borderRadius: 2, backgroundColor: colors.border },
  rule: { height: 1, marginVertical: spacing.xs, backgroundColor: colors.border },
}));
