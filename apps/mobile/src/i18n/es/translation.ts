/** The keys of an English namespace, with any text. */
export type Translation<Source> = {
  readonly [Key in keyof Source]: Source[Key] extends string ? string : Translation<Source[Key]>;
};

interface Messages {
  readonly [key: string]: string | Messages;
}

/**
 * CLDR gives Spanish a `many` plural category for exact millions. Without a `_many` key, i18next
 * would show English for a count of 1,000,000.
 */
export function addManyPluralForms(messages: Messages): Messages {
  const result: Record<string, string | Messages> = {};
  for (const [key, value] of Object.entries(messages)) {
    result[key] = typeof value === 'string' ? value : addManyPluralForms(value);
    if (key.endsWith('_other')) result[key.replace(/_other$/, '_many')] = value;
  }
  return result;
}
