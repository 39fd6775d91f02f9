import type { RecipeScope } from '@village-planner/catalog/recipes';
import {
  findLoadedSourceBook,
  loadSourceBook,
  type SourceBook,
} from '@village-planner/catalog/sources';
import { useScopedResource } from './scoped-resource.ts';

const sourceBooks = { load: loadSourceBook, findLoadedValue: findLoadedSourceBook };

/** Where the items of `scope`, which may be a `World`, are found. Undefined while that loads. */
export function useSourceBook(scope: RecipeScope | undefined): SourceBook | undefined {
  return useScopedResource(sourceBooks, scope);
}
