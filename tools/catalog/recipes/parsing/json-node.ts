import { isDeepStrictEqual } from 'node:util';

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function toCamelCase(key: string): string {
  return key.replace(/_([a-z])/g, (_, letter: string) => letter.toUpperCase());
}

/** The keys that `find` has returned, by the object that has them. */
const usedKeysByObject = new WeakMap<object, Set<string>>();

/** Keys also match in camelCase, as mods had before 1.21. */
function findKey(object: object, keys: readonly string[]): string | undefined {
  for (const key of keys) {
    if (key in object) return key;
    if (key.includes('_') && toCamelCase(key) in object) return toCamelCase(key);
  }
  return undefined;
}

function listUnusedPaths(value: unknown, prefix: string): string[] {
  if (Array.isArray(value)) return value.flatMap((element) => listUnusedPaths(element, prefix));
  if (!isObject(value)) return [];
  return Object.entries(value).flatMap(([key, child]) =>
    usedKeysByObject.get(value)?.has(key)
      ? listUnusedPaths(child, `${prefix}${key}.`)
      : prefix + key,
  );
}

function markAllUsed(value: unknown): void {
  if (typeof value !== 'object' || value === null) return;
  usedKeysByObject.set(value, new Set(Object.keys(value)));
  Object.values(value).forEach(markAllUsed);
}

/**
 * A value in a source file. Accessors throw an error that names the value's path, and record which
 * fields were used.
 */
export class JsonNode {
  readonly value: unknown;
  private readonly path: string;

  constructor(value: unknown, path = '$') {
    this.value = value;
    this.path = path;
  }

  /** The first of `keys` that is present. */
  find(...keys: string[]): JsonNode | undefined {
    const { value } = this;
    if (!isObject(value)) return undefined;
    const key = findKey(value, keys);
    if (key === undefined) return undefined;
    usedKeysByObject.set(value, (usedKeysByObject.get(value) ?? new Set<string>()).add(key));
    return new JsonNode(value[key], `${this.path}.${key}`);
  }

  /** The value of the first of `keys` that is present, which does not count as used. */
  peek(...keys: string[]): unknown {
    const { value } = this;
    if (!isObject(value)) return undefined;
    const key = findKey(value, keys);
    return key === undefined ? undefined : value[key];
  }

  /** Counts each of `keys`, with everything under it, as used. */
  markUsed(...keys: string[]): void {
    for (const node of this.pick(...keys)) markAllUsed(node.value);
  }

  /** Paths without array indexes, such as `results.chance`. */
  listUnusedFields(): string[] {
    return [...new Set(listUnusedPaths(this.value, ''))];
  }

  /** The first of `keys` that is present. */
  get(...keys: string[]): JsonNode {
    return this.find(...keys) ?? this.throwMismatch(`an object with key ${keys.join(' or ')}`);
  }

  /** Each of `keys` that is present. */
  pick(...keys: string[]): JsonNode[] {
    return keys.flatMap((key) => this.find(key) ?? []);
  }

  /** False when `key` is absent. */
  isTrue(key: string): boolean {
    return this.find(key)?.value === true;
  }

  isEqualTo(other: JsonNode): boolean {
    return isDeepStrictEqual(this.value, other.value);
  }

  asArray(): JsonNode[] {
    if (!Array.isArray(this.value)) this.throwMismatch('an array');
    return this.value.map((element, index) => new JsonNode(element, `${this.path}[${index}]`));
  }

  asString(): string {
    return typeof this.value === 'string' ? this.value : this.throwMismatch('a string');
  }

  asNumber(): number {
    return typeof this.value === 'number' ? this.value : this.throwMismatch('a number');
  }

  /** An id with its namespace, which defaults to `minecraft`. A tag's `#` is removed. */
  asId(): string {
    const id = this.asString().replace(/^#/, '');
    return id.includes(':') ? id : `minecraft:${id}`;
  }

  /** The entry of `table` that this string names. */
  lookUp<Value>(table: Readonly<Record<string, Value>>): Value {
    return table[this.asString()] ?? this.throwMismatch(`one of ${Object.keys(table).join(', ')}`);
  }

  private throwMismatch(expected: string): never {
    throw new Error(`${this.path} must be ${expected}; found ${JSON.stringify(this.value)}.`);
  }
}
