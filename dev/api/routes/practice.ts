import { createSolution } from '../factories';
import type { InMemoryApi } from '../InMemoryApi';

/** The problems are x + 1 = 10, x + 2 = 10 and so on. */
export function registerPracticeRoutes(api: InMemoryApi): void {
  let problemCount = 0;

  api.route('post', '/messages/{message_id}/practice', () => {
    problemCount += 1;
    const text = `x + ${problemCount} = 10`;
    return { text, formula: text };
  });

  api.route('post', '/practice/check', ({ body }) => {
    const addend = Number(/\d+/.exec(body.problem));
    const answerText = `x = ${10 - addend}`;
    const solution = createSolution({
      problemFormula: body.problem,
      answerFormula: answerText,
      answerText,
      steps: [{ reason: `Subtract ${addend} from both sides.`, formula: answerText }],
    });
    const [value] = /-?\d+$/.exec(body.answer.trim()) ?? [];
    if (value === undefined) {
      return { verdict: 'unreadable' as const, solution };
    }
    const isCorrect = Number(value) + addend === 10;
    return { verdict: isCorrect ? ('correct' as const) : ('incorrect' as const), solution };
  });
}
