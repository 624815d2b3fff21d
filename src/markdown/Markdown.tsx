import type MarkdownIt from 'markdown-it';
import { memo, type ReactNode, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import MarkdownDisplay, { AstRenderer } from 'react-native-markdown-display';

import { spacing, Text } from '../design';
import { AppearanceContext, type AppearanceName, appearances } from './appearance';
import { renderRules } from './renderRules';
import { type Block, createBlockSplitter } from './syntax/blocks';
import { cutOffParser, markdownParser, streamingParser } from './syntax/parser';

const renderer = new AstRenderer(renderRules, {});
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
  const { blockGap } = appearances[appearance];
  const endedTextParser = isCutOff ? cutOffParser : markdownParser;
  const lastBlockParser = isStreaming ? streamingParser : endedTextParser;

  return (
    <AppearanceContext value={appearances[appearance]}>
      <View>
        {blocks.map((block, index) => (
          <BlockView
            key={index}
            source={block.source}
            marginTop={getGap(blocks[index - 1], block, blockGap)}
            parser={index === blocks.length - 1 ? lastBlockParser : markdownParser}
            accessory={index === 0 && accessory}
          />
        ))}
      </View>
    </AppearanceContext>
  );
}

/** List items stay close together, and a heading is closer to its own section than to the last. */
function getGap(previousBlock: Block | undefined, block: Block, blockGap: number): number {
  if (!previousBlock) {
    return 0;
  }
  if (block.type === 'heading_open') {
    return blockGap + spacing.sm;
  }
  const isSameList = block.type === 'list_item_open' && previousBlock.type === block.type;
  return isSameList || previousBlock.type === 'heading_open' ? blockGap / 2 : blockGap;
}

interface BlockViewProps {
  source: string;
  marginTop: number;
  parser: MarkdownIt;
  accessory: ReactNode;
}

const BlockView = memo(function BlockViewContent({
  source,
  marginTop,
  parser,
  accessory,
}: BlockViewProps) {
  return (
    <View style={[styles.block, !!accessory && styles.raised, { marginTop }]}>
      <View style={styles.content}>
        <MarkdownDisplay renderer={renderer} markdownit={parser}>
          {source}
        </MarkdownDisplay>
      </View>
      {accessory}
    </View>
  );
});

const styles = StyleSheet.create({
  block: { flexDirection: 'row' },
  // An accessory's touch target may overlap the next block.
  raised: { zIndex: 1 },
  content: { flex: 1 },
});
