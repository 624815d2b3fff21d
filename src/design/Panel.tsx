import { Children, Fragment, isValidElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Divider } from 'react-native-paper';

import { Text, type TextProps } from './Text';
import { createThemedStyles } from './theme';
import { radii, spacing } from './tokens';

/** A bordered surface with padding. */
export function Panel({ style, ...props }: ViewProps) {
  const panelStyles = usePanelStyles();
  return <View {...props} style={[panelStyles.panel, styles.padded, style]} />;
}

/** A bordered surface for rows, with a divider between each pair of direct children. */
export function ListPanel({ style, children, ...props }: ViewProps) {
  const panelStyles = usePanelStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View {...props} style={[panelStyles.panel, style]}>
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

const usePanelStyles = createThemedStyles(colors => ({
  panel: {
    overflow: 'hidden',
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));

const styles = StyleSheet.create({
  padded: { padding: spacing.lg },
  sectionLabel: { marginTop: spacing.lg, marginBottom: spacing.sm, paddingHorizontal: 2 },
});
