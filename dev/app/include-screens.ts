declare const require: {
  context: (directory: string, isRecursive: boolean, pattern: RegExp) => unknown;
};

// Metro's dev server answers each import() with a bundle that repeats every shared module, which
// takes seconds per screen. A module that the first bundle contains needs no request. The context
// only adds modules to that bundle: each is still evaluated on its first import.
if (__DEV__) {
  require.context(
    '../../apps/mobile/src',
    true,
    /(Screen\.tsx|-(screens|parts)\.ts|start-app-engine\.ts)$/,
  );
  // No service worker runs in development, and items must also load offline.
  require.context('../../packages/catalog/data/items', false, /-items\.ts$/);
}

export {};
