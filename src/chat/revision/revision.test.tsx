import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../dev/testing';
import { findMissingValues } from './missingValues';
import { RevisionCard } from './RevisionCard';
import { diffWords } from './wordDiff';

function listChanges(original: string, revised: string) {
  return diffWords(original, revised)?.flatMap(segment =>
    segment.type === 'change' ? [`${segment.removed}>${segment.added}`] : []
  );
}

test.each([
  [
    'She send 3 invoice on 04.05.',
    'She sent 3 invoices on 04.05.',
    ['send>sent', 'invoice>invoices'],
  ],
  ['on monday but', 'on Monday, but', ['monday>Monday,']],
  ['It is very good.', 'It is good!', ['very>', '.>!']],
  ['I dont know', "I don't know", ["dont>don't"]],
  ['我门明天去学校。', '我们明天去学校。', ['门>们']],
  ['ذهب الولد الى المدرسة', 'ذهب الولد إلى المدرسة', ['الى>إلى']],
  ['Hi 👩‍💻', 'Hi 👨‍💻', ['👩‍💻>👨‍💻']],
  ['cafe\u0301', 'caf\u00e9', []],
])('diffs "%s" against "%s"', (original, revised, expected) => {
  expect(listChanges(original, revised)).toEqual(expected);
});

test('returns no diff for a long text that was rewritten entirely', () => {
  expect(diffWords('甲'.repeat(4000), '乙'.repeat(4000))).toBeNull();
});

test.each([
  ['Send 3 invoices on 04.05.', 'Send the invoices on 04.06.', ['3', '04.05']],
  ['Pay 15 by Friday, 5 May', 'Pay 150 by Monday, 5 June', ['15', 'Friday', 'May']],
  ['Pay 1000 on monday', 'Pay 1,000 on Monday', []],
  ['You may go', 'You can go', []],
  ['会议在3点，共１２人', '会议在下午，共12人', ['3']],
  ['أرسل ٣ فواتير', 'أرسل الفواتير', ['٣']],
])('finds the values of "%s" that "%s" lacks', (original, revised, expected) => {
  expect(findMissingValues(original, revised)).toEqual(expected);
});

test('toggles between the marked changes and the clean text', async () => {
  await renderWithProviders(<RevisionCard original="She send it." revised="She sent it." />);
  expect(screen.getByText('1 change')).toBeOnTheScreen();
  expect(screen.getByLabelText('She (removed: send) (added: sent) it.')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Hide changes' }));

  expect(screen.getByText('She sent it.')).toBeOnTheScreen();
});

test('warns about a number that went missing', async () => {
  await renderWithProviders(<RevisionCard original="Send 3 files." revised="Send the files." />);

  expect(screen.getByRole('alert')).toHaveTextContent(/\b3\b/);
});
