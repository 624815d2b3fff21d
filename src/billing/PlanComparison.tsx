import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { Icon, ListPanel, sizes, spacing, Text, useIsLargeText } from '../design';

/** A benefit without amounts is one that only Premium has. */
const BENEFITS = [
  { name: 'Questions a day', amounts: { free: 15, premium: 300 } },
  { name: 'Images a day', amounts: { free: 3, premium: 50 } },
  { name: 'No ads' },
  { name: 'Faster answers' },
  { name: 'Early features' },
];

export function PlanComparison() {
  const styles = useIsLargeText() ? stackedStyles : inlineStyles;
  return (
    <ListPanel role="list" aria-label="Free and Premium compared">
      <View aria-hidden style={[styles.row, styles.header]}>
        <View style={styles.name} />
        <Text variant="label" color="textSubtle" align="center" style={styles.freeCell}>
          Free
        </Text>
        <Text variant="label" color="accent" align="center" style={styles.premiumCell}>
          Premium
        </Text>
      </View>
      {BENEFITS.map(({ name, amounts }) => (
        <View
          key={name}
          accessible
          role="listitem"
          aria-label={
            amounts
              ? `${name}: ${amounts.free} on Free, ${amounts.premium} on Premium`
              : `${name}: Premium only`
          }
          style={styles.row}
        >
          <Text variant="row" style={styles.name}>
            {name}
          </Text>
          <Text variant="row" color="textSubtle" align="center" style={styles.freeCell}>
            {amounts?.free ?? '–'}
          </Text>
          <View style={styles.premiumCell}>
            {amounts ? (
              <Text variant="rowStrong">{amounts.premium}</Text>
            ) : (
              <Icon icon={Check} color="accent" />
            )}
          </View>
        </View>
      ))}
    </ListPanel>
  );
}

const inlineStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: sizes.rowPadding,
    paddingVertical: 10,
  },
  header: { paddingVertical: spacing.md },
  name: { flex: 1 },
  freeCell: { minWidth: '20%' },
  premiumCell: { minWidth: '30%', alignItems: 'center' },
});

/** The name takes a line of its own above the two cells. */
const stackedStyles = StyleSheet.create({
  ...inlineStyles,
  row: { ...inlineStyles.row, flexWrap: 'wrap', paddingEnd: sizes.rowPadding },
  name: { width: '100%' },
  freeCell: { width: '50%' },
  premiumCell: { width: '50%', alignItems: 'center' },
});
