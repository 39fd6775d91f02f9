import type { RecipeBook } from '../recipes/index.ts';

/** Caches `compute` per book and key. A book never changes, so entries are never invalidated. */
export function memoizeByBook<Key, Value extends object | null>(
  compute: (book: RecipeBook, key: Key) => Value,
): (book: RecipeBook, key: Key) => Value {
  const caches = new WeakMap<RecipeBook, Map<Key, Value>>();
  return (book, key) => {
    let cache = caches.get(book);
    if (!cache) {
      cache = new Map();
      caches.set(book, cache);
    }
    let value = cache.get(key);
    if (value === undefined) {
      value = compute(book, key);
      cache.set(key, value);
    }
    return value;
  };
}
