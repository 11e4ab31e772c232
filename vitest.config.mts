import { defineConfig } from 'vitest/config';

// Vitest runs *.test.ts (no React Native); Jest runs *.test.tsx (screens and hooks).
export default defineConfig({
  test: {
    include: ['{common,src,extension,dev,scripts,tests}/**/*.test.ts'],
    // The default leaves one of two cores idle.
    maxWorkers: 2,
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
