import { useCallback } from 'react';

import { hasContent, isCutOff, isInProgress, type Message } from '../../api';
import { useUser } from '../../auth';
import { GeneratedImage } from '../../images';
import { Markdown } from '../../markdown';
import { isMathAnswer, MathAnswer } from '../../math';
import { isRevision } from '../messages/answerText';
import type { Question } from '../messages/question';
import { RevisionCard } from '../revision/RevisionCard';
import type { ThreadActionHandler } from './threadActions';
import { TypingIndicator } from './TypingIndicator';

interface AnswerBodyProps {
  answer: Message;
  question: Question | null;
  onAction: ThreadActionHandler;
}

/** Chooses how an answer's content is shown. */
export function AnswerBody({ answer, question, onAction }: AnswerBodyProps) {
  if (answer.mode === 'image') {
    return <GeneratedImage message={answer} prompt={question?.text ?? ''} />;
  }
  if (!hasContent(answer)) {
    return isInProgress(answer) && <TypingIndicator />;
  }
  if (isMathAnswer(answer)) {
    return <MathAnswerBody answer={answer} onAction={onAction} />;
  }
  const isComplete = !isInProgress(answer) && !isCutOff(answer);
  // With a photo, the original is in the photo and the question's text is an instruction.
  if (isRevision(answer) && isComplete && question && !question.attachment) {
    return <RevisionCard original={question.text} revised={answer.text} />;
  }
  return (
    <Markdown text={answer.text} isStreaming={isInProgress(answer)} isCutOff={isCutOff(answer)} />
  );
}

function MathAnswerBody({ answer, onAction }: Omit<AnswerBodyProps, 'question'>) {
  const activeFeatures = useUser()
    .previewFeatures.filter(({ isActive }) => isActive)
    .map(({ key }) => key);
  const explainStep = useCallback(
    (stepNumber: number, stepText: string) =>
      onAction({ type: 'explainStep', stepNumber, stepText }),
    [onAction]
  );
  return (
    <MathAnswer
      message={answer}
      isTutorMode={activeFeatures.includes('tutor_mode')}
      onExplainStep={explainStep}
      onPractice={
        activeFeatures.includes('practice')
          ? () => onAction({ type: 'practice', answer })
          : undefined
      }
    />
  );
}
