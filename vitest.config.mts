import { defineConfig } from 'vitest/config';

// Vitest runs *.test.ts (no React Native); Jest runs *.test.tsx (screens and hooks).
export default defineConfig({
  test: {
    include: ['{common,src,extension,dev,scripts,tests}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
