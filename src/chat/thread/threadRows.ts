import { hasContent, isInProgress, type Message } from '../../api';
import type { Question } from '../messages/question';

const ANSWERS_PER_AD = 5;

export type ThreadRow =
  | { type: 'question'; key: string; question: Question; isEditable: boolean }
  | {
      type: 'answer';
      key: string;
      /** Null until the server accepts the question. */
      answer: Message | null;
      /** Null if it is on a page that is not loaded. */
      question: Question | null;
      /** The truncated answer that this one continues. */
      continuedAnswer: Message | null;
      isLastTurn: boolean;
    }
  | { type: 'ad'; key: string };

/** A question with its answer. Regenerate, edit and Continue each add an attempt to a turn. */
interface Attempt {
  question: Question | null;
  answer: Message | null;
}

/** Lays out `messages` (oldest first), followed by a question that is being sent. */
export function createThreadRows(
  messages: Message[],
  pendingQuestion: Question | null,
  hasAds: boolean
): ThreadRow[] {
  const attempts = pairMessages(messages);
  if (pendingQuestion && !messages.some(({ id }) => id === pendingQuestion.id)) {
    attempts.push({ question: pendingQuestion, answer: null });
  }
  return groupByTurn(attempts).flatMap((turn, index, turns) =>
    createTurnRows(turn, index === turns.length - 1, hasAds)
  );
}

function pairMessages(messages: Message[]): Attempt[] {
  const attempts: Attempt[] = [];
  for (const message of messages) {
    const lastAttempt = attempts.at(-1);
    if (message.role === 'user') {
      attempts.push({ question: message, answer: null });
    } else if (lastAttempt && !lastAttempt.answer) {
      lastAttempt.answer = message;
    } else {
      attempts.push({ question: null, answer: message });
    }
  }
  return attempts;
}

function groupByTurn(attempts: Attempt[]): Attempt[][] {
  const turns: Attempt[][] = [];
  for (const attempt of attempts) {
    const lastTurn = turns.at(-1);
    const replacedId = attempt.question?.replacesQuestionId;
    if (replacedId && lastTurn?.some(({ question }) => question?.id === replacedId)) {
      lastTurn.push(attempt);
    } else {
      turns.push([attempt]);
    }
  }
  return turns;
}

/** The latest attempt hides the others, unless it ended without an answer to replace theirs. */
function selectVisibleAttempts(turn: Attempt[]): Attempt[] {
  const latest = turn.at(-1)!;
  const answered = turn.filter(isAnswered).at(-1);
  const isRunning = !latest.answer || isInProgress(latest.answer);
  if (isRunning || !answered || answered === latest) {
    return [latest];
  }
  // A Regenerate or Continue that was stopped before its first word leaves nothing to show.
  const isCancelled = latest.answer?.status === 'stopped' && hasSameQuestion(latest, answered);
  return isCancelled ? [answered] : [answered, latest];
}

function hasSameQuestion(left: Attempt, right: Attempt): boolean {
  return left.question?.text === right.question?.text;
}

function isAnswered({ answer }: Attempt): boolean {
  return answer !== null && answer.status !== 'failed' && hasContent(answer);
}

function findContinuedAnswer(turn: Attempt[], question: Question | null): Message | null {
  if (!question?.isContinuation) {
    return null;
  }
  return turn.find(attempt => attempt.question?.id === question.replacesQuestionId)?.answer ?? null;
}

function createTurnRows(turn: Attempt[], isLastTurn: boolean, hasAds: boolean): ThreadRow[] {
  const attempts = selectVisibleAttempts(turn);
  const rows: ThreadRow[] = [];
  const hasEnded = attempts.every(({ answer }) => answer && !isInProgress(answer));
  attempts.forEach((attempt, index) => {
    const { question, answer } = attempt;
    const isRepeated = index > 0 && hasSameQuestion(attempt, attempts[0]!);
    if (question && !isRepeated) {
      const isEditable = isLastTurn && hasEnded;
      rows.push({ type: 'question', key: question.id, question, isEditable });
    }
    // The question's id keeps the key the same before and after the server accepts it.
    const key = `answer:${question?.id ?? answer?.id}`;
    const continuedAnswer = findContinuedAnswer(turn, question);
    rows.push({ type: 'answer', key, answer, question, continuedAnswer, isLastTurn });
  });
  const turnNumber = attempts.find(isAnswered)?.answer?.turnNumber;
  if (hasAds && hasEnded && turnNumber && turnNumber % ANSWERS_PER_AD === 0) {
    rows.push({ type: 'ad', key: `ad:${turnNumber}` });
  }
  return rows;
}
