import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,evidence,bench,scripts,e2e}/**/*.test.ts'],
    // The default leaves a core idle, which on two cores is half of them.
    maxWorkers: '100%',
    // Real cities are imported on first use, and Chromium walks whole trips.
    testTimeout: 180_000,
    hookTimeout: 180_000,
  },
});
