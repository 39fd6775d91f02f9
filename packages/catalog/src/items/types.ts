export type Language = 'en' | 'es';

/** The part of the catalog that a caller sees. A `World` is a valid scope. */
export interface CatalogScope {
  /** Omitted: every game version. */
  readonly gameVersion?: string;
  /** Omitted: every pack. */
  readonly enabledPacks?: readonly string[];
}

export interface Pack {
  readonly id: string;
  readonly nameEn: string;
  readonly nameEs: string;
  /** Oldest game version first. */
  readonly versions: readonly { readonly gameVersion: string; readonly modVersion: string }[];
}

export interface CatalogItem {
  /** `namespace:path`. A renamed item has its newest id in every game version. */
  readonly id: string;
  readonly packId: string;
  readonly nameEn: string;
  readonly nameEs: string;
  /** True when `nameEs` is model-translated, so the game itself shows `nameEn`. */
  readonly isModelTranslated: boolean;
  readonly stackSize: number;
  /** Oldest first. */
  readonly gameVersions: readonly string[];
}
