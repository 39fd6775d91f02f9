/**
 * Results are ordered by the sum of these, lowest first. The costs below `nameWord` add up to less
 * than it, so a name that equals the query ranks above any name that only contains it.
 */
export const COSTS = {
  /** Per query term that matches only after a correction. */
  typo: 20_000,
  /** The matched text says what the item is or does, and does not name it. */
  keyword: 4_000,
  /** Two query terms match as the one word that they spell: "red stone". */
  extraSpace: 2_000,
  /** "Gold" means the ingot before it means the chemical. */
  substance: 1_500,
  /** Per query term that matches only the start of a word. */
  prefix: 1_200,
  /** The matched name is the players', so any name of the game with those words comes first. */
  alias: 1_000,
  /** Per word of the matched name. */
  nameWord: 1_000,
  modItem: 350,
  /** The matched name is not the one on screen: another language's, a regional one or the id. */
  hiddenName: 200,
  /** Per query term that matches as the plural or a synonym of a word. */
  equivalentWord: 155,
  /** Per word of the id. The plain item has the short id: `quartz` against `quartz_block`. */
  idWord: 50,
  /** Falls by one for each recipe that mentions the item. */
  neverMentioned: 49,
  /** Neither oak nor white, the variants that "door" and "bed" usually mean. */
  uncommonVariant: 35,
  /** Not an ingot, a log or a crystal, the forms that "brass" and "spruce" usually mean. */
  derivedForm: 60,
};
