import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Solution } from '../api';
import { Icon, ListPanel, radii, Sheet, sizes, spacing, Text, Touchable } from '../design';
import { DisplayFormula, Markdown } from '../markdown';

/** Marks a verified answer, and opens a sheet that says what was verified. */
export function CheckedBadge({ solution }: { solution: Solution }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Touchable
        aria-label="Checked"
        accessibilityHint="Shows what was checked"
        style={styles.badge}
        onPress={() => setIsSheetVisible(true)}
      >
        <Icon icon={CircleCheck} color="success" size={16} />
        <Text variant="secondaryStrong" color="success">
          Checked
        </Text>
      </Touchable>
      <Sheet
        title="What was checked"
        isVisible={isSheetVisible}
        onDismiss={() => setIsSheetVisible(false)}
      >
        <ListPanel>
          <Section label="The problem, as Lemma read it">
            <DisplayFormula latex={solution.problemFormula} backgroundColor="surface" />
          </Section>
          <Section label="Exact answer">
            <DisplayFormula latex={solution.answerFormula} backgroundColor="surface" />
          </Section>
          <Section label="The check">
            <Markdown text={solution.verification} appearance="panel" />
          </Section>
        </ListPanel>
        <Text variant="secondary" color="textMuted">
          The check covers the final answer, not the wording of each step. If this isn't the problem
          you meant, add brackets and send it again.
        </Text>
      </Sheet>
    </>
  );
}

function Section({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <Text variant="label" color="textSubtle">
        {label}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.tile,
  },
  section: { gap: spacing.xs, paddingHorizontal: 14, paddingVertical: spacing.md },
});
