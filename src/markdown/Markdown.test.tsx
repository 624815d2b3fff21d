import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Image, Linking, StyleSheet } from 'react-native';

import { renderWithProviders } from '../../dev/testing';
import { fonts, palettes } from '../design';
import { Markdown } from './Markdown';
import { markdownParser } from './syntax/parser';

const renderMarkdown = (text: string) => renderWithProviders(<Markdown text={text} />);

afterEach(() => jest.restoreAllMocks());

describe('text', () => {
  it.each(['7*8*9 = 504', 'price*count*rate', '(a+b)*(c+d)*2', 'x**2 + y**2'])(
    'keeps the operators of %s',
    async text => {
      await renderMarkdown(text);
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  );

  it('keeps single line breaks', async () => {
    await renderMarkdown('Kind regards,\nSam');
    expect(screen.getByText('Kind regards,\nSam', { normalizer: text => text })).toBeOnTheScreen();
  });

  it('keeps bold text that spans a hard line break', async () => {
    await renderMarkdown('**Lemma Ltd  \nLondon**');
    expect(screen.getAllByText('Lemma Ltd London').at(-1)).toHaveStyle({
      fontFamily: fonts.semiBold,
    });
  });

  it('reads bold that ends in CJK punctuation', async () => {
    await renderMarkdown('**重要。**これです');
    expect(screen.getByText('重要。')).toHaveStyle({ fontFamily: fonts.semiBold });
  });

  it('shows HTML as text', async () => {
    await renderMarkdown('Use <b>tags</b>');
    expect(screen.getByText('Use <b>tags</b>')).toBeOnTheScreen();
  });

  it('makes paragraphs selectable', async () => {
    await renderMarkdown('See you on **Friday**.');
    expect(screen.getByText('See you on Friday.')).toHaveProp('selectable', true);
  });

  it('sets the direction of each paragraph', async () => {
    await renderMarkdown('\\(x = -5\\) الحل هو\n\nThat is all.');
    expect(screen.getByText(/الحل/)).toHaveStyle({ writingDirection: 'rtl', textAlign: 'right' });
    expect(screen.getByText('That is all.')).toHaveStyle({ writingDirection: 'ltr' });
  });

  it('counts the items of a list that are all numbered 1', async () => {
    await renderMarkdown('1. Open\n1. Tap\n1. Save');
    expect(screen.getByText('3.')).toBeOnTheScreen();
  });

  it('falls back to the plain text when rendering fails', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    jest.spyOn(markdownParser.block, 'parse').mockImplementation(() => {
      throw new Error('parser failure');
    });
    await renderMarkdown('**Still readable**');
    expect(screen.getByText('**Still readable**')).toBeOnTheScreen();
  });
});

describe('links and images', () => {
  it.each(['https://example.com/a', 'http://example.com/a', 'mailto:sam@example.com'])(
    'opens %s',
    async url => {
      const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
      await renderMarkdown(`[Open](${url})`);
      await userEvent.press(screen.getByRole('link', { name: 'Open' }));
      expect(openUrl).toHaveBeenLastCalledWith(url);
    }
  );

  it.each(['tel:123', 'data:text/plain,a', 'file:///a', 'lemma://chat', '/relative'])(
    'shows a link to %s as plain text',
    async url => {
      await renderMarkdown(`[Open](${url})`);
      expect(screen.getByText('Open')).toBeOnTheScreen();
      expect(screen.queryByRole('link')).toBeNull();
    }
  );

  it('reports a link that cannot be opened', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('no mail app'));
    await renderMarkdown('[Write](mailto:sam@example.com)');
    await userEvent.press(screen.getByRole('link'));
    expect(await screen.findByText("Couldn't open that link.")).toBeOnTheScreen();
  });

  it('shows the alt text of an image and creates no image element', async () => {
    await renderMarkdown('![A chart](https://images.invalid/chart.png?text=salary)');
    expect(screen.getByText('A chart')).toBeOnTheScreen();
    expect(screen.UNSAFE_queryByType(Image)).toBeNull();
  });
});

describe('code', () => {
  it('highlights a known language', async () => {
    await renderMarkdown('```py\nreturn total\n```');
    expect(screen.getByText('return')).toHaveStyle({ color: palettes.light.accent });
  });

  it('keeps every character of highlighted code', async () => {
    const code = `if (a < b && c > 'd') return "<span>&amp;";`;
    await renderMarkdown(`~~~js\n${code}\n~~~`);
    expect(screen.getByText(code)).toBeOnTheScreen();
  });

  it('shows an unknown language without highlighting', async () => {
    await renderMarkdown('```cobol\nMOVE A TO B\n```');
    expect(screen.getByText('MOVE A TO B')).toBeOnTheScreen();
  });

  it('copies a block exactly', async () => {
    const { services } = await renderMarkdown('```js\nif (a) {\n  b();\n}\n```');
    await userEvent.press(screen.getByRole('button', { name: 'Copy code' }));
    expect(services.clipboard.text).toBe('if (a) {\n  b();\n}');
  });
});

describe('tables', () => {
  const formatRow = (cell: (column: number) => string) =>
    `|${Array.from({ length: 9 }, (_value, column) => cell(column)).join('|')}|`;
  const wideTable = [
    formatRow(column => `Column ${column}`),
    formatRow(() => '---'),
    ...[1, 2, 3, 4].map(row => formatRow(column => `R${row}C${column}`)),
  ].join('\n');

  it('scrolls only the table', async () => {
    await renderMarkdown(`Results:\n\n${wideTable}`);
    const scrollView = screen.getByTestId('horizontal-scroll');
    expect(scrollView).toContainElement(screen.getByText('R4C8'));
    expect(scrollView).not.toContainElement(screen.getByText('Results:'));
  });

  it('fits a table of short cells on a 320 dp screen', async () => {
    await renderMarkdown('| x | y | Total |\n|-|-|-|\n| 1 | 20 | 21 |');
    const { width } = StyleSheet.flatten(screen.UNSAFE_getByProps({ role: 'table' }).props.style);
    expect(width).toBeLessThan(288);
  });

  it('shows no overflow cue when the table fits', async () => {
    await renderMarkdown(wideTable);
    const scrollView = screen.getByTestId('horizontal-scroll');
    fireEvent(scrollView, 'layout', { nativeEvent: { layout: { width: 900 } } });
    fireEvent(scrollView, 'contentSizeChange', 900, 200);
    expect(screen.queryByTestId('overflow-cue')).toBeNull();
  });
});
