import { screen } from '@testing-library/react-native';

import { createMessage, createSolution, pressButton, renderWithProviders } from '../../dev/testing';
import type { Message } from '../api';
import { MathAnswer } from './MathAnswer';

const TEXT = '1. Add $4$.\n$$3x = 15$$\n2. Divide by 3.\n$$x = 5$$\n\nAnswer: $x = 5$';

function createAnswer(fields: Partial<Message> = {}) {
  return createMessage({
    mode: 'math',
    text: TEXT,
    solution: createSolution(),
    isVerified: true,
    ...fields,
  });
}

function renderAnswer(fields: Partial<Message> = {}, props = {}) {
  return renderWithProviders(
    <MathAnswer message={createAnswer(fields)} isTutorMode={false} {...props} />
  );
}

const queryAnswer = () => screen.queryByRole('heading', { name: /^Answer:/ });
const getStep = (stepNumber: number) =>
  screen.UNSAFE_getAllByProps({ role: 'listitem' }).filter(({ type }) => typeof type === 'string')[
    stepNumber - 1
  ]!;

describe('the answer card', () => {
  it('reads "Answer: x = 5"', async () => {
    await renderAnswer();
    expect(queryAnswer()).toHaveAccessibleName('Answer: x = 5');
  });

  it('shows the exact answer before any text arrives', async () => {
    await renderAnswer({ text: '', status: 'streaming', isVerified: false });
    expect(queryAnswer()).toHaveAccessibleName('Answer: x = 5');
  });

  it('prefers the exact answer to that of the model', async () => {
    await renderAnswer({ text: 'Answer: $x = 6$', status: 'streaming', isVerified: false });
    expect(queryAnswer()).toHaveAccessibleName('Answer: x = 5');
    expect(screen.queryByLabelText(/x = 6/)).toBeNull();
  });

  it('puts each solution of a wide answer on its own line', async () => {
    const answerFormula = [1, 2, 3, 4, 5].map(root => `x = ${root}000000`).join(' \\text{ or } ');
    await renderAnswer({ solution: createSolution({ answerFormula }) });
    expect(
      screen.getByLabelText('or x = 5000000', { includeHiddenElements: true })
    ).toBeOnTheScreen();
  });

  it('has no Checked badge until the answer is verified', async () => {
    await renderAnswer({ status: 'streaming', isVerified: false });
    expect(screen.queryByText('Checked')).toBeNull();
  });

  it('says that an answer without a solution was not checked', async () => {
    await renderAnswer({ text: 'Answer: **12 apples**', solution: null, isVerified: false });
    expect(queryAnswer()).toHaveAccessibleName('Answer: 12 apples');
    expect(screen.getByText('Not checked')).toBeOnTheScreen();
  });

  it('is absent when the answer line was cut off', async () => {
    await renderAnswer({ text: '1. Add.\nAnswer: 1', solution: null, isTruncated: true });
    expect(queryAnswer()).toBeNull();
  });

  it('explains the check when Checked is pressed', async () => {
    await renderAnswer();
    await pressButton('Checked');
    expect(
      await screen.findByText('Substituting the answer makes both sides equal.')
    ).toBeOnTheScreen();
    expect(screen.getByText('The problem, as Lemma read it')).toBeOnTheScreen();
  });
});

it('shows ambiguous notation as it was read', async () => {
  await renderAnswer({ solution: createSolution({ problemFormula: '\\frac{1}{2}x = 4' }) });
  expect(screen.getByRole('img', { name: '(1/2)x = 4' })).toBeOnTheScreen();
});

it('keeps a price that ends the introduction of a stopped answer', async () => {
  await renderAnswer({ text: 'A pen costs $3.\n1. Divide', status: 'stopped' });
  expect(screen.getByText('A pen costs $3.')).toBeOnTheScreen();
});

describe('steps', () => {
  it('are numbered by position', async () => {
    await renderAnswer({ text: '1. Add.\n\nA remark.\n\n1. Divide.' });
    expect(getStep(2)).toHaveTextContent('2Divide.');
  });

  it('keep their numbers in a long answer', async () => {
    const steps = Array.from({ length: 20 }, (_value, index) => `1. Add ${index + 1}.`);
    await renderAnswer({ text: steps.join('\n') });
    expect(getStep(20)).toHaveTextContent('20Add 20.');
  });

  it('ask for an explanation with their number and plain text', async () => {
    const onExplainStep = jest.fn();
    await renderAnswer({}, { onExplainStep });
    await pressButton('Explain step 1');
    expect(onExplainStep).toHaveBeenCalledWith(1, 'Add 4.\n3x = 15');
  });

  it('offer no explanation while streaming', async () => {
    await renderAnswer({ status: 'streaming' }, { onExplainStep: jest.fn() });
    expect(screen.queryByRole('button', { name: /^Explain/ })).toBeNull();
  });

  it('hide half a formula after Stop', async () => {
    await renderAnswer({ text: '1. Divide.\n$$\\frac{15', status: 'stopped' });
    expect(getStep(1)).toHaveTextContent('1Divide.');
  });
});

