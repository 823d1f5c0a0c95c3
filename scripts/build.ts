import { runProgram } from '@/server/run-program';
import { rename, rm } from 'node:fs/promises';
import { buildServer } from './build-server';
import { exportApp } from './export-app';

runProgram(async () => {
  // During an upgrade the running server serves dist/web, so that is replaced only once the new one is whole.
  exportApp(['web'], 'dist/next-web');
  await buildServer('dist/server.mjs');
  await rm('dist/web', { recursive: true, force: true });
  await rename('dist/next-web', 'dist/web');
});
