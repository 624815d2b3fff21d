import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { renderWithProviders } from '../../../dev/testing';
import { Markdown } from '../Markdown';
import { typesetFormula, UNITS_PER_EM } from './typeset';

const renderMarkdown = (text: string) => renderWithProviders(<Markdown text={text} />);
const getFormulaLabels = () => screen.queryAllByRole('img').map(({ props }) => props['aria-label']);
const LONG_SUM = `${Array.from({ length: 25 }, (_value, index) => index + 1).join('+')}=325`;

describe('delimiters', () => {
  it.each([
    ['\\(\\frac{3}{4}\\)', '3/4'],
    ['\\[x^2=49\\]', 'x² = 49'],
    ['$y_1$', 'y₁'],
    ['$$\\sqrt{2}$$', '√2'],
    ['So $ x = 5 $ holds', 'x = 5'],
    ['Then $$x=2$$. Done', 'x = 2'],
    ['Then \\[x=2\\] follows', 'x = 2'],
    ['**So $$x=2$$ holds**', 'x = 2'],
    ['$$\nx\n- 3\n=\n4\n$$', 'x − 3 = 4'],
    ['- Item\n  $$\n  x\n  + 1\n  $$', 'x + 1'],
    ['\\begin{align}x&=1\\\\y&=2\\end{align}', 'x = 1\ny = 2'],
    ['It is $\\$5$', '$5'],
    ['$2 \\text{ apples}$', '2 apples'],
  ])('typesets the formula in %j', async (text, label) => {
    await renderMarkdown(text);
    expect(getFormulaLabels()).toEqual([label]);
  });

  it('typesets only the formula among prices', async () => {
    await renderMarkdown('Pens cost $3 and pads $12, so $2x=18$.');
    expect(getFormulaLabels()).toEqual(['2x = 18']);
    expect(screen.getByText(/^Pens cost \$3 and pads \$12, so/)).toBeOnTheScreen();
  });

  it.each([
    'From $5-$10 a month',
    'Pay 5 $ now and 6 $ later',
    'Either US$5 or CA$ 7',
    'Set $HOME and $PATH',
    'Open $HOME/$USER',
    'Use =SUM($A$1:$A$10)+$C$1 or =SUM($A1:$B2)',
    '笔是$3，本子是$12。',
    'Prices: $$ or more',
  ])('keeps the dollar signs of %j', async text => {
    await renderMarkdown(text);
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('keeps delimiters inside code literal', async () => {
    await renderMarkdown('Type `$x$`:\n```\n\\(y\\)\n```');
    expect(getFormulaLabels()).toEqual([]);
    expect(screen.getByText('$x$')).toBeOnTheScreen();
    expect(screen.getByText('\\(y\\)')).toBeOnTheScreen();
  });

  it('shows the source of a formula that is too large to draw', async () => {
    await renderMarkdown('$$\\rule{900em}{900em}$$');
    expect(screen.getByText('\\rule{900em}{900em}')).toBeOnTheScreen();
  });

  it('shows the source of an invalid formula', async () => {
    await renderMarkdown('See $\\unknown{x}$');
    expect(screen.getByText('\\unknown{x}')).toBeOnTheScreen();
  });
});

describe('inline formulas', () => {
  it('are part of the spoken text of their paragraph', async () => {
    await renderMarkdown('So $x^2 = 4$ holds.');
    expect(screen.getByLabelText('So x² = 4 holds.')).toBeOnTheScreen();
  });

  it('stay left-to-right in right-to-left text', async () => {
    await renderMarkdown('الحل هو \\(x = -5\\) فقط.');
    expect(getFormulaLabels()).toEqual(['x = −5']);
    expect(screen.getByText('الحل هو \u2066\u2069 فقط.')).toBeOnTheScreen();
  });

  it('increase the line height when they are tall', async () => {
    await renderMarkdown('Short $x^2$\n\nTall $\\dfrac{1}{2}$');
    const getLineHeight = (text: RegExp) =>
      StyleSheet.flatten(screen.getByText(text).props.style).lineHeight;
    expect(getLineHeight(/Short/)).toBe(24);
    expect(getLineHeight(/Tall/)).toBeGreaterThan(30);
  });

  it('split into segments that fit a narrow line', () => {
    const widths = typesetFormula(LONG_SUM, false)!.segments.map(({ width }) => width);
    expect(Math.max(...widths)).toBeLessThan(8 * UNITS_PER_EM);
  });

  it('stay whole when they are short', () => {
    expect(typesetFormula('2x - 6 = 10', false)!.segments).toHaveLength(1);
  });
});

describe('a display formula wider than the screen', () => {
  async function renderWideFormula() {
    await renderMarkdown(`$$${LONG_SUM}$$`);
    const { width } = screen.getByRole('img', { name: /25 = 325$/ }).props.style;
    const scrollView = screen.getByTestId('horizontal-scroll');
    fireEvent(scrollView, 'layout', { nativeEvent: { layout: { width: 288 } } });
    fireEvent(scrollView, 'contentSizeChange', width, 30);
    return { scrollView, maxOffset: width - 288 };
  }

  it('shows an overflow cue', async () => {
    await renderWideFormula();
    expect(screen.getByTestId('overflow-cue')).toBeOnTheScreen();
  });

  it('uncovers its end when scrolled there', async () => {
    const { scrollView, maxOffset } = await renderWideFormula();
    fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { x: maxOffset } } });
    expect(screen.queryByTestId('overflow-cue')).toBeNull();
  });
});
