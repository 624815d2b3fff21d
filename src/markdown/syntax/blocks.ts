import type { Token } from 'markdown-it';

import { markdownParser } from './parser';

/** A top-level paragraph, heading, table, quote, code block or list item. */
export interface Block {
  source: string;
  /** Index of the block's first character in the whole text. */
  offset: number;
  /** The type of the block's first markdown-it token. */
  type: string;
  listNumber: number | null;
}

/** More text can extend the last block, and can merge it into the one before it. */
const OPEN_BLOCK_COUNT = 2;

/**
 * Returns a function that splits Markdown into blocks. When its `text` extends the previous one,
 * it reuses the finished blocks, so its cost does not grow with the length of a streaming answer.
 */
export function createBlockSplitter(): (text: string) => Block[] {
  let previousText = '';
  let blocks: Block[] = [];

  return function splitBlocks(rawText) {
    const text = rawText.replace(/\r\n?/g, '\n');
    const finishedBlocks = text.startsWith(previousText) ? blocks.slice(0, -OPEN_BLOCK_COUNT) : [];
    const offset = finishedBlocks.length > 0 ? (blocks[finishedBlocks.length]?.offset ?? 0) : 0;
    blocks = appendBlocks(finishedBlocks, text.slice(offset), offset);
    previousText = text;
    return blocks;
  };
}

function appendBlocks(blocks: Block[], text: string, textOffset: number): Block[] {
  const tokens: Token[] = [];
  markdownParser.block.parse(text, markdownParser, {}, tokens);
  const startTokens = tokens.filter(isBlockStart);
  const lines = text.split('\n');
  let offset = textOffset;
  let startLine = 0;

  startTokens.forEach((token, index) => {
    const endLine = startTokens[index + 1]?.map?.[0] ?? lines.length;
    const source = lines.slice(startLine, endLine).join('\n');
    const listNumber = getListNumber(token, blocks.at(-1));
    blocks.push({
      // Each item is parsed alone, so it carries its own number: "1. 1. 1." counts 1, 2, 3.
      source: (listNumber === null ? source : source.replace(/\d+/, String(listNumber))).trimEnd(),
      offset,
      type: token.type,
      listNumber,
    });
    offset += source.length + 1;
    startLine = endLine;
  });
  return blocks;
}

function isBlockStart({ type, level, nesting }: Token): boolean {
  return type === 'list_item_open'
    ? level === 1
    : level === 0 && nesting >= 0 && !type.endsWith('_list_open');
}

function getListNumber(token: Token, previousBlock: Block | undefined): number | null {
  if (token.type !== 'list_item_open' || token.info === '') {
    return null;
  }
  const writtenNumber = Number(token.info);
  const previousNumber = previousBlock?.listNumber;
  return previousNumber && writtenNumber === 1 ? previousNumber + 1 : writtenNumber;
}
