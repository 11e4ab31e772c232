export interface MessageNode {
  id: string;
  /** Empty or unknown at a root. */
  parentId: string;
  createdAt: string | null;
  message: unknown;
}

function findNewestLeaf(nodes: MessageNode[], parentIds: Set<string>): MessageNode | undefined {
  let newest: MessageNode | undefined;
  for (const node of nodes) {
    const isNewer = (node.createdAt ?? '') >= (newest?.createdAt ?? '');
    if (isNewer && !parentIds.has(node.id)) newest = node;
  }
  return newest;
}

/**
 * Returns the path from the root to leafId, or to the newest leaf if leafId is unknown. Edited
 * prompts and regenerated answers are siblings of that path. Nodes without any parent link are
 * returned in their given order.
 */
export function findActiveBranch(nodes: MessageNode[], leafId = ''): MessageNode[] {
  const nodesById = new Map(nodes.filter(({ id }) => id !== '').map((node) => [node.id, node]));
  const parentIds = new Set(
    nodes.map(({ parentId }) => parentId).filter((id) => nodesById.has(id)),
  );
  if (parentIds.size === 0 && !nodesById.has(leafId)) return nodes;

  // A set, so that a cycle of parent links ends the traversal.
  const branch = new Set<MessageNode>();
  let node = nodesById.get(leafId) ?? findNewestLeaf(nodes, parentIds);
  while (node && !branch.has(node)) {
    branch.add(node);
    node = nodesById.get(node.parentId);
  }
  return [...branch].reverse();
}
