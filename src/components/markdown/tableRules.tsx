import type { ASTNode, RenderRules } from '@ronradtke/react-native-markdown-display';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';

import { getNodeText } from './nodeText';

const CHARACTER_WIDTH = 8.5;
const CELL_PADDING = 24;
const MIN_COLUMN_WIDTH = 64;
const MAX_COLUMN_WIDTH = 240;

const columnWidthsByTable = new WeakMap<ASTNode, number[]>();

/** Rows are laid out independently, so the cells of a column must be given one width. */
function getColumnWidths(table: ASTNode): number[] {
  const cachedWidths = columnWidthsByTable.get(table);
  if (cachedWidths) return cachedWidths;

  const widths: number[] = [];
  for (const row of table.children.flatMap((section) => section.children)) {
    row.children.forEach((cell, index) => {
      const width = Math.min(
        getNodeText(cell).length * CHARACTER_WIDTH + CELL_PADDING,
        MAX_COLUMN_WIDTH,
      );
      widths[index] = Math.max(widths[index] ?? MIN_COLUMN_WIDTH, width);
    });
  }
  columnWidthsByTable.set(table, widths);
  return widths;
}

function renderCell(
  cell: ASTNode,
  children: ReactNode[],
  parents: ASTNode[],
  style: StyleProp<ViewStyle>,
): ReactElement {
  const table = parents.find((parent) => parent.type === 'table');
  const width = table && getColumnWidths(table)[cell.index];
  return (
    <View key={cell.key} style={[style, { width, flexGrow: 1, flexBasis: 'auto' }]}>
      {children}
    </View>
  );
}

export const tableRules: RenderRules = {
  table: (node, children, _parents, styles) => (
    <ScrollView key={node.key} horizontal tabIndex={0} contentContainerStyle={{ flexGrow: 1 }}>
      <View style={styles._VIEW_SAFE_table}>{children}</View>
    </ScrollView>
  ),
  th: (node, children, parents, styles) =>
    renderCell(node, children, parents, styles._VIEW_SAFE_th),
  td: (node, children, parents, styles) =>
    renderCell(node, children, parents, styles._VIEW_SAFE_td),
};
