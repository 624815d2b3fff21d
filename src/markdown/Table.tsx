import { createContext, memo, type ReactNode, useContext } from 'react';
import { View } from 'react-native';
import type { ASTNode } from 'react-native-markdown-display';

import { createPanelStyle, createThemedStyles, fonts, radii, spacing } from '../design';
import { type Appearance, useFontScale } from './appearance';
import { AppearanceOverride } from './containers';
import { HorizontalScroll } from './HorizontalScroll';
import { formatInlineNodes } from './plainText';

const CELL_APPEARANCE = { fontSize: 14, lineHeight: 21, backgroundColor: 'surface' } as const;
const HEADER_APPEARANCE = { fontFamily: fonts.semiBold, color: 'text' } as const;
const ALIGNMENTS: Record<string, Partial<Appearance>> = {
  'text-align:center': { textAlign: 'center' },
  'text-align:right': { textAlign: 'right' },
};
const DEFAULT_ALIGNMENT = {};
/** A generous character width, so that a short cell stays on one line. */
const CHARACTER_WIDTH = 9;
const WIDE_CHARACTER = /[\u2e80-\ud7af\uff00-\uff60]/g;
const MIN_CHARACTER_COUNT = 3;
const MAX_CHARACTER_COUNT = 22;

/** Comma-separated. Unlike an array, an equal string does not render the cells again. */
const ColumnWidthsContext = createContext('');

interface NodeProps {
  node: ASTNode;
  children: ReactNode;
}

/** Flexbox has no table layout, so each column's width is estimated from its longest cell. */
export function Table({ node, children }: NodeProps) {
  const styles = useStyles();
  const fontScale = useFontScale();
  const rows = node.children.flatMap(section => section.children);
  const columnWidths = (rows[0]?.children ?? []).map((_header, columnIndex) => {
    const counts = rows.map(row => countCharacters(row.children[columnIndex]));
    const characterCount = Math.min(Math.max(MIN_CHARACTER_COUNT, ...counts), MAX_CHARACTER_COUNT);
    return characterCount * CHARACTER_WIDTH * fontScale + 2 * spacing.md;
  });
  const tableWidth = columnWidths.reduce((sum, width) => sum + width, 0);
  return (
    <View style={styles.frame}>
      <HorizontalScroll backgroundColor="surface">
        <View role="table" style={[styles.table, { width: tableWidth }]}>
          <ColumnWidthsContext value={columnWidths.join()}>
            <AppearanceOverride override={CELL_APPEARANCE}>{children}</AppearanceOverride>
          </ColumnWidthsContext>
        </View>
      </HorizontalScroll>
    </View>
  );
}

/** A table is parsed again for each streamed chunk, but only a changed row renders again. */
export const TableRow = memo(
  function TableRowView({ isHeader, children }: NodeProps & { isHeader: boolean }) {
    const styles = useStyles();
    return (
      <View role="row" style={[styles.row, !isHeader && styles.bodyRow]}>
        {isHeader ? (
          <AppearanceOverride override={HEADER_APPEARANCE}>{children}</AppearanceOverride>
        ) : (
          children
        )}
      </View>
    );
  },
  (previous, next) => areNodesEqual(previous.node, next.node)
);

export function TableCell({ node, children }: NodeProps) {
  const width = Number(useContext(ColumnWidthsContext).split(',')[node.index]);
  return (
    <View role={node.type === 'th' ? 'columnheader' : 'cell'} style={[useStyles().cell, { width }]}>
      <AppearanceOverride override={ALIGNMENTS[node.attributes.style] ?? DEFAULT_ALIGNMENT}>
        {children}
      </AppearanceOverride>
    </View>
  );
}

function areNodesEqual(left: ASTNode, right: ASTNode): boolean {
  return (
    left.type === right.type &&
    left.content === right.content &&
    left.attributes.href === right.attributes.href &&
    left.attributes.style === right.attributes.style &&
    left.children.length === right.children.length &&
    left.children.every((child, index) => areNodesEqual(child, right.children[index]!))
  );
}

function countCharacters(cell: ASTNode | undefined): number {
  return formatInlineNodes(cell?.children ?? []).replace(WIDE_CHARACTER, '__').length;
}

const useStyles = createThemedStyles(colors => ({
  frame: { ...createPanelStyle(colors), borderRadius: radii.control, overflow: 'hidden' },
  table: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  bodyRow: { borderTopWidth: 1, borderTopColor: colors.border },
  cell: { flexGrow: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
}));
