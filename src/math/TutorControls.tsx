import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Eye from 'lucide-react-native/icons/eye';
import { StyleSheet, View } from 'react-native';

import { Button, Panel, spacing, Text } from '../design';

interface TutorControlsProps {
  revealedCount: number;
  stepCount: number;
  /** Whether more steps may still arrive. */
  isStreaming: boolean;
  onRevealStep(): void;
  onRevealAnswer(): void;
}

/** Shown instead of the steps and the answer that Tutor mode still hides. */
export function TutorControls({
  revealedCount,
  stepCount,
  isStreaming,
  onRevealStep,
  onRevealAnswer,
}: TutorControlsProps) {
  const hasHiddenStep = revealedCount < stepCount;
  const isAnswerNext = !hasHiddenStep && !isStreaming;
  const progress =
    !isStreaming && revealedCount > 0 ? ` · Step ${revealedCount} of ${stepCount}` : '';

  return (
    <Panel style={styles.panel}>
      <View style={styles.text}>
        <Text variant="label" color="accent" aria-live="polite">
          Tutor mode{progress}
        </Text>
        <Text variant="row" color="textMuted">
          {getPrompt(revealedCount, isAnswerNext)}
        </Text>
      </View>
      {isAnswerNext ? (
        <Button label="Show answer" icon={Eye} isCompact onPress={onRevealAnswer} />
      ) : (
        <View style={styles.actions}>
          <Button
            label={revealedCount === 0 ? 'Show first step' : 'Show next step'}
            icon={ChevronDown}
            isCompact
            isLoading={!hasHiddenStep}
            style={styles.primaryAction}
            onPress={onRevealStep}
          />
          <Button label="Show all" variant="muted" isCompact onPress={onRevealAnswer} />
        </View>
      )}
    </Panel>
  );
}

function getPrompt(revealedCount: number, isAnswerNext: boolean): string {
  if (isAnswerNext) {
    return 'What answer do you get?';
  }
  return revealedCount === 0
    ? 'How would you start? Try it, then compare.'
    : 'What would you do next?';
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md, padding: 14 },
  text: { gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  primaryAction: { flexGrow: 1 },
});