describe('a correction', () => {
  const correction = { claimedFormula: '17 \\times 3 = 54', correctedFormula: '17 \\times 3 = 51' };

  it('gives the right value on its step', async () => {
    await renderAnswer({ solution: null, stepCorrections: [{ ...correction, stepNumber: 2 }] });
    expect(getStep(2)).toContainElement(screen.getByRole('img', { name: '17 × 3 = 51' }));
  });

  it.each([null, 9])('is still shown when its step number is %s', async stepNumber => {
    await renderAnswer({ solution: null, stepCorrections: [{ ...correction, stepNumber }] });
    expect(screen.getByRole('img', { name: '17 × 3 = 51' })).toBeOnTheScreen();
  });
});

it('gives a verdict on each line of checked working', async () => {
  const lineVerdicts = [
    { formula: '2(x-3)=10', verdict: 'given' },
    { formula: '2x-3=10', verdict: 'does_not_follow' },
    { formula: 'x=6.5', verdict: 'follows' },
    { formula: 'x=7', verdict: 'does_not_follow' },
  ] as const;
  await renderAnswer({ solution: createSolution({ lineVerdicts: [...lineVerdicts] }) });
  expect(screen.getAllByLabelText(/^Line /).map(({ props }) => props['aria-label'])).toEqual([
    'Line 1: 2(x − 3) = 10. Given',
    "Line 2: 2x − 3 = 10. This is the first line that doesn't follow.",
    'Line 3: x = 6.5. Follows from line 2',
    "Line 4: x = 7. This doesn't follow from line 3.",
  ]);
});

describe('practice', () => {
  it('is offered when the solver has a similar problem', async () => {
    const onPractice = jest.fn();
    await renderAnswer({}, { onPractice });
    await pressButton('Practice a similar problem');
    expect(onPractice).toHaveBeenCalled();
  });

  it('is not offered otherwise', async () => {
    await renderAnswer(
      { solution: createSolution({ hasPractice: false }) },
      { onPractice: jest.fn() }
    );
    expect(screen.queryByText('Practice a similar problem')).toBeNull();
  });
});

describe('Tutor mode', () => {
  const renderTutor = (fields: Partial<Message> = {}) =>
    renderAnswer(fields, { isTutorMode: true });

  it('hides everything that states the answer', async () => {
    await renderTutor({ text: `We get $x = 5$.\n${TEXT}\n\nSo $x = 5$.` });
    expect(screen.queryByLabelText(/x = 5/, { includeHiddenElements: true })).toBeNull();
  });

  it('reveals one step at a time', async () => {
    await renderTutor();
    await pressButton('Show first step');
    expect(screen.getByRole('img', { name: '3x = 15' })).toBeOnTheScreen();
    expect(screen.queryByText('Divide by 3.')).toBeNull();
  });

  it('reveals the answer after the last step', async () => {
    await renderTutor();
    await pressButton('Show first step');
    await pressButton('Show next step');
    expect(queryAnswer()).toBeNull();
    await pressButton('Show answer');
    expect(queryAnswer()).toBeOnTheScreen();
  });

  it('reveals everything on Show all', async () => {
    await renderTutor();
    await pressButton('Show all');
    expect(screen.getByText('Divide by 3.')).toBeOnTheScreen();
    expect(queryAnswer()).toBeOnTheScreen();
  });

  it('waits for the next step while streaming', async () => {
    await renderTutor({ text: '1. Add.', status: 'streaming' });
    await pressButton('Show first step');
    expect(screen.getByRole('button', { name: 'Show next step' })).toBeDisabled();
  });

  it('keeps its progress when the row is mounted again', async () => {
    const message = createAnswer();
    await renderTutor(message);
    await pressButton('Show all');
    screen.rerender(<MathAnswer key="remounted" message={message} isTutorMode />);
    expect(queryAnswer()).toBeOnTheScreen();
  });

  it('starts again for another message', async () => {
    await renderTutor();
    await pressButton('Show all');
    screen.rerender(<MathAnswer message={createAnswer()} isTutorMode />);
    expect(queryAnswer()).toBeNull();
  });

  it('shows a reply that has no steps and no answer', async () => {
    await renderTutor({ text: 'Which variable?', solution: null });
    expect(screen.getByText('Which variable?')).toBeOnTheScreen();
  });
});
