import { memo, type ReactNode, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';

import { Text } from '../design';
import { AppearanceContext, type AppearanceName, appearances } from './appearance';
import { BlockGroup } from './BlockGroup';
import { type Block, createBlockSplitter } from './syntax/blocks';
import { cutOffParser, markdownParser, streamingParser } from './syntax/parser';

/** React visits every sibling of a changed element, so finished blocks are skipped in groups. */
const BLOCKS_PER_GROUP = 16;
const EMPTY_BLOCK: Block = { source: '', offset: 0, type: 'paragraph_open', listNumber: null };

interface MarkdownProps {
  text: string;
  /** Hides unfinished syntax at the end of `text`, and shows a cursor there. */
  isStreaming?: boolean;
  /** Hides unfinished syntax at the end of a `text` that was stopped or truncated. */
  isCutOff?: boolean;
  appearance?: AppearanceName;
  /** Shown beside the first block; the other blocks keep the full width. */
  accessory?: ReactNode;
}

/** Renders an answer or a help article. If rendering fails, `text` is shown as it is. */
export const Markdown = memo(function MarkdownView(props: MarkdownProps) {
  return (
    <ErrorBoundary fallback={<Text selectable>{props.text}</Text>} resetKeys={[props.text]}>
      <BlockList {...props} />
    </ErrorBoundary>
  );
});

function BlockList({ text, isStreaming, isCutOff, appearance = 'body', accessory }: MarkdownProps) {
  const [splitBlocks] = useState(createBlockSplitter);
  const textBlocks = splitBlocks(text);
  const blocks = textBlocks.length > 0 ? textBlocks : [EMPTY_BLOCK];
  const groupCount = Math.ceil(blocks.length / BLOCKS_PER_GROUP);
  const endedTextParser = isCutOff ? cutOffParser : markdownParser;
  const lastBlockParser = isStreaming ? streamingParser : endedTextParser;

  return (
    <AppearanceContext value={appearances[appearance]}>
      <View>
        {Array.from({ length: groupCount }, (_value, index) => (
          <BlockGroup
            key={index}
            blocks={blocks.slice(index * BLOCKS_PER_GROUP, (index + 1) * BLOCKS_PER_GROUP)}
            previousBlock={blocks[index * BLOCKS_PER_GROUP - 1]}
            lastBlockParser={index === groupCount - 1 ? lastBlockParser : markdownParser}
            accessory={index === 0 && accessory}
          />
        ))}
      </View>
    </AppearanceContext>
  );
}
