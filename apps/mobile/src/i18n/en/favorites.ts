export const favorites = {
  removed: 'Removed from favorites',
  empty: {
    title: 'No favorites yet',
    message: 'Star the items that you look up often. They are kept on this device.',
    action: 'Browse the catalog',
  },
} as const;
