export const catalog = {
  search: 'Search items',
  packFilter: 'Filter by pack',
  allPacks: 'All packs',
  guides: 'Ponder guides',
  unknownItem: 'Not in the catalog',
  addFavorite: 'Add {{name}} to favorites',
  removeFavorite: 'Remove {{name}} from favorites',
  noMatch: {
    title: 'No items match',
    message: 'Try fewer words or another pack. English and Spanish names both work.',
    worldMessage:
      'Only this world’s packs and game version are searched. The Catalog tab has everything.',
    clear: 'Clear filters',
  },
} as const;
