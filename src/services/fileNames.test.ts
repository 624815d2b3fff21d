import { sanitizeFileName } from './fileNames';

it.each([
  ['Solve 2x+6=14.md', 'Solve 2x+6=14.md'],
  ['What is 3/4 of 50%?.md', 'What is 3 4 of 50.md'],
  ['三角形の面積.md', '三角形の面積.md'],
  ['../../secret.md', 'secret.md'],
  ['???.md', 'Lemma.md'],
])('sanitizes %s to %s', (name, expectedName) => {
  expect(sanitizeFileName(name)).toBe(expectedName);
});

it('shortens a long name without splitting a surrogate pair', () => {
  expect(sanitizeFileName(`a${'🦊'.repeat(100)}.md`)).toBe(`a${'🦊'.repeat(59)}.md`);
});
