export type Language = 'en' | 'es';

/** A language setting of the game. */
export type GameLocale = 'en_us' | 'en_gb' | 'es_es' | 'es_mx' | 'es_ar' | 'es_cl';

/** The part of the catalog that a caller sees. A `World` is a valid scope. */
export interface CatalogScope {
  /** Any release. Omitted: every game version. */
  readonly gameVersion?: string;
  /** Omitted: every pack. */
  readonly enabledPacks?: readonly string[];
}

export interface Pack {
  readonly id: string;
  readonly nameEn: string;
  readonly nameEs: string;
  /** The id namespaces of the pack's items. */
  readonly namespaces: readonly string[];
  /** `license` is omitted for a pack that is under terms of its own. */
  readonly credit: { readonly author: string; readonly license?: string; readonly url: string };
  /** Oldest game version first. */
  readonly versions: readonly {
    readonly gameVersion: string;
    readonly modVersion: string;
    /** The releases of the game that this version serves, oldest first. */
    readonly releases: readonly string[];
  }[];
  /** Renamed items. In `gameVersions`, the game knows `itemId` as `gameId`. */
  readonly aliases: readonly {
    readonly itemId: string;
    readonly gameId: string;
    readonly gameVersions: readonly string[];
  }[];
}

export interface CatalogItem {
  /** `namespace:path`. It is the same in every game version, and never changes once released. */
  readonly id: string;
  readonly packId: string;
  readonly nameEn: string;
  readonly nameEs: string;
  /** True when `nameEs` is model-translated, so the game itself shows `nameEn`. */
  readonly isModelTranslated: boolean;
  readonly stackSize: number;
  /** Members of `GAME_VERSIONS`, oldest first. */
  readonly gameVersions: readonly string[];
  /** How many of its pack's recipe files mention the item. Breaks ties in search. */
  readonly mentionCount: number;
  /**
   * The names that the game shows, newest version first. A locale is omitted where it always shows
   * `nameEn` or `nameEs`, or has no name of its own for the item.
   */
  readonly gameNames?: Readonly<Partial<Record<GameLocale, readonly string[]>>>;
  /** Set where the game has one id for many items, as for potions. `color` is `#rrggbb`. */
  readonly variant?: { readonly baseItemId: string; readonly color?: string };
}

export type ItemAvailability = 'available' | 'packDisabled' | 'notInVersion' | 'custom' | 'unknown';

/** Every `itemId` parameter also takes the other id of a renamed item. */
export interface ItemCatalog {
  /** By pack, then by id. */
  readonly items: readonly CatalogItem[];
  readonly findItem: (itemId: string) => CatalogItem | undefined;
  readonly listItems: (scope: CatalogScope) => readonly CatalogItem[];
  /** A custom item's name is as it was typed. An unknown item's name is its id. */
  readonly getName: (itemId: string, language: Language) => string;
  /** 64 for a custom or unknown item. */
  readonly getStackSize: (itemId: string) => number;
  readonly getAvailability: (itemId: string, scope: CatalogScope) => ItemAvailability;
}
