import { isItemId } from '../../recipes/index.ts';
import type { RecipeGraph, RecipeNode, Resource, RunOutput } from './types.ts';

const CRAFTING_PROCESS_ID = 'minecraft:crafting';

interface Vertex {
  readonly node: RecipeNode;
  readonly dependencies: Vertex[];
  readonly dependents: Vertex[];
  pendingCount: number;
}

/** A plan relies on no by-product that may not drop or that Storage cannot hold. */
export function isStorable({ resourceId, hasChance }: RunOutput): boolean {
  return !hasChance && isItemId(resourceId);
}

function addDependency(vertex: Vertex, dependency: Vertex): void {
  vertex.dependencies.push(dependency);
  vertex.pendingCount++;
  dependency.dependents.push(vertex);
}

/** Puts `first` before each of `laterVertices` that it does not itself depend on. */
function addPrecedence(first: Vertex, laterVertices: readonly Vertex[]): void {
  const ancestors = new Set([first]);
  // The set grows during the loop, which makes it a breadth-first traversal.
  for (const { dependencies } of ancestors) {
    for (const dependency of dependencies) ancestors.add(dependency);
  }
  for (const vertex of laterVertices) {
    if (!ancestors.has(vertex)) addDependency(vertex, first);
  }
}

function appendVertex<Key>(verticesByKey: Map<Key, Vertex[]>, key: Key, vertex: Vertex): void {
  const vertices = verticesByKey.get(key);
  if (vertices) vertices.push(vertex);
  else verticesByKey.set(key, [vertex]);
}

/** `nodes` has each node after the producers of its inputs. */
function createVertices(nodes: readonly RecipeNode[], resources: RecipeGraph['resources']) {
  const vertexByIndex = new Array<Vertex | undefined>(resources.size).fill(undefined);
  const findProducer = (resource?: Resource) =>
    resource?.producer && vertexByIndex[resource.producer.index];
  const usersByStationIds = new Map<readonly string[], Vertex[]>();
  const vertices = nodes.map((node) => {
    const vertex: Vertex = { node, dependencies: [], dependents: [], pendingCount: 0 };
    vertexByIndex[node.index] = vertex;
    for (const { resource } of node.inputs) {
      const producer = findProducer(resource);
      if (producer) addDependency(vertex, producer);
    }
    appendVertex(usersByStationIds, node.recipe.process.stationItemIds, vertex);
    return vertex;
  });

  function addEquipment(itemId: string, users: readonly Vertex[]): void {
    const producer = findProducer(resources.get(itemId));
    if (producer) addPrecedence(producer, users);
  }
  for (const [stationIds, users] of usersByStationIds) {
    for (const stationId of stationIds) addEquipment(stationId, users);
  }
  for (const user of vertices.filter(({ node }) => node.tools.length > 0)) {
    for (const { resourceId } of user.node.tools) addEquipment(resourceId, [user]);
  }

  // Runs are counted last to first, so a by-product replaces runs only if it comes after them.
  for (const supplier of vertices.filter(({ node }) => node.outputs.length > 1)) {
    for (const { resource } of supplier.node.outputs.filter(isStorable)) {
      const producer = findProducer(resource);
      if (producer === supplier || resource.producer === undefined) continue;
      const isConsumer = ({ node }: Vertex) =>
        node.inputs.some((input) => input.resource === resource);
      addPrecedence(supplier, vertices.filter(isConsumer));
      if (producer) addPrecedence(producer, [supplier]);
    }
  }
  return vertices;
}

/** Other stations go before the crafting table, which most steps need, so that it has few visits. */
function selectNextProcessId(processIds: string[]): string | undefined {
  return processIds.find((processId) => processId !== CRAFTING_PROCESS_ID) ?? processIds[0];
}

/**
 * An order in which inputs, stations, tools and by-products are made before they are needed, and
 * that stays with one process for as long as it can.
 */
export function orderNodes(
  nodes: readonly RecipeNode[],
  resources: RecipeGraph['resources'],
): RecipeNode[] {
  const queueByProcessId = new Map<string, Vertex[]>();
  const enqueueVertex = (vertex: Vertex) =>
    appendVertex(queueByProcessId, vertex.node.recipe.process.id, vertex);
  for (const vertex of createVertices(nodes, resources)) {
    if (vertex.pendingCount === 0) enqueueVertex(vertex);
  }

  const orderedNodes: RecipeNode[] = [];
  for (;;) {
    const processId = selectNextProcessId([...queueByProcessId.keys()]);
    if (processId === undefined) return orderedNodes;
    // The queue grows during the loop, as dependents with the same process become ready.
    for (const { node, dependents } of queueByProcessId.get(processId) ?? []) {
      orderedNodes.push(node);
      for (const dependent of dependents) {
        dependent.pendingCount--;
        if (dependent.pendingCount === 0) enqueueVertex(dependent);
      }
    }
    queueByProcessId.delete(processId);
  }
}
