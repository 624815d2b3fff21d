import { createChat } from '../../dev/api';
import { formatUpdatedAt, groupChatsByDate } from './chatDates';

const NOW = new Date('2027-03-17T00:30');

test.each([
  ['2027-03-18T08:00', 'Today'],
  ['2027-03-17T00:00', 'Today'],
  ['2027-03-16T23:59', 'Yesterday'],
  ['2027-03-11T00:00', 'Last 7 days'],
  ['2027-03-10T23:59', 'March'],
  ['2026-03-17T12:00', 'March 2026'],
])('a chat updated at %s is listed under %s', (updatedAt, expectedTitle) => {
  expect(groupChatsByDate([createChat({ updatedAt })], NOW)[0]?.title).toBe(expectedTitle);
});

test.each([
  ['2027-03-16T23:59', 'Tue'],
  ['2027-03-10T12:00', 'Mar 10'],
  ['2026-12-31T12:00', 'Dec 31, 2026'],
])('a chat updated at %s shows %s', (updatedAt, expectedText) => {
  expect(formatUpdatedAt(new Date(updatedAt), NOW)).toBe(expectedText);
});
