/** Assigns each distinct value the index of its first use. */
export function createIndexTable<Value>(getKey: (value: Value) => string = JSON.stringify) {
  const values: Value[] = [];
  const indexByKey = new Map<string, number>();
  function getIndex(value: Value): number {
    const key = getKey(value);
    const index = indexByKey.get(key) ?? values.push(value) - 1;
    indexByKey.set(key, index);
    return index;
  }
  return { values, getIndex };
}
