const SUBSTANCE_PREFIX = /^(fluid|chemical|energy)\//;

/** False for a fluid, a chemical or a form of energy. */
export function isItemId(resourceId: string): boolean {
  return !SUBSTANCE_PREFIX.test(resourceId);
}
