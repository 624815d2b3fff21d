import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { isInProgress, type Message } from '../../api';
import { spacing } from '../../design';
import { PhotoTranscriptionCard } from '../../photo';
import type { Question } from '../messages/question';
import type { AnswerStream } from '../streaming/AnswerStream';
import { AnswerActions } from './AnswerActions';
import { AnswerBody } from './AnswerBody';
import { AnswerNotice } from './AnswerNotice';
import type { ThreadActionHandler } from './threadActions';
import { TypingIndicator } from './TypingIndicator';

interface AnswerRowProps {
  /** Null until the server accepts the question. */
  storedAnswer: Message | null;
  question: Question | null;
  /** Stays on screen until the first text of its continuation arrives. */
  continuedAnswer: Message | null;
  isLastTurn: boolean;
  stream: AnswerStream;
  onAction: ThreadActionHandler;
}

export const AnswerRow = memo(function AnswerRowView(props: AnswerRowProps) {
  const { storedAnswer, question, continuedAnswer, isLastTurn, stream, onAction } = props;
  // For every other row the selector's result stays the same, so a chunk does not render it.
  const latestAnswer = useStore(stream.store, streamed =>
    storedAnswer && isInProgress(storedAnswer) && streamed?.id === storedAnswer.id
      ? streamed
      : storedAnswer
  );
  const isWaitingForText =
    !latestAnswer || (isInProgress(latestAnswer) && latestAnswer.text === '');
  const answer: Message | null =
    continuedAnswer && isWaitingForText
      ? { ...continuedAnswer, status: 'streaming' }
      : latestAnswer;
  if (!answer) {
    return (
      <View testID="answer" style={styles.row}>
        <TypingIndicator />
      </View>
    );
  }

  const hasEnded = !isInProgress(answer);
  const replaceableQuestion = isLastTurn && hasEnded ? question : null;
  const { photoTranscription: transcription, solution } = answer;
  // Without the photo, the corrected text is what gets solved.
  const transcribedQuestion = replaceableQuestion && {
    ...replaceableQuestion,
    text: transcription ?? '',
    attachment: null,
  };

  return (
    <View testID="answer" style={styles.row}>
      {!!transcription && (
        <PhotoTranscriptionCard
          text={transcription}
          formula={solution?.lineVerdicts.length === 0 ? solution.problemFormula : undefined}
          onEdit={
            transcribedQuestion
              ? () => onAction({ type: 'edit', question: transcribedQuestion })
              : undefined
          }
        />
      )}
      <AnswerBody answer={answer} question={question} onAction={onAction} />
      <AnswerNotice answer={answer} replaceableQuestion={replaceableQuestion} onAction={onAction} />
      {hasEnded && (
        <AnswerActions
          answer={answer}
          replaceableQuestion={replaceableQuestion}
          onAction={onAction}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: spacing.md, paddingBottom: spacing.sm },
});
