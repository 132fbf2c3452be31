import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

// `*.test.ts` files run here, in Node. `*.test.tsx` files need React Native and run under Jest.
export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('frontend/src', import.meta.url)) } },
  test: {
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['{domain,backend,frontend,dev,tests/unit}/**/*.test.ts'],
          setupFiles: ['tests/support/property-tests.ts'],
          testTimeout: 60_000,
        },
      },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['tests/{rules,functions}/**/*.test.ts'],
          globalSetup: ['tests/support/server-setup.ts'],
          maxWorkers: 2,
          // Longer than the Firestore SDK's 60 s back-off after a broken stream.
          testTimeout: 180_000,
          hookTimeout: 180_000,
          expect: { poll: { timeout: 100_000, interval: 200 } },
        },
      },
    ],
  },
});
