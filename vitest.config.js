import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,server,sandbox}/src/**/*.test.ts', 'tests/**/*.test.ts'],
    // Files share their worker's modules, and with them its database.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
