import { defineConfig } from 'vitest/config';
import baseConfig from '../../vitest.config.mts';

/** Apart from `npm test`, because these tests need PostgreSQL's programs and not only its address. */
export default defineConfig({
  ...baseConfig,
  test: {
    include: ['test/crash/*.crash.ts'],
    testTimeout: 180_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 60_000, interval: 250 } },
  },
});
