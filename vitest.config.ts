import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // `*.test.tsx` files render React Native components and run under jest-expo.
    include: ['{packages,apps,dev,tools,bench}/**/*.test.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
