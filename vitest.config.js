import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['domain/test/**/*.test.ts', 'backend/test/**/*.test.ts', 'dev/server/test/**/*.test.ts'],
    // Far from UTC, so that a date which depends on the server's zone shows.
    env: { TZ: 'Asia/Seoul' },
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
