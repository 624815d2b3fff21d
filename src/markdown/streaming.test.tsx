import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../dev/testing';
import { Markdown } from './Markdown';
import { createBlockSplitter } from './syntax/blocks';
import { markdownParser } from './syntax/parser';

const ANSWER = [
  '# Title',
  'First paragraph with $x^2$ and **bold**.\n#hashtag',
  '1. One\n\n   $$\n   a\n   - b\n   $$\n1. Two\n   - nested\n\n1. Three',
  'A table:\n| a | b |\n|---|---|\n| 1 | 2 |',
  '```js\nconst a = 1;\n\n- b\n```',
  '> Quote',
  '\\[\n\\frac{1}{2}\n\\]',
  '---',
  'Last \\(\\sqrt{2}\\) paragraph.',
].join('\n\n');

const renderStreaming = (text: string) => renderWithProviders(<Markdown text={text} isStreaming />);
const queryCursor = () => screen.queryByTestId('streaming-cursor', { includeHiddenElements: true });

afterEach(() => jest.restoreAllMocks());

it.each([
  ['It is \\(\\frac{3', 'It is'],
  ['It is $\\frac{3', 'It is'],
  ['It is $2x=', 'It is'],
  ['It is $$x^', 'It is'],
  ['It is \\', 'It is'],
  ['It is \\begin{ali', 'It is'],
  ['It costs $3 and', 'It costs $3 and'],
  ['See you **on Fri', 'See you on Fri'],
  ['See you **', 'See you'],
  ['Run `echo $HO', 'Run echo $HO'],
  ['See [the docs](https://exa', 'See the docs'],
])('shows %j as %j', async (text, expectedText) => {
  await renderStreaming(text);
  expect(screen.getByText(`${expectedText} ●`)).toBeOnTheScreen();
});

it('shows no LaTeX at any point of a stream', async () => {
  await renderStreaming('');
  for (let length = 1; length <= ANSWER.length; length += 1) {
    screen.rerender(<Markdown text={ANSWER.slice(0, length)} isStreaming />);
    expect(screen.queryAllByText(/[\\$^]|frac|sqrt/)).toHaveLength(0);
  }
});

it('shows a code block before it is closed', async () => {
  await renderStreaming('```\nfirst line');
  expect(screen.getByText('first line')).toBeOnTheScreen();
});

it('shows the cursor before any text arrives', async () => {
  await renderStreaming('');
  expect(queryCursor()).not.toBeNull();
});

it('removes the cursor when the stream ends', async () => {
  await renderStreaming('Done.');
  screen.rerender(<Markdown text="Done." />);
  expect(queryCursor()).toBeNull();
});

it('hides half a formula at the end of a text that was cut off', async () => {
  await renderWithProviders(<Markdown text={'It is \\(\\frac{3'} isCutOff />);
  expect(screen.getByText('It is')).toBeOnTheScreen();
});

it('does not parse a finished block again', async () => {
  await renderStreaming(ANSWER);
  const parseBlocks = jest.spyOn(markdownParser.block, 'parse');
  screen.rerender(<Markdown text={`${ANSWER} More`} isStreaming />);
  expect(parseBlocks.mock.calls.map(([source]) => source)).toEqual([
    '---\n\nLast \\(\\sqrt{2}\\) paragraph. More',
  ]);
});

it('splits a streamed text into the same blocks as the whole text', () => {
  const splitBlocks = createBlockSplitter();
  for (let length = 1; length <= ANSWER.length; length += 1) {
    const text = ANSWER.slice(0, length);
    expect(splitBlocks(text)).toEqual(createBlockSplitter()(text));
  }
});

it('replaces every block when the text is replaced', async () => {
  await renderStreaming(ANSWER);
  screen.rerender(<Markdown text="Another answer" />);
  expect(screen.queryByText('Title')).toBeNull();
  expect(screen.getByText('Another answer')).toBeOnTheScreen();
});
