import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const folder = (path: string) => fileURLToPath(new URL(path, import.meta.url));

export default defineConfig({
  resolve: { alias: { '@shared': folder('shared'), '@': folder('.') } },
  test: {
    testTimeout: 120_000,
    hookTimeout: 120_000,
    // The tests mostly wait, so two cores keep three busy. More would use up PostgreSQL's 100 connections.
    maxWorkers: 3,
    expect: { poll: { timeout: 10_000, interval: 20 } },
    projects: [
      { extends: true, test: { name: 'app', include: ['tests/app/**/*.test.ts'], provide: { phones: 'stand-in' } } },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['tests/**/*.test.ts'],
          exclude: ['tests/{app,native,telephony}/**'],
          provide: { phones: 'stand-in' },
          // Loading the server takes longer than most files' tests, so a worker keeps it. None of these may mock a module.
          isolate: false,
        },
      },
      {
        extends: true,
        test: {
          name: 'telephony',
          include: ['tests/telephony/**/*.test.ts', 'tests/scenarios/**/*.test.ts'],
          provide: { phones: 'asterisk' },
          testTimeout: 180_000,
          // Each scenario has a server and an Asterisk of its own, and PostgreSQL allows 100 connections by default.
          maxConcurrency: 6,
          fileParallelism: false,
        },
      },
    ],
  },
});
