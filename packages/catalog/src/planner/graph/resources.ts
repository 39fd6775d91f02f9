import type { RecipeBook } from '../../recipes/index.ts';
import type { RecipeGraph, RecipeNode, Resource } from './types.ts';

/** A resource while its graph is built. */
export type ResourceDraft = { -readonly [Field in keyof Resource]: Resource[Field] };

export function getOrCreateResource(
  book: RecipeBook,
  resources: Map<string, ResourceDraft>,
  id: string,
): ResourceDraft {
  let resource = resources.get(id);
  if (!resource) {
    resource = { id, index: resources.size, isItem: !book.getSubstance(id), producer: undefined };
    resources.set(id, resource);
  }
  return resource;
}

/** See `Resource.producer`. */
export function findProducer(
  graph: RecipeGraph,
  resourceId: string,
): RecipeNode | null | undefined {
  return graph.resources.get(resourceId)?.producer;
}
