interface Version<Recipe> {
  readonly gameVersion: string;
  /** Equal recipes have equal keys. */
  readonly recipeByKey: ReadonlyMap<string, Recipe>;
}

/** The recipes that are equal in all of `gameVersions`. */
interface Layer<Recipe> {
  readonly gameVersions: string[];
  readonly recipes: Recipe[];
}

/**
 * Puts the recipes that all `versions` share in one layer, then repeats for each half of `versions`
 * with the rest. A version is the union of the few layers that name it, and of nothing else.
 */
export function splitIntoLayers<Recipe>(versions: readonly Version<Recipe>[]): Layer<Recipe>[] {
  const shared = new Map(
    [...(versions[0]?.recipeByKey ?? [])].filter(([key]) =>
      versions.every(({ recipeByKey }) => recipeByKey.has(key)),
    ),
  );
  const gameVersions = versions.map((version) => version.gameVersion);
  const layers = shared.size > 0 ? [{ gameVersions, recipes: [...shared.values()] }] : [];
  if (versions.length <= 1) return layers;

  const remainders = versions.map(({ gameVersion, recipeByKey }) => ({
    gameVersion,
    recipeByKey: new Map([...recipeByKey].filter(([key]) => !shared.has(key))),
  }));
  const middleIndex = Math.floor(versions.length / 2);
  return [
    ...layers,
    ...splitIntoLayers(remainders.slice(0, middleIndex)),
    ...splitIntoLayers(remainders.slice(middleIndex)),
  ];
}
