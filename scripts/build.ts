import { runProgram } from '@/server/run-program';
import { rm } from 'node:fs/promises';
import { buildServer } from './build-server';
import { exportApp } from './export-app';

runProgram(async () => {
  await rm('dist', { recursive: true, force: true });
  await buildServer('dist/server.mjs');
  await exportApp(['web'], 'dist/web');
});
