import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleX from 'lucide-react-native/icons/circle-x';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, ListPanel, spacing, Text } from '../design';
import { convertFormulaToText, DisplayFormula } from '../markdown';
import type { LineVerdict } from './types';

const ICONS = { given: CircleDot, follows: CircleCheck, does_not_follow: CircleX };

/** The user's own working, with a verdict on each line. */
export const LineVerdicts = memo(function LineVerdictsView({ lines }: { lines: LineVerdict[] }) {
  const firstErrorIndex = lines.findIndex(({ verdict }) => verdict === 'does_not_follow');
  return (
    <ListPanel role="group" aria-label="Your working">
      {lines.map(({ formula, verdict }, index) => {
        const isError = verdict === 'does_not_follow';
        // A line that follows from a wrong one is still wrong, so it is not green.
        const isRight =
          verdict === 'follows' && (firstErrorIndex === -1 || index < firstErrorIndex);
        const description = describeVerdict(verdict, index, firstErrorIndex);
        return (
          <View
            key={index}
            accessible
            role="group"
            aria-label={`Line ${index + 1}: ${convertFormulaToText(formula)}. ${description}`}
            style={styles.row}
          >
            <View style={styles.line}>
              <Icon
                icon={ICONS[verdict]}
                color={isError ? 'danger' : isRight ? 'success' : 'textSubtle'}
              />
              <View style={styles.lineContent}>
                <View style={styles.formula}>
                  <DisplayFormula latex={formula} backgroundColor="surface" />
                </View>
                {!isError && (
                  <Text variant="caption" color="textSubtle">
                    {description}
                  </Text>
                )}
              </View>
            </View>
            {isError && (
              <Text variant="secondary" color="danger" style={styles.error}>
                {description}
              </Text>
            )}
          </View>
        );
      })}
    </ListPanel>
  );
});

function describeVerdict(
  verdict: LineVerdict['verdict'],
  index: number,
  firstErrorIndex: number
): string {
  switch (verdict) {
    case 'given':
      return 'Given';
    case 'follows':
      return `Follows from line ${index}`;
    case 'does_not_follow':
      return index === firstErrorIndex
        ? "This is the first line that doesn't follow."
        : `This doesn't follow from line ${index}.`;
  }
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: 14, paddingVertical: 10 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lineContent: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  formula: { maxWidth: '100%' },
  error: { marginStart: spacing.xxl },
});
