import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Panel, sizes, spacing, Text } from '../design';
import {
  convertFormulaToText,
  convertToPlainText,
  DisplayFormula,
  Markdown,
  measureFormulaWidth,
  useFontScale,
} from '../markdown';
import type { FinalAnswer } from './finalAnswer';

/** The screen's and the card's horizontal padding. */
const INSETS = 60;
/** The "Answer:" label, the status and the gaps beside them, at a font scale of 1. */
const LABELS_WIDTH = 166;
const CHARACTER_WIDTH = 9;
const BEFORE_OR = /(?=\\text\{ ?or ?\})/;

interface AnswerCardProps {
  answer: FinalAnswer;
  /** Shown at the end of the first row, such as the Checked badge. */
  status?: ReactNode;
  /** Shown below the answer. */
  children?: ReactNode;
}

/** A short answer shares a row with its label; a longer one gets the card's full width. */
export function AnswerCard({ answer, status, children }: AnswerCardProps) {
  const fontScale = useFontScale();
  const rowWidth = Math.min(useWindowDimensions().width, sizes.contentMaxWidth) - INSETS;
  const isFormula = answer.kind === 'formula';
  const text = isFormula ? convertFormulaToText(answer.latex) : convertToPlainText(answer.text);
  const answerWidth = isFormula ? measureFormulaWidth(answer.latex) : text.length * CHARACTER_WIDTH;
  const isOneRow = (answerWidth + LABELS_WIDTH) * fontScale <= rowWidth;

  const content = (
    <View aria-hidden style={isOneRow ? styles.inlineContent : styles.stackedContent}>
      {isFormula ? (
        <AnswerFormula latex={answer.latex} maxWidth={rowWidth / fontScale} />
      ) : (
        <Markdown text={answer.text} appearance="panel" />
      )}
    </View>
  );

  return (
    <Panel style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" aria-label={`Answer: ${text}`} variant="bodyStrong">
          Answer:
        </Text>
        {isOneRow && content}
        {status}
      </View>
      {!isOneRow && content}
      {children}
    </Panel>
  );
}

/** A formula that is too wide wraps before each "or", so that no solution is out of view. */
function AnswerFormula({ latex, maxWidth }: { latex: string; maxWidth: number }) {
  const alternatives = latex.split(BEFORE_OR);
  const shouldWrap =
    measureFormulaWidth(latex) > maxWidth &&
    alternatives.every(part => measureFormulaWidth(part) < Infinity);
  return (shouldWrap ? alternatives : [latex]).map((part, index) => (
    <DisplayFormula key={index} latex={part} backgroundColor="surface" />
  ));
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs, paddingHorizontal: 14 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  inlineContent: { flex: 1, paddingVertical: 6 },
  stackedContent: { marginTop: -spacing.xs, paddingBottom: spacing.sm },
});
