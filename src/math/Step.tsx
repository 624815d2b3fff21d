import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import { memo } from 'react';
import { View } from 'react-native';

import { createThemedStyles, IconButton, radii, spacing, Text } from '../design';
import { convertToPlainText, Markdown, useFontScale } from '../markdown';
import { CorrectionNote } from './CorrectionNote';
import type { StepCorrection } from './types';

const BADGE_SIZE = 24;

export type ExplainStepHandler = (stepNumber: number, stepText: string) => void;

interface StepProps {
  stepNumber: number;
  text: string;
  corrections: StepCorrection[];
  isLast: boolean;
  isStreaming: boolean;
  isCutOff: boolean;
  isOnSurface: boolean;
  onExplain: ExplainStepHandler | undefined;
}

export const Step = memo(function StepView({
  stepNumber,
  text,
  corrections,
  isLast,
  isStreaming,
  isCutOff,
  isOnSurface,
  onExplain,
}: StepProps) {
  const styles = useStyles();
  const badgeSize = BADGE_SIZE * useFontScale();
  const isCorrected = corrections.length > 0;

  // The slot is kept without the button, so that the text does not reflow when the button appears.
  const explainSlot = (
    <View style={styles.explainSlot}>
      {onExplain && (
        <IconButton
          icon={MessageCircleQuestionMark}
          iconSize={18}
          color="textSubtle"
          label={`Explain step ${stepNumber}`}
          style={styles.explainButton}
          onPress={() => onExplain(stepNumber, convertToPlainText(text).replace(/\n+/g, '\n'))}
        />
      )}
    </View>
  );

  return (
    <View role="listitem" style={styles.step}>
      <View style={styles.numberColumn}>
        <View
          style={[
            styles.badge,
            isCorrected && styles.correctedBadge,
            { width: badgeSize, height: badgeSize },
          ]}
        >
          <Text
            aria-label={`Step ${stepNumber}`}
            variant="captionStrong"
            color={isCorrected ? 'warning' : 'accent'}
          >
            {stepNumber}
          </Text>
        </View>
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={[styles.content, !isLast && styles.contentBeforeStep]}>
        <Markdown
          text={text}
          isStreaming={isStreaming}
          isCutOff={isCutOff}
          appearance={isOnSurface ? 'panelStep' : 'step'}
          accessory={explainSlot}
        />
        {corrections.map((correction, index) => (
          <CorrectionNote key={index} correction={correction} />
        ))}
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  step: { flexDirection: 'row', gap: spacing.md },
  numberColumn: { alignItems: 'center' },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accentContainer,
  },
  correctedBadge: { backgroundColor: colors.warningContainer },
  connector: { flex: 1, width: 1, marginVertical: spacing.xs, backgroundColor: colors.border },
  content: { flex: 1, gap: spacing.sm },
  contentBeforeStep: { paddingBottom: 14 },
  explainSlot: { width: 30 },
  explainButton: { position: 'absolute', top: -10, end: -12 },
}));
