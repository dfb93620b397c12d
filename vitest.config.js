import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: [
      'domain/test/**/*.test.ts',
      'backend/test/**/*.test.ts',
      'dev/server/test/**/*.test.ts',
      'mobile/test/config/*.test.ts',
    ],
    // Far from UTC, to expose any date that depends on the server's time zone.
    env: { TZ: 'Asia/Seoul' },
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
