import { build } from 'esbuild';

/** Bundles the production server, and resolves to the source files that went into it. */
export async function buildServer(outfile: string): Promise<string[]> {
  const { metafile } = await build({
    entryPoints: ['server/index.ts'],
    outfile,
    bundle: true,
    packages: 'external',
    platform: 'node',
    format: 'esm',
    target: 'node20',
    sourcemap: true,
    metafile: true,
  });
  return Object.keys(metafile.inputs);
}
