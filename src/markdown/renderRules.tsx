import { Fragment } from 'react';
import {
  type ASTNode,
  hasParents,
  type RenderFunction,
  type RenderRules,
} from 'react-native-markdown-display';

import { useAppearance } from './appearance';
import { CodeBlock } from './code/CodeBlock';
import { Heading, HorizontalRule, ListItem, Quote, Stack } from './containers';
import { getProse } from './direction';
import { DisplayFormula } from './formula/DisplayFormula';
import { InlineFormula } from './formula/InlineFormula';
import { getListMarker } from './plainText';
import { Cursor, Emphasis, InlineCode, Link, Strikethrough } from './spans';
import { Table, TableCell, TableRow } from './Table';
import { TextRun } from './TextRun';

/** Fields that react-native-markdown-display sets but does not declare. */
interface FenceNode extends ASTNode {
  sourceInfo: string;
  sourceMeta: { isStreaming: boolean } | null;
}

const renderChildren: RenderFunction = (node, children) => (
  <Fragment key={node.index}>{children}</Fragment>
);

const renderStack: RenderFunction = (node, children) => <Stack key={node.index}>{children}</Stack>;

const renderHeading: RenderFunction = (node, children) => (
  <Heading key={node.index} level={node.markup.length}>
    {children}
  </Heading>
);

const renderEmphasis: RenderFunction = (node, children, parents) => (
  <Emphasis
    key={node.index}
    isBold={hasParents([node, ...parents], 'strong')}
    isItalic={hasParents([node, ...parents], 'em')}
  >
    {children}
  </Emphasis>
);

const renderCell: RenderFunction = (node, children) => (
  <TableCell key={node.index} node={node}>
    {children}
  </TableCell>
);

function FormulaBlock({ latex }: { latex: string }) {
  const { backgroundColor, isFormulaCentered } = useAppearance();
  return (
    <DisplayFormula
      latex={latex}
      backgroundColor={backgroundColor}
      isCentered={isFormulaCentered}
    />
  );
}

/** Elements are keyed by position: the library's own keys change at every parse, which remounts. */
export const renderRules: RenderRules = {
  body: (_node, children) => children,
  paragraph: renderStack,
  bullet_list: renderStack,
  ordered_list: renderStack,
  list_item: (node, children, [list]) => (
    <ListItem
      key={node.index}
      marker={getListMarker(list as ASTNode, node.index)}
      prose={getProse(node)}
    >
      {children}
    </ListItem>
  ),
  heading1: renderHeading,
  heading2: renderHeading,
  heading3: renderHeading,
  heading4: renderHeading,
  heading5: renderHeading,
  heading6: renderHeading,
  blockquote: (node, children) => (
    <Quote key={node.index} prose={getProse(node)}>
      {children}
    </Quote>
  ),
  hr: node => <HorizontalRule key={node.index} />,
  fence: node => (
    <CodeBlock
      key={node.index}
      code={node.content.replace(/\n$/, '')}
      language={/[\w+#-]+/.exec((node as FenceNode).sourceInfo)?.[0].toLowerCase() ?? ''}
      isStreaming={(node as FenceNode).sourceMeta?.isStreaming ?? false}
    />
  ),
  display_formula: node => <FormulaBlock key={node.index} latex={node.content} />,

  table: (node, children) => (
    <Table key={node.index} node={node}>
      {children}
    </Table>
  ),
  thead: renderChildren,
  tbody: renderChildren,
  tr: (node, children, parents) => (
    <TableRow key={node.index} node={node} isHeader={hasParents(parents, 'thead')}>
      {children}
    </TableRow>
  ),
  th: renderCell,
  td: renderCell,

  inline: renderChildren,
  textgroup: (node, children) => (
    <TextRun key={node.index} node={node}>
      {children}
    </TextRun>
  ),
  text: node => node.content,
  softbreak: () => '\n',
  strong: renderEmphasis,
  em: renderEmphasis,
  s: (node, children) => <Strikethrough key={node.index}>{children}</Strikethrough>,
  code_inline: node => <InlineCode key={node.index} code={node.content} />,
  link: (node, children) => (
    <Link key={node.index} url={node.attributes.href}>
      {children}
    </Link>
  ),
  inline_formula: node => <InlineFormula key={node.index} latex={node.content} />,
  cursor: node => <Cursor key={node.index} />,
};
