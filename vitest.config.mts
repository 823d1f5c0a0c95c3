import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const folder = (path: string) => fileURLToPath(new URL(path, import.meta.url));

export default defineConfig({
  resolve: { alias: { '@shared': folder('shared'), '@': folder('.') } },
  test: {
    hookTimeout: 120_000,
    expect: { poll: { timeout: 10_000, interval: 20 } },
    projects: [
      {
        extends: true,
        test: {
          name: 'server',
          include: ['tests/**/*.test.ts'],
          exclude: ['tests/telephony/**', 'tests/native/**'],
          provide: { phones: 'stand-in' },
          testTimeout: 120_000,
          // The tests mostly wait, so two cores keep three busy. More would use up PostgreSQL's 100 connections.
          maxWorkers: 3,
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
