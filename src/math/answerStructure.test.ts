import { parseAnswerStructure } from './answerStructure';
import { parseFinalAnswer } from './finalAnswer';

const parseFinished = (text: string) => parseAnswerStructure(text, false);

describe('steps', () => {
  it.each([
    ['a numbered list', '1. Add.\n2) Divide.'],
    ['restarted numbering', '1. Add.\n\n1. Divide.'],
    ['bold numbers', '**1.** Add.\n**2.** Divide.'],
    ['labels', 'Step 1: Add.\nstep 2 - Divide.'],
    ['bold labels', '**Step 1:** Add.\n**Step 2**: Divide.'],
    ['headings', '### Step 1\nAdd.\n### Step 2. Divide.'],
    ['rules between them', '1. Add.\n\n---\n\n2. Divide.\n***'],
    ['Windows line endings', '1. Add.\r\n2. Divide.\r\n'],
  ])('are read from %s', (_name, text) => {
    expect(parseFinished(text).steps).toEqual(['Add.', 'Divide.']);
  });

  it('keep the bold of a title that includes the number', () => {
    expect(parseFinished('**Step 1: Add.**').steps).toEqual(['**Add.**']);
  });

  it('include the unindented Markdown that follows them', () => {
    const { steps } = parseFinished('1. Add.\n\n$$3x=15$$\n\nNote:\n- a\n\n2. Divide.');
    expect(steps).toEqual(['Add.\n\n$$3x=15$$\n\nNote:\n- a', 'Divide.']);
  });

  it('include their nested list', () => {
    expect(parseFinished('1. Check.\n   1. Left\n   2. Right').steps).toEqual([
      'Check.\n1. Left\n2. Right',
    ]);
  });

  it('include a numbered list under their label', () => {
    expect(parseFinished('Step 1: Check.\n1. Left\n2. Right').steps).toHaveLength(1);
  });

  it.each(['3.5 is the root.', '```\n1. code\n```'])('do not start in %j', text => {
    expect(parseFinished(text)).toMatchObject({ introduction: text, steps: [] });
  });

  it.each(['2', '**St', '### Step 2', 'Ans', '**Final A'])('omit the partial marker %j', marker => {
    expect(parseAnswerStructure(`1. Add.\n${marker}`, true).steps).toEqual(['Add.']);
  });
});

describe('the final answer', () => {
  it.each([
    'Answer: $x = 5$',
    '**Answer:** $x = 5$.',
    '**Answer: $x = 5$**',
    '**Final Answer**: \\(x = 5\\)',
    'Answer: x = 5',
    '2. Answer: **$x = 5$**',
    '### Answer\n\n$$\nx = 5\n$$',
    'Answer: $$\nx = 5\n$$',
  ])('is read from %j', line => {
    const { steps, finalAnswer } = parseFinished(`1. Add.\n${line}`);
    expect(steps).toEqual(['Add.']);
    expect(parseFinalAnswer(finalAnswer!)).toEqual({ kind: 'formula', latex: 'x = 5' });
  });

  it.each(['$\\boxed{5}$', '\\boxed{5}'])('loses the box of %s', markdown => {
    expect(parseFinalAnswer(markdown)).toEqual({ kind: 'formula', latex: '{5}' });
  });

  it.each(['$12', '12 apples', '$x=1$ or $x=4$', 'x = 1 or x = 4'])(
    'stays Markdown for %j',
    text => {
      expect(parseFinalAnswer(text)).toEqual({ kind: 'markdown', text });
    }
  );

  it('is separate from the text after it', () => {
    expect(parseFinished('Answer: 5\nAsk me more.')).toMatchObject({
      finalAnswer: '5',
      closingText: 'Ask me more.',
    });
  });

  it('may come before the steps', () => {
    expect(parseFinished('Answer: 5\n1. Add.')).toEqual({
      introduction: '',
      steps: ['Add.'],
      finalAnswer: '5',
      closingText: '',
    });
  });

  it('is left in the text when each part of a problem has one', () => {
    expect(parseFinished('1. Part a.\nAnswer: 5\n2. Part b.\nAnswer: 6')).toMatchObject({
      steps: ['Part a.\nAnswer: 5', 'Part b.\nAnswer: 6'],
      finalAnswer: null,
    });
  });
});
