import { exportApp } from '@/scripts/export-app';
import { build } from 'esbuild';
import { exportDirectory, metroUrl, scriptsDirectory } from './web-app';

export default async function globalSetup() {
  if (metroUrl || process.env.WEB_EXPORT_DIR) return;
  // Metro's own minifier would nearly double the export's time, and scripts left whole slow down every page.
  exportApp(['web'], exportDirectory, ['--source-maps', '--no-minify']);
  await build({
    entryPoints: [`${scriptsDirectory}/*.js`],
    outdir: scriptsDirectory,
    allowOverwrite: true,
    minify: true,
    // The project's own settings would put the scripts in strict mode.
    tsconfigRaw: {},
  });
}
