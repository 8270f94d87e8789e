import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,evidence,bench,scripts,e2e}/**/*.test.ts'],
    // Real cities are imported on first use, and Chromium walks whole trips.
    testTimeout: 180_000,
    hookTimeout: 180_000,
  },
});
