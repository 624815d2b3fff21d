import { Children, Fragment, isValidElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { Divider } from 'react-native-paper';

import { Text, type TextProps } from './Text';
import { createThemedStyles } from './theme';
import { radii, spacing, type Colors } from './tokens';

/** A panel's border and fill, for a surface that cannot be a Panel, such as a pressable card. */
export function createPanelStyle(colors: Colors) {
  return {
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  };
}

/** A bordered surface with padding. */
export function Panel({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View {...props} style={[styles.panel, styles.padded, style]} />;
}

/** A bordered surface for rows, with a divider between each pair of direct children. */
export function ListPanel({ style, children, ...props }: ViewProps) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View {...props} style={[styles.panel, style]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider bold />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

/** The uppercase heading above a panel. */
export function SectionLabel({ style, ...props }: TextProps) {
  const styles = useStyles();
  return (
    <Text
      role="heading"
      variant="label"
      color="textSubtle"
      {...props}
      style={[styles.sectionLabel, style]}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: { ...createPanelStyle(colors), overflow: 'hidden' },
  padded: { padding: spacing.lg },
  sectionLabel: { marginTop: spacing.lg, marginBottom: spacing.sm, paddingHorizontal: 2 },
}));
