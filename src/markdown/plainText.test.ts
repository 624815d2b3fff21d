import { convertToPlainText } from './plainText';

it.each([
  [
    'emphasis',
    'Dear Sam,\n\nSee you **Friday**.\n\nBest,\n*Ana*',
    'Dear Sam,\n\nSee you Friday.\n\nBest,\nAna',
  ],
  ['headings and quotes', '## Plan\n> Be *brief*', 'Plan\n\nBe brief'],
  ['nested lists', '1. One\n   * Inner\n2. Two', '1. One\n   • Inner\n2. Two'],
  ['code', 'Run `ls`:\n```sh\nls *.txt\n```', 'Run ls:\n\nls *.txt'],
  ['tables', '| a | b |\n|---|---|\n| 1 | **2** |', 'a\tb\n1\t2'],
  [
    'links',
    '[Docs](https://a.example) or https://b.example',
    'Docs (https://a.example) or https://b.example',
  ],
  ['images', '![A chart](https://a.example/a.png)', 'A chart'],
  ['prices and operators', '$3 or $12, and 7*8*9', '$3 or $12, and 7*8*9'],
  ['steps', '1. Add $4$.\n   $$3x=15$$\n\nAnswer: $x=5$', '1. Add 4.\n   3x = 15\n\nAnswer: x = 5'],
])('converts %s', (_name, markdown, expectedText) => {
  expect(convertToPlainText(markdown)).toBe(expectedText);
});

it.each([
  ['x^2-5x+4=0', 'x² − 5x + 4 = 0'],
  ['x=-5', 'x = −5'],
  ['\\frac{-b\\pm\\sqrt{b^2-4ac}}{2a}', '(−b ± √(b² − 4ac))/(2a)'],
  ['\\frac{1}{2}x', '(1/2)x'],
  ['2\\frac{1}{2}', '2 1/2'],
  ['-\\frac{3}{4}', '−3/4'],
  ['1 \\div \\frac{3}{4}', '1 ÷ (3/4)'],
  ['\\left(\\frac{1}{2}\\right)^{2}', '(1/2)²'],
  ['\\frac{\\frac{1}{2}}{3}', '(1/2)/3'],
  ['\\sqrt[3]{8}', '∛8'],
  ['e^{2y}', 'e^(2y)'],
  ['x^{-1}', 'x⁻¹'],
  ['\\sin x + \\cos(2x)', 'sin x + cos(2x)'],
  ['\\sin{\\left(x \\right)}', 'sin(x)'],
  ['\\log_2 8', 'log₂ 8'],
  ['\\int_0^1 x\\,dx', '∫₀¹ x dx'],
  ['\\lim_{x\\to 0} x', 'lim_(x → 0) x'],
  ['\\frac{d}{dx}', 'd/dx'],
  ['x = 1 \\quad\\text{or}\\quad x = 4', 'x = 1 or x = 4'],
  ['x \\in \\mathbb{R}', 'x ∈ ℝ'],
  ['|-3| \\le \\pi', '|−3| ≤ π'],
  ['1{,}234', '1,234'],
  ['(2, -3)', '(2, −3)'],
  ['30^\\circ', '30°'],
  ['50% + 5€', '50% + 5€'],
  ['\\begin{cases}x+y=3\\\\x-y=1\\end{cases}', 'x + y = 3\nx − y = 1'],
  ['\\boxed{x=5}', 'x = 5'],
  ['\\begin{pmatrix}1&2\\\\3&4\\end{pmatrix}', '(1, 2; 3, 4)'],
])('writes %s as %s', (latex, expectedText) => {
  expect(convertToPlainText(`$$${latex}$$`)).toBe(expectedText);
});
