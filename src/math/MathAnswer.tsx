import PencilLine from 'lucide-react-native/icons/pencil-line';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';

import { isCutOff, isInProgress, type Message, type Solution } from '../api';
import { Button, spacing, Text } from '../design';
import { DisplayFormula, Markdown } from '../markdown';
import { AnswerCard } from './AnswerCard';
import { parseAnswerStructure } from './answerStructure';
import { CheckedBadge } from './CheckedBadge';
import { CorrectionNote } from './CorrectionNote';
import { parseFinalAnswer } from './finalAnswer';
import { GraphView } from './graph/GraphView';
import { LineVerdicts } from './LineVerdicts';
import type { ExplainStepHandler } from './Step';
import { StepList } from './StepList';
import { TutorControls } from './TutorControls';
import { useTutorProgress } from './useTutorProgress';

interface MathAnswerProps {
  message: Message;
  /** Reveals the steps, and then the answer, one at a time. */
  isTutorMode: boolean;
  onExplainStep?: ExplainStepHandler;
  /** Offers a similar problem, when the solver has one. */
  onPractice?(): void;
}

/** Whether `message` is laid out by MathAnswer rather than as plain Markdown. */
export function isMathAnswer({ mode, solution, stepCorrections }: Message): boolean {
  return mode === 'math' || solution !== null || stepCorrections.length > 0;
}

/** A whole math answer. If rendering fails, the message's text is shown as it is. */
export function MathAnswer(props: MathAnswerProps) {
  const { text } = props.message;
  return (
    <ErrorBoundary fallback={<Text selectable>{text}</Text>} resetKeys={[text]}>
      <MathAnswerContent {...props} />
    </ErrorBoundary>
  );
}

function MathAnswerContent({ message, isTutorMode, onExplainStep, onPractice }: MathAnswerProps) {
  const { solution, stepCorrections, status } = message;
  const { revealedCount, setRevealedCount } = useTutorProgress(message.id);
  const isStreaming = isInProgress(message);
  const isTextCutOff = isCutOff(message);
  const { introduction, steps, finalAnswer, closingText } = parseAnswerStructure(
    message.text,
    isStreaming
  );
  // An answer that ends the text may be incomplete, and a wrong answer is worse than none.
  const isAnswerComplete = closingText !== '' || !(isStreaming || isTextCutOff);
  const isStepsStreaming = isStreaming && finalAnswer === null;

  // A reply with neither steps nor an answer, such as a question back, has nothing to hide.
  const hasContentToHide =
    solution !== null || steps.length > 0 || finalAnswer !== null || isStreaming;
  const isAnswerHidden = isTutorMode && hasContentToHide && revealedCount !== Infinity;
  const visibleSteps = isAnswerHidden ? steps.slice(0, revealedCount) : steps;
  const isLastStepVisible = visibleSteps.length === steps.length;
  const isIntroductionStreaming = isStepsStreaming && steps.length === 0;
  const otherCorrections = stepCorrections.filter(
    ({ stepNumber }) => !stepNumber || stepNumber > steps.length
  );

  return (
    <View style={styles.answer}>
      {solution && solution.lineVerdicts.length > 0 && (
        <LineVerdicts lines={solution.lineVerdicts} />
      )}
      {/* The card with a photo's transcription already shows the problem. */}
      {solution?.lineVerdicts.length === 0 && !message.photoTranscription && (
        <Problem solution={solution} />
      )}
      {!isAnswerHidden && (introduction !== '' || isIntroductionStreaming) && (
        <Markdown
          text={introduction}
          isStreaming={isIntroductionStreaming}
          isCutOff={isTextCutOff && steps.length === 0}
        />
      )}
      {visibleSteps.length > 0 && (
        <StepList
          steps={visibleSteps}
          corrections={stepCorrections}
          isStreaming={isStepsStreaming && isLastStepVisible}
          isCutOff={isTextCutOff && isLastStepVisible}
          onExplainStep={isStreaming ? undefined : onExplainStep}
        />
      )}
      {isAnswerHidden ? (
        <TutorControls
          revealedCount={visibleSteps.length}
          stepCount={steps.length}
          isStreaming={isStepsStreaming}
          onRevealStep={() => setRevealedCount(revealedCount + 1)}
          onRevealAnswer={() => setRevealedCount(Infinity)}
        />
      ) : (
        <>
          {otherCorrections.map((correction, index) => (
            <CorrectionNote key={index} correction={correction} />
          ))}
          {solution ? (
            <ExactAnswer solution={solution} isVerified={message.isVerified} />
          ) : (
            !!finalAnswer && isAnswerComplete && <ModelAnswer markdown={finalAnswer} />
          )}
          {closingText !== '' && (
            <Markdown text={closingText} isStreaming={isStreaming} isCutOff={isTextCutOff} />
          )}
          {onPractice && solution?.hasPractice && status === 'done' && (
            <Button
              label="Practice a similar problem"
              icon={PencilLine}
              variant="secondary"
              isCompact
              onPress={onPractice}
            />
          )}
        </>
      )}
    </View>
  );
}

/** The problem as the solver read it, so that a misreading of "1/2x" is seen at once. */
function Problem({ solution }: { solution: Solution }) {
  return (
    <View style={styles.problem}>
      <Text variant="label" color="textSubtle">
        Read as
      </Text>
      <View style={styles.problemFormula}>
        <DisplayFormula latex={solution.problemFormula} />
      </View>
    </View>
  );
}

function ExactAnswer({ solution, isVerified }: { solution: Solution; isVerified: boolean }) {
  return (
    <AnswerCard
      answer={{ kind: 'formula', latex: solution.answerFormula }}
      status={isVerified && <CheckedBadge solution={solution} />}
    >
      {solution.graph && <GraphView graph={solution.graph} />}
    </AnswerCard>
  );
}

function ModelAnswer({ markdown }: { markdown: string }) {
  const status = (
    <Text variant="caption" color="textSubtle">
      Not checked
    </Text>
  );
  return <AnswerCard answer={parseFinalAnswer(markdown)} status={status} />;
}

const styles = StyleSheet.create({
  answer: { gap: 14 },
  problem: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  problemFormula: { flex: 1 },
});
