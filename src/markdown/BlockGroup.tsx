import type MarkdownIt from 'markdown-it';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import MarkdownDisplay, { AstRenderer } from 'react-native-markdown-display';

import { spacing } from '../design';
import { useAppearance } from './appearance';
import { renderRules } from './renderRules';
import type { Block } from './syntax/blocks';
import { markdownParser } from './syntax/parser';

const renderer = new AstRenderer(renderRules, {});

interface BlockGroupProps {
  blocks: Block[];
  previousBlock: Block | undefined;
  lastBlockParser: MarkdownIt;
  /** Shown beside the first block. */
  accessory: ReactNode;
}

/** Consecutive blocks. A finished block keeps its identity, and so do all the blocks before it. */
export const BlockGroup = memo(
  function BlockGroupView({ blocks, previousBlock, lastBlockParser, accessory }: BlockGroupProps) {
    const { blockGap } = useAppearance();
    return blocks.map((block, index) => (
      <BlockView
        key={index}
        source={block.source}
        marginTop={getGap(blocks[index - 1] ?? previousBlock, block, blockGap)}
        parser={index === blocks.length - 1 ? lastBlockParser : markdownParser}
        accessory={index === 0 && accessory}
      />
    ));
  },
  (previous, next) =>
    previous.blocks.at(-1) === next.blocks.at(-1) &&
    previous.lastBlockParser === next.lastBlockParser &&
    previous.accessory === next.accessory
);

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
